// The kit being edited, its logo, and saving it.
import { randomUUID } from 'expo-crypto';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { useMemo, useState } from 'react';
import { templateOf } from '../../config/templates';
import { useCollection, useStore } from '../../contexts/DataContext';
import { useRecord } from '../../hooks/useRecord';
import { useSaveAndLeave } from '../../hooks/useSaveAndLeave';
import { useStoredLogo } from '../../hooks/useStoredLogo';
import { analytics } from '../../services/adapters';
import { BLACK, WHITE } from '../../utils/color';
import { newestFirst } from '../../utils/records/browse';
import { guessRoles, kitProblem, newKit } from '../../utils/records/kit';
import { hexesOf } from '../../utils/records/palette';
import { tidy } from '../../utils/text';

/** `params` holds the `id` of a saved kit, or the `templateId` of a new one. */
export function useKitEditor(params) {
  const store = useStore();
  const saved = useRecord('kits', params.id);
  const stored = useCollection('palettes').data;
  const palettes = useMemo(() => [...stored].sort(newestFirst), [stored]);
  const [opened] = useState(() => saved ?? { id: randomUUID(), ...newKit(templateOf(params.templateId), palettes[0]) });
  const [kit, setKit] = useState(opened);
  const [newLogo, setNewLogo] = useState(null);
  const storedLogo = useStoredLogo(kit.logoUri);
  const change = (fields) => setKit((current) => ({ ...current, ...fields }));
  const palette = palettes.find(({ id }) => id === kit.paletteId);

  const saving = useSaveAndLeave({
    isDirty: newLogo !== null || !isEqual(kit, opened),
    next: { name: 'Mockups', params: { id: kit.id } },
    async write() {
      await store.saveKit({ ...kit, name: tidy(kit.name), contact: mapValues(kit.contact, tidy) }, newLogo?.base64);
      analytics.track('kit_saved');
    },
  });

  return {
    ...saving,
    kit,
    change,
    palette,
    palettes,
    problem: kitProblem(kit),
    link: ({ id, colors }) => id !== kit.paletteId && change({ paletteId: id, roles: guessRoles(hexesOf(colors)) }),
    // A role keeps its color on offer even after the palette has dropped it.
    roleChoices: [
      ...(palette ? hexesOf(palette.colors) : Object.values(opened.roles)),
      WHITE,
      BLACK,
      ...Object.values(kit.roles),
    ],
    logo: newLogo ?? storedLogo,
    setLogo(logo) {
      setNewLogo(logo);
      change({ logoUri: null });
    },
  };
}
