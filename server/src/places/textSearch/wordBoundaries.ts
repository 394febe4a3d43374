import { hasPrefix, hasWord, type Vocabulary } from './vocabulary';

const MIN_PART_LENGTH = 2;
const MAX_PART_COUNT = 3;

/** Splits `word` into vocabulary words, preferring long ones. The last part can be a prefix. */
function splitCompound(vocabulary: Vocabulary, word: string, maxPartCount: number): string[] | undefined {
  if (hasPrefix(vocabulary, word)) return [word];
  if (maxPartCount === 1 || /^\d/.test(word)) return undefined;
  for (let headLength = word.length - MIN_PART_LENGTH; headLength >= MIN_PART_LENGTH; headLength--) {
    const head = word.slice(0, headLength);
    const otherParts =
      hasWord(vocabulary, head) && splitCompound(vocabulary, word.slice(headLength), maxPartCount - 1);
    if (otherParts) return [head, ...otherParts];
  }
  return undefined;
}

/** Returns `words` with two of them joined ("wet straat") or one of them split ("sintniklaas"). */
export function findBoundaryVariants(vocabulary: Vocabulary, words: readonly string[]): string[][] {
  const variants: string[][] = [];
  words.forEach((word, position) => {
    const parts = splitCompound(vocabulary, word, MAX_PART_COUNT);
    if (parts && parts.length > 1) variants.push(words.toSpliced(position, 1, ...parts));
    const nextWord = words.at(position + 1);
    if (nextWord && hasPrefix(vocabulary, word + nextWord))
      variants.push(words.toSpliced(position, 2, word + nextWord));
  });
  return variants;
}
