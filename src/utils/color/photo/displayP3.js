// Recognizes a Display P3 PNG, and converts its pixels to sRGB. Both share one transfer curve.
import { LINEAR, encodeChannel } from '../linear.js';

const SIGNATURE_LENGTH = 8;
const P3_PRIMARIES = 12;
const PROFILE_NAME_LENGTH = 80;
const CURVE_STEPS = 8191;

/** Looks at the chunks before the image data: `cICP` names the primaries, and `iCCP` the profile. */
export function isDisplayP3Png(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const textAt = (start, length) => String.fromCharCode(...bytes.subarray(start, start + length));
  for (let at = SIGNATURE_LENGTH; at + 8 < bytes.length; at += view.getUint32(at) + 12) {
    const type = textAt(at + 4, 4);
    if (type === 'IDAT') break;
    if (type === 'cICP') return bytes[at + 8] === P3_PRIMARIES;
    if (type === 'iCCP' && /^[^\0]*Display ?P3/.test(textAt(at + 8, PROFILE_NAME_LENGTH))) return true;
  }
  return false;
}

/** Colors outside sRGB are clipped. */
export function displayP3ToSrgb(rgbaBytes) {
  const curve = Uint8ClampedArray.from({ length: CURVE_STEPS + 1 }, (_, step) => encodeChannel(step / CURVE_STEPS));
  const byteOf = (light) => (light <= 0 ? 0 : light >= 1 ? 255 : curve[(light * CURVE_STEPS + 0.5) | 0]);
  const converted = new Uint8Array(rgbaBytes);
  for (let at = 0; at < converted.length; at += 4) {
    const r = LINEAR[converted[at]];
    const g = LINEAR[converted[at + 1]];
    const b = LINEAR[converted[at + 2]];
    converted[at] = byteOf(1.2249401763 * r - 0.2249401763 * g);
    converted[at + 1] = byteOf(1.0420569547 * g - 0.0420569547 * r);
    converted[at + 2] = byteOf(1.0982736001 * b - 0.0196375546 * r - 0.0786360456 * g);
  }
  return converted;
}
