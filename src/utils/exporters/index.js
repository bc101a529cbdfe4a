// Turns a palette into a file of code.
import { toCss } from './css.js';
import { toJson } from './json.js';
import { toKotlin } from './kotlin.js';
import { fileStemOf } from './naming.js';
import { toScss } from './scss.js';
import { toSwift } from './swift.js';
import { toTailwind } from './tailwind.js';
import { toTailwind4 } from './tailwind4.js';

const FORMATS = {
  css: { extension: 'css', linesOf: toCss },
  scss: { extension: 'scss', linesOf: toScss },
  tailwind: { extension: 'js', linesOf: toTailwind },
  tailwind4: { extension: 'css', linesOf: toTailwind4 },
  swift: { extension: 'swift', linesOf: toSwift },
  kotlin: { extension: 'kt', linesOf: toKotlin },
  json: { extension: 'json', linesOf: toJson },
};

export function exportPalette(palette, format) {
  const { extension, linesOf } = FORMATS[format] ?? {};
  if (!linesOf) throw new RangeError(`Not an export format: ${format}`);
  return { fileName: `${fileStemOf(palette.name)}.${extension}`, text: `${linesOf(palette).join('\n')}\n` };
}

/** The name and hexes as a message. */
export const shareTextOf = ({ name, colors }) => [name, ...colors.map(({ hex }) => hex)].join('\n');
