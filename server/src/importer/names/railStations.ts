import { InputError } from '../files/inputError';
import type { InputFile } from '../files/inputFile';
import { readCsv } from '../files/readCsv';
import type { Translations } from '../gtfs/gtfsFeed';
import { createBilingualNames, createMonolingualNames, type OfficialNames } from './stopLabel';

const TRANSLATION_LANGUAGES = ['fr', 'nl', 'en', 'de'];
const STATION_CODE_LENGTH = 7;

export interface RailStation {
  names: OfficialNames;
  translations: Translations;
  isInBelgium: boolean;
}

/** By the station's seven-digit UIC code. */
export type RailStations = ReadonlyMap<string, RailStation>;

function getOfficialNames(name: string, { fr, nl }: Translations, countryCode: string): OfficialNames {
  if (name.includes('/') && fr && nl) return createBilingualNames(fr, nl);
  // The file has Luxembourgish names, where the signs have French ones.
  return createMonolingualNames(countryCode === 'lu' && fr ? fr : name);
}

/** Reads iRail's `stations.csv`. */
export async function readRailStations(file: InputFile): Promise<RailStations> {
  const stations = new Map<string, RailStation>();
  await readCsv(file, ['uri', 'name'], (row) => {
    if (row.get('name') === '') return;
    const translations: Translations = Object.fromEntries(
      TRANSLATION_LANGUAGES.map((language) => [language, row.get(`alternative-${language}`).split('/')[0]]),
    );
    const countryCode = row.get('country-code') || 'be';
    const names = getOfficialNames(row.get('name'), translations, countryCode);
    stations.set(row.get('uri').slice(-STATION_CODE_LENGTH), {
      names,
      translations,
      isInBelgium: countryCode === 'be',
    });
  });
  if (stations.size === 0) throw new InputError('the file lists no station');
  return stations;
}
