import type { PatternIndex } from '../timetable/indexes';
import type { Timetable } from '../timetable/timetable';
import type { TripInstance } from '../timetable/tripTable';

/** Returns the patterns' trip instances that are scheduled to be under way between two epoch seconds. */
export function findRunningTrips(
  { calendar, patterns, trips }: Timetable,
  patternIndexes: readonly PatternIndex[],
  fromSec: number,
  toSec: number,
): TripInstance[] {
  const instances: TripInstance[] = [];
  for (const serviceDay of calendar.getDaysInRange(fromSec, toSec)) {
    for (const patternIndex of patternIndexes) {
      const { start, end } = patterns.getTripRange(patternIndex);
      const lastPosition = patterns.getStopCount(patternIndex) - 1;
      for (let tripIndex = start; tripIndex < end; tripIndex++) {
        if (serviceDay.startSec + trips.getDepartureTimeSec(tripIndex, 0) > toSec) break;
        const endSec = serviceDay.startSec + trips.getArrivalTimeSec(tripIndex, lastPosition);
        if (endSec >= fromSec && trips.isActive(tripIndex, serviceDay))
          instances.push({ tripIndex, serviceDay });
      }
    }
  }
  return instances;
}
