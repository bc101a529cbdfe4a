// CSS custom properties.
import { kebab, variablesOf } from './naming.js';

export const toCss = (palette) => [
  ':root {',
  ...variablesOf(palette, kebab).map(({ id, hex }) => `  --${id}: ${hex};`),
  '}',
];
