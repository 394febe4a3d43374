import { describe, expect, it } from 'vitest';
import { createTestPlanner } from '../../../test/planner/createTestPlanner';

describe('last connections', () => {
  const query = { from: 'A', to: 'B', lastConnections: 'true' };
  const timetable = `
    trip  A      B
    T1    21:00  21:20
    T2    22:00  22:20
    T3    23:00  23:20
    T4    24:30  24:50
    T5    02:00  02:20  dates=2026-03-25
    T6    03:59  04:19  dates=2026-03-25
    T7    04:00  04:20  dates=2026-03-25`;

  it('are the latest five that leave before 04:00', async () => {
    const planner = createTestPlanner({ timetable, now: '10:00' });

    expect(await planner.describePlan(query)).toEqual([
      'T2 A 22:00 B 22:20',
      'T3 A 23:00 B 23:20',
      'T4 A 00:30 B 00:50',
      'T5 A 02:00 B 02:20',
      'T6 A 03:59 B 04:19',
    ]);
  });

  it('omit those that have departed', async () => {
    const planner = createTestPlanner({ timetable, now: '2026-03-25 02:01' });

    expect(await planner.describePlan(query)).toEqual(['T6 A 03:59 B 04:19']);
  });

  it('come with the first itinerary of the morning', async () => {
    const planner = createTestPlanner({ timetable, now: '22:00' });

    expect((await planner.getPlan(query)).firstMorningItinerary?.departAt).toBe('2026-03-25T04:00:00+01:00');
  });

  it('include a night bus that the first morning train overtakes', async () => {
    const planner = createTestPlanner({
      now: '23:00',
      timetable: `
        trip  A      B      dates=2026-03-25
        N1    03:50  04:40
        T1    04:10  04:20`,
    });

    expect(await planner.describePlan(query)).toEqual(['N1 A 03:50 B 04:40']);
  });

  it('mark the final one that is not at risk', async () => {
    const planner = createTestPlanner({
      now: '21:55',
      timetable: `
        trip  A      X      B
        T1    22:00  22:10  -
        T2    23:00  23:10  -
        U1    -      22:15  22:30
        U2    -      23:15  23:30`,
      tripUpdates: [{ tripId: 'T2', stops: { A: { delaySec: 420 } } }],
    });

    expect((await planner.getPlan(query)).itineraries).toMatchObject([
      { departAt: '2026-03-24T22:00:00+01:00', isLastConnection: true },
      { departAt: '2026-03-24T23:07:00+01:00', isLastConnection: false },
    ]);
  });

  it('include a feasible transfer to the last trip when the final itinerary is tight', async () => {
    const planner = createTestPlanner({
      now: '21:55',
      timetable: `
        trip  A      X      B
        T0    22:00  22:10  22:25
        T1    22:50  23:00  -
        T2    23:04  23:14  -
        U1    -      23:15  23:30`,
    });

    expect(await planner.describePlan(query)).toEqual([
      'T0 A 22:00 B 22:25',
      'T1 A 22:50 X 23:00, feasible, U1 X 23:15 B 23:30',
      'T2 A 23:04 X 23:14, tight, U1 X 23:15 B 23:30',
    ]);
  });
});
