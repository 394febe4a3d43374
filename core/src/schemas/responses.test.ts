import { expect, it } from 'vitest';
import { placesResponseSchema } from './responses';

it('reads a /places response of a server that sends neither routes nor unknown house numbers', () => {
  const place = {
    type: 'stop',
    name: 'Gent Korenmarkt',
    municipality: 'Gent',
    postcode: null,
    lat: 51.054,
    lon: 3.722,
    stopId: 'delijn:1~group',
    matchedAlias: null,
    isMunicipality: false,
  };

  expect(placesResponseSchema.parse({ places: [place], stops: [] })).toEqual({
    places: [{ ...place, routeIds: [], unknownHouseNumber: null }],
    routes: [],
    stops: [],
  });
});
