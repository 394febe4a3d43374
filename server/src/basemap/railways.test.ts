import { describe, expect, it } from 'vitest';
import { buildTimetable } from '../../test/timetable/buildTimetable';
import { buildRailways } from './railways';

describe('buildRailways', () => {
  it('draws one line for both directions', () => {
    const timetable = buildTimetable(`
      trip  A      B      operator=nmbs
      T1    10:00  10:10
      trip  B      A      operator=nmbs
      T2    11:00  11:10`);

    expect(buildRailways(timetable).coordinates).toHaveLength(1);
  });

  it.each(['mode=bus', 'shape=none'])('draws nothing for a trip with %s', (option) => {
    const timetable = buildTimetable(`
      trip  A      B      operator=nmbs ${option}
      T1    10:00  10:10`);

    expect(buildRailways(timetable).coordinates).toEqual([]);
  });
});
