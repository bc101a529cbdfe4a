// The shape of each export, and its names. tests/tools feeds the same exports to real compilers.
import { exportPalette } from '../../src/utils/exporters';
import { OCEAN, namedColors } from '../support/records';

const textOf = (name, format) => exportPalette({ ...OCEAN, name }, format).text;

test.each([
  ['css', 'ocean.css', ':root {\n  --ocean-1: #0F6CBD;\n  --ocean-2: #BD600F;\n}\n'],
  ['scss', 'ocean.scss', '$ocean-1: #0F6CBD;\n$ocean-2: #BD600F;\n'],
  ['tailwind4', 'ocean.css', '@theme {\n  --color-ocean-1: #0F6CBD;\n  --color-ocean-2: #BD600F;\n}\n'],
  [
    'kotlin',
    'ocean.kt',
    'import androidx.compose.ui.graphics.Color\n\nval Ocean1 = Color(0xFF0F6CBD)\nval Ocean2 = Color(0xFFBD600F)\n',
  ],
])('%s', (format, fileName, text) => {
  expect(exportPalette(OCEAN, format)).toEqual({ fileName, text });
});

test.each([
  ['Electric blue', 'electric-blue-1', 'electricBlue1', 'ElectricBlue1'],
  ['90s Retro', 'palette-90s-retro-1', 'palette90sRetro1', 'Palette90sRetro1'],
  ['Café "Noir"', 'cafe-noir-1', 'cafeNoir1', 'CafeNoir1'],
  ['Cafe\u0301 “Noir”', 'cafe-noir-1', 'cafeNoir1', 'CafeNoir1'],
  ['a */ b', 'a-b-1', 'aB1', 'AB1'],
  ['🌊', 'palette-1', 'palette1', 'Palette1'],
])('%s names its variables', (name, css, swift, kotlin) => {
  expect(textOf(name, 'css')).toContain(`--${css}:`);
  expect(textOf(name, 'swift')).toContain(`static let ${swift} =`);
  expect(textOf(name, 'kotlin')).toContain(`val ${kotlin} =`);
});

test('repeats get suffixes, in the spelling of the target language', () => {
  const idsOf = (names, format) =>
    exportPalette({ ...OCEAN, colors: namedColors(names) }, format).text.match(/ocean[\w-]+/gi);
  expect(idsOf(['blue', 'Blue'], 'css')).toEqual(['ocean-blue', 'ocean-blue-2']);
  expect(idsOf(['blue', 'blue', 'blue-2'], 'css')).toEqual(['ocean-blue', 'ocean-blue-3', 'ocean-blue-2']);
  expect(idsOf(['blue2', 'blue 2'], 'swift')).toEqual(['oceanBlue2', 'oceanBlue22']);
});

test('Swift does not shadow a color of UIKit', () => {
  expect(exportPalette({ name: 'System', colors: namedColors(['blue', 'sky']) }, 'swift').text).toMatch(
    /systemBlue2 =[^]*systemSky =/,
  );
});

test('a file name is never a path, and JSON keeps names as typed', () => {
  const { fileName, text } = exportPalette({ ...OCEAN, name: '../a\\"b"', tags: ['é'] }, 'json');
  expect(fileName).toBe('a-b.json');
  expect(JSON.parse(text)).toMatchObject({ name: '../a\\"b"', tags: ['é'] });
  expect(JSON.parse(text).colors[0]).toEqual({
    hex: '#0F6CBD',
    rgb: { r: 15, g: 108, b: 189 },
    hsl: { h: 208, s: 85, l: 40 },
    name: null,
  });
});
