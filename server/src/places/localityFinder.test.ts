import { describe, expect, it } from 'vitest';
import { buildAddresses } from '../../test/geography/buildAddresses';
import { createLocalityFinder } from './localityFinder';

describe('createLocalityFinder', () => {
  it('returns the locality of the nearest house, not of the street that surrounds the coordinate', async () => {
    const addresses = await buildAddresses([
      { postcode: '9000', house_number: '1', 'EPSG:4326_lat': 51.047 },
      { postcode: '9000', house_number: '99', 'EPSG:4326_lat': 51.053 },
      { postcode: '9050', house_number: '1', 'EPSG:4326_lat': 51.052 },
    ]);

    expect(createLocalityFinder(addresses)({ lat: 51.05, lon: 3.72 })?.postcode).toBe('9050');
  });

  it('returns nothing more than 2 km from every address', async () => {
    const addresses = await buildAddresses([{ 'EPSG:4326_lat': 51.05 }]);

    expect(createLocalityFinder(addresses)({ lat: 51.07, lon: 3.72 })).toBeUndefined();
  });
});
