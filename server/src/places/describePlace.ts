import { getStopName, type Place, type PlacesQuery } from '@transit/core';
import { getString } from '../arrays/stringTable';
import type { StopIndex } from '../timetable/indexes';
import type { StopTable } from '../timetable/stopTable';
import {
  getHouseCoordinate,
  getHouseNumber,
  getLocality,
  getMiddleHouseIndex,
  getStreetNames,
  type AddressData,
  type PlaceNames,
} from './addressData';
import { getTarget, type PlaceData, type SearchTarget } from './placeData';
import type { PlaceMatch } from './rankPlaces';

type SearchLanguage = PlacesQuery['lang'];
type PlaceDescription = Omit<Place, 'matchedAlias'>;

function getTitle(names: Omit<PlaceNames, 'translations'>, language: SearchLanguage): string {
  return language === 'nl' || language === 'fr'
    ? getStopName({ ...names, nameEn: null }, language)
    : names.localName;
}

function describeStop(stops: StopTable, stopIndex: StopIndex, language: SearchLanguage): PlaceDescription {
  const names = stops.getNames(stopIndex);
  return {
    type: 'stop',
    name: getTitle(names, language),
    municipality: names.municipality,
    postcode: null,
    ...stops.getCoordinate(stopIndex),
    stopId: stops.getId(stopIndex),
    isMunicipality: false,
  };
}

function describeStreet(
  addresses: AddressData,
  streetIndex: number,
  house: PlaceMatch['house'],
  language: SearchLanguage,
): PlaceDescription {
  const { municipality, postcode } = getLocality(addresses, addresses.localityIndexes[streetIndex]);
  const streetName = getTitle(getStreetNames(addresses, streetIndex), language);
  return {
    type: house?.isExact ? 'address' : 'street',
    name: house?.isExact ? `${streetName} ${getHouseNumber(addresses, house.index)}` : streetName,
    municipality: getTitle(municipality, language),
    postcode,
    ...getHouseCoordinate(addresses, house?.index ?? getMiddleHouseIndex(addresses, streetIndex)),
    stopId: null,
    isMunicipality: false,
  };
}

function describeTown(
  addresses: AddressData,
  { kind, index }: SearchTarget,
  language: SearchLanguage,
): PlaceDescription {
  const { municipality, village } = getLocality(addresses, index);
  return {
    ...describeStreet(addresses, addresses.centralStreetIndexes[index], undefined, language),
    type: 'address',
    name: getTitle(kind === 'village' && village ? village : municipality, language),
    isMunicipality: true,
  };
}

export function describePlace(
  stops: StopTable,
  places: PlaceData,
  match: PlaceMatch,
  language: SearchLanguage,
): Place {
  const target = getTarget(places, match.entryIndex);
  const matchedAlias = getString(places.aliases, match.entryIndex) || null;
  switch (target.kind) {
    case 'stop':
      return { ...describeStop(stops, target.index, language), matchedAlias };
    case 'street':
      return { ...describeStreet(places.addresses, target.index, match.house, language), matchedAlias };
    case 'village':
    case 'municipality':
      return { ...describeTown(places.addresses, target, language), matchedAlias };
  }
}
