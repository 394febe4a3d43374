/**
 * A vehicle on a trip without `exact_times` has an arbitrary `start_time`. It takes over the nearest run of the
 * timetable, so that riders do not see both. Further vehicles near that run are extra trips.
 */
import { groupBy } from '../../arrays/groupBy';
import type { Timetable } from '../../timetable/timetable';
import type { TripInstance } from '../../timetable/tripTable';
import type { StopTimeEvent, TripDescriptor, TripUpdate, VehicleReport } from '../feedContent';
import { getTripKey } from '../liveTrips/tripKey';
import { matchTripInstance } from './matchTrip';
import { compareRuns, findNearestRun, type NearestRun } from './nearestRun';

/** Yields each entity of a feed, those on headway-based trips last and converted. */
function* assignRuns<Entity extends { trip: TripDescriptor }>(
  timetable: Timetable,
  entities: Iterable<Entity>,
  feedTimestampSec: number,
  convertToRun: (entity: Entity, run: NearestRun) => Entity,
  convertToExtraTrip: (entity: Entity, run: NearestRun, extraTrip: TripDescriptor) => Entity,
): Generator<Entity> {
  const candidates: { entity: Entity; run: NearestRun; instance: TripInstance }[] = [];
  for (const entity of entities) {
    const run = findNearestRun(timetable, entity.trip);
    const instance = run && matchTripInstance(timetable, run.descriptor, feedTimestampSec);
    if (run && instance) candidates.push({ entity, run, instance });
    else yield entity;
  }

  candidates.sort((first, second) => compareRuns(first.run, second.run));
  const candidatesByRun = groupBy(candidates, ({ instance }) => getTripKey(timetable, instance));
  for (const runCandidates of candidatesByRun.values()) {
    const nearestOffsetSec = runCandidates[0].run.offsetSec;
    for (const { entity, run, instance } of runCandidates) {
      const { serviceDate } = instance.serviceDay;
      yield run.isWithinHeadway && run.offsetSec === nearestOffsetSec
        ? convertToRun(entity, run)
        : convertToExtraTrip(entity, run, { ...entity.trip, tripId: run.extraTripId, serviceDate });
    }
  }
}

/** A delay counts from the vehicle's own start time, so on the run it grows by the offset. */
function convertUpdateToRun(update: TripUpdate, { descriptor, offsetSec }: NearestRun): TripUpdate {
  if (offsetSec === 0) return update;
  const shiftEvent = (event: StopTimeEvent | undefined): StopTimeEvent | undefined =>
    event?.delaySec === undefined ? event : { ...event, delaySec: event.delaySec + offsetSec };
  return {
    ...update,
    trip: descriptor,
    delaySec: (update.delaySec ?? 0) + offsetSec,
    stopTimeUpdates: update.stopTimeUpdates.map((stopTimeUpdate) => ({
      ...stopTimeUpdate,
      arrival: shiftEvent(stopTimeUpdate.arrival),
      departure: shiftEvent(stopTimeUpdate.departure),
    })),
  };
}

/** An extra vehicle that does not run matches no trip. */
function convertUpdateToExtraTrip(
  update: TripUpdate,
  run: NearestRun,
  extraTrip: TripDescriptor,
): TripUpdate {
  if (update.relationship === 'cancelled' || update.relationship === 'deleted') return update;
  return { ...update, trip: run.descriptor, relationship: 'duplicated', duplicate: extraTrip };
}

export function assignUpdatesToRuns(
  timetable: Timetable,
  updates: Iterable<TripUpdate>,
  feedTimestampSec: number,
): Iterable<TripUpdate> {
  return assignRuns(timetable, updates, feedTimestampSec, convertUpdateToRun, convertUpdateToExtraTrip);
}

export function assignReportsToRuns(
  timetable: Timetable,
  reports: Iterable<VehicleReport>,
  feedTimestampSec: number,
): Iterable<VehicleReport> {
  return assignRuns(
    timetable,
    reports,
    feedTimestampSec,
    (report, run) => ({ ...report, trip: run.descriptor }),
    (report, _, extraTrip) => ({ ...report, trip: extraTrip }),
  );
}
