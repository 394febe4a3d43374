import { MICRODEGREES_PER_DEGREE, type Coordinate, type Stop } from '@transit/core';
import { findLowerBound } from '../arrays/binarySearch';
import { findIdIndex, type IdTable } from '../arrays/idTable';
import { countStrings, getString, type StringTable } from '../arrays/stringTable';

/** `nameNl` and `nameFr` are set only where both languages are official. */
export interface PlaceNames extends Pick<Stop, 'localName' | 'nameNl' | 'nameFr'> {
  /** Names in other languages, which search finds but no title shows. */
  translations: string[];
}

/** The part of a municipality that has one postcode and postal name. */
export interface Locality {
  postcode: string;
  municipality: PlaceNames;
  /** null when the postal name is that of the municipality. */
  village: PlaceNames | null;
}

/** A street lies in one locality. A house is one number of a street, whatever its box numbers. */
export interface AddressData {
  /** Locality index → `Locality` as JSON. */
  localities: StringTable;
  /** Locality index → index of the street at its centre. */
  centralStreetIndexes: Int32Array;
  /** Street index → `PlaceNames` as JSON. */
  streetNames: StringTable;
  /** Street index → locality index. */
  localityIndexes: Int32Array;
  /** Street index → its first house index; one extra entry ends the last street. */
  houseStarts: Int32Array;
  /** House index → index into `houseNumbers`, ascending within a street. */
  houseNumberIndexes: Int32Array;
  /** House index → microdegrees. */
  houseLats: Int32Array;
  houseLons: Int32Array;
  /** The distinct normalized house numbers, in natural order: 9, 10, 10A, 11. */
  houseNumbers: IdTable;
}

export function normalizeHouseNumber(houseNumber: string): string {
  return houseNumber.replaceAll(' ', '').toUpperCase();
}

export function getLocality(addresses: AddressData, localityIndex: number): Locality {
  return JSON.parse(getString(addresses.localities, localityIndex)) as Locality;
}

export function getLocalities(addresses: AddressData): Locality[] {
  return Array.from({ length: countStrings(addresses.localities) }, (_, index) =>
    getLocality(addresses, index),
  );
}

export function getStreetNames(addresses: AddressData, streetIndex: number): PlaceNames {
  return JSON.parse(getString(addresses.streetNames, streetIndex)) as PlaceNames;
}

export function getHouseCoordinate(
  houses: Pick<AddressData, 'houseLats' | 'houseLons'>,
  houseIndex: number,
): Coordinate {
  return {
    lat: houses.houseLats[houseIndex] / MICRODEGREES_PER_DEGREE,
    lon: houses.houseLons[houseIndex] / MICRODEGREES_PER_DEGREE,
  };
}

/** Returns the house that stands for the whole street. */
export function getMiddleHouseIndex(
  { houseStarts }: Pick<AddressData, 'houseStarts'>,
  streetIndex: number,
): number {
  return (houseStarts[streetIndex] + houseStarts[streetIndex + 1] - 1) >> 1;
}

export function getHouseNumber(addresses: AddressData, houseIndex: number): string {
  return getString(addresses.houseNumbers, addresses.houseNumberIndexes[houseIndex]);
}

/** Returns the house with the normalized `houseNumber`, else the next one in the street, else its last. */
export function getClosestHouseIndex(
  addresses: AddressData,
  streetIndex: number,
  houseNumber: string,
): number {
  const { houseNumbers, houseNumberIndexes, houseStarts } = addresses;
  const numberIndex =
    findIdIndex(houseNumbers, houseNumber) ?? findIdIndex(houseNumbers, String(parseInt(houseNumber)));
  if (numberIndex === undefined) return getMiddleHouseIndex(addresses, streetIndex);
  return findLowerBound(
    houseNumberIndexes,
    numberIndex,
    houseStarts[streetIndex],
    houseStarts[streetIndex + 1] - 1,
  );
}
