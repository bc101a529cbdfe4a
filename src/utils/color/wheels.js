// The three color wheels: where a color sits on each, and how each turns a color.
import { pack, packedToHex, rgbToHex } from './hex.js';
import { fromHexagon, toHexagon, wrapDegrees } from './hexagon.js';
import { fromHsb } from './hsb.js';
import { hexToOklch, oklchHueOf, oklchToHex } from './oklab.js';

const PAINTER_ANGLES = [0, 60, 120, 180, 240, 300, 360];
const PAINTER_HUES = [0, 30, 60, 120, 240, 280, 360];

/** Maps a value between two tables of stops. `scale` is the hexagon's span, which keeps the result exact. */
function remap(value, from, to, scale) {
  let stop = 0;
  while (stop < 5 && value >= from[stop + 1] * scale) stop++;
  return to[stop] * scale + ((value - from[stop] * scale) * (to[stop + 1] - to[stop])) / (from[stop + 1] - from[stop]);
}

/** A wheel that keeps HSL saturation and lightness. */
function hexagonWheel(toAngle, toHue) {
  return {
    angleOf: ({ h }) => toAngle(h, 1),
    hueAt: (angle) => toHue(wrapDegrees(angle), 1),
    turn(hex, offsets) {
      const packed = pack(hex);
      const { low, span, arc } = toHexagon(packed);
      const start = toAngle(arc, span);
      const hexes = [packedToHex(packed)];
      for (let index = 1; index < offsets.length; index++) {
        const angle = (start + (offsets[index] + 360) * span) % (360 * span || 1);
        hexes.push(fromHexagon(low, span, toHue(angle, span), rgbToHex));
      }
      return hexes;
    },
  };
}

// A gray or black takes the angle of the nearest color that has a hue.
const perceivedAngle = ({ h, s, b }) => fromHsb({ h, s: Math.max(s, 1), b: Math.max(b, 1) }, oklchHueOf);

const perceptualWheel = {
  angleOf: perceivedAngle,
  hueAt(angle, s, b) {
    const red = perceivedAngle({ h: 0, s, b });
    const wanted = wrapDegrees(angle - red);
    let below = 0;
    let above = 360;
    while (above - below > 0.02) {
      const h = (below + above) / 2;
      if (wrapDegrees(perceivedAngle({ h, s, b }) - red) < wanted) below = h;
      else above = h;
    }
    return (below + above) / 2;
  },
  turn(hex, offsets) {
    const { l, c, h } = hexToOklch(hex);
    return offsets.map((offset) => (offset ? oklchToHex(l, c, h + offset) : packedToHex(pack(hex))));
  },
};

const same = (value) => value;

/**
 * `angleOf(hsb)` is a color's angle, and `hueAt(angle, s, b)` the HSB hue found there.
 * `turn(hex, offsets)` gives the color at each offset in degrees; the first offset is 0.
 */
export const WHEELS = {
  standard: hexagonWheel(same, same),
  painter: hexagonWheel(
    (hue, scale) => remap(hue, PAINTER_HUES, PAINTER_ANGLES, scale),
    (angle, scale) => remap(angle, PAINTER_ANGLES, PAINTER_HUES, scale),
  ),
  perceptual: perceptualWheel,
};

export const hsbAt = (wheel, angle, s, b) => ({ h: WHEELS[wheel].hueAt(angle, s, b), s, b });
