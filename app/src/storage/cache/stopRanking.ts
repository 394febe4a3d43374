import {
  getCanonicalWord,
  getDistanceMeters,
  getSynonyms,
  splitSearchWords,
  type Coordinate,
  type Stop,
} from '@transit/core';
import { listStopNames } from './stopRow';

const MATCH_RANKS = { wholeName: 0, wholeWords: 1, wordPrefixes: 2, municipality: 3 };

/** Only stations have an `importance`. For other stops the mode estimates how busy they are. */
const DISTANCE_DIVISORS_BY_MODE = { rail: 1, metro: 4, tram: 2, bus: 1 };

/** The municipality is optional, so "korenmarkt" is the whole name of "Gent Korenmarkt". */
function isWholeName(name: string, municipality: string | null, searchWords: string[]): boolean {
  const municipalityWords = splitSearchWords(municipality ?? '');
  const formatOtherWords = (words: string[]): string =>
    words
      .filter((word) => !municipalityWords.includes(word))
      .map(getCanonicalWord)
      .join(' ');
  return formatOtherWords(splitSearchWords(name)) === formatOtherWords(searchWords);
}

function getMatchRank(stop: Stop, searchWords: string[]): number {
  const names = listStopNames(stop);
  if (names.some((name) => isWholeName(name, stop.municipality, searchWords))) return MATCH_RANKS.wholeName;

  const nameWords = names.flatMap(splitSearchWords).flatMap(getSynonyms);
  if (searchWords.every((word) => nameWords.includes(word))) return MATCH_RANKS.wholeWords;
  const isPrefix = (word: string): boolean => nameWords.some((nameWord) => nameWord.startsWith(word));
  return searchWords.every(isPrefix) ? MATCH_RANKS.wordPrefixes : MATCH_RANKS.municipality;
}

function getWeightedDistanceMeters(stop: Stop, center: Coordinate): number {
  const divisors = stop.modes.map((mode) => DISTANCE_DIVISORS_BY_MODE[mode]);
  return getDistanceMeters(center, stop) / Math.max(1, ...divisors);
}

/**
 * Orders the stops that match `searchWords` by match quality, importance and distance from `center`.
 * Stations come first, or the hundreds of stops named "Brug" would precede Brugge while it is typed.
 */
export function rankStops(stops: readonly Stop[], searchWords: string[], center: Coordinate): Stop[] {
  return stops
    .map((stop) => ({
      stop,
      typeRank: stop.modes.includes('rail') ? 0 : 1,
      matchRank: getMatchRank(stop, searchWords),
      importance: stop.importance ?? 0,
      distanceMeters: getWeightedDistanceMeters(stop, center),
    }))
    .sort(
      (first, second) =>
        first.typeRank - second.typeRank ||
        first.matchRank - second.matchRank ||
        second.importance - first.importance ||
        first.distanceMeters - second.distanceMeters,
    )
    .map(({ stop }) => stop);
}
