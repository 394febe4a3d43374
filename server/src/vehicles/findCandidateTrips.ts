/** Rules out trips by their shape and reported position, before their stop times are read. */
import { isInBounds, type BoundingBox, type Coordinate, type TransitMode } from '@transit/core';
import { getOrInsert } from '../arrays/getOrInsert';
import type { VehicleTable } from '../realtime/apply/matchVehicleReports';
import { countTripRows, readTripSummary, type LiveTripTable } from '../realtime/liveTrips/liveTripTable';
import { getTripKey, type TripIdentity, type TripKey } from '../realtime/liveTrips/tripKey';
import type { QueryContext } from '../realtime/queryContext';
import { findRunningTrips } from '../realtime/runningTrips';
import type { PatternIndex } from '../timetable/indexes';
import type { Timetable } from '../timetable/timetable';
import { findPatternBounds } from './patternBounds';

export interface CandidateTrip {
  key: TripKey;
  identity: TripIdentity;
  /** Null for an added trip, which has no pattern. */
  mode: TransitMode | null;
  shapeBounds: BoundingBox | null;
  reportedCoordinate: Coordinate | undefined;
  /** The trip is no candidate before this time. */
  startSec: number;
}

/** The key is the immutable table or context from which the candidates derive. */
const candidatesBySource = new WeakMap<object, CandidateTrip[]>();
const railPatternsByTimetable = new WeakMap<Timetable, PatternIndex[]>();

function getPatternMode({ patterns, routes }: Timetable, patternIndex: PatternIndex): TransitMode {
  return routes.getRoute(patterns.getRouteIndex(patternIndex)).mode;
}

function createCandidate(
  timetable: Timetable,
  identity: TripIdentity,
  startSec: number,
  reportedCoordinate?: Coordinate,
): CandidateTrip {
  const patternIndex =
    identity.tripIndex === null ? null : timetable.trips.getPatternIndex(identity.tripIndex);
  return {
    key: getTripKey(timetable, identity),
    identity,
    mode: patternIndex === null ? null : getPatternMode(timetable, patternIndex),
    shapeBounds: patternIndex === null ? null : findPatternBounds(timetable, patternIndex),
    reportedCoordinate,
    startSec,
  };
}

function listReportedTrips(timetable: Timetable, table: VehicleTable): CandidateTrip[] {
  return [...table.values()].map(({ trip, timestampSec, coordinate }) =>
    createCandidate(timetable, trip, timestampSec, coordinate),
  );
}

function listMentionedTrips(timetable: Timetable, table: LiveTripTable): CandidateTrip[] {
  return Array.from({ length: countTripRows(table) }, (_, tripRow) => {
    const startSec = table.stopTimes.departuresSec[table.trips.stopTimeStarts[tripRow]];
    return createCandidate(timetable, readTripSummary(timetable, table, tripRow), startSec);
  });
}

function listScheduledTrains({ timetable, nowSec }: QueryContext): CandidateTrip[] {
  const railPatternIndexes = getOrInsert(railPatternsByTimetable, timetable, () =>
    [...Array(timetable.patterns.count).keys()].filter(
      (patternIndex) => getPatternMode(timetable, patternIndex) === 'rail',
    ),
  );
  return findRunningTrips(timetable, railPatternIndexes, nowSec, nowSec).map((train) =>
    createCandidate(timetable, train, nowSec),
  );
}

function canBeInBounds({ shapeBounds, reportedCoordinate }: CandidateTrip, bounds: BoundingBox): boolean {
  if (reportedCoordinate && isInBounds(reportedCoordinate, bounds)) return true;
  if (!shapeBounds) return false;
  const { west, south, east, north } = shapeBounds;
  return west <= bounds.east && east >= bounds.west && south <= bounds.north && north >= bounds.south;
}

/** Returns a superset of the trips of `modes` whose vehicle is inside `bounds`, each trip once. */
export function findCandidateTrips(
  context: QueryContext,
  bounds: BoundingBox,
  modes: readonly TransitMode[],
): CandidateTrip[] {
  const { timetable, realtime, nowSec } = context;
  const candidateLists = [
    ...realtime.vehicleTables.map((table) =>
      getOrInsert(candidatesBySource, table, () => listReportedTrips(timetable, table)),
    ),
    ...realtime.tripTables.map((table) =>
      getOrInsert(candidatesBySource, table, () => listMentionedTrips(timetable, table)),
    ),
    getOrInsert(candidatesBySource, context, () => listScheduledTrains(context)),
  ];
  const candidates = candidateLists.flatMap((list) =>
    list.filter(
      (trip) =>
        trip.startSec <= nowSec &&
        canBeInBounds(trip, bounds) &&
        (trip.mode === null || modes.includes(trip.mode)),
    ),
  );
  return [...new Map(candidates.map((trip) => [trip.key, trip])).values()];
}
