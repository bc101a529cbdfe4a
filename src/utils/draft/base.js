// The base color. Its HSB keeps the fractions, and the hue of a gray, that a hex would lose.
import { hexToHsb, hsbToHex } from '../color/hsb.js';

export const baseOfHex = (hex, previous) =>
  hex === previous?.hex ? previous : { hex, hsb: hexToHsb(hex, previous?.hsb) };

export const baseOfHsb = (hsb) => ({ hex: hsbToHex(hsb), hsb });
