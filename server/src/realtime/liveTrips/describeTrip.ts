import type { Departure, Headsigns } from '@transit/core';
import type { Timetable } from '../../timetable/timetable';
import { getTripId, type LiveStopTime, type TripSummary } from './liveTrip';

type TripDescription = Pick<Departure, 'tripId' | 'serviceDate' | 'routeId' | 'tripShortName'> & Headsigns;

const NO_HEADSIGNS: Headsigns = { headsign: '', headsignNl: null, headsignFr: null };

/** Returns the fields that name a trip in a response. `stopTime` selects that stop's own headsign. */
export function describeTrip(
  timetable: Timetable,
  trip: TripSummary,
  stopTime?: LiveStopTime,
): TripDescription {
  const { trips, routes } = timetable;
  const { tripIndex, overrides } = trip;
  const position = stopTime?.position ?? undefined;
  const { headsign, headsignNl, headsignFr } =
    overrides?.headsigns ?? (tripIndex === null ? NO_HEADSIGNS : trips.getHeadsigns(tripIndex, position));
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
