import { getClosestHouseIndex, getHouseNumber } from './addressData';
import { parseAddressQueries, type AddressQuery } from './addressQuery';
import { getTarget, type PlaceData } from './placeData';
import { EntryMatcher, type EntryMatch } from './textSearch/entryMatcher';

const MAX_RESULT_COUNT = 12;
/** One target has an entry for each of its names, and several can match. */
const ENTRY_LIMIT = 5 * MAX_RESULT_COUNT;
/** About the number of streets called Kerkstraat, of which only some have a given number. */
const STREET_ENTRY_LIMIT = 300;
const EXISTING_HOUSE_BONUS = 20;
const MISSING_HOUSE_PENALTY = 10;

export interface PlaceMatch extends EntryMatch {
  /** Set for a street when the query has a house number: that house, or else the closest one. */
  house?: { index: number; isExact: boolean };
}

function findHouseMatches(
  places: PlaceData,
  matcher: EntryMatcher,
  { streetWords, houseNumber }: AddressQuery,
): PlaceMatch[] {
  return matcher.findMatches(streetWords, STREET_ENTRY_LIMIT).flatMap(({ entryIndex, score }) => {
    const target = getTarget(places, entryIndex);
    if (target.kind !== 'street') return [];
    const index = getClosestHouseIndex(places.addresses, target.index, houseNumber);
    const isExact = getHouseNumber(places.addresses, index) === houseNumber;
    return {
      entryIndex,
      score: score + (isExact ? EXISTING_HOUSE_BONUS : -MISSING_HOUSE_PENALTY),
      house: { index, isExact },
    };
  });
}

/** Returns the best match of each target, best first. */
export function rankPlaces(places: PlaceData, words: readonly string[]): PlaceMatch[] {
  const matcher = new EntryMatcher(places.searchIndex);
  const matches = [
    ...matcher.findMatches(words, ENTRY_LIMIT),
    ...parseAddressQueries(words).flatMap((addressQuery) => findHouseMatches(places, matcher, addressQuery)),
  ].sort((first, second) => second.score - first.score || first.entryIndex - second.entryIndex);

  const matchesByTarget = new Map<string, PlaceMatch>();
  for (const match of matches) {
    const { kind, index } = getTarget(places, match.entryIndex);
    const targetKey = `${kind} ${index}`;
    if (!matchesByTarget.has(targetKey)) matchesByTarget.set(targetKey, match);
    if (matchesByTarget.size === MAX_RESULT_COUNT) break;
  }
  return [...matchesByTarget.values()];
}
