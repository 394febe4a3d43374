import { describe, expect, it } from 'vitest';
import { createTestPlanner } from '../../test/planner/createTestPlanner';
import { buildTimetable } from '../../test/timetable/buildTimetable';
import { inspectTrip } from '../../test/timetable/inspectTimetable';

describe('a linked trip with an earlier start time', () => {
  const firstTrip = `
    trip  A      B      C      operator=nmbs
    T1    23:40  24:10  -      linkedTrip=T2 dates=2026-03-24`;

  it('continues on the next service date', async () => {
    const planner = createTestPlanner({
      now: '23:30',
      timetable: `${firstTrip} \n T2 - 00:12 00:40 dates=2026-03-25`,
    });

    expect(await planner.describePlan({ from: 'A', to: 'C' })).toEqual([
      'T1 A 23:40 B 00:10, in-seat T2 B 00:12 C 00:40',
    ]);
  });

  it.each([
    ['does not run on the next date', 'T2 - 00:12 00:40 dates=2026-03-24'],
    ['would leave before the arrival', 'T2 - 00:09 00:40 dates=2026-03-25'],
    ['would leave almost a day later', 'T2 - 24:09 24:40 dates=2026-03-24,2026-03-25'],
  ])('is no continuation when it %s', (_, nextTrip) => {
    const timetable = buildTimetable(`${firstTrip} \n ${nextTrip}`);

    expect(inspectTrip(timetable, 'nmbs:T1').continuationIds).toEqual([]);
  });
});
