import { groupBy } from '../arrays/groupBy';
import {
  getLocalities,
  getStreetNames,
  type AddressData,
  type Locality,
  type PlaceNames,
} from './addressData';
import type { SearchTarget } from './placeData';
import { getDistinctWords, getLocalityTexts, listOfficialNames, type SearchDocument } from './searchDocument';

/** With these weights a town ranks between its station and its bus stops, and a street below a stop of its name. */
const TOWN_IMPORTANCE_PER_TENFOLD_STREETS = 10;
const STREET_IMPORTANCE_PER_TENFOLD_TOWN_STREETS = 4;
const STREET_IMPORTANCE_PER_TENFOLD_HOUSES = 3;
/** Ranks a postcode above the stations in it. */
const POSTCODE_IMPORTANCE = 20;

interface LocalitySummary extends Locality {
  index: number;
  streetCount: number;
  townWords: string[];
}

function createDocument(
  target: SearchTarget,
  names: PlaceNames,
  townWords: string[],
  importance: number,
): SearchDocument {
  return {
    target,
    officialNames: listOfficialNames(names),
    aliases: names.translations,
    townWords,
    extraWords: [],
    importance,
  };
}

function countStreets(localities: LocalitySummary[]): number {
  return localities.reduce((count, { streetCount }) => count + streetCount, 0);
}

function getTownImportance(localities: LocalitySummary[]): number {
  return TOWN_IMPORTANCE_PER_TENFOLD_STREETS * Math.log10(1 + countStreets(localities));
}

/** Prefers the locality that has the municipality's name, then the lowest postcode, then the largest. */
function getMainLocality(localities: LocalitySummary[]): LocalitySummary {
  return localities.toSorted(
    (first, second) =>
      Number(first.village !== null) - Number(second.village !== null) ||
      Number(first.postcode) - Number(second.postcode) ||
      second.streetCount - first.streetCount,
  )[0];
}

/** Yields the municipality of `localities`, its villages and its postcodes. */
function* createTownDocuments(localities: LocalitySummary[]): Generator<SearchDocument> {
  const main = getMainLocality(localities);
  yield createDocument(
    { kind: 'municipality', index: main.index },
    main.municipality,
    main.townWords,
    getTownImportance(localities),
  );
  for (const locality of localities) {
    const { index, village, postcode, townWords } = locality;
    const target: SearchTarget = { kind: village ? 'village' : 'municipality', index };
    const importance = getTownImportance([locality]);
    if (village) yield createDocument(target, village, townWords, importance);
    yield {
      target,
      officialNames: [postcode],
      aliases: [],
      townWords,
      extraWords: [],
      importance: importance + POSTCODE_IMPORTANCE,
    };
  }
}

export function* createAddressDocuments(
  addresses: AddressData,
  aliasesByMunicipality: ReadonlyMap<string, string[]>,
): Generator<SearchDocument> {
  const { localityIndexes, houseStarts } = addresses;
  const localities = getLocalities(addresses).map((locality, index): LocalitySummary => {
    const aliases = aliasesByMunicipality.get(locality.municipality.localName) ?? [];
    return {
      ...locality,
      index,
      streetCount: 0,
      townWords: getDistinctWords([...getLocalityTexts(locality), ...aliases]),
    };
  });
  for (const localityIndex of localityIndexes) localities[localityIndex].streetCount++;

  const townStreetCounts: number[] = [];
  for (const townLocalities of groupBy(localities, ({ municipality }) => municipality.localName).values()) {
    yield* createTownDocuments(townLocalities);
    for (const { index } of townLocalities) townStreetCounts[index] = countStreets(townLocalities);
  }

  for (const [index, localityIndex] of localityIndexes.entries()) {
    const importance =
      STREET_IMPORTANCE_PER_TENFOLD_TOWN_STREETS * Math.log10(townStreetCounts[localityIndex]) +
      STREET_IMPORTANCE_PER_TENFOLD_HOUSES * Math.log10(houseStarts[index + 1] - houseStarts[index]);
    yield createDocument(
      { kind: 'street', index },
      getStreetNames(addresses, index),
      localities[localityIndex].townWords,
      importance,
    );
  }
}
