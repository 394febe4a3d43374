import { getOrInsert } from '../../arrays/getOrInsert';
import { groupBy } from '../../arrays/groupBy';
import { listIndexes } from '../../arrays/listIndexes';
import type { TripIndex } from '../../timetable/indexes';
import { stripRunSuffix } from '../../timetable/publicId';
import type { Shape } from '../../timetable/shape';
import type { Timetable } from '../../timetable/timetable';
import type { TripInstance } from '../../timetable/tripTable';
import type { Modification, TripModifications } from '../feedContent';
import { getTripKey, type TripKey } from '../liveTrips/tripKey';
import { matchTripOrNearestRun } from './nearestRun';

/** Bounds the time and memory of a poll: a feed can list hundreds of detours for a whole week. */
const MAX_MODIFIED_TRIP_COUNT = 20_000;

export interface ModifiedTrip {
  instance: TripInstance;
  modifications: Modification[];
  shape: Shape | undefined;
}

const runsByTimetable = new WeakMap<Timetable, Map<string, TripIndex[]>>();

/** Returns the id of each trip in `frequencies.txt` → its runs. */
function listRuns({ trips }: Timetable): Map<string, TripIndex[]> {
  const getBaseId = (tripIndex: TripIndex): string => stripRunSuffix(trips.getId(tripIndex));
  const runIndexes = listIndexes(trips.count).filter(
    (tripIndex) => getBaseId(tripIndex) !== trips.getId(tripIndex),
  );
  return groupBy(runIndexes, getBaseId);
}

function matchTripIndexes(timetable: Timetable, tripId: string, startTimes: readonly string[]): TripIndex[] {
  if (startTimes.length > 0)
    return startTimes.flatMap((startTime) => matchTripOrNearestRun(timetable, { tripId, startTime }) ?? []);
  const tripIndex = timetable.trips.findIndex(tripId);
  if (tripIndex !== undefined) return [tripIndex];
  return getOrInsert(runsByTimetable, timetable, () => listRuns(timetable)).get(tripId) ?? [];
}

function listModifiedTrips(
  timetable: Timetable,
  { trips, startTimes, serviceDates, modifications }: TripModifications,
): ModifiedTrip[] {
  const serviceDays = serviceDates.flatMap((serviceDate) => timetable.calendar.findDay(serviceDate) ?? []);
  return trips.flatMap(({ tripId, shape }) =>
    matchTripIndexes(timetable, tripId, startTimes).flatMap((tripIndex) =>
      serviceDays
        .filter((serviceDay) => timetable.trips.isActive(tripIndex, serviceDay))
        .map((serviceDay) => ({ instance: { tripIndex, serviceDay }, modifications, shape })),
    ),
  );
}

/** Returns the trip instances that are modified. Above the limit, those nearest to `feedTimestampSec` count. */
export function matchModifiedTrips(
  timetable: Timetable,
  tripModifications: readonly TripModifications[],
  feedTimestampSec: number,
): Map<TripKey, ModifiedTrip> {
  const getDistanceSec = ({ instance: { tripIndex, serviceDay } }: ModifiedTrip): number =>
    Math.abs(serviceDay.startSec + timetable.trips.getDepartureTimeSec(tripIndex, 0) - feedTimestampSec);
  const modifiedTrips = tripModifications
    .flatMap((modifications) => listModifiedTrips(timetable, modifications))
    .sort((first, second) => getDistanceSec(first) - getDistanceSec(second))
    .slice(0, MAX_MODIFIED_TRIP_COUNT);
  return new Map(modifiedTrips.map((trip) => [getTripKey(timetable, trip.instance), trip]));
}
