import type { StopPosition } from '../../../timetable/indexes';
import type { Timetable } from '../../../timetable/timetable';
import type { TripInstance } from '../../../timetable/tripTable';
import type { MatchableTrip } from './matchableTrips';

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
