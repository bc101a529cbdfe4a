// Typing a hex, and the color models that it converts to.
import { hexProblem, hexToHsb, hsbToHex, parseHex } from '../../src/utils/color';
import { hexToHsl, hslToHex } from '../../src/utils/color/hsl';
import { hexToOklch, oklchToHex } from '../../src/utils/color/oklab';
import { randomHexes } from '../support/random';

test.each([
  ['0f6cbd', '#0F6CBD'],
  ['#0F6cbD', '#0F6CBD'],
  ['0f6', '#00FF66'],
  [' \t#0f6cbd\r\n', '#0F6CBD'],
  ['\u00A0\u200B0f6cbd\uFEFF', '#0F6CBD'],
])('%j is %s', (text, hex) => {
  expect(parseHex(text)).toBe(hex);
  expect(hexProblem(text)).toBeNull();
});

test.each([
  ['', /3 or 6/],
  ['0f6c', /3 or 6/],
  ['#0F6CBDFF', /No alpha/],
  ['OF6CBD', /“O” is not a hex digit/],
  ['##0F6CBD', /“#”/],
  ['0F 6C BD', /spaces/],
  ['rgb(1, 2, 3)', /as hex/],
])('%j is refused with its cause', (text, cause) => {
  expect(parseHex(text)).toBeNull();
  expect(hexProblem(text)).toMatch(cause);
});

test('what is not text is not a hex', () => {
  expect([null, undefined, 123456].map(parseHex)).toEqual([null, null, null]);
});

test('HSB, HSL and OKLCH give every color back', () => {
  const hexes = randomHexes(5000, 1);
  expect(hexes.map((hex) => hsbToHex(hexToHsb(hex)))).toEqual(hexes);
  expect(hexes.map((hex) => hslToHex(hexToHsl(hex)))).toEqual(hexes);
  expect(hexes.map(hexToOklch).map(({ l, c, h }) => oklchToHex(l, c, h))).toEqual(hexes);
});
