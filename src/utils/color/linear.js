// The sRGB transfer curve (IEC 61966-2-1).
import { rgbToHex } from './hex.js';

/** The linear light, 0–1, of a channel value from 0 to 255. */
export function decodeChannel(channel) {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

export const LINEAR = Array.from({ length: 256 }, (_, byte) => decodeChannel(byte));

/** Linear light as an unrounded channel value, 0–255. */
export const encodeChannel = (light) => 255 * (light <= 0.0031308 ? 12.92 * light : 1.055 * light ** (1 / 2.4) - 0.055);

export const linearToHex = (r, g, b) => rgbToHex(encodeChannel(r), encodeChannel(g), encodeChannel(b));
