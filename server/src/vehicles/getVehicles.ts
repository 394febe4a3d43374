import {
  isInBounds,
  TRANSIT_MODES,
  type AreaQuery,
  type BoundingBox,
  type TransitMode,
  type VehiclesResponse,
} from '@transit/core';
import { createLiveResponse, getDownOperatorIds } from '../realtime/liveResponse';
import { findTripByIdentity } from '../realtime/liveTrips/tripLookup';
import type { QueryContext } from '../realtime/queryContext';
import type { StopIndex } from '../timetable/indexes';
import type { Timetable } from '../timetable/timetable';
import { findCandidateTrips } from './findCandidateTrips';
import { formatVehicle } from './formatVehicle';
import { locateVehicle } from './locateVehicle';
import { getTripProgress } from './tripProgress';

function isServedBy(
  { patterns, routes }: Timetable,
  stopIndex: StopIndex,
  operatorId: string,
  modes: readonly TransitMode[],
): boolean {
  return [...patterns.getIndexesAtStop(stopIndex)]
    .map((patternIndex) => routes.getRoute(patterns.getRouteIndex(patternIndex)))
    .some((route) => route.operatorId === operatorId && modes.includes(route.mode));
}

/** A rider in Gent is not told that the TEC feed is down. */
function getDownOperatorIdsInBounds(
  { timetable, realtime }: QueryContext,
  bounds: BoundingBox,
  modes: readonly TransitMode[],
): string[] {
  const downOperatorIds = getDownOperatorIds(realtime);
  if (downOperatorIds.length === 0) return [];
  const stopIndexes = timetable.stops
    .findIndexesInBounds(bounds)
    .filter((stopIndex) => timetable.stops.isServed(stopIndex, modes));
  return downOperatorIds.filter((operatorId) =>
    stopIndexes.some((stopIndex) => isServedBy(timetable, stopIndex, operatorId, modes)),
  );
}

export function getVehicles(context: QueryContext, query: AreaQuery): VehiclesResponse {
  const { timetable } = context;
  const { bbox, modes = TRANSIT_MODES } = query;
  const vehicles = findCandidateTrips(context, bbox, modes).flatMap((identity) => {
    const trip = findTripByIdentity(context, identity);
    if (!trip || !modes.includes(timetable.routes.getRoute(trip.routeIndex).mode)) return [];
    const location = locateVehicle(context, trip, getTripProgress(context, trip));
    return location && isInBounds(location, bbox) ? { trip, location } : [];
  });
  // Vehicles of one route have similar ids, which compress better next to each other.
  vehicles.sort((first, second) => first.trip.routeIndex - second.trip.routeIndex);
  return {
    ...createLiveResponse(context, getDownOperatorIdsInBounds(context, bbox, modes)),
    vehicles: vehicles.map(({ trip, location }) => formatVehicle(timetable, trip, location)),
    routes: timetable.routes.getRoutes(vehicles.map(({ trip }) => trip.routeIndex)),
  };
}
