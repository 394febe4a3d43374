import { describe, expect, it } from 'vitest';
import { createTestPlanner } from '../../../test/planner/createTestPlanner';

describe('a walk of 9 minutes between origin and destination', () => {
  const createTimetable = (times: string) => `
    trip  A      B
    T1    ${times}
    stop  B      A+480m`;

  it.each([
    [
      'is listed together with a ride that arrives later',
      '10:20 10:22',
      ['walk 648 m', 'T1 A 10:20 B 10:22'],
    ],
    ['replaces a ride that takes longer', '10:00 10:12', ['walk 648 m']],
    ['is omitted when a ride arrives first', '10:01 10:03', ['T1 A 10:01 B 10:03']],
  ])('%s', async (_name, times, expectedItineraries) => {
    const planner = createTestPlanner({ timetable: createTimetable(times) });

    expect(await planner.describePlan({ from: 'A', to: 'B', time: '10:00' })).toEqual(expectedItineraries);
  });

  it('replaces a last connection that takes longer', async () => {
    const planner = createTestPlanner({ timetable: createTimetable('23:00 23:12'), now: '22:00' });

    expect(await planner.describePlan({ from: 'A', to: 'B', lastConnections: 'true' })).toEqual([
      'walk 648 m',
    ]);
  });

  it('ends at the requested arrival time', async () => {
    const planner = createTestPlanner({ timetable: createTimetable('12:00 12:02') });

    const { itineraries } = await planner.getPlan({ from: 'A', to: 'B', time: '11:00', arriveBy: 'true' });

    expect(itineraries).toMatchObject([
      { departAt: '2026-03-24T10:51:00+01:00', arriveAt: '2026-03-24T11:00:00+01:00' },
    ]);
  });
});

describe('a walk of 4 km between origin and destination', () => {
  it.each([
    ['is offered when the first ride leaves in the morning', '01:00', ['walk 4050 m', 'T1 A 06:00 B 06:10']],
    ['is omitted when the first ride leaves within 90 minutes', '04:40', ['T1 A 06:00 B 06:10']],
  ])('%s', async (_name, time, expectedItineraries) => {
    const planner = createTestPlanner({
      timetable: `
        trip  A      B
        T1    06:00  06:10
        stop  B      A+3000m`,
    });

    expect(await planner.describePlan({ from: 'A', to: 'B', time })).toEqual(expectedItineraries);
  });
});
