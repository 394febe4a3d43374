import { splitSearchWords, type Language, type Place, type Stop } from '@transit/core';
import { convertStopToPlace } from '../../../src/api/client/stopPlace';
import type { PlaceSearch } from '../../../src/services/appServices';
import type { BackendData } from '../../fixtures/backendData';

function isMatch(name: string, text: string): boolean {
  const nameWords = splitSearchWords(name);
  return splitSearchWords(text).every((word) => nameWords.some((nameWord) => nameWord.startsWith(word)));
}

function findStopPlaces(stop: Stop, text: string, language: Language): Place[] {
  const place = convertStopToPlace(stop, language);
  if (isMatch(stop.localName, text)) return [place];
  const alias = stop.aliases.find(({ name }) => isMatch(name, text));
  return alias ? [{ ...place, matchedAlias: alias.name }] : [];
}

/** Matches the starts of words in the names of `data`'s stop groups and addresses. */
export function createFakePlaceSearch(data: BackendData): PlaceSearch {
  return {
    searchPlaces(text, language) {
      const groups = data.stops.filter(({ parentStationId }) => parentStationId === null);
      const places = [
        ...groups.flatMap((stop) => findStopPlaces(stop, text, language)),
        ...data.addresses.filter(({ name }) => isMatch(name, text)),
      ];
      const stops = groups.filter(({ id }) => places.some(({ stopId }) => stopId === id));
      return Promise.resolve({ places, stops });
    },
  };
}
