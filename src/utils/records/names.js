// Rules for the names of palettes, kits and colors.
import { MAX_NAME_LENGTH } from '../../constants/limits.js';
import { charactersOf, lengthOf, tidy } from '../text.js';

const COPY_SUFFIX = ' copy';

export function lengthProblem(subject, text, limit) {
  const length = text.length > limit ? lengthOf(tidy(text)) : 0;
  return length > limit ? `${subject} can have up to ${limit} characters, not ${length}.` : null;
}

export const nameProblem = (name) => (tidy(name) ? lengthProblem('A name', name, MAX_NAME_LENGTH) : 'Enter a name.');

export function copyNameOf(name) {
  const kept = charactersOf(name).slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length);
  return kept.join('').trimEnd() + COPY_SUFFIX;
}
