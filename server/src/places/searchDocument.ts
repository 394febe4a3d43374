import { splitSearchWords } from '@transit/core';
import type { Locality, PlaceNames } from './addressData';
import type { SearchTarget } from './placeData';

/** Riders write "1050 Bruxelles" for an address in any of the region's 19 municipalities. */
const BRUSSELS_REGION_NAMES = ['Bruxelles', 'Brussel', 'Brussels'];

/** Everything by which search finds one target. Each distinct name becomes a search entry. */
export interface SearchDocument {
  target: SearchTarget;
  officialNames: string[];
  aliases: string[];
  /** The names and postcode of its municipality and village. */
  townWords: string[];
  /** Other words that a query can add to any of its names. */
  extraWords: string[];
  importance: number;
}

export function listOfficialNames({ localName, nameNl, nameFr }: Omit<PlaceNames, 'translations'>): string[] {
  return nameNl && nameFr ? [nameFr, nameNl] : [localName];
}

export function getDistinctWords(texts: readonly string[]): string[] {
  return [...new Set(splitSearchWords(texts.join(' ')))];
}

export function getLocalityTexts({ postcode, municipality, village }: Locality): string[] {
  const isBilingual = municipality.nameNl !== null;
  return [
    postcode,
    ...[municipality, village].flatMap((names) => (names ? [names.localName, ...names.translations] : [])),
    ...(isBilingual ? BRUSSELS_REGION_NAMES : []),
  ];
}
