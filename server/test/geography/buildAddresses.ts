import { readAddressFiles } from '../../src/importer/addresses/readAddresses';
import type { AddressData } from '../../src/places/addressData';
import { createMemoryFile } from '../import/gtfsFiles';

const DEFAULT_ROW = {
  'EPSG:4326_lat': 51.05,
  'EPSG:4326_lon': 3.72,
  box_number: '',
  house_number: '1',
  municipality_id: 44021,
  municipality_name_de: '',
  municipality_name_fr: 'Gand',
  municipality_name_nl: 'Gent',
  postcode: '9000',
  postname_fr: '',
  postname_nl: '',
  street_id: 1,
  streetname_de: '',
  streetname_fr: '',
  streetname_nl: 'Veldstraat',
  region_code: 'BE-VLG',
  status: 'current',
};

export type AddressRow = Partial<typeof DEFAULT_ROW>;

/** Reads BeST Address rows through the importer. Omitted columns are those of Veldstraat 1, 9000 Gent. */
export function buildAddresses(rows: AddressRow[]): Promise<AddressData> {
  const lines = [Object.keys(DEFAULT_ROW), ...rows.map((row) => Object.values({ ...DEFAULT_ROW, ...row }))];
  const text = lines.map((fields) => fields.join(',')).join('\n');
  return readAddressFiles([createMemoryFile('openaddress.csv', text)]);
}
