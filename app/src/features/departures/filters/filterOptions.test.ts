import type { Route } from '@transit/core';
import { ROUTES } from '../../../../dev/fixtures/routes';
import { buildStop } from '../../../../dev/fixtures/stops';
import { buildDeparture } from '../../../../dev/fixtures/tripBuilders';
import { listFilterOptions } from './filterOptions';

function listOfferedPlatforms(route: Route, platformCodes: string[]) {
  const stops = platformCodes.map((platformCode) =>
    buildStop({ id: `stib:${platformCode}`, localName: 'Station', platformCode }),
  );
  const departures = stops.map(({ id }) => buildDeparture({ stopId: id, routeId: route.id }));
  return listFilterOptions({ departures, routes: [route], stops }).memberStops.map(
    ({ platformCode }) => platformCode,
  );
}

it('orders bus platforms by number', () => {
  expect(listOfferedPlatforms(ROUTES.bus95, ['11', '2', '1'])).toEqual(['1', '2', '11']);
});

it('offers no rail platform', () => {
  expect(listOfferedPlatforms({ ...ROUTES.bus95, mode: 'rail' }, ['1', '2'])).toEqual([]);
});
