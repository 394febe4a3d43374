import type { Timetable } from '../../timetable/timetable';
import { getTripStatus, isServed, type LiveTrip } from '../liveTrips/liveTrip';
import { getScheduledStopTime, isPassengerStop } from '../liveTrips/scheduledTrip';
import { isTimetableTrip } from '../liveTrips/tripKey';

/** Returns what outlives a stale feed: a cancelled trip or its skipped stops, on scheduled times. */
export function findCancellation(timetable: Timetable, trip: LiveTrip): LiveTrip | undefined {
  if (!isTimetableTrip(trip) || trip.stopTimes.every(isServed)) return undefined;
  const { tripIndex, serviceDay } = trip;

  const stopTimes = trip.stopTimes.flatMap((liveStopTime) => {
    if (liveStopTime.position === null) return [];
    const stopTime = getScheduledStopTime(timetable, { tripIndex, serviceDay }, liveStopTime.position);
    if (!isServed(liveStopTime)) stopTime.status = liveStopTime.status;
    return isPassengerStop(stopTime) ? stopTime : [];
  });
  return { ...trip, status: getTripStatus(stopTimes), stopTimes };
}
