import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { TestTripUpdate } from '../../../test/realtime/buildFeedContent';
import { buildQueryContext, buildRealtimeState } from '../../../test/realtime/buildQueryContext';
import { summarizeStopTimes } from '../../../test/realtime/summarizeLiveData';
import { parseTestTime } from '../../../test/testTime';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { getTrip } from '../../trips/getTrip';
import { isServed } from '../liveTrips/liveTrip';
import { listUpdatedTrips } from '../liveTrips/tripLookup';

const LOOP = `
  trip  A      B      A      C      operator=nmbs sequences=10,20,30,40
  T1    10:00  10:05  10:10  10:15`;

const RAILWAY = `
  trip  A      B10    P        C      D      operator=nmbs
  T1    10:00  10:10  (10:15)  10:20  10:40
  stop  B10  station=B platform=10
  stop  B11  station=B platform=11 operator=nmbs
  stop  B0   station=B operator=nmbs
  stop  X    operator=nmbs
  stop  Y    operator=nmbs`;

function getUpdatedTrip(timetable: string, update: Omit<TestTripUpdate, 'tripId'>) {
  return getTrip(buildQueryContext({ timetable, tripUpdates: [{ tripId: 'T1', ...update }] }), 'nmbs:T1');
}

describe('matching stops', () => {
  it('selects the second visit of a stop by its sequence', () => {
    const trip = getUpdatedTrip(LOOP, { stops: { A: { stopSequence: 30, delaySec: 60 } } });

    expect(summarizeStopTimes(trip)).toBe('A scheduled, B scheduled, A +60, C +60');
  });

  it('matches an update that has only a sequence', () => {
    const trip = getUpdatedTrip(LOOP, { stops: { '#40': { delaySec: 60 } } });

    expect(summarizeStopTimes(trip)).toBe('A scheduled, B scheduled, A scheduled, C +60');
  });

  it('matches a stop without a sequence after the previous update', () => {
    const trip = getUpdatedTrip(LOOP, { stops: { B: { delaySec: 60 }, A: { delaySec: 120 } } });

    expect(summarizeStopTimes(trip)).toBe('A scheduled, B +60, A +120, C +120');
  });

  it('matches by stop when the trip lacks the sequence', () => {
    const trip = getUpdatedTrip(LOOP, { stops: { C: { stopSequence: 4, delaySec: 60 } } });

    expect(summarizeStopTimes(trip)).toBe('A scheduled, B scheduled, A scheduled, C +60');
  });

  it('applies the other updates when one names an unknown stop', () => {
    const trip = getUpdatedTrip(RAILWAY, { stops: { Unknown: { time: '10:05' }, C: { delaySec: 60 } } });

    expect(summarizeStopTimes(trip)).toBe('A scheduled, B10 scheduled, C +60, D +60');
  });

  it('propagates a delay from a passing point without listing it', () => {
    const trip = getUpdatedTrip(RAILWAY, { stops: { P: { time: '10:17' } } });

    expect(summarizeStopTimes(trip)).toBe('A scheduled, B10 scheduled, C +120, D +120');
  });
});

describe('platforms', () => {
  it.each([
    ['another platform of the station', { B11: { delaySec: 0 } }],
    ['an assigned stop', { B10: { assignedStopId: 'B11' } }],
  ])('changes the platform for %s', (_, stops) => {
    const trip = getUpdatedTrip(RAILWAY, { stops });

    expect(trip.stopTimes[1]).toMatchObject({
      stopId: 'nmbs:B11',
      platformCode: '11',
      scheduledPlatformCode: '10',
    });
  });

  it.each(['B', 'B0'])('keeps the scheduled platform when the update names %s, which has none', (stopId) => {
    const trip = getUpdatedTrip(RAILWAY, { stops: { [stopId]: { delaySec: 60 } } });

    expect(trip.stopTimes[1]).toMatchObject({ platformCode: '10', departureDelaySec: 60 });
  });
});

describe('diversions', () => {
  it('drops two stops, adds an unscheduled one and applies the rest', () => {
    const trip = getUpdatedTrip(RAILWAY, {
      stops: { B10: 'skipped', X: { time: '10:25' }, C: 'skipped', D: { delaySec: 600 } },
    });

    expect(summarizeStopTimes(trip)).toBe('A scheduled, B10 skipped, X +0, C skipped, D +600');
  });

  it('orders an unscheduled stop by time among stops that the update omits', () => {
    const trip = getUpdatedTrip(RAILWAY, { stops: { A: { delaySec: 60 }, X: { time: '10:30' } } });

    expect(summarizeStopTimes(trip)).toBe('A +60, B10 +60, C +60, X +0, D +60');
  });

  it('numbers unscheduled stops between the sequences of their neighbours', () => {
    const trip = getUpdatedTrip(RAILWAY, { stops: { X: { time: '10:03' }, Y: { time: '10:06' } } });

    expect(trip.stopTimes.map(({ stopSequence }) => stopSequence)).toEqual([1, 1.5, 1.75, 2, 4, 5]);
  });

  it('ignores an unscheduled stop without an absolute time', () => {
    const trip = getUpdatedTrip(RAILWAY, { stops: { X: { delaySec: 60 } } });

    expect(summarizeStopTimes(trip)).toBe('A scheduled, B10 scheduled, C scheduled, D scheduled');
  });

  it('skips the stops that a replacement trip omits', () => {
    const trip = getUpdatedTrip(RAILWAY, {
      relationship: 'replacement',
      stops: { A: { stopSequence: 1, time: '10:00' }, D: { stopSequence: 2, time: '10:41' } },
    });

    expect(summarizeStopTimes(trip)).toBe('A +0, B10 skipped, C skipped, D +60');
  });

  it('follows a replacement trip that visits two stops in another order', () => {
    const trip = getUpdatedTrip(RAILWAY, {
      relationship: 'replacement',
      stops: { A: { time: '10:00' }, C: { time: '10:20' }, B10: { time: '10:30' }, D: { time: '10:40' } },
    });

    expect(summarizeStopTimes(trip)).toBe('A +0, B10 skipped, C +0, B10 +0, D +0');
  });

  it("allows boarding where a replacement trip continues past the timetable's terminus", () => {
    const trip = getUpdatedTrip(
      `
      trip  A      B       operator=nmbs
      T1    10:00  10:10a
      stop  X      operator=nmbs`,
      {
        relationship: 'replacement',
        stops: { A: { time: '10:00' }, B: { time: '10:10' }, X: { time: '10:20' } },
      },
    );

    expect(trip.stopTimes[1].canBoard).toBe(true);
  });

  it('moves a replacement trip to another member stop without a platform code', () => {
    const trip = getUpdatedTrip(
      `
      trip  A      B1     operator=nmbs
      T1    10:00  10:10
      stop  B1     station=B
      stop  B2     station=B operator=nmbs`,
      { relationship: 'replacement', stops: { A: { time: '10:00' }, B2: { time: '10:10' } } },
    );

    expect(summarizeStopTimes(trip)).toBe('A +0, B2 +0');
  });

  it('follows a replacement trip that runs two hours before the original', () => {
    const trip = getUpdatedTrip(RAILWAY, {
      relationship: 'replacement',
      stops: { A: { time: '08:00' }, D: { time: '08:30' } },
    });

    expect(trip.stopTimes[0]).toMatchObject({ scheduledDeparture: expect.stringContaining('T08:00') });
  });

  it('serves a passing point that a replacement trip lists', () => {
    const trip = getUpdatedTrip(RAILWAY, {
      relationship: 'replacement',
      stops: { A: { time: '10:00' }, P: { time: '10:16' } },
    });

    expect(summarizeStopTimes(trip)).toBe('A +0, B10 skipped, P +60, C skipped, D skipped');
  });
});

describe('any combination of stop time updates', () => {
  const timetable = buildTimetable(RAILWAY);
  const eventArbitrary = fc.record(
    {
      delaySec: fc.integer({ min: -4000, max: 4000 }),
      time: fc.integer({ min: 10, max: 59 }).map((minute) => `10:${minute}`),
    },
    { requiredKeys: [] },
  );
  const stopTimesArbitrary = fc
    .dictionary(
      fc.constantFrom('A', 'B10', 'B11', 'P', 'C', 'D', 'X', 'Y', '#2', '#9'),
      fc.oneof(
        fc.constantFrom('skipped', 'noData'),
        fc.record({ arrival: eventArbitrary, departure: eventArbitrary }, { requiredKeys: [] }),
      ),
    )
    .map((stops) =>
      buildRealtimeState(timetable, { tripUpdates: [{ tripId: 'T1', stops }] }, parseTestTime('10:00')),
    )
    .map((realtime) => [...listUpdatedTrips({ timetable, realtime })][0].stopTimes);

  it('gives times that never decrease', () => {
    fc.assert(
      fc.property(stopTimesArbitrary, (liveStopTimes) => {
        const timesSec = liveStopTimes
          .filter(isServed)
          .flatMap(({ arrivalSec, departureSec }) => [arrivalSec, departureSec]);

        expect(timesSec).toEqual(timesSec.toSorted((first, second) => first - second));
      }),
    );
  });

  it('gives stop sequences that increase', () => {
    fc.assert(
      fc.property(stopTimesArbitrary, (liveStopTimes) => {
        const sequences = liveStopTimes.map(({ stopSequence }) => stopSequence);

        expect(sequences).toEqual([...new Set(sequences)].sort((first, second) => first - second));
      }),
    );
  });
});
