import { getOrInsert } from '../arrays/getOrInsert';
import { isServed, type LiveTrip } from '../realtime/liveTrips/liveTrip';
import { isNearShape, projectStops } from '../streets/projectStops';
import type { StopIndex } from '../timetable/indexes';
import type { Shape } from '../timetable/shape';
import type { StopTable } from '../timetable/stopTable';

/** About 1 km. A shape that is farther from a stop is not the trip's, and projecting onto it is slow. */
const MAX_STOP_OFFSET_DEGREES = 0.01;

/** The trips of a detour share their shape and stops, so they need one projection. */
const distancesByShape = new WeakMap<Shape, Map<string, number[] | null>>();

function projectNearbyStops(
  stops: StopTable,
  shape: Shape,
  stopIndexes: readonly StopIndex[],
): number[] | null {
  const coordinates = stopIndexes.map((stopIndex) => stops.getCoordinate(stopIndex));
  const isOnShape = coordinates.every((coordinate) =>
    isNearShape(shape, coordinate, MAX_STOP_OFFSET_DEGREES),
  );
  return isOnShape ? projectStops(shape, coordinates) : null;
}

/** Returns the `stopSequence` of each served stop → its metres along `shape`, or nothing when one is far from it. */
export function findLiveShapeDistances(
  stops: StopTable,
  trip: LiveTrip,
  shape: Shape,
): Map<number, number> | undefined {
  const stopTimes = trip.stopTimes.filter(isServed);
  const stopIndexes = stopTimes.map(({ stopIndex }) => stopIndex);
  const distancesByStops = getOrInsert(distancesByShape, shape, () => new Map<string, number[] | null>());
  const distancesMeters = getOrInsert(distancesByStops, stopIndexes.join(), () =>
    projectNearbyStops(stops, shape, stopIndexes),
  );
  if (!distancesMeters) return undefined;
  return new Map(stopTimes.map(({ stopSequence }, index) => [stopSequence, distancesMeters[index]]));
}
