import { describe, expect, it } from 'vitest';
import { createTestPlanner } from '../../../test/planner/createTestPlanner';

describe.each(['true', 'false'])('with lastConnections %s, a wait from 23:30', (lastConnections) => {
  it.each([
    ['25:00:00', null],
    ['25:00:01', 'no_connection_tonight'],
  ])('to %s gives the empty reason %s', async (departure, expectedReason) => {
    const planner = createTestPlanner({
      now: '23:00',
      timetable: `
        trip  A      X             B
        T1    23:10  23:30         -
        T2    -      ${departure}  25:30
        stop  B      51.2,3.2`,
    });

    expect((await planner.getPlan({ from: 'A', to: 'B', lastConnections })).emptyReason).toBe(expectedReason);
  });
});

describe('a journey that waits 4.5 hours at night', () => {
  const timetable = `
    trip  A      Gent   B
    T1    23:10  24:00  -
    T2    -      04:30  05:00  dates=2026-03-25
    stop  B      51.2,3.2`;

  it.each(['true', 'false'])(
    'is replaced by the morning journey when lastConnections is %s',
    async (lastConnections) => {
      const planner = createTestPlanner({
        now: '23:00',
        timetable: `${timetable} \n T3 05:10 06:00 06:30 dates=2026-03-25`,
      });

      expect(await planner.getPlan({ from: 'A', to: 'B', lastConnections })).toMatchObject({
        itineraries: [],
        emptyReason: 'no_connection_tonight',
        firstMorningItinerary: { departAt: '2026-03-25T05:10:00+01:00' },
      });
    },
  );

  it('is the firstMorningItinerary when the morning has no other', async () => {
    const planner = createTestPlanner({ now: '23:00', timetable });

    expect(await planner.getPlan({ from: 'A', to: 'B' })).toMatchObject({
      itineraries: [],
      emptyReason: 'no_connection_tonight',
      firstMorningItinerary: { arriveAt: '2026-03-25T05:00:00+01:00' },
    });
  });
});

describe('a plan', () => {
  it('keeps a wait of more than 90 minutes in the daytime', async () => {
    const planner = createTestPlanner({
      timetable: `
        trip  A      X      B
        T1    10:00  10:30  -
        T2    -      12:20  13:00
        stop  B      51.2,3.2`,
    });

    expect(await planner.describePlan({ from: 'A', to: 'B' })).toEqual([
      'T1 A 10:00 X 10:30, feasible, T2 X 12:20 B 13:00',
    ]);
  });
});
