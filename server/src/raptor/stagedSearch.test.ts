import { describe, expect, it } from 'vitest';
import { createTestPlanner } from '../../test/planner/createTestPlanner';

describe('a staged search', () => {
  it('finds five rides that arrive before a direct one, with a transfer before the part searched from the target', async () => {
    const planner = createTestPlanner({
      timetable: `
        trip  A      B      C      D      E      F
        T0    10:00  -      -      -      -      12:00
        T1    10:00  10:02  -      -      -      -
        T2    -      10:05  10:35  -      -      -
        T3    -      -      10:40  10:55  -      -
        T4    -      -      -      11:00  11:15  -
        T5    -      -      -      -      11:20  11:35`,
    });

    const { itineraries } = await planner.getPlan({ from: 'A', to: 'F', time: '10:00' });

    expect(itineraries.map(({ transfers }) => transfers)).toEqual([4, 0]);
  });
});
