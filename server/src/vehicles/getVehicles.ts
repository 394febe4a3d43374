import {
  isInBounds,
  TRANSIT_MODES,
  type AreaQuery,
  type VehiclePosition,
  type VehiclesResponse,
} from '@transit/core';
import { getOrInsert } from '../arrays/getOrInsert';
import { createLiveResponse } from '../realtime/liveResponse';
import type { TripKey } from '../realtime/liveTrips/tripKey';
import { findTripByIdentity } from '../realtime/liveTrips/tripLookup';
import type { QueryContext } from '../realtime/queryContext';
import type { RouteIndex } from '../timetable/indexes';
import type { CandidateTrip } from './candidateTrips';
import { getDownOperatorIdsInBounds } from './downOperators';
import { findCandidateTrips } from './findCandidateTrips';
import { formatVehicle } from './formatVehicle';
import { locateVehicle } from './locateVehicle';
import { getTripProgress } from './tripProgress';

interface RouteVehicle {
  routeIndex: RouteIndex;
  position: VehiclePosition;
}

/** The requests of one second share a context, and most of them ask for the same few cities. */
const vehiclesByContext = new WeakMap<QueryContext, Map<TripKey, RouteVehicle | null>>();

function findVehicle(context: QueryContext, { identity }: CandidateTrip): RouteVehicle | null {
  const trip = findTripByIdentity(context, identity);
  const location = trip && locateVehicle(context, trip, getTripProgress(context, trip));
  if (!trip || !location) return null;
  return { routeIndex: trip.routeIndex, position: formatVehicle(context.timetable, trip, location) };
}

export function getVehicles(context: QueryContext, query: AreaQuery): VehiclesResponse {
  const { routes } = context.timetable;
  const { bbox, modes = TRANSIT_MODES } = query;
  const vehiclesByTrip = getOrInsert(
    vehiclesByContext,
    context,
    () => new Map<TripKey, RouteVehicle | null>(),
  );
  const vehicles = findCandidateTrips(context, bbox, modes)
    .map((trip) => getOrInsert(vehiclesByTrip, trip.key, () => findVehicle(context, trip)))
    .filter((vehicle) => vehicle !== null)
    .filter(
      ({ position, routeIndex }) =>
        isInBounds(position, bbox) && modes.includes(routes.getRoute(routeIndex).mode),
    )
    // Vehicles of one route have similar ids, which compress better next to each other.
    .sort((first, second) => first.routeIndex - second.routeIndex);
  return {
    ...createLiveResponse(context, getDownOperatorIdsInBounds(context, bbox, modes)),
    vehicles: vehicles.map(({ position }) => position),
    routes: routes.getRoutes(vehicles.map(({ routeIndex }) => routeIndex)),
  };
}
