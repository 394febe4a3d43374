import { describe, expect, it } from 'vitest';
import { createTestPlanner } from '../../../test/planner/createTestPlanner';

describe('a transfer', () => {
  it('is at the stop with the shortest walk', async () => {
    const planner = createTestPlanner({
      timetable: `
        trip  A      B      B2     C      D
        T1    10:00  10:10  -      10:20  -
        T2    -      -      10:22  10:30  10:40
        stop  B2     B+300m`,
    });

    expect(await planner.describePlan({ from: 'A', to: 'D' })).toEqual([
      'T1 A 10:00 C 10:20, feasible, T2 C 10:30 D 10:40',
    ]);
  });

  it('is at the stop with the most slack when the walks are equal', async () => {
    const planner = createTestPlanner({
      timetable: `
        trip  A      B      C      D
        T1    10:00  10:10  10:15  -
        T2    -      10:14  10:25  10:40`,
    });

    expect(await planner.describePlan({ from: 'A', to: 'D' })).toEqual([
      'T1 A 10:00 C 10:15, feasible, T2 C 10:25 D 10:40',
    ]);
  });

  it('does not double back to save a walk', async () => {
    const planner = createTestPlanner({
      timetable: `
        trip  A      B1     C      B2     D      operator=nmbs
        T1    10:00  10:10  10:15  -      -
        T2    -      -      10:20  10:25  10:40
        stop  B1            station=B
        stop  B2     B1+50m station=B`,
    });

    expect(await planner.describePlan({ from: 'A', to: 'D' })).toEqual([
      'T1 A 10:00 B1 10:10, feasible, T2 B2 10:25 D 10:40',
    ]);
  });

  it('is to the first trip that keeps every transfer feasible', async () => {
    const planner = createTestPlanner({
      timetable: `
        trip  A      B      C      D
        T1    10:00  10:10  -      -
        U1    -      10:11  10:16  -
        U2    -      10:15  10:20  -
        U3    -      10:20  10:25  -
        U4    -      10:24  10:29  -
        V1    -      -      10:30  10:40`,
    });

    expect(await planner.describePlan({ from: 'A', to: 'D' })).toEqual([
      'T1 A 10:00 B 10:10, feasible, U2 B 10:15 C 10:20, feasible, V1 C 10:30 D 10:40',
    ]);
  });
});
