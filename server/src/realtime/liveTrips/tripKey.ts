import type { Timetable } from '../../timetable/timetable';
import type { TripInstance } from '../../timetable/tripTable';
import type { TripSummary } from './liveTrip';

/** Identifies a trip instance within one snapshot. Only an added or duplicated trip needs a string. */
export type TripKey = number | string;

export type TripIdentity = Pick<TripSummary, 'tripIndex' | 'serviceDay'> &
  Partial<Pick<TripSummary, 'overrides'>>;

/** Tests that the trip is neither added nor duplicated. */
export function isTimetableTrip<Identity extends TripIdentity>(
  trip: Identity,
): trip is Identity & TripInstance {
  return trip.tripIndex !== null && trip.overrides?.addedTripId === undefined;
}

export function getTripKey(timetable: Timetable, trip: TripIdentity): TripKey {
  const { dayIndex } = trip.serviceDay;
  return isTimetableTrip(trip)
    ? dayIndex * timetable.trips.count + trip.tripIndex
    : `${dayIndex}:${trip.overrides?.addedTripId}`;
}
