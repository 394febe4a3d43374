import { describe, expect, it } from 'vitest';
import { getIndexList } from '../../src/arrays/indexLists';
import { listIndexes } from '../../src/arrays/listIndexes';
import { findNearbyStops } from '../../src/streets/nearbyStops';
import { STATION_MODES } from '../../src/streets/streetLinks';
import { WalkRouter } from '../../src/streets/walkRouter';
import type { StopIndex } from '../../src/timetable/indexes';
import { Timetable } from '../../src/timetable/timetable';
import { loadReferenceSnapshot } from './referenceData';

const snapshot = await loadReferenceSnapshot();
const timetable = new Timetable(snapshot.timetable);
const router = new WalkRouter(timetable, snapshot.streets, snapshot.footpaths);
const { stops } = timetable;
const platformIndexes = listIndexes(stops.count).filter((stopIndex) =>
  stops.isServedMember(stopIndex, STATION_MODES),
);

function findMissingFootpaths(from: StopIndex, radiusMeters: number): string[] {
  return findNearbyStops(stops, stops.getCoordinate(from), radiusMeters)
    .filter((to) => to !== from && !getIndexList(snapshot.footpaths.toStopIndexes, from).includes(to))
    .map((to) => `${stops.getId(from)} ${stops.getId(to)}`);
}

describe('walking on the reference data', () => {
  it('connects every rail and metro platform to every stop within 100 m', () => {
    expect(platformIndexes.flatMap((stopIndex) => findMissingFootpaths(stopIndex, 100))).toEqual([]);
  });

  it('crosses the Schelde in Antwerpen through the Sint-Annatunnel', () => {
    const walk = router.findWalk({ lat: 51.2205, lon: 4.3865 }, { lat: 51.2185, lon: 4.3965 });

    expect(walk?.distanceMeters).toBeLessThan(900);
  });

  it('does not cross the Schelde from Kruibeke to Hoboken, where only a ferry does', () => {
    expect(router.findWalk({ lat: 51.178, lon: 4.318 }, { lat: 51.176, lon: 4.335 })).toBeUndefined();
  });
});
