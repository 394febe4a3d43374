import { describe, expect, it } from 'vitest';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { inspectTrip } from '../../../test/timetable/inspectTimetable';

/** Train T1 of block 7 arrives at platform B1 at 10:30. */
function findContinuationIds(nextTrips: string) {
  const timetable = buildTimetable(`
    stop  B1  station=B
    stop  B2  station=B
    trip  A      B1     operator=nmbs
    T1    10:00  10:30  block=7
    trip  B2  C  D  A  operator=nmbs
    ${nextTrips}`);
  return inspectTrip(timetable, 'nmbs:T1').continuationIds;
}

describe('a train', () => {
  it('continues as the trip of its block that leaves the station within 25 minutes', () => {
    expect(findContinuationIds('T2  10:55  11:30  -  -  block=7')).toEqual(['nmbs:T2']);
  });

  it('continues as both parts when it divides', () => {
    const continuationIds = findContinuationIds(`
      T2  10:35  11:00  -      -  block=7
      T3  10:38  -      11:10  -  block=7`);

    expect(continuationIds).toEqual(['nmbs:T2', 'nmbs:T3']);
  });

  it.each([
    ['of another block', 'T2  10:35  11:00  -  -  block=8'],
    ['that leaves 26 minutes later', 'T2  10:56  11:30  -  -  block=7'],
    ['that left before its arrival', 'T2  10:29  11:00  -  -  block=7'],
    ['from another station', 'T2  -  10:35  11:00  -  block=7'],
    ['on another date', 'T2  10:35  11:00  -  -  block=7 dates=2026-03-25'],
  ])('does not continue as a trip %s', (_, nextTrip) => {
    expect(findContinuationIds(nextTrip)).toEqual([]);
  });
});
