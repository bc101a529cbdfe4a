// How a draft with no base gets its colors: at random, within its preset's range if it has one.
import { BASE_RANGE, PRESETS, randomColor } from '../color/presets.js';
import { mapUnlocked, newSwatch } from './slots.js';

const pick = (draft, random) => randomColor(PRESETS[draft.source] ?? BASE_RANGE, random);

export const freeRecipe = {
  add: (draft, random) => ({
    ...draft,
    swatches: [...draft.swatches, newSwatch(draft.swatches, { hex: pick(draft, random) })],
  }),
  // A new color has no share of the photo that the old one came from.
  regenerate: (draft, random) =>
    mapUnlocked(draft, (swatch) => ({ ...swatch, hex: pick(draft, random), edited: false, weight: null })),
};
