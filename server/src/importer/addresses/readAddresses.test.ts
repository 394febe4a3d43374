import { describe, expect, it } from 'vitest';
import { buildAddresses, type AddressRow } from '../../../test/geography/buildAddresses';
import { getHouseNumber, getLocality } from '../../places/addressData';

async function readHouseNumbers(rows: AddressRow[]): Promise<string[]> {
  const addresses = await buildAddresses(rows);
  return Array.from(addresses.houseLats, (_, houseIndex) => getHouseNumber(addresses, houseIndex));
}

describe('readAddressFiles', () => {
  it('orders the houses of a street by number', async () => {
    const rows = [{ house_number: '10A' }, { house_number: '9' }, { house_number: '10' }];

    expect(await readHouseNumbers(rows)).toEqual(['9', '10', '10A']);
  });

  it('merges the boxes of one house', async () => {
    const rows = [
      { house_number: '5', box_number: '1' },
      { house_number: '7' },
      { house_number: '5', box_number: '2' },
    ];

    expect(await readHouseNumbers(rows)).toEqual(['5', '7']);
  });

  it.each<[string, AddressRow]>([
    ['is retired', { status: 'retired' }],
    ['lies outside Belgium', { 'EPSG:4326_lat': 49.29, 'EPSG:4326_lon': 2.31 }],
    ['has no street name', { streetname_nl: '' }],
  ])('omits an address that %s', async (_, row) => {
    expect(await readHouseNumbers([row])).toEqual([]);
  });

  it.each<[string, AddressRow]>([
    ['Gent', { region_code: 'BE-VLG', municipality_name_fr: 'Gand', municipality_name_nl: 'Gent' }],
    ['Liège', { region_code: 'BE-WAL', municipality_name_fr: 'Liège', municipality_name_nl: 'Luik' }],
    [
      'Uccle / Ukkel',
      { region_code: 'BE-BRU', municipality_name_fr: 'Uccle', municipality_name_nl: 'Ukkel' },
    ],
    ['Kelmis', { region_code: 'BE-WAL', postcode: '4720', municipality_name_de: 'Kelmis' }],
  ])('names the municipality %s as its signs do', async (expectedName, row) => {
    expect(getLocality(await buildAddresses([row]), 0).municipality.localName).toBe(expectedName);
  });

  it('has no village where the postal name repeats the municipality', async () => {
    const addresses = await buildAddresses([{ municipality_name_nl: 'Gent', postname_nl: 'GENT' }]);

    expect(getLocality(addresses, 0).village).toBeNull();
  });

  it('gives a postal name in capitals normal case', async () => {
    const addresses = await buildAddresses([{ postname_nl: 'SINT-AMANDSBERG' }]);

    expect(getLocality(addresses, 0).village?.localName).toBe('Sint-Amandsberg');
  });
});
