import { describe, expect, it } from 'vitest';
import { buildFeedContent, type TestTripUpdate } from '../../../test/realtime/buildFeedContent';
import { buildQueryContext } from '../../../test/realtime/buildQueryContext';
import { summarizeDepartures, summarizeStopTimes } from '../../../test/realtime/summarizeLiveData';
import { parseTestTime } from '../../../test/testTime';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { getDepartures } from '../../departures/getDepartures';
import { getTrip } from '../../trips/getTrip';
import { applyFeedContent } from './applyFeedContent';

const timetable = `
  trip  A      B      C      route=R1
  T1    10:00  10:05  10:10
  trip  A      D      route=R2
  T2    15:00  15:05
  stop  B  name=Markt`;

describe('matching trips', () => {
  const nightTrain = `
    trip  A      B      dates=2026-03-24,2026-03-25
    T1    23:37  24:37`;

  it('takes the nearest trip instance when the update has no service date', () => {
    const context = buildQueryContext({
      timetable: nightTrain,
      now: '2026-03-25 00:30',
      tripUpdates: [{ tripId: 'T1', delaySec: 120 }],
    });

    expect(getTrip(context, 'delijn:T1', { serviceDate: '2026-03-24' }).trip.status).toBe('live');
  });

  it.each([
    ['2026-03-24', 'scheduled'],
    ['2026-03-25', 'cancelled'],
  ])('updates only the stated service date: the trip of %s is %s', (serviceDate, expectedStatus) => {
    const context = buildQueryContext({
      timetable: nightTrain,
      tripUpdates: [{ tripId: 'T1', serviceDate: '2026-03-25', relationship: 'cancelled' }],
    });

    expect(getTrip(context, 'delijn:T1', { serviceDate }).trip.status).toBe(expectedStatus);
  });

  it('selects a frequency-based run by its start time', () => {
    const context = buildQueryContext({
      timetable: `
        trip         A      B
        F@10:00:00   10:00  10:05
        F@10:10:00   10:10  10:15`,
      tripUpdates: [{ tripId: 'F', startTime: '10:10:00', delaySec: 60 }],
    });

    expect(summarizeDepartures(getDepartures(context, 'delijn:A'))).toBe(
      'F@10:00:00 10:00 scheduled, F@10:10:00 10:10 +60',
    );
  });

  it('ignores a start time that is 12 hours off', () => {
    const context = buildQueryContext({
      timetable,
      tripUpdates: [{ tripId: 'T1', startTime: '22:00:00', delaySec: 60 }],
    });

    expect(summarizeDepartures(getDepartures(context, 'delijn:A'))).toBe('T1 10:00 +60');
  });
});

describe('an update for an unknown trip', () => {
  const tripUpdates = [
    { tripId: 'Unknown', delaySec: 300 },
    { tripId: 'T1', delaySec: 60 },
  ];

  it('leaves the other updates applied', () => {
    const context = buildQueryContext({ timetable, tripUpdates });

    expect(summarizeDepartures(getDepartures(context, 'delijn:A'))).toBe('T1 10:00 +60');
  });

  it('is counted', () => {
    const builtTimetable = buildTimetable(timetable);
    const nowSec = parseTestTime('09:55');

    const applied = applyFeedContent(
      builtTimetable,
      buildFeedContent(builtTimetable, 'delijn', { tripUpdates }, nowSec),
      nowSec,
    );

    expect(applied.matchCounts).toEqual({ matchedCount: 1, unmatchedCount: 1 });
  });
});

describe('cancelled trips', () => {
  it('cancels every stop of a cancelled trip', () => {
    const context = buildQueryContext({
      timetable,
      tripUpdates: [{ tripId: 'T1', relationship: 'cancelled' }],
    });

    expect(summarizeStopTimes(getTrip(context, 'delijn:T1'))).toBe('A cancelled, B cancelled, C cancelled');
  });

  it('cancels a trip that skips all its stops', () => {
    const context = buildQueryContext({
      timetable,
      tripUpdates: [{ tripId: 'T1', stops: { A: 'skipped', B: 'skipped', C: 'skipped' } }],
    });

    expect(getTrip(context, 'delijn:T1').trip.status).toBe('cancelled');
  });

  it('ignores a second update for a trip also once the feed is stale', () => {
    const context = buildQueryContext({
      timetable,
      feedAgeSec: 600,
      tripUpdates: [
        { tripId: 'T1', delaySec: 60 },
        { tripId: 'T1', relationship: 'cancelled' },
      ],
    });

    expect(summarizeDepartures(getDepartures(context, 'delijn:A'))).toBe('T1 10:00 scheduled');
  });
});

describe('a deleted trip', () => {
  const context = buildQueryContext({ timetable, tripUpdates: [{ tripId: 'T1', relationship: 'deleted' }] });

  it('has no departures', () => {
    expect(getDepartures(context, 'delijn:A').departures).toEqual([]);
  });

  it('is not found by its id', () => {
    expect(() => getTrip(context, 'delijn:T1')).toThrow('Unknown trip id "delijn:T1"');
  });
});

describe('added trips', () => {
  const addedTrip: TestTripUpdate = {
    tripId: 'Extra',
    relationship: 'added',
    routeId: 'R1',
    stops: { A: { time: '10:32', delaySec: 120 }, B: { time: '10:40' } },
  };

  it('lists an added trip among the departures', () => {
    const context = buildQueryContext({ timetable, tripUpdates: [addedTrip] });

    expect(summarizeDepartures(getDepartures(context, 'delijn:A'))).toBe(
      'T1 10:00 scheduled, Extra 10:30 +120',
    );
  });

  it('names an added trip after its last stop', () => {
    const context = buildQueryContext({ timetable, tripUpdates: [addedTrip] });

    expect(getTrip(context, 'delijn:Extra').trip.headsign).toBe('Markt');
  });

  it('gives an added trip without a route the route that serves its stops', () => {
    const context = buildQueryContext({
      timetable,
      tripUpdates: [
        { tripId: 'Extra', relationship: 'added', stops: { A: { time: '10:30' }, D: { time: '10:40' } } },
      ],
    });

    expect(getTrip(context, 'delijn:Extra').trip.routeId).toBe('delijn:R2');
  });

  it('omits an added trip that has only one known stop', () => {
    const context = buildQueryContext({
      timetable,
      tripUpdates: [{ ...addedTrip, stops: { A: { time: '10:30' }, Unknown: { time: '10:40' } } }],
    });

    expect(summarizeDepartures(getDepartures(context, 'delijn:A'))).toBe('T1 10:00 scheduled');
  });

  it('lists an added trip once when the timetable has it too', () => {
    const context = buildQueryContext({
      timetable,
      tripUpdates: [
        { tripId: 'T1', relationship: 'added', stops: { A: { time: '10:01' }, C: { time: '10:11' } } },
      ],
    });

    expect(summarizeDepartures(getDepartures(context, 'delijn:A'))).toBe('T1 10:00 +60');
  });

  it('lists a duplicated trip at its own start time, beside the unchanged original', () => {
    const context = buildQueryContext({
      timetable,
      tripUpdates: [
        {
          tripId: 'T1',
          relationship: 'duplicated',
          duplicate: { tripId: 'Copy', startTime: '10:30:00' },
          stops: { B: { delaySec: 60 } },
        },
      ],
    });

    expect(summarizeDepartures(getDepartures(context, 'delijn:B'))).toBe(
      'T1 10:05 scheduled, Copy 10:35 +60',
    );
  });
});
