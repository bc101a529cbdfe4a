// The welcome screen of a phone app.
import { disc, rect, text } from '../shapes.js';
import { contactLines } from './brand.js';

export function mobileScreen(brand) {
  const { align, ink } = brand;
  const onPrimary = brand.inkOn(brand.primary);
  const tile = (x, fill, label) => [
    rect([x, 268, 105, 68], fill, { radius: 14 }),
    text([x + 12, 304, 81, 24], label, { font: 'heading', size: 14, color: brand.inkOn(fill) }),
    disc(x + 20, 288, 7, brand.inkOn(fill)),
  ];
  return {
    width: 260,
    height: 480,
    shapes: [
      rect([0, 0, 260, 480], brand.background),
      ...brand.markIn([20, 28, 220, 36]),
      text([20, 72, 220, 66], brand.name, { font: 'heading', size: 24, color: ink, align }),
      rect([20, 146, 220, 112], brand.primary, { radius: 14 }),
      text([36, 166, 188, 30], 'Welcome back', { font: 'heading', size: 19, color: onPrimary, align }),
      text([36, 198, 188, 38], 'Pick up where you left off.', { size: 12, color: onPrimary, align }),
      ...tile(20, brand.secondary, 'Explore'),
      ...tile(135, brand.accent, 'Saved'),
      ...brand.button([20, 352, 220, 40], 'Get started', brand.primary, 13),
      ...contactLines(brand, [16, 404, 228, 22], { size: 10, color: ink, align: 'center' }),
    ],
  };
}
