import { expect, it } from 'vitest';
import { buildQueryContext, type TestContextOptions } from '../../test/realtime/buildQueryContext';
import { getTrip } from './getTrip';

const timetable = `
  trip  A      B      C      D      operator=nmbs block=7
  T1    10:00  10:10  -      -
  T2    -      10:12  10:20  -
  T3    -      -      10:22  10:30`;

function getTestTrip(options: Partial<TestContextOptions> = {}) {
  return getTrip(buildQueryContext({ timetable, ...options }), 'nmbs:T1');
}

it('lists the trips that the vehicle continues as, in order', () => {
  const { continuations } = getTestTrip();

  expect(continuations.map(({ trip }) => trip.id)).toEqual(['nmbs:T2', 'nmbs:T3']);
});

it('includes the stops of the continuations', () => {
  const { stops } = getTestTrip();

  expect(stops.map(({ localName }) => localName)).toEqual(['A', 'B', 'C', 'D']);
});

it('gives a continuation the delay that the layover does not absorb', () => {
  const [continuation] = getTestTrip({ tripUpdates: [{ tripId: 'T1', delaySec: 300 }] }).continuations;

  expect(continuation.stopTimes.map(({ arrivalDelaySec }) => arrivalDelaySec)).toEqual([180, 180]);
});

it('counts an inherited delay as live data', () => {
  const { continuations, realtimeTimestamp } = getTestTrip({
    tripUpdates: [{ tripId: 'T1', delaySec: 300 }],
  });

  expect(continuations[0]).toMatchObject({ trip: { status: 'live' }, realtimeTimestamp });
});

it('lists a cancelled continuation as cancelled', () => {
  const { continuations } = getTestTrip({ tripUpdates: [{ tripId: 'T2', relationship: 'cancelled' }] });

  expect(continuations[0].trip.status).toBe('cancelled');
});

it('omits the return trip of a vehicle that turns at its terminus', () => {
  const { continuations } = getTestTrip({
    timetable: `
      trip  A      B      operator=nmbs block=7
      T1    10:00  10:10
      trip  B      A      operator=nmbs block=7
      T2    10:12  10:22`,
  });

  expect(continuations).toEqual([]);
});

it.each(['number=1507', 'headsign=D'])(
  'continues a train that splits as the part that keeps its %s',
  (option) => {
    const { continuations } = getTestTrip({
      timetable: `
      trip  A      B      C      D      operator=nmbs block=7
      T1    10:00  10:10  -      -      ${option}
      T2    -      10:12  10:20  -      number=1557
      T3    -      10:14  -      10:30  ${option}`,
    });

    expect(continuations.map(({ trip }) => trip.id)).toEqual(['nmbs:T3']);
  },
);

it('lists no continuation for a train that splits into parts with other numbers and headsigns', () => {
  const { continuations } = getTestTrip({
    timetable: `
      trip  A      B      C      D      operator=nmbs block=7
      T1    10:00  10:10  -      -
      T2    -      10:12  10:20  -
      T3    -      10:14  -      10:30`,
  });

  expect(continuations).toEqual([]);
});
