// Writes assets/: the icon and splash, drawn here, and the licenses of the bundled fonts.
import { readFileSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { THEMES } from '../src/config/themes.js';
import { harmonyOf } from '../src/utils/color/index.js';

const PETALS = ['analogous', 'split-complementary'].flatMap((type, half) => {
  const [base, next, previous] = harmonyOf('#FF6B6B', type, { wheel: 'painter', spread: 60 });
  return half ? [next, harmonyOf(base, 'complementary', { wheel: 'painter' })[1], previous] : [previous, base, next];
});

/** Six swatches on spokes around a hub, as on the editor's wheel. */
function mark(scale, ground) {
  const arms = PETALS.map((hex, index) => {
    const radius = index === 1 ? 128 : 98;
    return `<g transform="rotate(${(index - 1) * 60})"><path d="M0 0V-200" stroke="${THEMES.dark.text}" stroke-width="16"/>
      <circle cy="-262" r="${radius}" fill="${hex}"/></g>`;
  });
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024" width="1024" height="1024">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${ground}"/>
    <g transform="translate(0 12) scale(${scale})">${arms.join('')}<circle r="40" fill="${THEMES.dark.text}"/></g></svg>`);
}

await sharp(mark(1, THEMES.dark.ground)).removeAlpha().toFile('assets/icon.png');
await sharp(mark(0.74, 'none')).toFile('assets/mark.png');
await sharp(mark(1.2, THEMES.dark.ground)).resize(64).toFile('assets/favicon.png');

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const licenses = Object.keys(dependencies)
  .filter((name) => name.startsWith('@expo-google-fonts/'))
  .map((name) => ({
    family: JSON.parse(readFileSync(`node_modules/${name}/metadata.json`, 'utf8')).family,
    license: readFileSync(`node_modules/${name}/LICENSE_FONT`, 'utf8').replaceAll('\r', '').trim(),
  }));
writeFileSync('assets/font-licenses.json', `${JSON.stringify(licenses, null, 2)}\n`);
