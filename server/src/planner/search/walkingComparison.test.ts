import { describe, expect, it } from 'vitest';
import { createTestPlanner } from '../../../test/planner/createTestPlanner';

describe('an itinerary that arrives a minute after another', () => {
  it('is kept when it has less walking', async () => {
    const planner = createTestPlanner({
      timetable: `
        trip  A      B      Near
        T1    10:00  10:25  -
        T2    10:01  -      10:20
        stop  Near   B+200m`,
    });

    expect(await planner.describePlan({ from: 'A', to: 'B' })).toEqual([
      'T1 A 10:00 B 10:25',
      'T2 A 10:01 Near 10:20, walk 270 m',
    ]);
  });
});

describe('a direct itinerary that takes 15 minutes longer than one with a transfer', () => {
  it('is omitted when it also has 9 minutes more walking', async () => {
    const planner = createTestPlanner({
      timetable: `
        trip  A      X      B      Near
        T1    10:00  -      -      10:26
        T2    10:05  10:10  -      -
        T3    -      10:15  10:25  -
        stop  Near   B+480m`,
    });

    const { itineraries } = await planner.getPlan({ from: 'A', to: 'B' });

    expect(itineraries.map(({ transfers }) => transfers)).toEqual([1]);
  });

  it('does not remove the next itinerary, whose tight transfer saves little on it', async () => {
    const planner = createTestPlanner({
      timetable: `
        trip  A      X      B      Near
        T1    10:00  -      -      10:26
        T2    10:05  10:10  -      -
        T3    -      10:15  10:25  -
        T4    10:12  10:22  -      -
        T5    -      10:23  10:34  -
        stop  Near   B+480m`,
    });

    const { itineraries } = await planner.getPlan({ from: 'A', to: 'B' });

    expect(itineraries.map(({ legs }) => legs[0].tripId)).toEqual(['delijn:T2', 'delijn:T4']);
  });
});
