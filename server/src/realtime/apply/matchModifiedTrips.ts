import { DAY_SEC } from '@transit/core';
import { getOrInsert } from '../../arrays/getOrInsert';
import { groupBy } from '../../arrays/groupBy';
import { listIndexes } from '../../arrays/listIndexes';
import type { TripIndex } from '../../timetable/indexes';
import { stripRunSuffix } from '../../timetable/publicId';
import type { ServiceDay } from '../../timetable/serviceCalendar';
import type { Shape } from '../../timetable/shape';
import type { Timetable } from '../../timetable/timetable';
import type { TripInstance } from '../../timetable/tripTable';
import type { Modification, TripModifications } from '../feedContent';
import { getTripKey, type TripKey } from '../liveTrips/tripKey';
import { matchTripOrNearestRun } from './nearestRun';

/** These limits bound the time and memory of a poll, whose worker all operators share. */
const MAX_MODIFIED_TRIP_COUNT = 20_000;
const MAX_TOTAL_CHANGE_COUNT = 100_000;
const MAX_LOOKAHEAD_SEC = 14 * DAY_SEC;
const MAX_CHANGE_COUNT_PER_TRIP = 100;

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
  const tripIndex = timetable.trips.findIndex(tripId);
  if (tripIndex !== undefined) return [tripIndex];
  const runIndexes = getOrInsert(runsByTimetable, timetable, () => listRuns(timetable)).get(tripId) ?? [];
  if (runIndexes.length === 0 || startTimes.length === 0) return runIndexes;
  return startTimes.flatMap((startTime) => matchTripOrNearestRun(timetable, { tripId, startTime }) ?? []);
}

/** Each modification and each replacement stop is one change. */
function countChanges({ modifications }: Pick<TripModifications, 'modifications'>): number {
  return modifications.reduce((count, { replacementStops }) => count + 1 + replacementStops.length, 0);
}

function* listModifiedTrips(
  timetable: Timetable,
  { trips, startTimes, serviceDates, modifications }: TripModifications,
  candidateDays: readonly ServiceDay[],
): Generator<ModifiedTrip> {
  const serviceDays = candidateDays.filter(({ serviceDate }) => serviceDates.includes(serviceDate));
  for (const { tripId, shape } of trips) {
    for (const tripIndex of matchTripIndexes(timetable, tripId, startTimes)) {
      yield* serviceDays
        .filter((serviceDay) => timetable.trips.isActive(tripIndex, serviceDay))
        .map((serviceDay) => ({ instance: { tripIndex, serviceDay }, modifications, shape }));
    }
  }
}

/** Returns as many of the first entries as the limits allow. */
function limitTrips(entries: readonly [TripKey, ModifiedTrip][]): Map<TripKey, ModifiedTrip> {
  const tripsByKey = new Map<TripKey, ModifiedTrip>();
  let changeCount = 0;
  for (const [key, trip] of entries.slice(0, MAX_MODIFIED_TRIP_COUNT)) {
    changeCount += countChanges(trip);
    if (changeCount > MAX_TOTAL_CHANGE_COUNT) break;
    tripsByKey.set(key, trip);
  }
  return tripsByKey;
}

/** Returns the trip instances that are modified. Above the limits, those nearest to `feedTimestampSec` count. */
export function matchModifiedTrips(
  timetable: Timetable,
  tripModifications: readonly TripModifications[],
  feedTimestampSec: number,
): Map<TripKey, ModifiedTrip> {
  const candidateDays = timetable.calendar.getDaysInRange(
    feedTimestampSec - DAY_SEC,
    feedTimestampSec + MAX_LOOKAHEAD_SEC,
  );
  const tripsByKey = new Map<TripKey, ModifiedTrip>();
  for (const modifications of tripModifications) {
    if (countChanges(modifications) > MAX_CHANGE_COUNT_PER_TRIP) continue;
    for (const trip of listModifiedTrips(timetable, modifications, candidateDays))
      tripsByKey.set(getTripKey(timetable, trip.instance), trip);
  }

  const getDistanceSec = ({ instance: { tripIndex, serviceDay } }: ModifiedTrip): number =>
    Math.abs(serviceDay.startSec + timetable.trips.getDepartureTimeSec(tripIndex, 0) - feedTimestampSec);
  return limitTrips(
    [...tripsByKey].sort(([, first], [, second]) => getDistanceSec(first) - getDistanceSec(second)),
  );
}
