import { expect, it } from 'vitest';
import { parseTestTime, TEST_SERVICE_DATE } from '../../../test/testTime';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { matchModifiedTrips } from './matchModifiedTrips';

it('omits the trip farthest from the feed timestamp when the changes exceed 100,000', () => {
  const nearTripIds = Array.from({ length: 1000 }, (_, index) => `Near${index}`);
  const timetable = buildTimetable(
    ['trip A B', 'Far 06:00 06:10', ...nearTripIds.map((tripId) => `${tripId} 10:00 10:10`)].join('\n'),
  );
  const tripModifications = {
    trips: ['Far', ...nearTripIds].map((tripId) => ({ tripId: `delijn:${tripId}` })),
    startTimes: [],
    serviceDates: [TEST_SERVICE_DATE],
    modifications: Array(100).fill({ startStop: { stopSequence: 1 }, replacementStops: [] }),
  };

  const modifiedTrips = matchModifiedTrips(timetable, [tripModifications], parseTestTime('09:55'));

  expect(
    [...modifiedTrips.values()].map(({ instance }) => timetable.trips.getId(instance.tripIndex)),
  ).toEqual(nearTripIds.map((tripId) => `delijn:${tripId}`));
});
