// A swatch's `slot` says which of its recipe's colors it shows; a free swatch has none.
// In a harmony, slots 0 to 3 are the rule's colors, base first, and the companions follow.
// In a scale, the slot is the step.
import { MAX_COLORS } from '../../constants/limits.js';

export const FIRST_COMPANION = 4;

export const swatchIn = (swatches, slot) => swatches.find((swatch) => swatch.slot === slot);

export const isCompanion = ({ slot }) => slot !== null && slot >= FIRST_COMPANION;

/** A swatch that was locked while the base moved on is no longer the base. */
export const showsBase = (draft, { slot, hex }) => slot === 0 && hex === draft.base.hex;

export const isWithin = (size, { slot }) => slot !== null && slot < size;

export const newSwatch = (swatches, fields) => ({
  key: Math.max(-1, ...swatches.map((swatch) => swatch.key)) + 1,
  locked: false,
  edited: false,
  name: '',
  weight: null,
  slot: null,
  ...fields,
});

export function firstOpenSlot(swatches, from) {
  let slot = from;
  while (swatchIn(swatches, slot)) slot++;
  return slot;
}

/** Changes every swatch but the locked ones. */
export const mapUnlocked = (draft, change) => ({
  ...draft,
  swatches: draft.swatches.map((swatch) => (swatch.locked ? swatch : change(swatch))),
});

export const withHex = (swatch, hex, edited = false) =>
  swatch.hex === hex && swatch.edited === edited ? swatch : { ...swatch, hex, edited };

/**
 * Gives each slot below `size` a swatch, and drops the unlocked ones from there up to `end`.
 * In a full palette, the last unlocked swatch outside those slots makes room.
 */
export function resizeSlots(draft, size, end) {
  const swatches = draft.swatches.filter((swatch) => swatch.locked || isWithin(size, swatch) || !isWithin(end, swatch));
  for (let slot = 0; slot < size; slot++) {
    if (swatchIn(swatches, slot)) continue;
    if (swatches.length === MAX_COLORS) {
      const spare = swatches.findLastIndex((swatch) => !swatch.locked && !isWithin(size, swatch));
      if (spare < 0) break;
      swatches.splice(spare, 1);
    }
    const after = swatches.findLastIndex((swatch) => isWithin(slot, swatch));
    swatches.splice(after + 1, 0, newSwatch(swatches, { slot, hex: draft.base.hex }));
  }
  return { ...draft, swatches };
}
