/**
 * A vehicle on a trip without `exact_times` has an arbitrary `start_time`. It takes over the nearest run of the
 * timetable, so that riders do not see both. Further vehicles near that run are extra trips.
 */
import { getOrInsert } from '../../arrays/getOrInsert';
import type { Timetable } from '../../timetable/timetable';
import type { TripInstance } from '../../timetable/tripTable';
import type { StopTimeEvent, TripDescriptor, TripUpdate, VehicleReport } from '../feedContent';
import { getScheduledTimeRange } from '../liveTrips/scheduledTrip';
import { getTripKey, type TripKey } from '../liveTrips/tripKey';
import { MAX_DELAY_SEC } from './delays';
import { matchTripInstance } from './matchTrip';
import { compareRuns, findNearestRun, type NearestRun } from './nearestRun';

/** The vehicle that took over a run. */
interface RunAssignment {
  /** The vehicle's start time minus the run's. */
  offsetSec: number;
  /** The epoch second at which the run is scheduled to end. */
  endSec: number;
}

/** They outlive a poll, so that a vehicle keeps its id. */
export type RunAssignments = Map<TripKey, RunAssignment>;

export interface RunContext {
  timetable: Timetable;
  feedTimestampSec: number;
  /** Receives the runs that are taken over for the first time. */
  runAssignments: RunAssignments;
}

/** Returns a copy without the runs that have ended, however late they were. */
export function removeEndedRuns(runAssignments: RunAssignments | undefined, nowSec: number): RunAssignments {
  return new Map([...(runAssignments ?? [])].filter(([, { endSec }]) => endSec + MAX_DELAY_SEC >= nowSec));
}

/** Assigns a free run to the vehicle. Returns whether the run is now this vehicle's. */
function assignRun(
  { timetable, runAssignments }: RunContext,
  { offsetSec, isWithinHeadway }: NearestRun,
  instance: TripInstance,
): boolean {
  if (!isWithinHeadway) return false;
  const assignment = getOrInsert(runAssignments, getTripKey(timetable, instance), () => ({
    offsetSec,
    endSec: getScheduledTimeRange(timetable, instance).endSec,
  }));
  return assignment.offsetSec === offsetSec;
}

/** Yields each entity of a feed, those on headway-based trips last and converted. */
function* assignRuns<Entity extends { trip: TripDescriptor }>(
  context: RunContext,
  entities: Iterable<Entity>,
  convertToRun: (entity: Entity, run: NearestRun) => Entity,
  convertToExtraTrip: (entity: Entity, run: NearestRun, extraTrip: TripDescriptor) => Entity,
): Generator<Entity> {
  const { timetable, feedTimestampSec } = context;
  const candidates: { entity: Entity; run: NearestRun; instance: TripInstance }[] = [];
  for (const entity of entities) {
    const run = findNearestRun(timetable, entity.trip);
    const instance = run && matchTripInstance(timetable, run.descriptor, feedTimestampSec);
    if (run && instance) candidates.push({ entity, run, instance });
    else yield entity;
  }

  candidates.sort((first, second) => compareRuns(first.run, second.run));
  for (const { entity, run, instance } of candidates) {
    const { serviceDate } = instance.serviceDay;
    yield assignRun(context, run, instance)
      ? convertToRun(entity, run)
      : convertToExtraTrip(entity, run, { ...entity.trip, tripId: run.extraTripId, serviceDate });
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
  if (update.relationship === 'cancelled' || update.relationship === 'deleted')
    return { ...update, trip: extraTrip };
  return { ...update, trip: run.descriptor, relationship: 'duplicated', duplicate: extraTrip };
}

export function assignUpdatesToRuns(
  context: RunContext,
  updates: Iterable<TripUpdate>,
): Iterable<TripUpdate> {
  return assignRuns(context, updates, convertUpdateToRun, convertUpdateToExtraTrip);
}

export function assignReportsToRuns(
  context: RunContext,
  reports: Iterable<VehicleReport>,
): Iterable<VehicleReport> {
  return assignRuns(
    context,
    reports,
    (report, run) => ({ ...report, trip: run.descriptor }),
    (report, _, extraTrip) => ({ ...report, trip: extraTrip }),
  );
}
