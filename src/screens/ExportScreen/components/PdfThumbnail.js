// The palette's PDF page, small.
import { useMemo } from 'react';
import { Drawing } from '../../../components/drawing/Drawing';
import { Problem } from '../../../components/Problem';
import { BLANK_TEMPLATE } from '../../../config/templates';
import { FIXED_COLORS } from '../../../config/themes';
import { useColumnWidth } from '../../../hooks/useColumnWidth';
import { useKitFonts } from '../../../hooks/useKitFonts';
import { palettePage } from '../../../utils/pdf/palettePage';

export function PdfThumbnail({ palette }) {
  const { fonts, problem } = useKitFonts(BLANK_TEMPLATE.defaultFonts.heading, BLANK_TEMPLATE.defaultFonts.body);
  const page = useMemo(() => palettePage(palette), [palette]);
  const width = useColumnWidth();
  return (
    <>
      <Problem message={problem} />
      <Drawing label="PDF preview" drawing={page} width={width} fonts={fonts} ground={FIXED_COLORS.paper} radius={4} />
    </>
  );
}
