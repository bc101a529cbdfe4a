// Picks a text size that fits a box, with no font at hand. Widths are those of the widest bundled face.
const LINE_SPACING = 1.3;
const MIN_SIZE = 6;

function emsOf(character) {
  if (character >= '\u0530') return character.length > 1 || character >= '\u2190' ? 1.25 : 0.85;
  if (/[WMmw@%ЖШЩЮжшщюÆŒæœ]/.test(character)) return 1.15;
  if (/[ijlI.,:;'!| ]/.test(character)) return 0.36;
  return character === character.toLowerCase() ? 0.67 : 0.8;
}

/** Wraps at spaces, and inside a word that is longer than a line. */
function linesNeeded(words, lineEms) {
  let lines = 1;
  let used = 0;
  for (const word of words) {
    if (used && used + word.reduce((sum, ems) => sum + ems, 0) > lineEms) [lines, used] = [lines + 1, 0];
    for (const ems of word) {
      if (used && used + ems > lineEms) [lines, used] = [lines + 1, 0];
      used += ems;
    }
    used += emsOf(' ');
  }
  return lines;
}

/** `{ size, lineHeight, lines }`, where `lines` is how many the box can show. */
export function fitText(content, width, height, idealSize) {
  const words = content.split(' ').map((word) => Array.from(word, emsOf));
  const linesAt = (size) => Math.floor(height / (size * LINE_SPACING));
  let size = idealSize;
  while (size > MIN_SIZE && linesNeeded(words, width / size) > linesAt(size)) size -= 0.5;
  return { size, lineHeight: size * LINE_SPACING, lines: Math.max(1, linesAt(size)) };
}
