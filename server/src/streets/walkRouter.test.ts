import type { TransitMode } from '@transit/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildWayGraph,
  formatMapPath,
  formatMapPoint,
  getMapCoordinate,
} from '../../test/geography/buildWayGraph';
import { buildTimetable } from '../../test/timetable/buildTimetable';
import { buildFootpaths } from './footpaths';
import type { StreetData } from './streetGraph';
import { WalkRouter } from './walkRouter';

const ORIGIN = getMapCoordinate(0, 0);
const DISTANT_STOPS = `
  trip  X      Y
  T1    10:00  10:05`;

function createRouter(timetableText: string, streets: StreetData | null) {
  const timetable = buildTimetable(timetableText);
  return {
    stops: timetable.stops,
    router: new WalkRouter(timetable, streets, buildFootpaths(timetable, streets)),
  };
}

/** Returns `<stop id> <metres>` for each stop that is reachable from `ORIGIN`. */
function getReachableStops(
  timetableText: string,
  streets: StreetData | null,
  modes?: TransitMode[],
): string[] {
  const { stops, router } = createRouter(timetableText, streets);
  return router
    .findReachableStops(ORIGIN, modes)
    .map(({ stopIndex, distanceMeters }) => `${stops.getId(stopIndex)} ${distanceMeters}`);
}

function formatOneStopTimetable(position: string): string {
  return `
    trip  A      X
    T1    10:00  10:30
    stop  A  ${position}`;
}

describe('findReachableStops', () => {
  it('returns the stops within walking distance, nearest first', () => {
    const timetable = `
      trip  A      B
      T1    10:00  10:05
      stop  A  ${formatMapPoint(300, 400)}
      stop  B  ${formatMapPoint(200, 0)}`;

    expect(getReachableStops(timetable, buildWayGraph('0,0 300,0 300,400'))).toEqual([
      'delijn:B 200',
      'delijn:A 700',
    ]);
  });

  it('reaches the nearest stop of a rural origin 2.4 km away', () => {
    const streets = buildWayGraph('0,0 1200,500 2400,0');

    expect(getReachableStops(formatOneStopTimetable(formatMapPoint(2400, 0)), streets)).toEqual([
      'delijn:A 2600',
    ]);
  });

  it('reaches no stop beyond 2.5 km', () => {
    expect(
      getReachableStops(formatOneStopTimetable(formatMapPoint(2600, 0)), buildWayGraph('0,0 2600,0')),
    ).toEqual([]);
  });

  it('reaches no stop across a river without a crossing', () => {
    const streets = buildWayGraph('0,0 0,5000 300,5000 300,0');

    expect(getReachableStops(formatOneStopTimetable(formatMapPoint(300, 0)), streets)).toEqual([]);
  });

  it('keeps a distant stop only for a line that no nearer stop has', () => {
    const timetable = `
      trip  A      B      X
      T1    10:00  10:05  10:30
      trip  C      X
      T2    10:00  10:30
      stop  A  ${formatMapPoint(100, 0)}
      stop  B  ${formatMapPoint(1300, 0)}
      stop  C  ${formatMapPoint(1700, 0)}`;

    expect(getReachableStops(timetable, buildWayGraph('0,0 2000,0'))).toEqual([
      'delijn:A 100',
      'delijn:C 1700',
    ]);
  });

  it('reaches a station at 1.5 km, but no other stop, from beside a busy bus stop', () => {
    const timetable = `
      trip  A      X
      ${Array.from({ length: 2000 }, (_, index) => `B${index}  10:00  10:30`).join('\n')}
      trip  B      X
      T1    10:00  10:30
      trip  P      Y     operator=nmbs
      T2    10:00  10:30
      stop  A  ${formatMapPoint(100, 0)}
      stop  B  ${formatMapPoint(1100, 0)}
      stop  P  ${formatMapPoint(1500, 0)}`;

    expect(getReachableStops(timetable, buildWayGraph('0,0 2000,0'))).toEqual([
      'delijn:A 100',
      'nmbs:P 1500',
    ]);
  });

  it('ignores a nearer bus stop when only rail is allowed', () => {
    const timetable = `
      ${formatOneStopTimetable(formatMapPoint(100, 0))}
      trip  P      Y     operator=nmbs
      T2    10:00  10:30
      stop  P  ${formatMapPoint(2000, 0)}`;

    expect(getReachableStops(timetable, null, ['rail'])).toEqual(['nmbs:P 2700']);
  });
});

describe('findWalk', () => {
  it('has the geometry of the shortest path, including the links to its end points', () => {
    const { router } = createRouter(
      DISTANT_STOPS,
      buildWayGraph('0,0 300,0 300,400', '0,0 -200,600 300,400'),
    );

    const walk = router.findWalk(getMapCoordinate(100, -20), getMapCoordinate(320, 300));

    expect(formatMapPath(walk?.geometry)).toBe('100,-20 100,0 300,0 300,300 320,300');
  });

  it('stays between its ends on one segment', () => {
    const { router } = createRouter(DISTANT_STOPS, buildWayGraph('0,0 1000,0'));

    const walk = router.findWalk(getMapCoordinate(600, 10), getMapCoordinate(300, 10));

    expect(formatMapPath(walk?.geometry)).toBe('600,10 600,0 300,0 300,10');
  });

  it('is a straight line without street data', () => {
    const { router } = createRouter(DISTANT_STOPS, null);

    const walk = router.findWalk(ORIGIN, getMapCoordinate(1000, 0));

    expect(formatMapPath(walk?.geometry)).toBe('0,0 1000,0');
  });

  it('measures the straight line times 1.35 without street data', () => {
    const { router } = createRouter(DISTANT_STOPS, null);

    expect(router.findWalk(ORIGIN, getMapCoordinate(1000, 0))?.distanceMeters).toBe(1350);
  });

  it('returns nothing when the streets make the walk longer than the limit', () => {
    const { router } = createRouter(DISTANT_STOPS, buildWayGraph('0,0 0,1000 300,1000 300,0'));

    expect(router.findWalk(ORIGIN, getMapCoordinate(300, 0), 2000)).toBeUndefined();
  });

  it('measures the same distance back from a stop as findReachableStops does to it', () => {
    const gridPoint = fc.tuple(fc.nat(5), fc.nat(5)).map(([column, row]) => `${column * 150},${row * 150}`);
    const way = fc
      .uniqueArray(gridPoint, { minLength: 2, maxLength: 6 })
      .map((points) => `1,1 ${points.join(' ')}`);
    fc.assert(
      fc.property(fc.array(way, { minLength: 1 }), fc.nat(750), fc.nat(750), (ways, stopX, stopY) => {
        const { router } = createRouter(
          formatOneStopTimetable(formatMapPoint(stopX, stopY)),
          buildWayGraph(...ways),
        );
        const [{ stopIndex, distanceMeters }] = router.findReachableStops(ORIGIN);

        expect(router.findWalk(stopIndex, ORIGIN)?.distanceMeters).toBe(distanceMeters);
      }),
    );
  });
});
