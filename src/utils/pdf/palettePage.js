// A palette's page: its name, and each color with its values.
import { columnsFor } from '../grid.js';
import { summaryOf } from '../records/palette.js';
import { CONTENT_WIDTH, MARGIN, PAGE, pageOf, swatchGrid, titleBlock } from './page.js';

const GRID_TOP = 140;

export function palettePage(palette) {
  const colors = palette.colors.map(({ hex, name }, index) => ({ hex, label: name ?? `Color ${index + 1}` }));
  const columns = columnsFor(colors.length, CONTENT_WIDTH, CONTENT_WIDTH / 3);
  const rowHeight = Math.min(280, (PAGE.height - MARGIN - GRID_TOP) / Math.ceil(colors.length / columns));
  return pageOf([
    ...titleBlock(MARGIN, palette.name, summaryOf({ ...palette, tags: [] })),
    ...swatchGrid(colors, { top: GRID_TOP, columns, rowHeight }),
  ]);
}
