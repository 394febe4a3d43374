/** Converts between time and distance along a trip's shape, at a constant speed from stop to stop. */
import type { Coordinate } from '@transit/core';
import CheapRuler from 'cheap-ruler';
import type { LiveStopTime, LiveTrip } from '../realtime/liveTrips/liveTrip';
import { sliceShape, type Shape } from '../timetable/shape';
import type { Timetable } from '../timetable/timetable';
import { findLiveShapeDistances } from './liveShapeDistances';

/** A vehicle farther from its shape is on a detour. */
const MAX_DISTANCE_FROM_SHAPE_METERS = 150;

export interface TripPath {
  shape: Shape;
  stopTimes: readonly LiveStopTime[];
  /** Parallel to `stopTimes`: metres along the shape. An unscheduled stop, or one abroad, is not on the shape. */
  distancesMeters: (number | undefined)[];
}

function findScheduledPath(
  { trips, patterns }: Timetable,
  { tripIndex }: LiveTrip,
  stopTimes: readonly LiveStopTime[],
): TripPath | undefined {
  if (tripIndex === null) return undefined;
  const patternIndex = trips.getPatternIndex(tripIndex);
  const shape = patterns.findShape(patternIndex);
  const distancesMeters = stopTimes.map(({ position }) =>
    position === null ? undefined : patterns.findShapeDistanceMeters(patternIndex, position),
  );
  return shape && { shape, stopTimes, distancesMeters };
}

/** `stopTimes` are any of the trip's stop times. */
export function findTripPath(
  timetable: Timetable,
  trip: LiveTrip,
  stopTimes: readonly LiveStopTime[],
): TripPath | undefined {
  const shape = trip.overrides?.shape;
  if (!shape) return findScheduledPath(timetable, trip, stopTimes);
  const distancesBySequence = findLiveShapeDistances(timetable.stops, trip, shape);
  if (!distancesBySequence) return undefined;
  return {
    shape,
    stopTimes,
    distancesMeters: stopTimes.map(({ stopSequence }) => distancesBySequence.get(stopSequence)),
  };
}

function interpolateValue(
  value: number,
  fromValue: number,
  toValue: number,
  fromResult: number,
  toResult: number,
): number {
  return fromResult + ((value - fromValue) / (toValue - fromValue)) * (toResult - fromResult);
}

/** Returns nothing before the trip begins, and next to a stop off the shape, where the path is unknown. */
export function findDistanceAtTime(
  { stopTimes, distancesMeters }: TripPath,
  timeSec: number,
): number | undefined {
  const index = stopTimes.findLastIndex(({ arrivalSec }) => arrivalSec <= timeSec);
  if (index === -1) return undefined;
  const fromMeters = distancesMeters[index];
  if (index === stopTimes.length - 1 || timeSec <= stopTimes[index].departureSec) return fromMeters;
  const toMeters = distancesMeters[index + 1];
  if (fromMeters === undefined || toMeters === undefined) return undefined;
  return interpolateValue(
    timeSec,
    stopTimes[index].departureSec,
    stopTimes[index + 1].arrivalSec,
    fromMeters,
    toMeters,
  );
}

/** Returns where a vehicle at `distanceMeters` is after running for `elapsedSec`. */
export function advanceDistance(path: TripPath, distanceMeters: number, elapsedSec: number): number {
  const { stopTimes, distancesMeters } = path;
  const index = distancesMeters.findLastIndex(
    (stopMeters) => stopMeters !== undefined && stopMeters <= distanceMeters,
  );
  const fromMeters = distancesMeters[index];
  const toMeters = distancesMeters[index + 1];
  if (fromMeters === undefined || toMeters === undefined) return distanceMeters;
  const timeSec = interpolateValue(
    distanceMeters,
    fromMeters,
    toMeters,
    stopTimes[index].departureSec,
    stopTimes[index + 1].arrivalSec,
  );
  return findDistanceAtTime(path, timeSec + elapsedSec) ?? distanceMeters;
}

/** Returns the metres along `shape` of the nearest point between two distances, unless `coordinate` is off the shape. */
export function projectOntoShape(
  shape: Shape,
  { lat, lon }: Coordinate,
  fromMeters: number = 0,
  toMeters: number = Infinity,
): number | undefined {
  const ruler = new CheapRuler(lat, 'meters');
  const line = sliceShape(shape, fromMeters, toMeters);
  const { point, index } = ruler.pointOnLine(line, [lon, lat]);
  if (ruler.distance(point, [lon, lat]) > MAX_DISTANCE_FROM_SHAPE_METERS) return undefined;
  return fromMeters + ruler.lineDistance([...line.slice(0, index + 1), point]);
}
