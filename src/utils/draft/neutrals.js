// Gives a palette a readable pair by adding its light and dark neutral.
import { MAX_COLORS } from '../../constants/limits.js';
import { companionMaker } from '../color/companions.js';
import { hexesOf } from '../records/palette.js';
import { FIRST_COMPANION, newSwatch, swatchIn } from './slots.js';

// Every swatch of a scale is one of its steps, so a scale takes none.
export const canAddNeutrals = ({ source, swatches }) => source !== 'mono' && swatches.length + 2 <= MAX_COLORS;

export function addNeutrals(draft) {
  if (!canAddNeutrals(draft)) return draft;
  const swatches = [...draft.swatches];
  const companionAt = companionMaker([draft.base?.hex ?? swatches[0].hex], hexesOf(swatches));
  for (const index of [0, 1]) {
    // In a harmony the neutral follows the base, unless a hand edit holds its slot.
    const follows = draft.source === 'harmony' && !swatchIn(swatches, FIRST_COMPANION + index);
    const slot = follows ? FIRST_COMPANION + index : null;
    swatches.push(newSwatch(swatches, { slot, hex: companionAt(index) }));
  }
  return { ...draft, swatches };
}
