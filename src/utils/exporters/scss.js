// SCSS variables.
import { kebab, variablesOf } from './naming.js';

export const toScss = (palette) => variablesOf(palette, kebab).map(({ id, hex }) => `$${id}: ${hex};`);
