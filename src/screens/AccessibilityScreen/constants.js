// The Accessibility screen's words.
export const TAB_LABELS = { contrast: 'Contrast', simulator: 'Simulator', score: 'Score' };

export const VISION_NOTES = {
  normal: 'Typical color vision, for comparison.',
  protanopia: 'No red cones.',
  deuteranopia: 'No green cones.',
  tritanopia: 'No blue cones.',
  protanomaly: 'Weak red cones.',
  deuteranomaly: 'Weak green cones. The most common type.',
  tritanomaly: 'Weak blue cones.',
  achromatopsia: 'No color vision.',
  achromatomaly: 'Weak color vision.',
};

export const FIRST_SUGGESTIONS = 5;
