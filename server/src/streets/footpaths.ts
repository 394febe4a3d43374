import { createIndexLists, type IndexLists } from '../arrays/indexLists';
import type { StopIndex } from '../timetable/indexes';
import type { StopTable } from '../timetable/stopTable';
import type { Timetable } from '../timetable/timetable';
import { findNearbyStops } from './nearbyStops';
import type { StreetData } from './streetGraph';
import { buildStreetLinks, type StreetLinks } from './streetLinks';
import { createWalkNetwork } from './streetNetwork';

/** The router's work grows with the square of this distance. */
export const MAX_FOOTPATH_METERS = 600;
/** Riders walk farther for a train, and a rural station is often outside its village. */
const MAX_RAIL_FOOTPATH_METERS = 800;

/** Walks between served member stops. They are symmetric, and not transitively closed. */
export interface FootpathData {
  /** StopIndex → StopIndexes of the other stops within walking distance. */
  toStopIndexes: IndexLists;
  /** Parallel to `toStopIndexes.values`. */
  distancesMeters: Uint16Array;
  streetLinks: StreetLinks;
}

function getRadiusMeters(stops: StopTable, stopIndex: StopIndex): number {
  return stops.isServed(stopIndex, ['rail']) ? MAX_RAIL_FOOTPATH_METERS : MAX_FOOTPATH_METERS;
}

/** Each pair is measured once: from the stop with the larger radius, or else with the lower index. */
function findUnmeasuredStops(stops: StopTable, fromStopIndex: StopIndex): StopIndex[] {
  const radiusMeters = getRadiusMeters(stops, fromStopIndex);
  return findNearbyStops(stops, stops.getCoordinate(fromStopIndex), radiusMeters).filter((toStopIndex) => {
    const otherRadiusMeters = getRadiusMeters(stops, toStopIndex);
    return radiusMeters === otherRadiusMeters
      ? fromStopIndex < toStopIndex
      : radiusMeters > otherRadiusMeters;
  });
}

export function buildFootpaths({ stops }: Timetable, streets: StreetData | null): FootpathData {
  const streetLinks = buildStreetLinks(stops, streets);
  const network = createWalkNetwork(stops, streets, streetLinks);
  const stopIndexLists = Array.from({ length: stops.indexCount }, (): StopIndex[] => []);
  const distanceLists = Array.from({ length: stops.indexCount }, (): number[] => []);

  function addFootpath(fromStopIndex: StopIndex, toStopIndex: StopIndex, distanceMeters: number): void {
    stopIndexLists[fromStopIndex].push(toStopIndex);
    distanceLists[fromStopIndex].push(distanceMeters);
  }

  for (let stopIndex = 0; stopIndex < stops.count; stopIndex++) {
    if (!stops.isServedMember(stopIndex)) continue;
    const radiusMeters = getRadiusMeters(stops, stopIndex);
    const otherStopIndexes = findUnmeasuredStops(stops, stopIndex);
    network
      .getDistancesMeters(stopIndex, otherStopIndexes, radiusMeters)
      .forEach((distanceMeters, offset) => {
        if (distanceMeters > radiusMeters) return;
        addFootpath(stopIndex, otherStopIndexes[offset], distanceMeters);
        addFootpath(otherStopIndexes[offset], stopIndex, distanceMeters);
      });
  }
  return {
    toStopIndexes: createIndexLists(stopIndexLists),
    distancesMeters: new Uint16Array(createIndexLists(distanceLists).values),
    streetLinks,
  };
}
