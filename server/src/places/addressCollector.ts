import { getDistanceMeters, MICRODEGREES_PER_DEGREE, type Coordinate } from '@transit/core';
import { DistinctStrings } from '../arrays/distinctStrings';
import { groupIndexesByKey } from '../arrays/groupIndexesByKey';
import { createIdTable } from '../arrays/idTable';
import { getIndexList } from '../arrays/indexLists';
import { Int32List } from '../arrays/int32List';
import { sortDistinctStrings } from '../arrays/sortDistinctStrings';
import { createStringTable } from '../arrays/stringTable';
import {
  getHouseCoordinate,
  getMiddleHouseIndex,
  normalizeHouseNumber,
  type AddressData,
  type Locality,
  type PlaceNames,
} from './addressData';

type HouseData = Pick<
  AddressData,
  'houseStarts' | 'houseNumberIndexes' | 'houseLats' | 'houseLons' | 'houseNumbers'
>;

function getMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[values.length >> 1];
}

/** Streets are densest in the town centre, so their median position lies near it. */
function getCentralStreetIndex(houses: HouseData, streetIndexes: Int32Array): number {
  const coordinates = Array.from(streetIndexes, (index) =>
    getHouseCoordinate(houses, getMiddleHouseIndex(houses, index)),
  );
  const center = {
    lat: getMedian(coordinates.map(({ lat }) => lat)),
    lon: getMedian(coordinates.map(({ lon }) => lon)),
  };
  const distancesMeters = coordinates.map((coordinate) => getDistanceMeters(coordinate, center));
  return streetIndexes[distancesMeters.indexOf(Math.min(...distancesMeters))];
}

/** Builds `AddressData` from address rows in any order, at 16 bytes a row. */
export class AddressCollector {
  private readonly localities = new DistinctStrings();
  private readonly houseNumbers = new DistinctStrings();
  private readonly streetNames: string[] = [];
  private readonly localityIndexes = new Int32List();
  private readonly rowStreetIndexes = new Int32List();
  private readonly rowNumberIndexes = new Int32List();
  private readonly rowLats = new Int32List();
  private readonly rowLons = new Int32List();

  /** Returns the street index, for which at least one `addHouse` must follow. */
  addStreet(names: PlaceNames, locality: Locality): number {
    this.localityIndexes.push(this.localities.add(JSON.stringify(locality)));
    return this.streetNames.push(JSON.stringify(names)) - 1;
  }

  addHouse(streetIndex: number, houseNumber: string, { lat, lon }: Coordinate): void {
    this.rowStreetIndexes.push(streetIndex);
    this.rowNumberIndexes.push(this.houseNumbers.add(normalizeHouseNumber(houseNumber)));
    this.rowLats.push(Math.round(lat * MICRODEGREES_PER_DEGREE));
    this.rowLons.push(Math.round(lon * MICRODEGREES_PER_DEGREE));
  }

  getResult(): AddressData {
    const houses = this.getHouses();
    const localityIndexes = this.localityIndexes.toArray();
    const streetsByLocality = groupIndexesByKey(localityIndexes, this.localities.values.length);
    return {
      ...houses,
      localities: createStringTable(this.localities.values),
      centralStreetIndexes: Int32Array.from(this.localities.values, (_, localityIndex) =>
        getCentralStreetIndex(houses, getIndexList(streetsByLocality, localityIndex)),
      ),
      streetNames: createStringTable(this.streetNames),
      localityIndexes,
    };
  }

  /** Orders the rows by street and number, and merges the rows of one number, which differ only in box number. */
  private getHouses(): HouseData {
    const { compare } = new Intl.Collator('en', { numeric: true });
    const { sortedValues, sortedIndexes } = sortDistinctStrings(this.houseNumbers, compare);
    const getNumberIndex = (row: number): number => sortedIndexes[this.rowNumberIndexes.get(row)];

    const rowsByStreet = groupIndexesByKey(this.rowStreetIndexes.toArray(), this.streetNames.length);
    const houseStarts = new Int32Array(this.streetNames.length + 1);
    const houseRowList = new Int32List();
    for (let streetIndex = 0; streetIndex < this.streetNames.length; streetIndex++) {
      const rows = getIndexList(rowsByStreet, streetIndex).sort(
        (first, second) => getNumberIndex(first) - getNumberIndex(second),
      );
      rows.forEach((row, offset) => {
        if (offset === 0 || getNumberIndex(row) !== getNumberIndex(rows[offset - 1])) houseRowList.push(row);
      });
      houseStarts[streetIndex + 1] = houseRowList.length;
    }

    const houseRows = houseRowList.toArray();
    return {
      houseStarts,
      houseNumberIndexes: houseRows.map(getNumberIndex),
      houseLats: houseRows.map((row) => this.rowLats.get(row)),
      houseLons: houseRows.map((row) => this.rowLons.get(row)),
      houseNumbers: createIdTable(sortedValues),
    };
  }
}
