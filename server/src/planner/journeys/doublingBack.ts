import { isPassengerStop } from '../../realtime/liveTrips/scheduledTrip';
import { isServed } from '../../realtime/liveTrips/liveTrip';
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
      if (groupIndex !== previousGroupIndex && (ridesByGroup.get(groupIndex) ?? ride) !== ride) return true;
      ridesByGroup.set(groupIndex, ride);
      previousGroupIndex = groupIndex;
    }
  }
  return false;
}
