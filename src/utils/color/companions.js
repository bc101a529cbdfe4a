// The colors that fill out a harmony: a light neutral, a dark neutral, then tints and shades.
import { differByMoreThan } from './ciede2000.js';
import { hexToLab } from './lab.js';
import { hexToOklch, oklchToHex } from './oklab.js';

const MIN_DIFFERENCE = 5;
const NEUTRALS = [
  { l: 0.97, c: 0.012 },
  { l: 0.24, c: 0.025 },
];

// How far a tint or shade goes toward its neutral, each time that its hue comes round.
const DEPTHS = [0.5, 0.25, 0.75];

// Lightness is searched outward from the ideal, in OKLab.
const NUDGES = Array.from({ length: 81 }, (_, step) => Math.ceil(step / 2) * (step % 2 ? -0.025 : 0.025));

// Twelve grays do not fit that far apart, so the last ones may take on some color.
const EXTRA_CHROMA = [0, 0.03, 0.07, 0.12];

function idealOf(index, rule) {
  if (index < NEUTRALS.length) {
    const { c, h } = hexToOklch(rule[0]);
    return { l: NEUTRALS[index].l, c: Math.min(c, NEUTRALS[index].c), h };
  }
  const pair = (index - NEUTRALS.length) >> 1;
  const { l, c, h } = hexToOklch(rule[pair % rule.length]);
  const depth = DEPTHS[Math.floor(pair / rule.length) % DEPTHS.length];
  const isTint = index % 2 === 0;
  return { l: l + (NEUTRALS[index % 2].l - l) * depth, c: c * (1 - depth * (isTint ? 0.85 : 0.45)), h };
}

/**
 * Gives a function from a companion's number to its hex. Each result stays clear of the hexes in
 * `taken` and of the results before it.
 */
export function companionMaker(rule, taken = rule) {
  const labs = taken.map(hexToLab);
  return (index) => {
    const ideal = idealOf(index, rule);
    for (const extra of EXTRA_CHROMA) {
      for (const nudge of NUDGES) {
        const lightness = ideal.l + nudge;
        if (lightness < 0.12 || lightness > 0.995) continue;
        const hex = oklchToHex(lightness, ideal.c + extra, ideal.h);
        const lab = hexToLab(hex);
        if (labs.every((other) => differByMoreThan(MIN_DIFFERENCE, lab, other))) {
          labs.push(lab);
          return hex;
        }
      }
    }
    throw new RangeError('No room is left for another companion.');
  };
}
