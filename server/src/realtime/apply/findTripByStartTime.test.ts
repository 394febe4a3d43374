import { expect, it } from 'vitest';
import { importGtfs } from '../../../test/import/importInMemory';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { findTripByStartTime } from './findTripByStartTime';

const timetable = buildTimetable(`
  trip     A      B      route=R1 direction=0 dates=2026-03-23,2026-03-24
  Out      10:00  10:20
  Night    24:10  24:30
  Early    00:10  00:30
  Double1  12:00  12:20
  Double2  12:00  12:25
  trip     B      A      route=R1 direction=1
  Back     10:00  10:20
  trip     A      C      route=R2
  Other    10:00  10:20`);

const descriptor = { routeId: 'delijn:R1', directionId: 0, startTime: '10:00:00', serviceDate: '2026-03-24' };

it.each([
  ['its direction', { directionId: 0 }, 'Out'],
  ['the opposite direction', { directionId: 1 }, 'Back'],
  ['a start time past midnight', { startTime: '24:10:00', serviceDate: '2026-03-23' }, 'Night'],
  ['its route, when the timetable has no directions', { routeId: 'delijn:R2' }, 'Other'],
])('finds a trip by %s', (_, fields, expectedId) => {
  expect(findTripByStartTime(timetable, { ...descriptor, ...fields })).toBe(
    timetable.trips.findIndex(`delijn:${expectedId}`),
  );
});

it.each([
  ['two trips fit', { startTime: '12:00:00' }],
  ['no trip starts at that time', { startTime: '10:05:00' }],
  ['the trip does not run on that date', { directionId: 1, serviceDate: '2026-03-23' }],
  ['the date is absent', { serviceDate: undefined }],
])('finds nothing when %s', (_, fields) => {
  expect(findTripByStartTime(timetable, { ...descriptor, ...fields })).toBeUndefined();
});

it.each(['1', '1.0'])('takes direction %s from trips.txt', async (value) => {
  const { trips } = await importGtfs({
    tec: { 'trips.txt': `trip_id,route_id,service_id,direction_id\nT1,R1,S1,${value}` },
  });

  expect(trips.getDirectionId(0)).toBe(1);
});
