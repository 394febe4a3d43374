import { getClosestHouseIndex, getHouseNumber } from './addressData';
import { parseAddressQueries, type AddressQuery } from './addressQuery';
import { isGenericWord, isModeWord } from './genericWords';
import { getTarget, type PlaceData } from './placeData';
import type { EntryMatch } from './textSearch/bestMatches';
import { EntryMatcher } from './textSearch/entryMatcher';

const MAX_RESULT_COUNT = 12;
/** One target has an entry for each of its names, and several can match. */
const ENTRY_LIMIT = 5 * MAX_RESULT_COUNT;
/** About the number of streets called Kerkstraat, of which only some have a given number. */
const STREET_ENTRY_LIMIT = 300;
const EXISTING_HOUSE_BONUS = 10;
const MISSING_HOUSE_PENALTY = 10;
const IGNORED_MODE_WORD_PENALTY = 25;
/** Omits the results that need a typo when the query spells out the best one. */
const MAX_TEXT_SCORE_GAP = 60;

export interface PlaceMatch extends EntryMatch {
  /** Set for a street when the query has a house `number`. `index` is that house, or else the closest one. */
  house?: { number: string; index: number; isExact: boolean };
}

function findHouseMatches(
  places: PlaceData,
  matcher: EntryMatcher,
  { streetWords, houseNumber }: AddressQuery,
): PlaceMatch[] {
  const streetMatches = matcher.findMatches(streetWords, {
    limit: STREET_ENTRY_LIMIT,
    isCandidate: (entryIndex) => getTarget(places, entryIndex).kind === 'street',
  });
  return streetMatches.map(({ entryIndex, score }) => {
    const index = getClosestHouseIndex(places.addresses, getTarget(places, entryIndex).index, houseNumber);
    const isExact = getHouseNumber(places.addresses, index) === houseNumber;
    return {
      entryIndex,
      score: score + (isExact ? EXISTING_HOUSE_BONUS : -MISSING_HOUSE_PENALTY),
      house: { number: houseNumber, index, isExact },
    };
  });
}

/** Reads "tram flagey" as the stop "flagey". */
function findStopsAfterModeWord(
  places: PlaceData,
  matcher: EntryMatcher,
  words: readonly string[],
): PlaceMatch[] {
  if (words.length < 2 || !isModeWord(words[0])) return [];
  const stopMatches = matcher.findMatches(words.slice(1), {
    limit: ENTRY_LIMIT,
    isCandidate: (entryIndex) => getTarget(places, entryIndex).kind === 'stop',
  });
  return stopMatches.map(({ entryIndex, score }) => ({
    entryIndex,
    score: score - IGNORED_MODE_WORD_PENALTY,
  }));
}

function findMatches(places: PlaceData, matcher: EntryMatcher, words: readonly string[]): PlaceMatch[] {
  return [
    ...matcher.findMatches(words, { limit: ENTRY_LIMIT }),
    ...findStopsAfterModeWord(places, matcher, words),
    ...parseAddressQueries(words).flatMap((addressQuery) => findHouseMatches(places, matcher, addressQuery)),
  ];
}

/** Searches again without the generic words when nothing matches all of `words`. */
function findMatchesWithFallback(places: PlaceData, words: readonly string[]): PlaceMatch[] {
  const matcher = new EntryMatcher(places.searchIndex);
  const matches = findMatches(places, matcher, words);
  if (matches.length > 0) return matches;
  const nameWords = words.filter((word) => !isGenericWord(word));
  return nameWords.length > 0 && nameWords.length < words.length
    ? findMatches(places, matcher, nameWords)
    : [];
}

function getTextScore({ searchIndex }: PlaceData, { entryIndex, score }: EntryMatch): number {
  return score - searchIndex.importances[entryIndex];
}

/** Returns the best match of each target, best first. */
export function rankPlaces(places: PlaceData, words: readonly string[]): PlaceMatch[] {
  const matches = findMatchesWithFallback(places, words).sort(
    (first, second) => second.score - first.score || first.entryIndex - second.entryIndex,
  );

  const matchesByTarget = new Map<string, PlaceMatch>();
  for (const match of matches) {
    if (getTextScore(places, matches[0]) - getTextScore(places, match) > MAX_TEXT_SCORE_GAP) continue;
    const { kind, index } = getTarget(places, match.entryIndex);
    const targetKey = `${kind} ${index}`;
    if (!matchesByTarget.has(targetKey)) matchesByTarget.set(targetKey, match);
    if (matchesByTarget.size === MAX_RESULT_COUNT) break;
  }
  return [...matchesByTarget.values()];
}
