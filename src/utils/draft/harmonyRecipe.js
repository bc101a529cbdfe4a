// How a harmony draft gets its colors from its base, type, wheel and spread.
import clamp from 'lodash/clamp.js';
import { companionMaker } from '../color/companions.js';
import { harmonyOf, offsetsOf } from '../color/harmony.js';
import { hexToHsb, hsbToHex } from '../color/hsb.js';
import { hexToHsl, hslToHex } from '../color/hsl.js';
import { BASE_RANGE, between, randomColor } from '../color/presets.js';
import { WHEELS, hsbAt } from '../color/wheels.js';
import { hexesOf } from '../records/palette.js';
import { baseOfHex } from './base.js';
import {
  FIRST_COMPANION,
  firstOpenSlot,
  isCompanion,
  isWithin,
  mapUnlocked,
  newSwatch,
  swatchIn,
  withHex,
} from './slots.js';

export const exactRuleOf = ({ base, harmonyType, wheel, spread }) =>
  harmonyOf(base.hex, harmonyType, { wheel, spread });

export const ruleOffsetsOf = ({ harmonyType, spread }) => offsetsOf(harmonyType, spread);

const shownRuleOf = (draft) => exactRuleOf(draft).map((hex, slot) => swatchIn(draft.swatches, slot)?.hex ?? hex);

/** Works the companions out again from the rule's colors as they now are. Hand edits stay. */
export function refreshCompanions(draft) {
  const follows = (swatch) => isCompanion(swatch) && !swatch.locked && !swatch.edited;
  const followers = draft.swatches.filter(follows).sort((one, other) => one.slot - other.slot);
  if (!followers.length) return draft;
  const companionAt = companionMaker(shownRuleOf(draft), hexesOf(draft.swatches.filter((swatch) => !follows(swatch))));
  const hexes = new Map(followers.map((swatch) => [swatch, companionAt(swatch.slot - FIRST_COMPANION)]));
  return mapUnlocked(draft, (swatch) => (hexes.has(swatch) ? withHex(swatch, hexes.get(swatch)) : swatch));
}

function derive(draft) {
  const rule = exactRuleOf(draft);
  return refreshCompanions(
    mapUnlocked(draft, (swatch) => (isWithin(rule.length, swatch) ? withHex(swatch, rule[swatch.slot]) : swatch)),
  );
}

/** Hand edits are dropped, and a free swatch becomes the next companion. */
function reset(draft) {
  const size = ruleOffsetsOf(draft).length;
  const placed = [...draft.swatches];
  return derive(
    mapUnlocked(draft, (swatch) => {
      if (isWithin(size, swatch) || isCompanion(swatch)) return withHex(swatch, swatch.hex);
      const companion = { ...swatch, edited: false, slot: firstOpenSlot(placed, FIRST_COMPANION) };
      placed.push(companion);
      return companion;
    }),
  );
}

function add(draft) {
  const slot = firstOpenSlot(draft.swatches, FIRST_COMPANION);
  const hex = companionMaker(shownRuleOf(draft), hexesOf(draft.swatches))(slot - FIRST_COMPANION);
  return { ...draft, swatches: [...draft.swatches, newSwatch(draft.swatches, { slot, hex })] };
}

/** A small change on the same hue, so that a light neutral stays one. */
function varied(hex, random) {
  const { h, s, l } = hexToHsl(hex);
  return hslToHex({
    h,
    s: clamp(s + between([-12, 12], random), 0, 100),
    l: clamp(l + between([-4, 4], random), 2, 98),
  });
}

function regenerate(draft, random) {
  const { wheel, base } = draft;
  const offsets = ruleOffsetsOf(draft);
  const anchor = draft.swatches.find((swatch) => swatch.locked && isWithin(offsets.length, swatch));
  if (!anchor) return reset({ ...draft, base: baseOfHex(randomColor(BASE_RANGE, random)) });

  const baseAngle = WHEELS[wheel].angleOf(hexToHsb(anchor.hex, base.hsb)) - offsets[anchor.slot];
  const rule = offsets.map((offset, slot) => {
    const swatch = swatchIn(draft.swatches, slot);
    if (swatch?.locked) return swatch.hex;
    return hsbToHex(hsbAt(wheel, baseAngle + offset, between([30, 95], random), between([40, 100], random)));
  });
  const turned = mapUnlocked(reset({ ...draft, base: baseOfHex(rule[0], base) }), (swatch) =>
    isCompanion(swatch) ? swatch : withHex(swatch, rule[swatch.slot]),
  );
  return mapUnlocked(refreshCompanions(turned), (swatch) =>
    isCompanion(swatch) ? withHex(swatch, varied(swatch.hex, random)) : swatch,
  );
}

export const harmonyRecipe = { derive, reset, add, regenerate };
