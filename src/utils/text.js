// Counting, cutting and comparing the text that people type.
import deburr from 'lodash/deburr.js';
import toArray from 'lodash/toArray.js';

/** Characters as people count them: an emoji, or a letter with its accent, is one. */
export const charactersOf = (text) => toArray(text);

export const lengthOf = (text) => charactersOf(text).length;

export const tidy = (text) => text.replace(/\s+/g, ' ').trim();

export const withoutCase = (text) => text.normalize('NFC').toLowerCase();

/** The form in which search compares text: no case, no accents, and one kind of apostrophe. */
export const searchForm = (text) => deburr(tidy(text).normalize('NFKD')).toLowerCase().replace(/[‘’]/g, "'");

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
