import { describe, expect, it } from 'vitest';
import { createTestPlanner } from '../../../test/planner/createTestPlanner';

describe('a train that continues under another number', () => {
  const timetable = `
    trip  A      B      C      operator=nmbs block=7
    T1    10:00  10:10  -
    T2    -      10:11  10:30
    transfer B B 300`;

  it('needs no transfer', async () => {
    const planner = createTestPlanner({ timetable });

    expect((await planner.getPlan({ from: 'A', to: 'C' })).itineraries).toMatchObject([
      { transfers: 0, legs: [{ isInSeatTransfer: false }, { isInSeatTransfer: true }] },
    ]);
  });

  it('propagates its delay to the second trip', async () => {
    const planner = createTestPlanner({ timetable, tripUpdates: [{ tripId: 'T1', delaySec: 300 }] });

    expect(await planner.describePlan({ from: 'A', to: 'C' })).toEqual([
      'T1 A 10:05 B 10:15, in-seat T2 B 10:15 C 10:34',
    ]);
  });

  it('does not continue when the first trip ends early', async () => {
    const planner = createTestPlanner({
      timetable,
      tripUpdates: [{ tripId: 'T1', stops: { B: 'skipped' } }],
    });

    expect(await planner.describePlan({ from: 'A', to: 'C' })).toEqual([]);
  });
});
