import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import type { VehicleReport } from '../feedContent';
import { findEpochSec, findNumber } from './feedMessage';
import { findPublicId, readTripDescriptor, type IdMapper } from './readTripDescriptor';
import { readWheelchairAccess } from './readWheelchairAccess';

const { STOPPED_AT } = bindings.transit_realtime.VehiclePosition.VehicleStopStatus;
const { REPLACEMENT } = bindings.transit_realtime.TripDescriptor.ScheduleRelationship;

function findBearing(position: transit_realtime.IPosition): number | undefined {
  const bearing = findNumber(position, 'bearing');
  return bearing !== undefined && bearing >= 0 && bearing <= 360 ? bearing : undefined;
}

/** Returns nothing for a vehicle that is on no trip. */
export function readVehicleReport(
  vehicle: transit_realtime.IVehiclePosition,
  getPublicId: IdMapper,
): VehicleReport | undefined {
  const { trip, position } = vehicle;
  if (!trip) return undefined;
  const currentStopSequence = findNumber(vehicle, 'currentStopSequence');
  const hasOwnSequences = Boolean(trip.modifiedTrip) || trip.scheduleRelationship === REPLACEMENT;
  return {
    trip: readTripDescriptor(trip, getPublicId),
    timestampSec: findEpochSec(vehicle.timestamp),
    coordinate: position ? { lat: position.latitude, lon: position.longitude } : undefined,
    bearing: position ? findBearing(position) : undefined,
    currentStopSequence: hasOwnSequences ? undefined : currentStopSequence,
    currentStopId: findPublicId(vehicle.stopId, getPublicId),
    isAtStop: currentStopSequence !== undefined && vehicle.currentStatus === STOPPED_AT,
    wheelchairAccess: readWheelchairAccess(vehicle.vehicle),
  };
}
