// A business card, 3.5 by 2 inches.
import { rect, text } from '../shapes.js';
import { contactLines } from './brand.js';

export function businessCard(brand) {
  const { align } = brand;
  const bandTop = 182 - 19 * brand.contacts.length;
  return {
    width: 350,
    height: 200,
    shapes: [
      rect([0, 0, 350, 200], brand.background),
      rect([0, bandTop - 4, 250, 5], brand.secondary),
      rect([250, bandTop - 4, 100, 5], brand.accent),
      rect([0, bandTop, 350, 200 - bandTop], brand.primary),
      ...brand.markIn([22, 20, 306, 40]),
      text([22, 64, 306, bandTop - 72], brand.name, { font: 'heading', size: 24, color: brand.ink, align }),
      ...contactLines(brand, [22, bandTop + 9, 306, 19], { size: 11, color: brand.inkOn(brand.primary), align }),
    ],
  };
}
