// Gives a palette a readable pair by adding its light and dark neutral.
import { MAX_COLORS } from '../../constants/limits.js';
import { companionMaker } from '../color/companions.js';
import { hexesOf } from '../records/palette.js';
import { FIRST_COMPANION, newSwatch, swatchIn } from './slots.js';

export const canAddNeutrals = ({ source, swatches }) => source === 'harmony' && swatches.length + 2 <= MAX_COLORS;

export function addNeutrals(draft) {
  if (!canAddNeutrals(draft)) return draft;
  const swatches = [...draft.swatches];
  const companionAt = companionMaker([draft.base.hex], hexesOf(swatches));
  for (const index of [0, 1]) {
    // Where a hand edit holds the neutral's own slot, the neutral joins as a free swatch.
    const slot = swatchIn(swatches, FIRST_COMPANION + index) ? null : FIRST_COMPANION + index;
    swatches.push(newSwatch(swatches, { slot, hex: companionAt(index) }));
  }
  return { ...draft, swatches };
}
