import { getBoundsAround, getDistanceMeters, type Coordinate, type TransitMode } from '@transit/core';
import type { StopIndex } from '../timetable/indexes';
import type { StopTable } from '../timetable/stopTable';

/** Returns the member stops that one of `modes` serves, within a straight line of `radiusMeters`. */
export function findNearbyStops(
  stops: StopTable,
  center: Coordinate,
  radiusMeters: number,
  modes?: readonly TransitMode[],
): StopIndex[] {
  return stops
    .findIndexesInBounds(getBoundsAround(center, radiusMeters))
    .filter((stopIndex) => stops.isServedMember(stopIndex, modes))
    .filter((stopIndex) => getDistanceMeters(center, stops.getCoordinate(stopIndex)) <= radiusMeters);
}
