import type { Departure } from '@transit/core';
import { getFixtureSec, getFixtureTime } from '../../../../dev/fixtures/fixtureTime';
import { ROUTES } from '../../../../dev/fixtures/routes';
import { buildDeparture } from '../../../../dev/fixtures/tripBuilders';
import { buildDepartureItems } from './departureItems';

function listTripIds(departures: Departure[], { isOutdated = false } = {}) {
  const response = { departures, routes: Object.values(ROUTES), stops: [] };
  const options = { filter: null, nowSec: getFixtureSec('10:00'), isOutdated, language: 'en' } as const;
  return buildDepartureItems(response, options).map(({ tripId }) => tripId);
}

it('orders rows by the minute that they show', () => {
  const departures = [
    buildDeparture({ tripId: 'inOneMinute', scheduledTime: getFixtureTime('10:00'), delaySec: 35 }),
    buildDeparture({ tripId: 'now', scheduledTime: getFixtureTime('10:00:40'), delaySec: 0 }),
  ];

  expect(listTripIds(departures)).toEqual(['now', 'inOneMinute']);
});

it('orders outdated rows by their scheduled time', () => {
  const departures = [
    buildDeparture({ tripId: 'onTime', scheduledTime: getFixtureTime('10:06'), delaySec: 0 }),
    buildDeparture({ tripId: 'late', scheduledTime: getFixtureTime('10:05'), delaySec: 180 }),
  ];

  expect(listTripIds(departures, { isOutdated: true })).toEqual(['late', 'onTime']);
});
