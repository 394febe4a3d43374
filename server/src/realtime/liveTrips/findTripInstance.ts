import type { TripIndex } from '../../timetable/indexes';
import type { ServiceDay } from '../../timetable/serviceCalendar';
import type { Timetable } from '../../timetable/timetable';
import type { TripInstance } from '../../timetable/tripTable';
import { getScheduledTimeRange } from './scheduledTrip';

function findNearestServiceDay(
  timetable: Timetable,
  tripIndex: TripIndex,
  nowSec: number,
): ServiceDay | undefined {
  let nearestDay: ServiceDay | undefined;
  let minDistanceSec = Infinity;
  for (const serviceDay of timetable.calendar.days) {
    if (!timetable.trips.isActive(tripIndex, serviceDay)) continue;
    const { startSec, endSec } = getScheduledTimeRange(timetable, { tripIndex, serviceDay });
    const distanceSec = Math.max(startSec - nowSec, nowSec - endSec);
    if (distanceSec >= minDistanceSec) break;
    nearestDay = serviceDay;
    minDistanceSec = distanceSec;
  }
  return nearestDay;
}

/** Without `serviceDate`, returns the trip instance nearest to `nowSec`. */
export function findTripInstance(
  timetable: Timetable,
  tripIndex: TripIndex,
  serviceDate: string | undefined,
  nowSec: number,
): TripInstance | undefined {
  const serviceDay =
    serviceDate === undefined
      ? findNearestServiceDay(timetable, tripIndex, nowSec)
      : timetable.calendar.findDay(serviceDate);
  return serviceDay && timetable.trips.isActive(tripIndex, serviceDay)
    ? { tripIndex, serviceDay }
    : undefined;
}
