// A UIColor extension. Three decimals are enough for each channel byte to survive.
import { hexToRgb } from '../color/hex.js';
import { camel, variablesOf } from './naming.js';

// A palette "System" with a color "Blue" must not shadow UIKit's own `systemBlue`.
const UIKIT_MEMBERS = [
  /^system(Red|Orange|Yellow|Green|Mint|Teal|Cyan|Blue|Indigo|Purple|Pink|Brown|Gray[2-6]?|Fill|(Grouped)?Background)$/,
  /^(secondary|tertiary|quaternary)(Label|SystemFill|System(Grouped)?Background)$/,
  /^((light|dark)(Gray|Text)|placeholderText|opaqueSeparator|tintColor)$/,
];

const isUikitMember = (id) => UIKIT_MEMBERS.some((pattern) => pattern.test(id));

const unit = (byte) => (byte / 255).toFixed(3);

export const toSwift = (palette) => [
  'import UIKit',
  '',
  'extension UIColor {',
  ...variablesOf(palette, camel, isUikitMember).map(({ id, hex }) => {
    const { r, g, b } = hexToRgb(hex);
    return `    static let ${id} = UIColor(red: ${unit(r)}, green: ${unit(g)}, blue: ${unit(b)}, alpha: 1.0)`;
  }),
  '}',
];
