// Images made for tests.
import sharp from 'sharp';

/** Upright stripes, each `[color, share of the width]`. What they leave uncovered is transparent. */
export function stripes(width, height, parts) {
  let left = 0;
  const rects = parts.map(([fill, share]) => {
    left += share * width;
    return `<rect x="${left - share * width}" width="${share * width}" height="${height}" fill="${fill}"/>`;
  });
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${rects.join('')}</svg>`),
  );
}

export const FLAG = [
  ['#1A73E8', 0.5],
  ['#E94235', 0.375],
  ['#FBBC05', 0.125],
];
