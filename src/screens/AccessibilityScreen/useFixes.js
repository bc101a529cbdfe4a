// Writes a suggestion to the saved palette, and takes it back.
import { useState } from 'react';
import { useStore } from '../../contexts/DataContext';
import { useToast } from '../../contexts/ToastContext';
import { useTask } from '../../hooks/useTask';
import { draftOf, paletteFieldsOf } from '../../utils/draft/convert';
import { recolor } from '../../utils/draft/edits';

const colorsOf = ({ colors, baseHex }) => ({ colors, baseHex });

export function useFixes(palette) {
  const store = useStore();
  const toast = useToast();
  const { run } = useTask();
  const [earlier, setEarlier] = useState([]);
  const write = (fields) => store.savePalette({ ...palette, ...colorsOf(fields) });

  async function apply({ index, hex }) {
    const draft = draftOf(palette);
    await write(paletteFieldsOf(recolor(draft, draft.swatches[index].key, hex)));
    setEarlier([colorsOf(palette), ...earlier]);
    toast(`Changed ${palette.colors[index].hex} to ${hex}`);
  }

  async function undo() {
    await write(earlier[0]);
    setEarlier(earlier.slice(1));
    toast('Change undone');
  }

  return {
    // The second tap of a double tap would land on the next suggestion.
    apply: (suggestion) => run(() => apply(suggestion), { name: 'apply', once: true }),
    undo: () => run(undo),
    canUndo: earlier.length > 0,
  };
}
