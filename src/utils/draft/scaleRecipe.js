// How a monochromatic draft gets its colors from its base, mode and step count.
import { MAX_COLORS } from '../../constants/limits.js';
import { BASE_RANGE, randomColor } from '../color/presets.js';
import { scaleOf } from '../color/scales.js';
import { baseOfHex } from './base.js';
import { firstOpenSlot, isWithin, mapUnlocked, resizeSlots, withHex } from './slots.js';

function derive(draft) {
  const scale = scaleOf(draft.base.hex, draft.mode, draft.steps, draft.endHex);
  return mapUnlocked(draft, (swatch) =>
    isWithin(draft.steps, swatch) && !swatch.edited ? withHex(swatch, scale[swatch.slot]) : swatch,
  );
}

/** Every unlocked swatch returns to its step. One that was kept past the end makes the scale longer. */
function reset(draft) {
  const unlocked = draft.swatches.filter((swatch) => !swatch.locked);
  const steps = Math.max(draft.steps, ...unlocked.map((swatch) => swatch.slot + 1));
  return derive(mapUnlocked({ ...draft, steps }, (swatch) => withHex(swatch, swatch.hex)));
}

export const setSteps = (draft, steps) => derive(resizeSlots({ ...draft, steps }, steps, MAX_COLORS));

/** Adds a step, or brings back one that was removed. */
function add(draft) {
  const size = firstOpenSlot(draft.swatches, 0) + 1;
  return derive(resizeSlots({ ...draft, steps: Math.max(draft.steps, size) }, size, size));
}

const regenerate = (draft, random) =>
  reset({
    ...draft,
    base: baseOfHex(randomColor(BASE_RANGE, random)),
    endHex: draft.mode === 'gradient' ? randomColor(BASE_RANGE, random) : draft.endHex,
  });

export const scaleRecipe = { derive, reset, add, regenerate };
