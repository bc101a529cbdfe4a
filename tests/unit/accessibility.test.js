// Contrast, color vision, CIEDE2000, the score and its suggestions.
import { differenceCiede2000, wcagContrast } from 'culori';
import { THEMES } from '../../src/config/themes';
import {
  ciede2000,
  contrastOf,
  formatRatio,
  scorePalette,
  simulateVision,
  suggestionsFor,
} from '../../src/utils/color';
import { hexToHsl, hslToHex } from '../../src/utils/color/hsl';
import { hexToLab } from '../../src/utils/color/lab';
import { randomHexes } from '../support/random';

test.each([
  ['#FFFFFF', '#767676', '4.54'],
  ['#FFFFFF', '#0078D7', '4.49'],
  ['#000000', '#FFFFFF', '21.00'],
  ['#123456', '#123456', '1.00'],
  ['#9894C0', '#323232', '4.47'],
  ['#9895C0', '#323232', '4.51'],
])('%s on %s shows %s', (text, ground, shown) => {
  expect(formatRatio(contrastOf(text, ground))).toBe(shown);
});

test('a ratio that is exact to two decimals is not cut short', () => {
  expect([4.35, 1.13, 4.5].map(formatRatio)).toEqual(['4.35', '1.13', '4.50']);
});

test('contrast and CIEDE2000 agree with culori', () => {
  const difference = differenceCiede2000();
  const others = randomHexes(3000, 12);
  ['#808080', ...randomHexes(2999, 11)].forEach((hex, index) => {
    expect(contrastOf(hex, others[index])).toBeCloseTo(wcagContrast(hex, others[index]), 9);
    expect(ciede2000(hexToLab(hex), hexToLab(others[index]))).toBeCloseTo(difference(hex, others[index]), 4);
  });
});

test('vision types change red as published, and leave grays alone', () => {
  expect(simulateVision('#FF0000', 'protanopia')).toBe('#6D5F00');
  expect(simulateVision('#FF0000', 'tritanopia')).toBe('#FF004E');
  expect(simulateVision('#FF0000', 'achromatopsia')).toBe('#7F7F7F');
  expect(simulateVision('#FF0000', 'normal')).toBe('#FF0000');
  for (const type of ['protan', 'deuteran', 'tritan'].flatMap((stem) => [`${stem}opia`, `${stem}omaly`])) {
    expect(['#000000', '#777777', '#FFFFFF'].map((hex) => simulateVision(hex, type))).toEqual([
      '#000000',
      '#777777',
      '#FFFFFF',
    ]);
  }
  expect(() => simulateVision('#FF0000', 'other')).toThrow('Not a vision type');
});

test('the score counts each pair once, under a ceiling', () => {
  expect(scorePalette(['#000000', '#757575', '#FFFFFF'])).toMatchObject({ score: 100, ceiling: 100, pairs: 3 });
  expect(scorePalette(['#777777', '#787878']).score).toBe(0);
  expect(scorePalette(['#FFFFFF', '#AAAAAA']).score).toBe(30);
  expect([4, 5].map((count) => scorePalette(randomHexes(count, 1)).ceiling)).toEqual([88, 86]);
});

test('a suggestion says which other pair it would break', () => {
  const [suggestion] = suggestionsFor(['#FFFFFF', '#949494', '#222222'], [true, false, false]);
  expect(suggestion).toMatchObject({ index: 1, against: 0, hex: '#767676' });
  expect(suggestion.breaks.map(({ index, before, after }) => [index, formatRatio(before), formatRatio(after)])).toEqual(
    [[2, '5.24', '3.50']],
  );
});

test('every suggestion reaches 4.5 by the smallest change, spares locks, and is ranked by its true score', () => {
  for (let seed = 1; seed <= 120; seed++) {
    const hexes = randomHexes(2 + (seed % 7), seed * 7919);
    const locked = hexes.map((_, index) => index === seed % 4);
    const suggestions = suggestionsFor(hexes, locked);
    const { pairs, readable } = scorePalette(hexes);
    expect(suggestions).toHaveLength(pairs - readable);
    suggestions.forEach(({ index, against, hex, change, score }, rank) => {
      const hsl = hexToHsl(hexes[index]);
      const lesser = [0.01 - Math.abs(change), Math.abs(change) - 0.01].map((step) =>
        Math.min(100, Math.max(0, hsl.l + step)),
      );
      expect(locked[index]).toBe(false);
      expect(wcagContrast(hex, hexes[against])).toBeGreaterThanOrEqual(4.5);
      expect(Math.max(...lesser.map((l) => contrastOf(hslToHex({ ...hsl, l }), hexes[against])))).toBeLessThan(4.5);
      expect(scorePalette(hexes.with(index, hex)).score).toBe(score);
      expect(score).toBeLessThanOrEqual(suggestions[rank - 1]?.score ?? 100);
    });
  }
});

test.each(Object.entries(THEMES))('text in the %s theme passes AA on every ground', (_, theme) => {
  for (const tone of ['text', 'muted', 'accent', 'pass']) {
    for (const ground of ['ground', 'card', 'raised'])
      expect(contrastOf(theme[tone], theme[ground])).toBeGreaterThanOrEqual(4.5);
  }
  expect(contrastOf(theme.onAccent, theme.accent)).toBeGreaterThanOrEqual(4.5);
  expect(contrastOf(theme.outline, theme.card)).toBeGreaterThanOrEqual(3);
});
