import { getTripStatus, isServed, type LiveTrip } from '../liveTrips/liveTrip';
import { getTripKey, isTimetableTrip } from '../liveTrips/tripKey';
import { createScheduledTrip, type UpdateContext } from './updateTrip';

/**
 * Returns what outlives a stale feed: a trip's cancellation, skipped stops and modifications, on scheduled times.
 * Returns nothing for a trip without those.
 */
export function removePredictions(context: UpdateContext, trip: LiveTrip): LiveTrip | undefined {
  if (!isTimetableTrip(trip)) return undefined;
  if (trip.stopTimes.every(({ status }) => status === 'cancelled')) return trip;
  const isModified = context.modifiedTrips.has(getTripKey(context.timetable, trip));
  if (!isModified && trip.stopTimes.every(isServed)) return undefined;

  const skippedSequences = new Set(
    trip.stopTimes.filter((stopTime) => !isServed(stopTime)).map(({ stopSequence }) => stopSequence),
  );
  const { stopTimes } = createScheduledTrip(context, trip);
  for (const stopTime of stopTimes) {
    if (skippedSequences.has(stopTime.stopSequence)) stopTime.status = 'skipped';
  }
  return { ...trip, status: getTripStatus(stopTimes), stopTimes };
}
