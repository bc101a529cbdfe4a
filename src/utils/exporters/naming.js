// File and variable names for exports: ASCII, and unique in the target language.
import slugify from '@sindresorhus/slugify';

// Transliteration can lengthen a name past what a file system takes.
const MAX_SLUG_LENGTH = 100;

const slugOf = (text) => slugify(text, { decamelize: false }).slice(0, MAX_SLUG_LENGTH).replace(/-$/, '');

export const fileStemOf = (name, fallback = 'palette') => slugOf(name) || fallback;

export const kebab = (slug) => slug;
export const camel = (slug) => slug.replace(/-(.)/g, (_, first) => first.toUpperCase());
export const pascal = (slug) => camel(`-${slug}`);

/** One `{ id, hex }` a color. A repeat gets a suffix, and never one that another color's name spells. */
export function variablesOf(palette, spell, isReserved) {
  const stem = fileStemOf(palette.name);
  const prefix = /^\d/.test(stem) ? `palette-${stem}` : stem;
  const slugs = palette.colors.map(({ name }, index) => `${prefix}-${(name && slugOf(name)) || index + 1}`);
  const plain = slugs.map(spell);
  const used = new Set(plain);
  return palette.colors.map(({ hex }, index) => {
    let id = plain[index];
    if (plain.indexOf(id) < index || isReserved?.(id)) {
      for (let suffix = 2; used.has(id); suffix++) id = spell(`${slugs[index]}-${suffix}`);
      used.add(id);
    }
    return { id, hex };
  });
}
