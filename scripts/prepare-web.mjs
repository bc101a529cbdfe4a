// Fills public/ for the web build: Skia's WebAssembly, and the page with the themes' colors in it.
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { THEMES } from '../src/config/themes.js';

const require = createRequire(import.meta.url);
const requireAsSkia = createRequire(require.resolve('@shopify/react-native-skia/package.json'));
const grounds = Object.fromEntries(Object.entries(THEMES).map(([name, { ground, text }]) => [name, { ground, text }]));

mkdirSync('public', { recursive: true });
copyFileSync(requireAsSkia.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), 'public/canvaskit.wasm');
writeFileSync(
  'public/index.html',
  readFileSync('web/index.html', 'utf8').replace('APP_THEMES', JSON.stringify(grounds)),
);
