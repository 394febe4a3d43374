import { BELGIUM_BOUNDS, isInBounds } from '@transit/core';
import { AddressCollector } from '../../places/addressCollector';
import type { AddressData } from '../../places/addressData';
import type { CsvRow } from '../files/csvRow';
import { InputError } from '../files/inputError';
import type { InputFile } from '../files/inputFile';
import { readCsv } from '../files/readCsv';
import { listZipFiles } from '../files/zipArchive';
import { findLocality, findNames } from './addressNames';

const LAT_COLUMN = 'epsg:4326_lat';
const LON_COLUMN = 'epsg:4326_lon';
const STREET_KEY_COLUMNS = ['municipality_id', 'postcode', 'street_id'];
const REQUIRED_COLUMNS = [
  LAT_COLUMN,
  LON_COLUMN,
  ...STREET_KEY_COLUMNS,
  'house_number',
  'region_code',
  'status',
];

/** Reads BeST Address CSV files. Rows that are not current, have no name or lie outside Belgium are omitted. */
export async function readAddressFiles(files: readonly InputFile[]): Promise<AddressData> {
  const collector = new AddressCollector();
  const streetIndexesByKey = new Map<string, number>();

  function addStreet(row: CsvRow, streetKey: string): number | undefined {
    const names = findNames(row, 'streetname');
    const locality = findLocality(row);
    if (names && locality) streetIndexesByKey.set(streetKey, collector.addStreet(names, locality));
    return streetIndexesByKey.get(streetKey);
  }

  function addRow(row: CsvRow): void {
    const coordinate = { lat: Number(row.get(LAT_COLUMN)), lon: Number(row.get(LON_COLUMN)) };
    if (row.get('status') !== 'current' || !isInBounds(coordinate, BELGIUM_BOUNDS)) return;
    const streetKey = STREET_KEY_COLUMNS.map((column) => row.get(column)).join();
    const streetIndex = streetIndexesByKey.get(streetKey) ?? addStreet(row, streetKey);
    if (streetIndex !== undefined) collector.addHouse(streetIndex, row.get('house_number'), coordinate);
  }

  for (const file of files) await readCsv(file, REQUIRED_COLUMNS, addRow);
  return collector.getResult();
}

async function listCsvFiles(zipPath: string): Promise<InputFile[]> {
  const files = (await listZipFiles(zipPath)).filter(({ name }) => name.endsWith('.csv'));
  if (files.length === 0) throw new InputError(`${zipPath} holds no CSV file`);
  return files;
}

export async function readAddresses(zipPaths: readonly string[]): Promise<AddressData> {
  const fileLists = await Promise.all(zipPaths.map(listCsvFiles));
  return readAddressFiles(fileLists.flat());
}
