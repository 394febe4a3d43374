import { getIndexList } from '../arrays/indexLists';
import type { Timetable } from './timetable';
import type { TripInstance } from './tripTable';

/** Returns the trips that continue one with riders aboard. One with an earlier start time runs on the next date. */
export function getContinuations(
  { data, trips, patterns, calendar }: Timetable,
  { tripIndex, serviceDay }: TripInstance,
): TripInstance[] {
  const lastPosition = patterns.getStopCount(trips.getPatternIndex(tripIndex)) - 1;
  const endTimeSec = trips.getArrivalTimeSec(tripIndex, lastPosition);
  return [...getIndexList(data.trips.continuationIndexes, tripIndex)].flatMap((nextTripIndex) => {
    const isNextDate = trips.getDepartureTimeSec(nextTripIndex, 0) < endTimeSec;
    const nextServiceDay = isNextDate ? calendar.days.at(serviceDay.dayIndex + 1) : serviceDay;
    return nextServiceDay && trips.isActive(nextTripIndex, nextServiceDay)
      ? { tripIndex: nextTripIndex, serviceDay: nextServiceDay }
      : [];
  });
}
