// JSON, which keeps names and tags as they were typed.
import { roundedHsl } from '../color/describe.js';
import { hexToRgb } from '../color/hex.js';

export function toJson({ name, tags = [], colors }) {
  const entries = colors.map(({ hex, name: colorName }) => ({
    hex,
    rgb: hexToRgb(hex),
    hsl: roundedHsl(hex),
    name: colorName || null,
  }));
  return [JSON.stringify({ name, tags, colors: entries }, null, 2)];
}
