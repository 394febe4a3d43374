import { describe, expect, it } from 'vitest';
import { createTestPlanner } from '../../../test/planner/createTestPlanner';

describe('a further page', () => {
  it('does not repeat a trip that a longer walk can still reach', async () => {
    const planner = createTestPlanner({
      timetable: `
        trip  A      A2     B
        T1    10:00  10:05  10:20
        stop  A2     A+200m`,
    });
    const { laterCursor } = await planner.getPlan({ from: 'A', to: 'B' });

    expect(await planner.describePlan({ from: 'A', to: 'B', cursor: laterCursor })).toEqual([]);
  });

  it.each([
    { cursorName: 'earlierCursor', departure: '10:00', arrival: '10:29' },
    { cursorName: 'laterCursor', departure: '10:01', arrival: '10:30' },
  ] as const)(
    'from $cursorName omits what the first page outperformed',
    async ({ cursorName, departure, arrival }) => {
      const planner = createTestPlanner({
        timetable: `
        trip  A             B      C
        T1    10:00         -      10:30
        T2    ${departure}  10:10  -
        T3    -             10:15  ${arrival}`,
      });
      const firstPage = await planner.getPlan({ from: 'A', to: 'C' });

      expect(await planner.describePlan({ from: 'A', to: 'C', cursor: firstPage[cursorName] })).toEqual([]);
    },
  );
});
