import type { Coordinate } from '@transit/core';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import { getShapeLocation } from '../../../src/timetable/shape';
import type { Timetable } from '../../../src/timetable/timetable';
import { createRandomSource, getRandomInteger } from '../../seededRandom';
import { findSegmentProgress, type SimulatedTrip, type SegmentProgress } from '../simulation/simulatedTrip';
import type { Simulation } from '../simulation/simulation';
import { buildTripDescriptor, type FeedIdFormatter } from './feedIds';

const { IN_TRANSIT_TO, STOPPED_AT } = bindings.transit_realtime.VehiclePosition.VehicleStopStatus;

/** Such a vehicle has trip updates only, so that its position is estimated. */
const MISSING_POSITION_PROBABILITY = 0.12;
const MAX_REPORT_LATENCY_SEC = 15;

function interpolateValue(fromValue: number, toValue: number, fraction: number): number {
  return fromValue + (toValue - fromValue) * fraction;
}

function getLocation(
  { patterns, stops, trips }: Timetable,
  { tripIndex }: SimulatedTrip,
  { from, to, fraction }: SegmentProgress,
): Coordinate & { bearing?: number } {
  const shape = patterns.findShape(trips.getPatternIndex(tripIndex));
  if (!shape) return stops.getCoordinate(from.stopIndex);
  return getShapeLocation(
    shape,
    interpolateValue(from.shapeDistanceMeters, to.shapeDistanceMeters, fraction),
  );
}

export function buildVehicleEntities(
  { timetable, seed, delaysEveryTrip }: Simulation,
  trips: SimulatedTrip[],
  formatId: FeedIdFormatter,
  nowSec: number,
): transit_realtime.IFeedEntity[] {
  return trips.flatMap((trip) => {
    const random = createRandomSource(seed, timetable.trips.getId(trip.tripIndex));
    const timestamp = nowSec - getRandomInteger(random('positionAge'), 0, MAX_REPORT_LATENCY_SEC);
    const progress = findSegmentProgress(trip, timestamp);
    const isReporting = delaysEveryTrip || random('missingPosition') >= MISSING_POSITION_PROBABILITY;
    if (!progress || !isReporting) return [];

    const { lat, lon, bearing } = getLocation(timetable, trip, progress);
    const isStopped = progress.fraction === 0;
    const currentStopTime = isStopped ? progress.from : progress.to;
    const vehicleId = String(trip.tripIndex);
    return {
      id: vehicleId,
      vehicle: {
        trip: buildTripDescriptor(timetable, trip, formatId),
        vehicle: { id: vehicleId },
        position: { latitude: lat, longitude: lon, bearing },
        currentStopSequence: currentStopTime.stopSequence,
        currentStatus: isStopped ? STOPPED_AT : IN_TRANSIT_TO,
        stopId: formatId(timetable.stops.getId(currentStopTime.stopIndex), 'stop'),
        timestamp,
      },
    };
  });
}
