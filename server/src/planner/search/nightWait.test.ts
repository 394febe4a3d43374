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
