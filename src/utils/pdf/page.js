// What the pages of a PDF share. Lengths are in points, on US Letter.
import { FIXED_COLORS } from '../../config/themes.js';
import { valueLinesOf } from '../color/index.js';
import { rect, text } from '../drawing/shapes.js';

export const PAGE = { width: 612, height: 792 };
export const MARGIN = 48;
export const CONTENT_WIDTH = PAGE.width - 2 * MARGIN;

const GAP = 12;
const VALUES_HEIGHT = 74;

export const INK = FIXED_COLORS.paperInk;
export const MUTED = FIXED_COLORS.paperMuted;

export const pageOf = (shapes) => ({ ...PAGE, shapes });

export const framed = (box, fill, radius) => rect(box, fill, { radius, stroke: FIXED_COLORS.paperLine });

export const caption = (top, label, align) =>
  text([MARGIN, top, CONTENT_WIDTH, 22], label, { font: 'heading', size: 14, color: INK, align });

export const titleBlock = (top, title, subtitle) => [
  text([MARGIN, top, CONTENT_WIDTH, 52], title, { font: 'heading', size: 30, color: INK }),
  text([MARGIN, top + 52, CONTENT_WIDTH, 20], subtitle, { size: 12, color: MUTED }),
];

/** Swatches `{ hex, label }` with their values beneath, in rows of `rowHeight`. */
export function swatchGrid(colors, { top, columns, rowHeight }) {
  const width = (CONTENT_WIDTH - GAP * (columns - 1)) / columns;
  return colors.flatMap(({ hex, label }, index) => {
    const x = MARGIN + (index % columns) * (width + GAP);
    const y = top + Math.floor(index / columns) * rowHeight;
    const below = y + rowHeight - VALUES_HEIGHT;
    return [
      framed([x, y, width, below - y], hex, 8),
      text([x, below + 3, width, 20], label, { font: 'heading', size: 11, color: INK }),
      text([x, below + 23, width, 14], hex, { font: 'mono', size: 10, color: INK }),
      ...valueLinesOf(hex).map((line, row) =>
        text([x, below + 38 + 12 * row, width, 12], line, { size: 8, color: MUTED }),
      ),
    ];
  });
}
