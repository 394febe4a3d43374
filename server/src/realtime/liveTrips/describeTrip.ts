import type { Departure, Headsigns } from '@transit/core';
import { createUntranslatedHeadsigns } from '../../timetable/headsigns';
import type { Timetable } from '../../timetable/timetable';
import { getTripId, type LiveStopTime, type TripSummary } from './liveTrip';

type TripDescription = Pick<Departure, 'tripId' | 'serviceDate' | 'routeId' | 'tripShortName'> & Headsigns;

function getHeadsigns({ trips }: Timetable, trip: TripSummary, stopTime?: LiveStopTime): Headsigns {
  if (stopTime?.liveHeadsign) return createUntranslatedHeadsigns(stopTime.liveHeadsign);
  if (trip.overrides?.headsigns) return trip.overrides.headsigns;
  if (trip.tripIndex === null) return createUntranslatedHeadsigns('');
  return trips.getHeadsigns(trip.tripIndex, stopTime?.position ?? undefined);
}

export function getWheelchairAccess(
  { trips }: Timetable,
  { tripIndex, overrides }: TripSummary,
): boolean | null {
  if (overrides?.wheelchairAccess !== undefined) return overrides.wheelchairAccess;
  return tripIndex === null ? null : trips.getWheelchairAccess(tripIndex);
}

/** Returns the fields that name a trip in a response. `stopTime` selects that stop's own headsign. */
export function describeTrip(
  timetable: Timetable,
  trip: TripSummary,
  stopTime?: LiveStopTime,
): TripDescription {
  const { trips, routes } = timetable;
  const { tripIndex, overrides } = trip;
  const { headsign, headsignNl, headsignFr } = getHeadsigns(timetable, trip, stopTime);
  return {
    tripId: getTripId(timetable, trip),
    serviceDate: trip.serviceDay.serviceDate,
    routeId: routes.getRoute(trip.routeIndex).id,
    tripShortName: overrides?.shortName ?? (tripIndex === null ? null : trips.getShortName(tripIndex)),
    headsign,
    headsignNl,
    headsignFr,
  };
}
