/** Generates search queries from a snapshot's own names, each with its expected result. */
import { isDeepStrictEqual } from 'node:util';
import type { Place } from '@transit/core';
import { getHouseNumber, getLocality, getStreetNames, type AddressData } from '../../src/places/addressData';
import type { StopTable } from '../../src/timetable/stopTable';
import { createRandomSource, getRandomInteger, type RandomSource } from '../seededRandom';

export const QUERY_KINDS = ['last word cut', 'other language', 'one typo', 'address'] as const;
type QueryKind = (typeof QUERY_KINDS)[number];

interface GeneratedQuery {
  q: string;
  expectedPlace: Partial<Place>;
}

interface NamedTarget extends GeneratedQuery {
  translations: string[];
}

function pickItem<Item>(items: readonly Item[], fraction: number): Item {
  return items[getRandomInteger(fraction, 0, items.length)];
}

function pickStop(stops: StopTable, random: RandomSource): NamedTarget | undefined {
  const stopIndex = stops.getGroupIndex(getRandomInteger(random('stop'), 0, stops.count));
  if (!stops.isServed(stopIndex)) return undefined;
  const { localName, nameNl, nameFr, aliases } = stops.getNames(stopIndex);
  return {
    q: nameFr ?? localName,
    translations: [...aliases.map(({ name }) => name), ...(nameNl ? [nameNl] : [])],
    expectedPlace: { stopId: stops.getId(stopIndex) },
  };
}

function pickStreet(addresses: AddressData, random: RandomSource, hasHouseNumber: boolean): NamedTarget {
  const { houseStarts, localityIndexes } = addresses;
  const streetIndex = getRandomInteger(random('street'), 0, localityIndexes.length);
  const houseIndex = getRandomInteger(
    random('house'),
    houseStarts[streetIndex],
    houseStarts[streetIndex + 1],
  );
  const suffix = hasHouseNumber ? ` ${getHouseNumber(addresses, houseIndex)}` : '';
  const street = getStreetNames(addresses, streetIndex);
  const town = getLocality(addresses, localityIndexes[streetIndex]).municipality;
  const otherTownNames = town.nameNl ? [town.nameNl] : town.translations;
  return {
    q: `${street.nameFr ?? street.localName}${suffix} ${town.nameFr ?? town.localName}`,
    translations: otherTownNames.map((townName) => `${street.nameNl ?? street.localName} ${townName}`),
    expectedPlace: { name: street.localName + suffix, municipality: town.localName },
  };
}

function addTypo(text: string, random: RandomSource): string {
  const { index } = pickItem([...text.matchAll(/\p{L}/gu)], random('position'));
  const letter = pickItem([...'abcdefghijklmnopqrstuvwxyz'], random('letter'));
  const [current, next] = [text[index], text.charAt(index + 1)];
  const replacement = pickItem(
    [next, letter + next, letter + current + next, next + current],
    random('edit'),
  );
  return text.slice(0, index) + replacement + text.slice(index + 2);
}

function findQueryText(
  { q, translations }: NamedTarget,
  kind: QueryKind,
  random: RandomSource,
): string | undefined {
  switch (kind) {
    case 'last word cut':
      return /^(.*?\p{L}{4})\p{L}+$/u.exec(q)?.[1];
    case 'other language':
      return pickItem(
        translations.filter((translation) => translation !== q),
        random('language'),
      );
    case 'one typo':
      return addTypo(q, random);
    case 'address':
      return q;
  }
}

/** Apart from addresses, a query is a stop's name or a street's with its municipality, with equal probability. */
export function generateSearchQueries(
  stops: StopTable,
  addresses: AddressData,
  { kind, count, seed }: { kind: QueryKind; count: number; seed: number },
): GeneratedQuery[] {
  const queries: GeneratedQuery[] = [];
  for (let attempt = 0; queries.length < count; attempt++) {
    const random = createRandomSource(seed, kind, attempt);
    const isStop = kind !== 'address' && random('type') < 0.5;
    const target = isStop ? pickStop(stops, random) : pickStreet(addresses, random, kind === 'address');
    const q = target && findQueryText(target, kind, random);
    if (q) queries.push({ q, expectedPlace: target.expectedPlace });
  }
  return queries;
}

export function isExpectedPlace(place: Place, expectedPlace: Partial<Place>): boolean {
  return isDeepStrictEqual(place, { ...place, ...expectedPlace });
}
