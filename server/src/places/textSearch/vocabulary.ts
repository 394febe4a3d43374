import { countStrings, type StringTable } from '../../arrays/stringTable';

/** Distinct results of `splitSearchWords` in ascending order, so that the words with one prefix are consecutive. */
export type Vocabulary = StringTable;

/** Word indexes; `end` is exclusive. */
interface WordRange {
  start: number;
  end: number;
}

/** Returns 0 when the word begins with `prefix`. Words are ASCII, so bytes compare as characters. */
function compareWithPrefix({ starts, bytes }: Vocabulary, wordIndex: number, prefix: string): number {
  const wordStart = starts[wordIndex];
  for (let offset = 0; offset < prefix.length; offset++) {
    if (wordStart + offset === starts[wordIndex + 1]) return -1;
    const difference = bytes[wordStart + offset] - prefix.charCodeAt(offset);
    if (difference !== 0) return difference;
  }
  return 0;
}

export function getPrefixRange(vocabulary: Vocabulary, prefix: string): WordRange {
  const wordCount = countStrings(vocabulary);
  let start = 0;
  let end = wordCount;
  while (start < end) {
    const middle = (start + end) >>> 1;
    if (compareWithPrefix(vocabulary, middle, prefix) < 0) start = middle + 1;
    else end = middle;
  }
  while (end < wordCount && compareWithPrefix(vocabulary, end, prefix) === 0) end++;
  return { start, end };
}

export function getWordLength({ starts }: Vocabulary, wordIndex: number): number {
  return starts[wordIndex + 1] - starts[wordIndex];
}

export function hasPrefix(vocabulary: Vocabulary, prefix: string): boolean {
  const { start, end } = getPrefixRange(vocabulary, prefix);
  return start < end;
}

export function hasWord(vocabulary: Vocabulary, word: string): boolean {
  const { start, end } = getPrefixRange(vocabulary, word);
  return start < end && getWordLength(vocabulary, start) === word.length;
}
