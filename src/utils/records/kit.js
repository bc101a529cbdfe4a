// Rules for a brand kit. A kit holds its own copy of each role's hex, so no palette edit can break it.
import { CONTACT_LABELS, ROLE_LABELS } from '../../constants/labels.js';
import { MAX_NAME_LENGTH } from '../../constants/limits.js';
import { AAA, WHITE, contrastOf, isNearGray, readableOn, strongestPair } from '../color/index.js';
import { charactersOf, tidy } from '../text.js';
import { lengthProblem, nameProblem } from './names.js';
import { hexesOf, isRecord, isStoredHex, isText } from './palette.js';

const CONTACT_LIMITS = { company: MAX_NAME_LENGTH, website: 80, email: 80, phone: 30 };

export const isKit = (value) =>
  isRecord(value) &&
  isText(value.headingFont) &&
  isText(value.bodyFont) &&
  Object.keys(ROLE_LABELS).every((role) => isStoredHex(value.roles?.[role])) &&
  Object.keys(CONTACT_LABELS).every((field) => isText(value.contact?.[field]));

export const contactProblem = (field, text) => lengthProblem(CONTACT_LABELS[field], text, CONTACT_LIMITS[field]);

export const kitProblem = ({ name, contact }) =>
  nameProblem(name) ??
  Object.keys(CONTACT_LABELS)
    .map((field) => contactProblem(field, contact[field]))
    .find(Boolean) ??
  null;

/** Text always reaches AA on the background. White and black step in where the palette has no such pair. */
export function guessRoles(hexes) {
  const { light, dark } = strongestPair(hexes);
  const background = contrastOf(light, WHITE) < 1.2 ? light : WHITE;
  const text = readableOn(background, [dark], AAA);
  const others = hexes.filter((hex) => hex !== background && hex !== text);
  const brand = [...others.filter((hex) => !isNearGray(hex)), ...others.filter(isNearGray)];
  const [primary = dark, secondary = primary, accent = secondary] = brand;
  return { primary, secondary, accent, background, text };
}

export const newKit = (template, palette) => ({
  name: palette?.name ?? 'My brand',
  paletteId: palette?.id ?? null,
  roles: guessRoles(palette ? hexesOf(palette.colors) : template.colors),
  headingFont: template.defaultFonts.heading,
  bodyFont: template.defaultFonts.body,
  logoUri: null,
  logoPlacement: template.logoPlacement,
  contact: { company: '', website: '', email: '', phone: '' },
  templateId: template.id,
});

export const brandNameOf = (kit) => tidy(kit.contact.company) || tidy(kit.name);

/** The first character of the first two words, leaving out punctuation. */
export function initialsOf(kit) {
  const words = brandNameOf(kit).split(/[\s!-&(-/:-@[-`{-~“”«»–—]+/);
  const firsts = words.filter(Boolean).map((word) => charactersOf(word)[0]);
  return firsts.slice(0, 2).join('').toUpperCase() || '•';
}

export const pairNameOf = (heading, body) => (heading === body ? heading : `${heading} + ${body}`);
