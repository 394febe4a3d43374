import type { Place, PlacesQuery } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { buildAddresses, type AddressRow } from '../../test/geography/buildAddresses';
import { buildTimetable } from '../../test/timetable/buildTimetable';
import { buildPlaceData } from './buildPlaceData';
import { searchPlaces } from './searchPlaces';

const timetable = buildTimetable(`
  trip  G      X     operator=nmbs
  T1    10:00  10:30
  stop  G  51.05,3.72  station=S  name=Gent-Dampoort  aliases=en:Ghent-Dampoort  municipality=Gent`);

const VELDSTRAAT: AddressRow = {
  streetname_nl: 'Veldstraat',
  postcode: '9000',
  municipality_name_nl: 'Gent',
};
const WETSTRAAT: AddressRow = {
  streetname_fr: 'Rue de la Loi',
  streetname_nl: 'Wetstraat',
  postcode: '1000',
  municipality_name_fr: 'Bruxelles',
  municipality_name_nl: 'Brussel',
  region_code: 'BE-BRU',
};

async function searchAddresses(
  rows: AddressRow[],
  q: string,
  lang: PlacesQuery['lang'] = 'nl',
): Promise<Place[]> {
  const placeData = buildPlaceData(timetable, await buildAddresses(rows));
  return searchPlaces(timetable, placeData, { q, lang }).places;
}

describe('address search', () => {
  it.each([
    'wetstraat 16',
    'rue de la loi 16 bruxelles',
    '16, rue de la Loi',
    'Wetstraat 16, 1000 Brussel',
    'Rue de la Loi 16, 1000 Bruxelles, Belgique',
    'wetstraat 16 bus 2',
    'wetstraat 16/2',
    'wetstr. 16',
    'wet straat 16',
    'wetstraat16',
  ])('finds the house for %j', async (q) => {
    const rows = [
      { ...WETSTRAAT, house_number: '2', 'EPSG:4326_lat': 50.847 },
      { ...WETSTRAAT, house_number: '16', 'EPSG:4326_lat': 50.846 },
      { ...WETSTRAAT, house_number: '160', 'EPSG:4326_lat': 50.843 },
    ];

    const [place] = await searchAddresses(rows, q);

    expect(place).toMatchObject({ type: 'address', name: 'Wetstraat 16', postcode: '1000', lat: 50.846 });
  });

  it.each(['wetstraat 16a', 'wetstraat 16 A'])('finds a house number with a letter for %j', async (q) => {
    const rows = [
      { ...WETSTRAAT, house_number: '16' },
      { ...WETSTRAAT, house_number: '16A' },
    ];

    const [place] = await searchAddresses(rows, q);

    expect(place.name).toBe('Wetstraat 16A');
  });

  it('distinguishes a number in a street name from the house number', async () => {
    const [place] = await searchAddresses(
      [{ streetname_nl: '11 Novemberlaan', house_number: '4' }],
      '11 novemberlaan 4',
    );

    expect(place.name).toBe('11 Novemberlaan 4');
  });

  it('reports a house number that the street lacks', async () => {
    const [place] = await searchAddresses([{ ...WETSTRAAT, house_number: '16' }], 'wetstraat 18');

    expect(place.unknownHouseNumber).toBe('18');
  });

  it('returns the street for a number that does not exist', async () => {
    const [place] = await searchAddresses([{ ...WETSTRAAT, house_number: '16' }], 'wetstraat 18');

    expect(place).toMatchObject({ type: 'street', name: 'Wetstraat' });
  });

  it('ranks the street that has the number above another of its name', async () => {
    const rows = [
      { ...WETSTRAAT, house_number: '16' },
      { ...VELDSTRAAT, streetname_nl: 'Wetstraat', house_number: '18' },
    ];

    const [place] = await searchAddresses(rows, 'wetstraat 18');

    expect(place).toMatchObject({ type: 'address', municipality: 'Gent' });
  });

  it('titles a Brussels street in the requested language', async () => {
    const [place] = await searchAddresses([WETSTRAAT], 'wetstraat', 'fr');

    expect(place).toMatchObject({ type: 'street', name: 'Rue de la Loi', municipality: 'Bruxelles' });
  });

  it('accepts Bruxelles for every municipality of the region', async () => {
    const row = { ...WETSTRAAT, municipality_name_fr: 'Ixelles', municipality_name_nl: 'Elsene' };

    expect(await searchAddresses([row], 'rue de la loi bruxelles')).toMatchObject([
      { municipality: 'Elsene' },
    ]);
  });

  it('finds a house by the alias of its city', async () => {
    const [place] = await searchAddresses([{ ...VELDSTRAAT, house_number: '7' }], 'veldstraat 7 ghent');

    expect(place.name).toBe('Veldstraat 7');
  });

  it.each(['veldstraat gand', 'veldstraat ghent'])('accepts the translated municipality in %j', async (q) => {
    expect(await searchAddresses([VELDSTRAAT], q)).toMatchObject([
      { name: 'Veldstraat', municipality: 'Gent' },
    ]);
  });
});

describe('town search', () => {
  it('ranks a municipality after its station and before its streets', async () => {
    const places = await searchAddresses([VELDSTRAAT], 'gent');

    expect(places.map(({ name }) => name)).toEqual(['Gent-Dampoort', 'Gent', 'Veldstraat']);
  });

  it('finds a municipality by its postcode', async () => {
    const [place] = await searchAddresses([VELDSTRAAT, WETSTRAAT], '9000');

    expect(place).toMatchObject({ name: 'Gent', postcode: '9000', isMunicipality: true });
  });

  it('finds a village by its postal name', async () => {
    const [place] = await searchAddresses(
      [{ ...VELDSTRAAT, postcode: '9031', postname_nl: 'Drongen' }],
      'drongen',
    );

    expect(place).toMatchObject({ name: 'Drongen', municipality: 'Gent', isMunicipality: true });
  });

  it('locates a municipality among its streets, whatever the outliers', async () => {
    const rows = [51.05, 51.3, 51.051].map((lat, index) => ({ street_id: index, 'EPSG:4326_lat': lat }));

    const [place] = await searchAddresses(rows, '9000');

    expect(place.lat).toBe(51.051);
  });
});
