// A logo as the screens and the PDF use it: `{ base64, uri, width, height }`.
import { Skia } from '@shopify/react-native-skia';
import { LOGO_SIDE } from '../constants/limits';
import { logoFiles } from './device/logoFiles';
import { shrinkImage } from './device/shrinkImage';

const dataUriOf = (base64) => `data:image/png;base64,${base64}`;

export async function logoFromImage(uri) {
  const { base64, width, height } = await shrinkImage(uri, LOGO_SIDE);
  return { base64, uri: dataUriOf(base64), width, height };
}

/** Null where the file is missing or is no longer an image. */
export async function storedLogo(name) {
  const base64 = await logoFiles.read(name);
  const image = base64 && Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  if (!image) return null;
  const logo = { base64, uri: dataUriOf(base64), width: image.width(), height: image.height() };
  image.dispose();
  return logo;
}
