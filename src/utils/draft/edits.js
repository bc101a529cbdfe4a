// The edits that a draft takes. Each returns a new draft and leaves locked swatches as they are.
import mapValues from 'lodash/mapValues.js';
import { MAX_COLORS, MIN_COLORS } from '../../constants/limits.js';
import { HARMONIES, harmonyOf } from '../color/harmony.js';
import { baseOfHex } from './base.js';
import { freeRecipe } from './freeRecipe.js';
import { harmonyRecipe, ruleOffsetsOf } from './harmonyRecipe.js';
import { scaleRecipe } from './scaleRecipe.js';
import { FIRST_COMPANION, mapUnlocked, resizeSlots, swatchIn, withHex } from './slots.js';

const REGENERATE_TRIES = 200;

const recipeOf = ({ source }) => ({ harmony: harmonyRecipe, mono: scaleRecipe })[source] ?? freeRecipe;

const swatchOf = (draft, key) => draft.swatches.find((swatch) => swatch.key === key);

const patchSwatch = (draft, key, fields) => ({
  ...draft,
  swatches: draft.swatches.map((swatch) => (swatch.key === key ? { ...swatch, ...fields } : swatch)),
});

/** Sets `wheel`, `spread`, `mode` or `endHex`, and lets the colors follow. */
export const configure = (draft, fields) => recipeOf(draft).derive({ ...draft, ...fields });

export function setBaseHex(draft, hex) {
  const rebased = mapUnlocked(draft, (swatch) => (swatch.slot === 0 ? withHex(swatch, hex) : swatch));
  return configure(rebased, { base: baseOfHex(hex, draft.base) });
}

/** The spread that a type opens with: the draft's own for its current type, and else the rule's. */
const spreadFor = (draft, type) =>
  type === draft.harmonyType ? draft.spread : (HARMONIES[type].spread?.initial ?? null);

/** The colors that each type would give. */
export const previewsOf = (draft) =>
  mapValues(HARMONIES, (_, type) =>
    harmonyOf(draft.base.hex, type, { wheel: draft.wheel, spread: spreadFor(draft, type) }),
  );

export function setHarmonyType(draft, harmonyType) {
  const retyped = { ...draft, harmonyType, spread: spreadFor(draft, harmonyType) };
  return harmonyRecipe.derive(resizeSlots(retyped, ruleOffsetsOf(retyped).length, FIRST_COMPANION));
}

/** The swatch trades places with the base's, and keeps its name and lock. */
export function makeBase(draft, key) {
  const chosen = swatchOf(draft, key);
  const former = swatchIn(draft.swatches, 0) ?? chosen;
  const swatches = draft.swatches.map((swatch) => {
    if (swatch === former) return { ...chosen, slot: 0 };
    return swatch === chosen ? { ...former, slot: chosen.slot, edited: false } : swatch;
  });
  return setBaseHex({ ...draft, swatches }, chosen.hex);
}

/** A hand edit, which changes that swatch alone. */
export function recolor(draft, key, hex) {
  const swatch = swatchOf(draft, key);
  if (swatch.locked || swatch.hex === hex) return draft;
  const base = swatch.slot === 0 ? baseOfHex(hex, draft.base) : draft.base;
  return patchSwatch({ ...draft, base }, key, { hex, edited: swatch.slot !== 0 });
}

export const nameSwatch = (draft, key, name) => patchSwatch(draft, key, { name });

export const toggleLock = (draft, key) => patchSwatch(draft, key, { locked: !swatchOf(draft, key).locked });

export function moveSwatch(draft, key, index) {
  const swatches = draft.swatches.filter((swatch) => swatch.key !== key);
  swatches.splice(Math.max(0, index), 0, swatchOf(draft, key));
  return { ...draft, swatches };
}

export const canRemove = (draft, key) => draft.swatches.length > MIN_COLORS && !swatchOf(draft, key).locked;

export const removeSwatch = (draft, key) =>
  canRemove(draft, key) ? { ...draft, swatches: draft.swatches.filter((swatch) => swatch.key !== key) } : draft;

export const canAdd = (draft) => draft.swatches.length < MAX_COLORS;

export const addSwatch = (draft, random) => (canAdd(draft) ? recipeOf(draft).add(draft, random) : draft);

export const resetColors = (draft) => recipeOf(draft).reset(draft);

export const canRegenerate = (draft) => draft.swatches.some((swatch) => !swatch.locked);

/** Draws again until every unlocked swatch has really changed. */
export function regenerate(draft, random) {
  if (!canRegenerate(draft)) return draft;
  let next;
  for (let tries = 0; tries < REGENERATE_TRIES; tries++) {
    next = recipeOf(draft).regenerate(draft, random);
    if (next.swatches.every((swatch, index) => swatch.locked || swatch.hex !== draft.swatches[index].hex)) break;
  }
  return next;
}
