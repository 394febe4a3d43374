import { groupBy } from '../../arrays/groupBy';
import { isUpperCase, toNormalCase } from '../../importer/names/normalCase';
import { getSpellingKey } from '../../importer/names/stopLabel';

const WORD_PATTERN = /\p{L}+/gu;

/** A locality does not end with one of these: LA ROCHE, SANKT VITH, TROU DE BRA. */
const LEADING_WORDS = new Set('AL DE EN GRAND GROS LA LE LES MON PETIT SAINT SANKT'.split(' '));

/** Any other short word in capitals is an abbreviation: MONS SNCB, SART-TILMAN CHU. */
const TRAILING_WORD_PATTERN = /^(BAS|DE|EN|HAUT|[\p{Lu}'-]{5,})$/u;

/** Returns the words in capitals with which a TEC stop name begins. */
export function getLocalityPrefix(name: string): string {
  const words = name.split(' ');
  const wordCount = words.findIndex((word, index) => {
    if (!isUpperCase(word) || /\d/.test(word)) return true;
    return index > 0 && !LEADING_WORDS.has(words[index - 1]) && !TRAILING_WORD_PATTERN.test(word);
  });
  return wordCount === -1 ? name : words.slice(0, wordCount).join(' ');
}

function getMostFrequent(words: readonly string[]): string {
  return [...groupBy(words, (word) => word).values()].sort(
    (first, second) => second.length - first.length,
  )[0][0];
}

/** Returns the usual lower-case spelling of each word in `referenceNames`, by its spelling key. */
export function indexSpellings(referenceNames: readonly string[]): Map<string, string> {
  const words = referenceNames
    .flatMap((name) => name.match(WORD_PATTERN) ?? [])
    .filter((word) => !isUpperCase(word))
    .map((word) => word.toLowerCase());
  return new Map(
    [...groupBy(words, getSpellingKey)].map(([key, spellings]) => [key, getMostFrequent(spellings)]),
  );
}

/** TEC's capitals have no accents, so `spellings` turns LIEGE into Liège. */
export function formatLocality(prefix: string, spellings: ReadonlyMap<string, string>): string {
  return toNormalCase(
    prefix.replace(WORD_PATTERN, (word) => spellings.get(word.toLowerCase())?.toUpperCase() ?? word),
  );
}
