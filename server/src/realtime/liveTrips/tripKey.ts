import type { Timetable } from '../../timetable/timetable';
import type { TripSummary } from './liveTrip';

/** Identifies a trip instance within one snapshot. Only an added or duplicated trip needs a string. */
export type TripKey = number | string;

export type TripIdentity = Pick<TripSummary, 'tripIndex' | 'serviceDay'> &
  Partial<Pick<TripSummary, 'overrides'>>;

export function getTripKey(
  timetable: Timetable,
  { tripIndex, serviceDay, overrides }: TripIdentity,
): TripKey {
  const addedTripId = overrides?.addedTripId;
  return tripIndex === null || addedTripId !== undefined
    ? `${serviceDay.dayIndex}:${addedTripId}`
    : serviceDay.dayIndex * timetable.trips.count + tripIndex;
}
