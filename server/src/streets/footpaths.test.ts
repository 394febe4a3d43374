import { describe, expect, it } from 'vitest';
import { buildWayGraph, formatMapPoint } from '../../test/geography/buildWayGraph';
import { buildTimetable } from '../../test/timetable/buildTimetable';
import { getIndexList } from '../arrays/indexLists';
import { listIndexes } from '../arrays/listIndexes';
import { buildFootpaths } from './footpaths';
import type { StreetData } from './streetGraph';

/** Returns `<from id> <to id>` → metres for every footpath. */
function getFootpaths(timetableText: string, streets: StreetData | null): Record<string, number> {
  const timetable = buildTimetable(timetableText);
  const { toStopIndexes, distancesMeters } = buildFootpaths(timetable, streets);
  const { stops } = timetable;
  return Object.fromEntries(
    listIndexes(stops.count).flatMap((from) =>
      Array.from(getIndexList(toStopIndexes, from), (to, offset) => [
        `${stops.getId(from)} ${stops.getId(to)}`,
        distancesMeters[toStopIndexes.starts[from] + offset],
      ]),
    ),
  );
}

function formatTwoStopTimetable(positionA: string, positionB: string): string {
  return `
    trip  A      B
    T1    10:00  10:05
    stop  A  ${positionA}
    stop  B  ${positionB}`;
}

describe('buildFootpaths without street data', () => {
  it('measures the straight line times 1.35, in both directions', () => {
    const footpaths = getFootpaths(
      formatTwoStopTimetable(formatMapPoint(0, 0), formatMapPoint(200, 0)),
      null,
    );

    expect(footpaths).toEqual({ 'delijn:A delijn:B': 270, 'delijn:B delijn:A': 270 });
  });

  it('omits a walk of more than 600 m between bus stops', () => {
    expect(getFootpaths(formatTwoStopTimetable(formatMapPoint(0, 0), formatMapPoint(500, 0)), null)).toEqual(
      {},
    );
  });

  it('allows a walk of up to 800 m to a train', () => {
    const timetable = `
      trip  A      X
      T1    10:00  10:05
      trip  Y      P     operator=nmbs
      T2    10:00  10:05
      stop  A  ${formatMapPoint(0, 0)}
      stop  P  ${formatMapPoint(500, 0)}`;

    expect(getFootpaths(timetable, null)).toEqual({ 'delijn:A nmbs:P': 675, 'nmbs:P delijn:A': 675 });
  });

  it('omits a stop that no trip serves', () => {
    const timetable = `
      trip  A      B
      T1    10:00  10:05
      stop  C  A+100m`;

    expect(getFootpaths(timetable, null)).toEqual({});
  });
});

describe('buildFootpaths along streets', () => {
  it('follows the streets around a corner', () => {
    const streets = buildWayGraph('0,0 300,0 300,200');

    const footpaths = getFootpaths(
      formatTwoStopTimetable(formatMapPoint(0, 0), formatMapPoint(300, 100)),
      streets,
    );

    expect(footpaths['delijn:A delijn:B']).toBe(400);
  });

  it('walks directly between two stops on one long segment', () => {
    const streets = buildWayGraph('-2000,0 2000,0');

    const footpaths = getFootpaths(
      formatTwoStopTimetable(formatMapPoint(0, 0), formatMapPoint(200, 0)),
      streets,
    );

    expect(footpaths['delijn:A delijn:B']).toBe(200);
  });

  it('has no transfer across a river whose bridge is far away', () => {
    const streets = buildWayGraph('0,0 0,2000', '300,0 300,2000', '0,2000 300,2000');

    expect(
      getFootpaths(formatTwoStopTimetable(formatMapPoint(0, 0), formatMapPoint(300, 0)), streets),
    ).toEqual({});
  });

  it('crosses a river by its nearby tunnel', () => {
    const streets = buildWayGraph('0,0 0,100', '300,0 300,100', '0,100 300,100');

    const footpaths = getFootpaths(
      formatTwoStopTimetable(formatMapPoint(0, 0), formatMapPoint(300, 0)),
      streets,
    );

    expect(footpaths['delijn:A delijn:B']).toBe(500);
  });

  it('crosses a dual carriageway that has no mapped crossing', () => {
    const streets = buildWayGraph('0,0 2000,0 2000,20 0,20');

    const footpaths = getFootpaths(
      formatTwoStopTimetable(formatMapPoint(0, 0), formatMapPoint(0, 20)),
      streets,
    );

    expect(footpaths['delijn:A delijn:B']).toBe(27);
  });

  it('connects the two sides of one stop although no street does', () => {
    const streets = buildWayGraph('0,0 2000,0 2000,100 0,100');
    const timetable = formatTwoStopTimetable(
      `${formatMapPoint(0, 0)} name=Kerk`,
      `${formatMapPoint(0, 100)} name=Kerk`,
    );

    expect(getFootpaths(timetable, streets)['delijn:A delijn:B']).toBe(135);
  });

  it('connects an underground platform to the street although a road tunnel is nearer', () => {
    const streets = buildWayGraph('-2000,0 2000,0', '2000,0 2000,40 -2000,40');
    const timetable = `
      trip  M      X     mode=metro
      T1    10:00  10:05
      trip  Y      B
      T2    10:00  10:05
      stop  M  ${formatMapPoint(0, 0)}
      stop  B  ${formatMapPoint(200, 40)}`;

    expect(getFootpaths(timetable, streets)['delijn:M delijn:B']).toBe(40 * 1.35 + 200);
  });

  it('connects the platforms of a station although no street does', () => {
    const streets = buildWayGraph('0,0 2000,0 2000,200 0,200');
    const timetable = `
      trip  P1     P2    operator=nmbs
      T1    10:00  10:05
      stop  P1  ${formatMapPoint(0, 0)}    station=P
      stop  P2  ${formatMapPoint(0, 200)}  station=P`;

    expect(getFootpaths(timetable, streets)['nmbs:P1 nmbs:P2']).toBe(270);
  });

  it('uses the straight line for stops outside the street data', () => {
    const streets = buildWayGraph('0,5000 300,5000');

    const footpaths = getFootpaths(
      formatTwoStopTimetable(formatMapPoint(0, 0), formatMapPoint(200, 0)),
      streets,
    );

    expect(footpaths['delijn:A delijn:B']).toBe(270);
  });
});
