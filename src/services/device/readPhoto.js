// A picked photo as a preview to show and as sRGB pixels to extract colors from.
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { toByteArray } from 'base64-js';
import { PHOTO_SIDE } from '../../constants/limits';
import { displayP3ToSrgb, isDisplayP3Png } from '../../utils/color/photo/displayP3';
import { shrinkImage } from './shrinkImage';

const PREVIEW_SIDE = 1024;

export async function readPhoto(uri) {
  const preview = await shrinkImage(uri, PREVIEW_SIDE, { base64: false });
  const { base64, width, height } = await shrinkImage(preview.uri, PHOTO_SIDE);
  const png = toByteArray(base64);
  const data = Skia.Data.fromBytes(png);
  const image = Skia.Image.MakeImageFromEncoded(data);
  const pixels = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  if (!pixels) throw new Error('The image has no pixels to read.');
  return {
    uri: preview.uri,
    aspectRatio: preview.width / preview.height,
    // On a phone Skia hands back the file's own values, and iPhones keep photos in Display P3.
    pixels: isDisplayP3Png(png) ? displayP3ToSrgb(pixels) : pixels,
  };
}
