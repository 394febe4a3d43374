import type { Timetable } from '../../timetable/timetable';
import { getRunningStatus, isServed, type LiveTrip } from '../liveTrips/liveTrip';
import { getScheduledStopTime } from '../liveTrips/scheduledTrip';

function findCancellation(timetable: Timetable, trip: LiveTrip): LiveTrip | undefined {
  const { tripIndex, serviceDay, overrides } = trip;
  if (tripIndex === null || overrides?.addedTripId !== undefined || trip.stopTimes.every(isServed))
    return undefined;

  const stopTimes = trip.stopTimes.flatMap((liveStopTime) => {
    if (liveStopTime.position === null) return [];
    const stopTime = getScheduledStopTime(timetable, { tripIndex, serviceDay }, liveStopTime.position);
    if (!isServed(liveStopTime)) stopTime.status = liveStopTime.status;
    return stopTime;
  });
  return { ...trip, status: getRunningStatus(stopTimes), stopTimes };
}

/** Returns what outlives a stale feed: cancelled trips and skipped stops, on scheduled times. */
export function extractCancellations(timetable: Timetable, trips: readonly LiveTrip[]): LiveTrip[] {
  return trips.flatMap((trip) => findCancellation(timetable, trip) ?? []);
}
