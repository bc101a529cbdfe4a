// Where a harmony's handles sit on the wheel, and what moving one does.
// A place is `{ angle, saturation }`: degrees clockwise from 12 o'clock, and 0 to 100 from the center.
import clamp from 'lodash/clamp.js';
import { wrapDegrees } from '../color/hexagon.js';
import { hexToHsb, hsbToHex } from '../color/hsb.js';
import { WHEELS, hsbAt } from '../color/wheels.js';
import { baseOfHsb } from './base.js';
import { exactRuleOf, refreshCompanions, ruleOffsetsOf } from './harmonyRecipe.js';
import { isWithin, mapUnlocked, withHex } from './slots.js';

const percent = (value) => clamp(value, 0, 100);

/** One handle for each swatch of the rule. `exact` marks those that still show the rule's own color. */
export function handlesOf(draft) {
  const { wheel, base } = draft;
  const { angleOf } = WHEELS[wheel];
  const offsets = ruleOffsetsOf(draft);
  const rule = exactRuleOf(draft);
  const baseAngle = angleOf(base.hsb);
  return draft.swatches
    .filter((swatch) => isWithin(rule.length, swatch))
    .map(({ key, slot, hex, locked }) => {
      const exact = hex === rule[slot];
      const hsb = exact && (slot === 0 || wheel !== 'perceptual') ? base.hsb : hexToHsb(hex, base.hsb);
      const angle = exact ? wrapDegrees(baseAngle + offsets[slot]) : angleOf(hsb);
      return { key, slot, hex, locked, exact, angle, saturation: hsb.s, brightness: hsb.b };
    });
}

/** Moves the base. A color that was set apart from the rule moves by as much, and so stays apart. */
export function turnTo(draft, hsb) {
  const { wheel, base } = draft;
  const turned = { ...draft, base: baseOfHsb(hsb) };
  const rule = exactRuleOf(turned);
  const turn = WHEELS[wheel].angleOf(hsb) - WHEELS[wheel].angleOf(base.hsb);
  const hexes = new Map();
  for (const { key, slot, exact, angle, saturation, brightness } of handlesOf(draft)) {
    const [s, b] = [percent(saturation + hsb.s - base.hsb.s), percent(brightness + hsb.b - base.hsb.b)];
    hexes.set(key, exact ? rule[slot] : hsbToHex(hsbAt(wheel, angle + turn, s, b)));
  }
  return refreshCompanions(
    mapUnlocked(turned, (swatch) => {
      const hex = hexes.get(swatch.key);
      return hex ? withHex(swatch, hex, swatch.edited) : swatch;
    }),
  );
}

/** Turns the whole set by `{ angle, saturation }`. */
export function turnBy(draft, change) {
  const { wheel, base } = draft;
  const angle = WHEELS[wheel].angleOf(base.hsb) + change.angle;
  return turnTo(draft, hsbAt(wheel, angle, percent(base.hsb.s + change.saturation), base.hsb.b));
}

/** Moves one handle by `{ angle, saturation }`, and no other swatch. */
export function moveAlone(draft, key, change) {
  const { slot, locked, angle, saturation, brightness } = handlesOf(draft).find((handle) => handle.key === key);
  if (locked) return draft;
  const moved = baseOfHsb(
    hsbAt(draft.wheel, angle + change.angle, percent(saturation + change.saturation), brightness),
  );
  return mapUnlocked(slot === 0 ? { ...draft, base: moved } : draft, (swatch) =>
    swatch.key === key ? withHex(swatch, moved.hex, slot !== 0) : swatch,
  );
}

/** Puts the base at a place, with the set around it. */
export const placeBase = (draft, { angle, saturation }) =>
  turnTo(draft, hsbAt(draft.wheel, angle, percent(saturation), draft.base.hsb.b));

/** Gives a gray base enough color, and light, for its hue to show. */
export function addSaturation(draft) {
  const { h, s, b } = draft.base.hsb;
  return turnTo(draft, { h, s: Math.max(s, 60), b: Math.max(b, 45) });
}
