// Starts a draft, opens a saved palette as one, and turns a draft into a palette's fields.
import { HARMONY_LABELS, SOURCE_LABELS } from '../../constants/labels.js';
import { SCALE_STEPS } from '../../constants/limits.js';
import { hueNameOf, isNearGray } from '../color/describe.js';
import { hexToHsl } from '../color/hsl.js';
import { parseTags } from '../records/tags.js';
import { tidy } from '../text.js';
import { baseOfHex } from './base.js';
import { addSwatch, setHarmonyType } from './edits.js';
import { setSteps } from './scaleRecipe.js';
import { newSwatch } from './slots.js';

const CORAL = '#FF6B6B';
const NAVY = '#1D3557';
const PRESET_SIZE = 5;

// `name` stays null, and follows the colors, until the user types one.
const BLANK = { name: null, tags: '', base: null, harmonyType: null, swatches: [] };

const swatchesOf = (colors) =>
  colors.map(({ hex, locked = false, edited = false, weight = null, slot = null, name }, key) =>
    newSwatch([], { key, hex, locked, edited, weight, slot, name: name ?? '' }),
  );

/** Makes the draft a monochromatic scale on its base. Its swatches become the steps, with their locks and names. */
export function toScale(draft) {
  const swatches = draft.swatches.map((swatch, slot) => ({ ...swatch, slot, edited: false }));
  const mode = hexToHsl(draft.base.hex).l < 50 ? 'tints' : 'shades';
  const scale = { ...draft, source: 'mono', harmonyType: null, mode, endHex: NAVY, swatches };
  return setSteps(scale, Math.max(SCALE_STEPS.initial, swatches.length));
}

export function newDraft({ source, baseHex = CORAL, colors }, random) {
  const draft = { ...BLANK, source };
  const base = baseOfHex(baseHex);
  if (source === 'harmony') return setHarmonyType({ ...draft, base, wheel: 'standard' }, 'complementary');
  if (source === 'mono') return toScale({ ...draft, base });
  if (source === 'photo') return { ...draft, swatches: swatchesOf(colors) };
  if (source === 'manual') return { ...draft, swatches: swatchesOf([{ hex: CORAL }, { hex: NAVY }]) };
  return Array.from({ length: PRESET_SIZE }).reduce((grown) => addSwatch(grown, random), draft);
}

/** Nothing is worked out again, so opening changes no color. */
export const draftOf = ({ source, name, tags, baseHex, harmonyType, recipe, colors }) => ({
  ...BLANK,
  ...recipe,
  source,
  name,
  tags: tags.join(', '),
  base: baseHex ? baseOfHex(baseHex) : null,
  harmonyType,
  swatches: swatchesOf(colors),
});

export function nameOf({ name, source, base, harmonyType, mode, swatches }) {
  if (name !== null) return name;
  const kind = HARMONY_LABELS[harmonyType] ?? mode ?? (source === 'manual' ? 'palette' : SOURCE_LABELS[source]);
  const lead = base ?? swatches.find(({ hex }) => !isNearGray(hex)) ?? swatches[0];
  return `${hueNameOf(lead.hex)} ${kind.split('-')[0].toLowerCase()}`;
}

function recipeFieldsOf({ source, wheel, spread, mode, steps, endHex }) {
  if (source === 'harmony') return { wheel, spread };
  return source === 'mono' ? { mode, steps, endHex } : null;
}

// Fields that say nothing are left out, since a thousand palettes share one size limit.
const colorOf = ({ hex, locked, weight, name, slot, edited }) => ({
  hex,
  locked,
  weight,
  ...(tidy(name) && { name: tidy(name) }),
  ...(slot !== null && { slot }),
  ...(slot !== null && edited && { edited }),
});

export const paletteFieldsOf = (draft) => ({
  name: tidy(nameOf(draft)),
  tags: parseTags(draft.tags),
  source: draft.source,
  harmonyType: draft.harmonyType,
  baseHex: draft.base?.hex ?? null,
  recipe: recipeFieldsOf(draft),
  colors: draft.swatches.map(colorOf),
});
