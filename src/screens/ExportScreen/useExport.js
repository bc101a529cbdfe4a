// The chosen format, its file, and copying or sharing it.
import { useMemo, useState } from 'react';
import { MESSAGES } from '../../constants/messages';
import { useCopy } from '../../hooks/useCopy';
import { useTask } from '../../hooks/useTask';
import { analytics } from '../../services/adapters';
import { shareFile } from '../../services/device/share';
import { sharePalettePdf } from '../../services/pdf';
import { exportPalette } from '../../utils/exporters';

export function useExport(palette) {
  const [format, setFormat] = useState('css');
  const [isTailwind4, setTailwind4] = useState(false);
  const copy = useCopy();
  const { run, busy } = useTask();
  const exactFormat = format === 'tailwind' && isTailwind4 ? 'tailwind4' : format;
  const file = useMemo(
    () => (exactFormat === 'pdf' ? null : exportPalette(palette, exactFormat)),
    [palette, exactFormat],
  );

  async function shareCode() {
    await shareFile(file);
    analytics.track('palette_exported');
  }

  return {
    format,
    setFormat,
    isTailwind4,
    setTailwind4,
    file,
    isSharing: busy !== null,
    async copyCode() {
      if (await copy(file.text, file.fileName)) analytics.track('palette_exported');
    },
    share: () =>
      run(file ? shareCode : () => sharePalettePdf(palette), {
        name: exactFormat,
        once: true,
        failure: file ? MESSAGES.shareFailed : MESSAGES.pdfFailed,
      }),
  };
}
