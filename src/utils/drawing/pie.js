// A palette as a pie, clockwise from 12 o'clock.
import { sharesOf } from '../records/palette.js';
import { rect } from './shapes.js';

export function pieOf(colors, size, edge) {
  const box = [1, 1, size - 2, size - 2];
  let start = -90;
  const slices = sharesOf(colors).map((share, index) => {
    const slice = { kind: 'slice', box, fill: colors[index].hex, start, sweep: share * 360 };
    start += slice.sweep;
    return slice;
  });
  return { width: size, height: size, shapes: [...slices, rect(box, null, { radius: size / 2, stroke: edge })] };
}
