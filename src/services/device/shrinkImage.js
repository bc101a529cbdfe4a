// Makes an upright PNG of any image that the device can open, no larger than `side`.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitWithin } from '../../utils/fitWithin';

/** Resolves with `{ uri, base64, width, height }`. A caller that needs only the `uri` can turn `base64` off. */
export async function shrinkImage(uri, side, { base64 = true } = {}) {
  const context = ImageManipulator.manipulate(uri);
  const held = [context];
  try {
    // The picker's own sizes can predate the EXIF rotation, so the decoded image is measured.
    let image = await context.renderAsync();
    held.push(image);
    if (Math.max(image.width, image.height) > side) {
      image = await context.resize(fitWithin(image, side)).renderAsync();
      held.push(image);
    }
    return await image.saveAsync({ format: SaveFormat.PNG, base64 });
  } finally {
    held.forEach((object) => object.release());
  }
}
