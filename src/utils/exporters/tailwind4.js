// A Tailwind 4 theme block.
import { kebab, variablesOf } from './naming.js';

export const toTailwind4 = (palette) => [
  '@theme {',
  ...variablesOf(palette, kebab).map(({ id, hex }) => `  --color-${id}: ${hex};`),
  '}',
];
