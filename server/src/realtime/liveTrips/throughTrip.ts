/** A through trip is a sequence of trips that one vehicle runs with riders aboard. */
import type { TripInstance } from '../../timetable/tripTable';
import { isServed, type LiveStopTime, type LiveTrip } from './liveTrip';
import { getLiveTrip, type TripContext } from './tripLookup';

/** Bounds the sequences of a vehicle that shuttles all day within one block. */
export const MAX_THROUGH_TRIP_LENGTH = 4;

function postponeStopTime(stopTime: LiveStopTime, extraDelaySec: number): LiveStopTime {
  if (!isServed(stopTime)) return stopTime;
  const arrivalSec = stopTime.arrivalSec + extraDelaySec;
  const departureSec = stopTime.departureSec + extraDelaySec;
  return {
    ...stopTime,
    status: 'live',
    arrivalSec,
    departureSec,
    arrivalDelaySec: arrivalSec - stopTime.scheduledArrivalSec,
    departureDelaySec: departureSec - stopTime.scheduledDepartureSec,
  };
}

/** Delays `trip` as far as needed for it to start after its vehicle has completed `previousTrip`. */
export function inheritDelay(previousTrip: LiveTrip, trip: LiveTrip): LiveTrip {
  const previousStopTime = previousTrip.stopTimes[previousTrip.stopTimes.length - 1];
  const extraDelaySec = previousStopTime.arrivalSec - trip.stopTimes[0].departureSec;
  if (extraDelaySec <= 0) return trip;
  return { ...trip, stopTimes: trip.stopTimes.map((stopTime) => postponeStopTime(stopTime, extraDelaySec)) };
}

/** Tests that each trip runs to its last stop, and that the next runs from its first. */
export function isContinuous(trips: readonly LiveTrip[]): boolean {
  return trips
    .slice(1)
    .flatMap((trip, previousIndex) => [trips[previousIndex].stopTimes.at(-1), trip.stopTimes.at(0)])
    .every((stopTime) => stopTime !== undefined && isServed(stopTime));
}

/** A trip that the vehicle of `previousTrip` does not continue as keeps its own times. */
export function inheritDelayIfContinuous(previousTrip: LiveTrip, trip: LiveTrip): LiveTrip {
  return isContinuous([previousTrip, trip]) ? inheritDelay(previousTrip, trip) : trip;
}

export function readThroughTrip(context: TripContext, instances: readonly TripInstance[]): LiveTrip[] {
  const trips: LiveTrip[] = [];
  for (const instance of instances) {
    const previousTrip = trips.at(-1);
    const trip = getLiveTrip(context, instance);
    trips.push(previousTrip ? inheritDelayIfContinuous(previousTrip, trip) : trip);
  }
  return trips;
}
