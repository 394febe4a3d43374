import { BELGIUM_BOUNDS } from '@transit/core';
import { expect, it } from 'vitest';
import { buildQueryContext } from '../../test/realtime/buildQueryContext';
import { findCandidateTrips } from './findCandidateTrips';

const timetable = `
  trip  A      B
  T1    10:00  10:10`;

it.each([
  ['cancelled', '10:05', { relationship: 'cancelled' }],
  ['finished', '10:12', { delaySec: 60 }],
] as const)('omits a %s trip that the feed lists', (_, now, update) => {
  const context = buildQueryContext({ timetable, now, tripUpdates: [{ tripId: 'T1', ...update }] });

  expect(findCandidateTrips(context, BELGIUM_BOUNDS, ['bus'])).toEqual([]);
});
