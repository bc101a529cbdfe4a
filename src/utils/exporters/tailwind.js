// A Tailwind 3 config. Without `extend`, Tailwind's own colors would vanish.
import { kebab, variablesOf } from './naming.js';

export const toTailwind = (palette) => [
  'module.exports = {',
  '  theme: {',
  '    extend: {',
  '      colors: {',
  ...variablesOf(palette, kebab).map(({ id, hex }) => `        '${id}': '${hex}',`),
  '      },',
  '    },',
  '  },',
  '};',
];
