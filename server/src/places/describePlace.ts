import { getStopName, type Place, type PlacesQuery } from '@transit/core';
import { getString } from '../arrays/stringTable';
import type { StopIndex } from '../timetable/indexes';
import type { Timetable } from '../timetable/timetable';
import {
  getHouseCoordinate,
  getLocality,
  getMiddleHouseIndex,
  getStreetNames,
  type AddressData,
  type PlaceNames,
} from './addressData';
import { getTarget, type PlaceData, type SearchTarget } from './placeData';
import type { PlaceMatch } from './rankPlaces';
import { listLineRouteIndexes } from './stopLines';

type SearchLanguage = PlacesQuery['lang'];
type PlaceDescription = Omit<Place, 'matchedAlias'>;

function getTitle(names: Omit<PlaceNames, 'translations'>, language: SearchLanguage): string {
  return language === 'nl' || language === 'fr'
    ? getStopName({ ...names, nameEn: null }, language)
    : names.localName;
}

function describeStop(
  timetable: Timetable,
  stopIndex: StopIndex,
  language: SearchLanguage,
): PlaceDescription {
  const { routes, stops } = timetable;
  const names = stops.getNames(stopIndex);
  return {
    type: 'stop',
    name: getTitle(names, language),
    municipality: names.municipality,
    postcode: null,
    ...stops.getCoordinate(stopIndex),
    stopId: stops.getId(stopIndex),
    routeIds: routes.getRoutes(listLineRouteIndexes(timetable, stopIndex)).map(({ id }) => id),
    unknownHouseNumber: null,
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
    name: house?.isExact ? `${streetName} ${house.number}` : streetName,
    municipality: getTitle(municipality, language),
    postcode,
    ...getHouseCoordinate(addresses, house?.index ?? getMiddleHouseIndex(addresses, streetIndex)),
    stopId: null,
    routeIds: [],
    unknownHouseNumber: house && !house.isExact ? house.number : null,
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
  timetable: Timetable,
  places: PlaceData,
  match: PlaceMatch,
  language: SearchLanguage,
): Place {
  const target = getTarget(places, match.entryIndex);
  const matchedAlias = getString(places.aliases, match.entryIndex) || null;
  switch (target.kind) {
    case 'stop':
      return { ...describeStop(timetable, target.index, language), matchedAlias };
    case 'street':
      return { ...describeStreet(places.addresses, target.index, match.house, language), matchedAlias };
    case 'village':
    case 'municipality':
      return { ...describeTown(places.addresses, target, language), matchedAlias };
  }
}
