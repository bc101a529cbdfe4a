// A US Letter sheet.
import { rect, text } from '../shapes.js';
import { contactLines } from './brand.js';

const LETTER = [
  [[30, 150, 280, 18], 'Dear reader,'],
  [
    [30, 170, 280, 62],
    'Thank you for your interest in our work. This letter shows how our colors and type look in print, from the heading to the last line.',
  ],
  [[30, 236, 280, 18], 'Kind regards,'],
];

export function letterhead(brand) {
  const { align, ink } = brand;
  const footerTop = 418 - 18 * brand.contacts.length;
  return {
    width: 340,
    height: 440,
    shapes: [
      rect([0, 0, 340, 440], brand.background),
      rect([0, 0, 340, 8], brand.primary),
      ...brand.markIn([30, 32, 280, 40]),
      text([30, 78, 280, 46], brand.name, { font: 'heading', size: 19, color: brand.headingInk, align }),
      rect([align === 'center' ? 150 : 30, 128, 40, 3], brand.accent),
      ...LETTER.map(([box, line]) => text(box, line, { size: 10, color: ink })),
      text([30, 256, 280, 28], brand.name, { font: 'heading', size: 11, color: ink }),
      rect([30, footerTop - 8, 280, 1.5], brand.secondary),
      ...contactLines(brand, [30, footerTop, 280, 18], { size: 9, color: ink, align }),
    ],
  };
}
