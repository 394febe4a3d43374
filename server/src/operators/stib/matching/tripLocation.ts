import { MINUTE_SEC } from '@transit/core';
import { getTripKey, type TripKey } from '../../../realtime/liveTrips/tripKey';
import { findRunningTrips } from '../../../realtime/runningTrips';
import type { PatternIndex, StopPosition } from '../../../timetable/indexes';
import type { Timetable } from '../../../timetable/timetable';
import type { TripInstance } from '../../../timetable/tripTable';
import type { Line, LinePattern } from '../live/network';

const MIN_DELAY_SEC = -10 * MINUTE_SEC;
export const MAX_DELAY_SEC = 25 * MINUTE_SEC;

/** A trip instance that an observation can belong to. */
export interface MatchableTrip extends TripInstance {
  key: TripKey;
  patternIndex: PatternIndex;
  pattern: LinePattern;
  isMetro: boolean;
}

/** A point along one trip. */
export interface TripLocation {
  /** The last stop reached. */
  position: StopPosition;
  isAtStop: boolean;
  shapeDistanceMeters: number;
  /** The epoch second at which the timetable has the trip here. */
  scheduledSec: number;
}

export function hasDeparted({ position, isAtStop }: TripLocation, stopPosition: StopPosition): boolean {
  return stopPosition < position || (stopPosition === position && !isAtStop);
}

export function isMatchableDelay(delaySec: number): boolean {
  return delaySec >= MIN_DELAY_SEC && delaySec <= MAX_DELAY_SEC;
}

/** Returns the line's trips that, at a matchable delay, are under way between two epoch seconds. */
export function findMatchableTrips(
  timetable: Timetable,
  line: Line,
  fromSec: number,
  toSec: number,
): MatchableTrip[] {
  return [...line.patterns].flatMap(([patternIndex, pattern]) =>
    findRunningTrips(timetable, [patternIndex], fromSec - MAX_DELAY_SEC, toSec - MIN_DELAY_SEC).map(
      (instance) => ({
        ...instance,
        key: getTripKey(timetable, instance),
        patternIndex,
        pattern,
        isMetro: line.isMetro,
      }),
    ),
  );
}

export function getScheduledSec({ trips }: Timetable, trip: TripInstance, position: StopPosition): number {
  return trip.serviceDay.startSec + trips.getDepartureTimeSec(trip.tripIndex, position);
}

/** Locates a vehicle that is `distanceMeters` past the stop at `position`. A moving metro is taken to be halfway. */
export function getTripLocation(
  timetable: Timetable,
  trip: MatchableTrip,
  position: StopPosition,
  distanceMeters: number,
): TripLocation {
  const fromMeters = timetable.patterns.getShapeDistanceMeters(trip.patternIndex, position);
  const fromSec = getScheduledSec(timetable, trip, position);
  if (distanceMeters === 0 || position === trip.pattern.lastPosition) {
    return { position, isAtStop: true, shapeDistanceMeters: fromMeters, scheduledSec: fromSec };
  }

  const segmentMeters =
    timetable.patterns.getShapeDistanceMeters(trip.patternIndex, position + 1) - fromMeters;
  const segmentSec = getScheduledSec(timetable, trip, position + 1) - fromSec;
  const fraction = trip.isMetro || segmentMeters <= 0 ? 0.5 : Math.min(1, distanceMeters / segmentMeters);
  return {
    position,
    isAtStop: false,
    shapeDistanceMeters: fromMeters + segmentMeters * fraction,
    scheduledSec: fromSec + segmentSec * fraction,
  };
}
