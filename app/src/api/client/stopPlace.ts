import { getStopName, getSynonyms, splitSearchWords } from '@transit/core';
import type { Language, Place, Stop } from '@transit/core';

/** True if each word of `searchText` starts a word of `name`. */
export function isNameMatch(name: string, searchText: string): boolean {
  const nameWords = splitSearchWords(name).flatMap(getSynonyms);
  return splitSearchWords(searchText).every((word) =>
    nameWords.some((nameWord) => nameWord.startsWith(word)),
  );
}

export function convertStopToPlace(stop: Stop, searchText: string, language: Language): Place {
  const name = getStopName(stop, language);
  const names = [name, stop.nameNl, stop.nameFr, ...stop.aliases.map((alias) => alias.name)];
  const matchedName = names.find((candidate) => candidate && isNameMatch(candidate, searchText)) ?? name;
  return {
    type: 'stop',
    name,
    municipality: stop.municipality,
    postcode: null,
    lat: stop.lat,
    lon: stop.lon,
    stopId: stop.id,
    routeIds: [],
    unknownHouseNumber: null,
    matchedAlias: matchedName === name ? null : matchedName,
    isMunicipality: false,
  };
}
