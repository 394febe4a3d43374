/** Applies the selectors that name a trip or a direction. */
import type { TripFilter } from '../realtime/alerts/feedAlert';
import { getTripId, type TripSummary } from '../realtime/liveTrips/liveTrip';
import type { RouteIndex, StopIndex } from '../timetable/indexes';
import { stripRunSuffix } from '../timetable/publicId';
import type { Timetable } from '../timetable/timetable';

/** A trip whose direction is unknown has both. */
export function hasDirection(
  { trips }: Timetable,
  { tripIndex, overrides }: TripSummary,
  directionId: number,
): boolean {
  if (tripIndex !== null) return trips.hasDirection(tripIndex, directionId);
  return (overrides?.directionId ?? directionId) === directionId;
}

/** Tests whether any trip of the route serves one of the member stops in that direction. */
export function isDirectionServed(
  { patterns, trips }: Timetable,
  stopIndexes: Iterable<StopIndex>,
  routeIndex: RouteIndex,
  directionId: number,
): boolean {
  return [...stopIndexes]
    .flatMap((stopIndex) => [...patterns.getIndexesAtStop(stopIndex)])
    .filter((patternIndex) => patterns.getRouteIndex(patternIndex) === routeIndex)
    .some((patternIndex) => {
      const { start, end } = patterns.getTripRange(patternIndex);
      for (let tripIndex = start; tripIndex < end; tripIndex++) {
        if (trips.hasDirection(tripIndex, directionId)) return true;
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
