// Export: a palette as code or as a PDF, with a preview.
import { ActionButton } from '../../components/ActionButton';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Pills } from '../../components/Pills';
import { Card } from '../../components/Section';
import { SPACE } from '../../constants/metrics';
import { useRecord } from '../../hooks/useRecord';
import { hexesOf } from '../../utils/records/palette';
import { CodePreview } from './components/CodePreview';
import { PdfThumbnail } from './components/PdfThumbnail';
import { FORMAT_LABELS } from './constants';
import { useExport } from './useExport';

export function ExportScreen({ route }) {
  const palette = useRecord('palettes', route.params.id);
  const { format, setFormat, isTailwind4, setTailwind4, file, isSharing, copyCode, share } = useExport(palette);

  const footer = (
    <>
      <ActionButton
        label="Share"
        icon="share-variant-outline"
        kind={file ? 'secondary' : 'primary'}
        grow
        loading={isSharing}
        onPress={share}
      />
      {file && <ActionButton label="Copy" icon="content-copy" kind="primary" grow onPress={copyCode} />}
    </>
  );

  return (
    <Page actions={footer} gap={SPACE.md}>
      <Pills label="Format" options={FORMAT_LABELS} value={format} onChange={setFormat} />
      {format === 'tailwind' && (
        <Card>
          <ListRow
            role="switch"
            label="Version 4 (@theme)"
            checked={isTailwind4}
            onPress={() => setTailwind4(!isTailwind4)}
          />
        </Card>
      )}
      {file ? <CodePreview file={file} hexes={hexesOf(palette.colors)} /> : <PdfThumbnail palette={palette} />}
    </Page>
  );
}
