import { describe, expect, it } from 'vitest';
import { createTestPlanner } from '../../test/planner/createTestPlanner';

describe('a staged search', () => {
  it.each([
    { time: '09:00', arriveBy: 'false' },
    { time: '13:00', arriveBy: 'true' },
  ])('finds five rides that beat a direct one when arriveBy is $arriveBy', async (parameters) => {
    const planner = createTestPlanner({
      timetable: `
        trip  A      B      C      D      E      F
        T0    09:50  -      -      -      -      12:00
        T1    10:00  10:15  -      -      -      -
        T2    -      10:20  10:35  -      -      -
        T3    -      -      10:40  10:55  -      -
        T4    -      -      -      11:00  11:15  -
        T5    -      -      -      -      11:20  11:35`,
    });

    const { itineraries } = await planner.plan({ from: 'A', to: 'F', ...parameters });

    expect(itineraries.map(({ transfers }) => transfers)).toEqual([0, 4]);
  });
});
