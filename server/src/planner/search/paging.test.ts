import { describe, expect, it } from 'vitest';
import { createTestPlanner } from '../../../test/planner/createTestPlanner';
import { InvalidParameterError } from '../../timetable/queryErrors';

describe('a cursor', () => {
  const timetable = `
    trip  A      B
    T1    10:00  10:15
    T2    10:10  10:25
    T3    10:20  10:35
    T4    10:30  10:45
    T5    10:40  10:55
    T6    10:50  11:05`;

  it('continues with later itineraries', async () => {
    const planner = createTestPlanner({ timetable });
    const { laterCursor } = await planner.getPlan({ from: 'A', to: 'B', time: '10:00' });

    expect(await planner.describePlan({ from: 'A', to: 'B', cursor: laterCursor })).toEqual([
      'T6 A 10:50 B 11:05',
    ]);
  });

  it('continues with earlier itineraries', async () => {
    const planner = createTestPlanner({ timetable });
    const { earlierCursor } = await planner.getPlan({ from: 'A', to: 'B', time: '10:20' });

    expect(await planner.describePlan({ from: 'A', to: 'B', cursor: earlierCursor })).toEqual([
      'T1 A 10:00 B 10:15',
      'T2 A 10:10 B 10:25',
    ]);
  });

  it('is refused when malformed', async () => {
    const planner = createTestPlanner({ timetable });

    await expect(planner.getPlan({ from: 'A', to: 'B', cursor: 'next' })).rejects.toThrow(
      InvalidParameterError,
    );
  });
});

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
    'from $cursorName omits an itinerary that one of the first page dominates',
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
