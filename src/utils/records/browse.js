// Searching, filtering and sorting the library.
import sortBy from 'lodash/sortBy.js';
import { searchForm } from '../text.js';
import { tagKeyOf } from './tags.js';

const byCode = (one, other) => (one < other ? -1 : one > other ? 1 : 0);

// Keys are worked out once for each stored palette, and only when a search or a name sort asks.
const keysByPalette = new WeakMap();

function keysOf(palette) {
  if (!keysByPalette.has(palette)) {
    const name = searchForm(palette.name);
    keysByPalette.set(palette, {
      search: `${name} ${searchForm(palette.tags.join(' '))}`,
      // Padded numbers put "Blue 2" before "Blue 10".
      sort: name.replace(/\d+/g, (digits) => digits.padStart(12, '0')),
    });
  }
  return keysByPalette.get(palette);
}

export const newestFirst = (one, other) => byCode(other.updatedAt, one.updatedAt);

const ORDERS = {
  updated: newestFirst,
  created: (one, other) => byCode(other.createdAt, one.createdAt),
  name: (one, other) => byCode(keysOf(one).sort, keysOf(other).sort),
};

/** The palettes whose name or tags hold every word of the query, and that carry the tag if one is given. */
export function browse(palettes, { query = '', tagKey = null, sort = 'updated' }) {
  const words = searchForm(query).split(' ').filter(Boolean);
  return palettes
    .filter((palette) => !tagKey || palette.tags.some((tag) => tagKeyOf(tag) === tagKey))
    .filter((palette) => words.every((word) => keysOf(palette).search.includes(word)))
    .sort(ORDERS[sort]);
}

/** Each tag once, as `{ key, label }`, in alphabetical order. */
export function tagsIn(palettes) {
  const labels = new Map();
  for (const label of new Set(palettes.flatMap((palette) => palette.tags))) {
    const key = tagKeyOf(label);
    if (!labels.has(key)) labels.set(key, label);
  }
  return sortBy(
    Array.from(labels, ([key, label]) => ({ key, label })),
    ({ key }) => searchForm(key),
  );
}
