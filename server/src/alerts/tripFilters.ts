/** Applies the selectors that name a trip or a direction. */
import type { TripFilter } from '../realtime/alerts/feedAlert';
import { getTripId, type TripSummary } from '../realtime/liveTrips/liveTrip';
import type { RouteIndex, StopIndex, TripIndex } from '../timetable/indexes';
import { stripRunSuffix } from '../timetable/publicId';
import type { Timetable } from '../timetable/timetable';
import { NO_DIRECTION_ID } from '../timetable/timetableData';

/** A trip whose direction is unknown can run in either. */
export function hasDirection(
  { trips }: Timetable,
  tripIndex: TripIndex | null,
  directionId: number,
): boolean {
  return tripIndex === null || [directionId, NO_DIRECTION_ID].includes(trips.getDirectionId(tripIndex));
}

/** Tests whether any trip of the route serves one of the member stops in that direction. */
export function isDirectionServed(
  timetable: Timetable,
  stopIndexes: Iterable<StopIndex>,
  routeIndex: RouteIndex,
  directionId: number,
): boolean {
  const { patterns } = timetable;
  return [...stopIndexes]
    .flatMap((stopIndex) => [...patterns.getIndexesAtStop(stopIndex)])
    .filter((patternIndex) => patterns.getRouteIndex(patternIndex) === routeIndex)
    .some((patternIndex) => {
      const { start, end } = patterns.getTripRange(patternIndex);
      for (let tripIndex = start; tripIndex < end; tripIndex++) {
        if (hasDirection(timetable, tripIndex, directionId)) return true;
      }
      return false;
    });
}

function formatTripKey(tripId: TripFilter['tripId'], serviceDate: string = ''): string {
  return `${serviceDate} ${tripId}`;
}

/** Returns the key of every filter that selects the trip instance. */
function listTripKeys(timetable: Timetable, trip: TripSummary): string[] {
  const tripId = getTripId(timetable, trip);
  return [tripId, stripRunSuffix(tripId)].flatMap((id) => [
    formatTripKey(id),
    formatTripKey(id, trip.serviceDay.serviceDate),
  ]);
}

/** Returns a test of whether a filter names one of `trips`. Their ids are read only once a filter needs them. */
export function createTripMatcher(
  timetable: Timetable,
  trips: readonly TripSummary[],
): (tripFilter: TripFilter) => boolean {
  let tripKeys: Set<string> | undefined;
  return ({ tripId, serviceDate }) => {
    tripKeys ??= new Set(trips.flatMap((trip) => listTripKeys(timetable, trip)));
    return tripKeys.has(formatTripKey(tripId, serviceDate));
  };
}
