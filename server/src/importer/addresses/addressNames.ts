import { splitSearchWords } from '@transit/core';
import type { Locality, PlaceNames } from '../../places/addressData';
import type { CsvRow } from '../files/csvRow';
import { toNormalCase } from '../names/normalCase';
import { createBilingualNames, createMonolingualNames } from '../names/stopLabel';

const NAME_LANGUAGES = ['nl', 'fr', 'de'] as const;
type NameLanguage = (typeof NAME_LANGUAGES)[number];

/** The nine German-speaking municipalities have the postcodes 4700 to 4791. */
const GERMAN_POSTCODE_PREFIX = '47';

function getLocalLanguage(row: CsvRow): NameLanguage {
  if (row.get('region_code') === 'BE-VLG') return 'nl';
  return row.get('postcode').startsWith(GERMAN_POSTCODE_PREFIX) ? 'de' : 'fr';
}

/** Reads the columns `<columnPrefix>_nl`, `_fr` and `_de`. Returns undefined when all are empty. */
export function findNames(row: CsvRow, columnPrefix: string): PlaceNames | undefined {
  const getName = (language: NameLanguage): string => toNormalCase(row.get(`${columnPrefix}_${language}`));
  if (row.get('region_code') === 'BE-BRU' && getName('fr') && getName('nl')) {
    return { ...createBilingualNames(getName('fr'), getName('nl')), translations: [] };
  }
  const names = [getLocalLanguage(row), ...NAME_LANGUAGES].map(getName).filter((name) => name !== '');
  const [localName, ...translations] = new Set(names);
  return names.length > 0 ? { ...createMonolingualNames(localName), translations } : undefined;
}

function isSameName(first: PlaceNames, second: PlaceNames): boolean {
  return splitSearchWords(first.localName).join() === splitSearchWords(second.localName).join();
}

export function findLocality(row: CsvRow): Locality | undefined {
  const municipality = findNames(row, 'municipality_name');
  if (!municipality) return undefined;
  const postalNames = findNames(row, 'postname');
  const village = postalNames && !isSameName(postalNames, municipality) ? postalNames : null;
  return { postcode: row.get('postcode'), municipality, village };
}
