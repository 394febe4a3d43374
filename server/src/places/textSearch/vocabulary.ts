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

/** Returns the first word from `firstIndex` on for which `compareWithPrefix` gives at least `minOrder`. */
function findFirstWord(vocabulary: Vocabulary, prefix: string, minOrder: 0 | 1, firstIndex: number): number {
  let start = firstIndex;
  let end = countStrings(vocabulary);
  while (start < end) {
    const middle = (start + end) >>> 1;
    if (compareWithPrefix(vocabulary, middle, prefix) < minOrder) start = middle + 1;
    else end = middle;
  }
  return start;
}

export function getPrefixRange(vocabulary: Vocabulary, prefix: string): WordRange {
  const start = findFirstWord(vocabulary, prefix, 0, 0);
  const isEmpty = start === countStrings(vocabulary) || compareWithPrefix(vocabulary, start, prefix) !== 0;
  return { start, end: isEmpty ? start : findFirstWord(vocabulary, prefix, 1, start) };
}

/** Returns each letter that follows `prefix` in some word. */
export function getNextLetters(vocabulary: Vocabulary, prefix: string): string[] {
  const letters: string[] = [];
  const { end } = getPrefixRange(vocabulary, prefix);
  let wordIndex = getPrefixRange(vocabulary, `${prefix}a`).start;
  while (wordIndex < end) {
    const letter = String.fromCharCode(vocabulary.bytes[vocabulary.starts[wordIndex] + prefix.length]);
    letters.push(letter);
    wordIndex = findFirstWord(vocabulary, prefix + letter, 1, wordIndex);
  }
  return letters;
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
