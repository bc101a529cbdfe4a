// A drawing is plain data, `{ width, height, shapes }`, so that the screen and the PDF show the same one.
// A box is `[x, y, width, height]`. Text and logos always lie above the other shapes.
import { fitText } from './fitText.js';

export const rect = (box, fill, { radius = 0, stroke = null } = {}) => ({ kind: 'rect', box, fill, radius, stroke });

export const disc = (x, y, radius, fill) => rect([x - radius, y - radius, 2 * radius, 2 * radius], fill, { radius });

/** `font` is `heading`, `body` or `mono`. The text is centered vertically, and shrinks to fit its box. */
export const text = (box, content, { size, color, font = 'body', align = 'left' }) => ({
  kind: 'text',
  box,
  content,
  color,
  font,
  align,
  ...fitText(content, box[2], box[3], size),
});

export const logo = (box) => ({ kind: 'logo', box });

const LENGTHS = ['radius', 'size', 'lineHeight'];

/** The shapes of a drawing, scaled and moved. */
export const placed = ({ shapes }, left, top, scale) =>
  shapes.map((shape) => {
    const [x, y, width, height] = shape.box;
    const moved = { ...shape, box: [left + x * scale, top + y * scale, width * scale, height * scale] };
    for (const length of LENGTHS) if (length in shape) moved[length] = shape[length] * scale;
    return moved;
  });
