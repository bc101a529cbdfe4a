// The six harmony rules, as offsets in degrees from the base.
import { MAX_COLORS } from '../../constants/limits.js';
import { companionMaker } from './companions.js';
import { WHEELS } from './wheels.js';

export const HARMONIES = {
  complementary: { offsets: () => [0, 180] },
  analogous: { offsets: (s) => [0, s, -s], spread: { initial: 30, min: 10, max: 60 } },
  triadic: { offsets: () => [0, 120, -120] },
  'split-complementary': { offsets: (s) => [0, 180 - s, 180 + s], spread: { initial: 30, min: 10, max: 60 } },
  tetradic: { offsets: (s) => [0, s, 180, 180 + s], spread: { initial: 60, min: 20, max: 80 } },
  square: { offsets: () => [0, 90, 180, 270] },
};

const USUAL_OFFSETS = new Map(Object.keys(HARMONIES).map((type) => [type, offsetsOf(type)]));

/** A spread outside the rule's range is taken as the nearer end of it. */
export function offsetsOf(type, spread) {
  const rule = HARMONIES[type];
  if (!rule?.offsets) throw new RangeError(`Not a harmony type: ${type}`);
  const range = rule.spread;
  return rule.offsets(range && Math.min(range.max, Math.max(range.min, spread ?? range.initial)));
}

/** The harmony's hexes, base first. A `count` past the rule's size adds companions. */
export function harmonyOf(hex, type, options) {
  const usual = USUAL_OFFSETS.get(type);
  if (usual && !options) return WHEELS.standard.turn(hex, usual);
  const wheel = WHEELS[options?.wheel ?? 'standard'];
  if (!wheel?.turn) throw new RangeError(`Not a wheel: ${options.wheel}`);
  const rule = wheel.turn(hex, offsetsOf(type, options?.spread));
  const count = options?.count ?? rule.length;
  if (count === rule.length) return rule;
  if (!Number.isInteger(count) || count < 1 || count > MAX_COLORS) {
    throw new RangeError(`A harmony holds up to ${MAX_COLORS} colors, not ${count}.`);
  }
  if (count < rule.length) return rule.slice(0, count);
  const companionAt = companionMaker(rule);
  return rule.concat(Array.from({ length: count - rule.length }, (_, index) => companionAt(index)));
}
