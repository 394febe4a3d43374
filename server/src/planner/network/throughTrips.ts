import { MAX_THROUGH_TRIP_LENGTH } from '../../realtime/liveTrips/throughTrip';
import { getContinuations } from '../../timetable/continuations';
import type { ServiceDay } from '../../timetable/serviceCalendar';
import type { Timetable } from '../../timetable/timetable';
import type { TripInstance } from '../../timetable/tripTable';

function findExtensions(timetable: Timetable, instances: readonly TripInstance[]): TripInstance[][] {
  if (instances.length === MAX_THROUGH_TRIP_LENGTH) return [];
  const lastInstance = instances[instances.length - 1];
  return getContinuations(timetable, lastInstance).flatMap((continuation) => {
    const extension = [...instances, continuation];
    return [extension, ...findExtensions(timetable, extension)];
  });
}

/** Returns every sequence of two or more trips that continue each other, whose first runs on `serviceDay`. */
export function findThroughTrips(timetable: Timetable, serviceDay: ServiceDay): TripInstance[][] {
  const { starts } = timetable.data.trips.continuationIndexes;
  const throughTrips: TripInstance[][] = [];
  for (let tripIndex = 0; tripIndex < timetable.trips.count; tripIndex++) {
    if (starts[tripIndex] < starts[tripIndex + 1] && timetable.trips.isActive(tripIndex, serviceDay)) {
      throughTrips.push(...findExtensions(timetable, [{ tripIndex, serviceDay }]));
    }
  }
  return throughTrips;
}
