// Makes an upright PNG of any image that the browser can open, no larger than `side`.
// The manipulator's web version resamples in script, which freezes the page on a large photo.
import { fitWithin } from '../../utils/fitWithin';

export async function shrinkImage(uri, side) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const size = fitWithin(image, side);
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, size.width, size.height);
  const png = canvas.toDataURL('image/png');
  return { uri: png, base64: png.slice(png.indexOf(',') + 1), ...size };
}
