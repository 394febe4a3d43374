import { groupBy } from '../../arrays/groupBy';
import type { Translations } from '../gtfs/gtfsFeed';
import type { RailStation, RailStations } from './railStations';
import { createAliases, getSpellingKey, type StopLabel } from './stopLabel';

function getFirstWord(name: string): string {
  return name.split(/[ -]/)[0];
}

/** Antwerpen-Centraal is Anvers-Central, so Antwerpen is Anvers. */
function translateFirstWord(stations: readonly RailStation[]): Translations {
  const entries = stations.flatMap(({ translations }) => Object.entries(translations));
  return Object.fromEntries(
    entries.flatMap(([language, name]) => (name ? [[language, getFirstWord(name)]] : [])),
  );
}

/** Returns the translations of each city's name, by the spelling key of its official names. */
export function indexCityTranslations(railStations: RailStations): Map<string, Translations> {
  const stations = [...railStations.values()].filter(({ isInBelgium }) => isInBelgium);
  const translationsByKey = new Map<string, Translations>();
  for (const field of ['nameNl', 'nameFr'] as const) {
    for (const [word, wordStations] of groupBy(stations, ({ names }) =>
      getFirstWord(names[field] ?? names.localName),
    )) {
      // The first word of a single station need not be a city: Berchem-Sainte-Agathe is not in Berchem.
      if (wordStations.length > 1)
        translationsByKey.set(getSpellingKey(word), translateFirstWord(wordStations));
    }
  }
  // A station with exactly the city's name needs no splitting: Sint-Truiden is Saint-Trond.
  for (const { names, translations } of stations)
    translationsByKey.set(getSpellingKey(names.localName), translations);
  return translationsByKey;
}

/** "Antwerpen Meir" gets the alias "Anvers Meir". */
export function addCityAliases(
  label: StopLabel,
  cityTranslations: ReadonlyMap<string, Translations>,
): StopLabel {
  const translations = label.locality && cityTranslations.get(getSpellingKey(label.locality));
  if (!translations) return label;

  const nameInCity = label.localName.slice(label.locality.length);
  const stopTranslations = Object.entries(translations).map(
    ([language, city]) => [language, city && city + nameInCity] as const,
  );
  return {
    ...label,
    aliases: [...label.aliases, ...createAliases(label, Object.fromEntries(stopTranslations))],
  };
}
