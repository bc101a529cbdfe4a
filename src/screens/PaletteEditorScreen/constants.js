// The editor's words and sizes.
export const HARMONY_HINTS = {
  complementary: 'Opposites: one bold accent against your base.',
  analogous: 'Neighbors: calm, for grounds and gradients.',
  triadic: 'Three even steps: lively and balanced.',
  'split-complementary': 'Strong contrast, softer than opposites.',
  tetradic: 'Two opposite pairs: rich, with one in the lead.',
  square: 'Four even steps: good for charts and tags.',
};

export const WHEEL_LABELS = { standard: 'Standard', painter: 'Painter’s', perceptual: 'Perceptual' };

export const WHEEL_HINTS = {
  standard: 'Red, green and blue, as on a screen.',
  painter: 'Red, yellow and blue, as when mixing paint.',
  perceptual: 'Every color looks equally light (OKLCH).',
};

export const MODE_LABELS = { shades: 'Shades', tints: 'Tints', gradient: 'Gradient' };

export const WHEEL = { min: 232, max: 380, rim: 12, baseHandle: 38, handle: 28, reach: 32 };

// What the header, pills, base row, one row of swatches, text sample and footer take of the screen's height.
export const HEIGHT_AROUND_WHEEL = 548;

export const TILE = { minWidth: 58, gap: 4, height: 132, tallHeight: 260 };

export const RIGHTWARD = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

// The name of every drag's undo step starts with this.
export const DRAG = 'drag';
export const WHEEL_DRAG = `${DRAG} wheel`;
