import type { VehiclePosition } from '@transit/core';
import { getTripId, type LiveTrip } from '../realtime/liveTrips/liveTrip';
import type { Timetable } from '../timetable/timetable';
import type { VehicleLocation } from './locateVehicle';

/** Five decimals are about a metre. Further digits do not compress, and phones poll every 20 s. */
const COORDINATE_SCALE = 1e5;

function roundDegrees(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

export function formatVehicle(
  timetable: Timetable,
  trip: LiveTrip,
  location: VehicleLocation,
): VehiclePosition {
  const tripId = getTripId(timetable, trip);
  const { serviceDate } = trip.serviceDay;
  return {
    vehicleId: `${serviceDate}:${tripId}`,
    tripId,
    serviceDate,
    routeId: timetable.routes.getRoute(trip.routeIndex).id,
    lat: roundDegrees(location.lat),
    lon: roundDegrees(location.lon),
    bearing: location.bearing === null ? null : Math.round(location.bearing) % 360,
    timestamp: location.timestamp,
    positionSource: location.positionSource,
  };
}
