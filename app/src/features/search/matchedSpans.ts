import { splitSearchWords } from '@transit/core';

interface TextSpan {
  text: string;
  isMatch: boolean;
}

/** Captures runs of digits and Latin letters with their accents. */
const WORD_PATTERN = /([0-9A-Za-zÀ-ÖØ-öø-ž]+)/;

function getMatchedPrefixLength(token: string, searchWords: readonly string[]): number {
  const [word = ''] = splitSearchWords(token);
  return Math.max(
    0,
    ...searchWords.filter((searchWord) => word.startsWith(searchWord)).map(({ length }) => length),
  );
}

/** Splits `text` into spans, of which the word beginnings that the rider typed are matches. */
export function splitMatchedSpans(text: string, searchText: string): TextSpan[] {
  const searchWords = splitSearchWords(searchText);
  return text
    .split(WORD_PATTERN)
    .flatMap((token) => {
      const prefixLength = getMatchedPrefixLength(token, searchWords);
      return [
        { text: token.slice(0, prefixLength), isMatch: true },
        { text: token.slice(prefixLength), isMatch: false },
      ];
    })
    .filter((span) => span.text !== '');
}
