// Jetpack Compose colors.
import { pascal, variablesOf } from './naming.js';

export const toKotlin = (palette) => [
  'import androidx.compose.ui.graphics.Color',
  '',
  ...variablesOf(palette, pascal).map(({ id, hex }) => `val ${id} = Color(0xFF${hex.slice(1)})`),
];
