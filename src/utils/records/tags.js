// Rules for tags. Two that differ only in case or outer spaces are one tag.
import uniqBy from 'lodash/uniqBy.js';
import { MAX_LABEL_LENGTH, MAX_TAGS } from '../../constants/limits.js';
import { tidy, withoutCase } from '../text.js';
import { lengthProblem } from './names.js';

export const tagKeyOf = (tag) => withoutCase(tag.trim());

/** Tags are typed with commas between them, in any script's comma. */
export const parseTags = (text) =>
  uniqBy(
    text
      .split(/[,，、،\n]/)
      .map(tidy)
      .filter(Boolean),
    tagKeyOf,
  );

export function tagsProblem(tags) {
  if (tags.length > MAX_TAGS) return `A palette can have up to ${MAX_TAGS} tags, not ${tags.length}.`;
  return tags.map((tag) => lengthProblem('A tag', tag, MAX_LABEL_LENGTH)).find(Boolean) ?? null;
}
