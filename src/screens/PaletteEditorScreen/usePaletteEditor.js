// The editor's draft, its history, and saving it.
import { randomUUID } from 'expo-crypto';
import isEqual from 'lodash/isEqual';
import { useMemo, useReducer, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from '../../contexts/DataContext';
import { useRecord } from '../../hooks/useRecord';
import { useSaveAndLeave } from '../../hooks/useSaveAndLeave';
import { analytics } from '../../services/adapters';
import { draftOf, newDraft, paletteFieldsOf } from '../../utils/draft/convert';
import { historyReducer, newHistory } from '../../utils/draft/history';
import { paletteProblem } from '../../utils/records/palette';
import { DRAG, WHEEL_DRAG } from './constants';

/** `params` holds the `id` of a saved palette, or the `source` of a new one with its `baseHex` or `colors`. */
export function usePaletteEditor(params) {
  const store = useStore();
  const saved = useRecord('palettes', params.id);
  const [{ id, opened }] = useState(() => ({
    id: params.id ?? randomUUID(),
    opened: saved ? draftOf(saved) : newDraft(params, Math.random),
  }));
  const [history, dispatch] = useReducer(historyReducer, opened, newHistory);
  const [invalidFields, countInvalid] = useReducer((count, change) => count + change, 0);

  const actions = useMemo(
    () => ({
      /** Applies `change(draft, ...args)` as one undo step. */
      edit(change, ...args) {
        Keyboard.dismiss();
        dispatch({ type: 'edit', change: (draft) => change(draft, ...args) });
      },
      /** The same, as part of a drag or of typing. `gesture` names one control's step, open until settled. */
      stroke: (gesture, change, ...args) =>
        dispatch({ type: 'edit', gesture, change: (draft) => change(draft, ...args) }),
      settle: (gesture) => dispatch({ type: 'settle', gesture }),
      undo: () => dispatch({ type: 'undo' }),
      redo: () => dispatch({ type: 'redo' }),
      countInvalid,
    }),
    [],
  );

  const draft = history.present;
  const fields = paletteFieldsOf(draft);
  const saving = useSaveAndLeave({
    isDirty: !isEqual(draft, opened),
    next: { name: 'PaletteDetail', params: { id } },
    async write() {
      await store.savePalette({ id, ...fields });
      analytics.track('palette_saved');
    },
  });

  return {
    ...saving,
    draft,
    actions,
    canUndo: history.past !== null,
    canRedo: history.future !== null,
    // What changes the layout follows this one, so that nothing moves under a finger.
    restingDraft: history.gesture?.name.startsWith(DRAG) ? history.gesture.start.present : draft,
    isTurning: history.gesture?.name === WHEEL_DRAG,
    problem: invalidFields ? 'Enter a valid hex color before you save.' : paletteProblem(fields),
  };
}
