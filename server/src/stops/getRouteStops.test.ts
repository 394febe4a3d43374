import { describe, expect, it } from 'vitest';
import { buildTimetable } from '../../test/timetable/buildTimetable';
import { getRouteStops } from './getRouteStops';

function getStopNames(timetableText: string, routeIds: string[]) {
  return getRouteStops(buildTimetable(timetableText), { routeIds }).stops.map(({ localName }) => localName);
}

describe('getRouteStops', () => {
  it('lists each stop once, in the order of the longest trip', () => {
    const timetableText = `
      trip   A      B      C      route=R1
      Short  -      09:05  09:10
      Long   10:00  10:05  10:10`;

    expect(getStopNames(timetableText, ['delijn:R1'])).toEqual(['A', 'B', 'C']);
  });

  it('omits the stops of other routes', () => {
    const timetableText = `
      trip  A      B      route=R1
      T1    10:00  10:05
      trip  B      C      route=R2
      T2    10:00  10:05`;

    expect(getStopNames(timetableText, ['delijn:R2'])).toEqual(['B', 'C']);
  });

  it('omits a passing point', () => {
    const timetableText = `
      trip  A      X        B      route=R1
      T1    10:00  (10:02)  10:05`;

    expect(getStopNames(timetableText, ['delijn:R1'])).toEqual(['A', 'B']);
  });

  it('ignores an unknown route id', () => {
    const timetableText = `
      trip  A      B      route=R1
      T1    10:00  10:05`;

    expect(getStopNames(timetableText, ['delijn:removed', 'delijn:R1'])).toEqual(['A', 'B']);
  });
});
