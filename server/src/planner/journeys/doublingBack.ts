import { isServed } from '../../realtime/liveTrips/liveTrip';
import { isPassengerStop } from '../../realtime/liveTrips/scheduledTrip';
import type { StopIndex } from '../../timetable/indexes';
import type { Timetable } from '../../timetable/timetable';
import { getRideStopTimes, type Ride } from './journey';

/** Tests whether a ride returns to a stop group that an earlier ride served and left. A loop route may. */
export function isDoublingBack({ stops }: Timetable, rides: readonly Ride[]): boolean {
  const ridesByGroup = new Map<StopIndex, Ride>();
  let previousGroupIndex: StopIndex | undefined;
  for (const ride of rides) {
    for (const stopTime of getRideStopTimes(ride)) {
      if (!isPassengerStop(stopTime) || !isServed(stopTime)) continue;
      const groupIndex = stops.getGroupIndex(stopTime.stopIndex);
      const isOnEarlierRide = ridesByGroup.has(groupIndex) && ridesByGroup.get(groupIndex) !== ride;
      if (isOnEarlierRide && groupIndex !== previousGroupIndex) return true;
      ridesByGroup.set(groupIndex, ride);
      previousGroupIndex = groupIndex;
    }
  }
  return false;
}
