// Hermes has no Intl.Segmenter.
import { collectGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_LABEL_LENGTH = 40;

/** Matches text of only soft hyphens, zero-width characters and direction marks, as pasted text can hold. */
const INVISIBLE_TEXT_PATTERN = /^[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]+$/;

/** Drops invisible characters, turns each run of white space into one space, and trims. */
export function normalizeLabel(text: string): string {
  return collectGraphemes(text)
    .filter((grapheme) => !INVISIBLE_TEXT_PATTERN.test(grapheme))
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Counts visible characters: an emoji or a letter with a combining accent is one. */
export function getLabelLength(text: string): number {
  return collectGraphemes(normalizeLabel(text)).length;
}

export function isValidLabel(text: string): boolean {
  const length = getLabelLength(text);
  return length >= 1 && length <= MAX_LABEL_LENGTH;
}

/** Shortens a generated label, such as a long stop name, to a valid one. */
export function truncateLabel(text: string): string {
  const graphemes = collectGraphemes(normalizeLabel(text));
  if (graphemes.length <= MAX_LABEL_LENGTH) return graphemes.join('');
  const visiblePart = graphemes.slice(0, MAX_LABEL_LENGTH - 1).join('');
  return `${visiblePart.trimEnd()}…`;
}
