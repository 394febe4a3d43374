/** The time range and bounds of each trip, which exclude most trips without reading their stop times. */
import type { BoundingBox, Coordinate, TransitMode } from '@transit/core';
import { getOrInsert } from '../arrays/getOrInsert';
import type { VehicleTable } from '../realtime/apply/matchVehicleReports';
import { countTripRows, readTripSummary, type LiveTripTable } from '../realtime/liveTrips/liveTripTable';
import { getScheduledTimeRange } from '../realtime/liveTrips/scheduledTrip';
import { getTripKey, type TripIdentity, type TripKey } from '../realtime/liveTrips/tripKey';
import type { QueryContext } from '../realtime/queryContext';
import type { ServiceDay } from '../timetable/serviceCalendar';
import type { TimeRange } from '../timetable/timeRange';
import type { Timetable } from '../timetable/timetable';
import { BoundsIndex } from './boundsIndex';
import { findReportedLocation } from './reportedLocation';
import { findPatternBounds, getLiveShapeBounds } from './shapeBounds';

/** The trip is a candidate only within its time range, which for a report starts at the report's timestamp. */
export interface CandidateTrip extends TimeRange {
  key: TripKey;
  identity: TripIdentity;
  /** Null for an added trip, which has no pattern. */
  mode: TransitMode | null;
  /** Encloses the trip's shape and its reported position; null when it has neither. */
  bounds: BoundingBox | null;
  reportedCoordinate: Coordinate | undefined;
}

type CandidateSource = VehicleTable | LiveTripTable | ServiceDay;

const indexBySource = new WeakMap<CandidateSource, BoundsIndex<CandidateTrip>>();

function extendBounds(bounds: BoundingBox | null, { lat, lon }: Coordinate): BoundingBox {
  const { west = lon, south = lat, east = lon, north = lat } = bounds ?? {};
  return {
    west: Math.min(west, lon),
    south: Math.min(south, lat),
    east: Math.max(east, lon),
    north: Math.max(north, lat),
  };
}

function createCandidate(
  timetable: Timetable,
  identity: TripIdentity,
  { startSec, endSec }: TimeRange,
  reportedCoordinate?: Coordinate,
): CandidateTrip {
  const patternIndex =
    identity.tripIndex === null ? null : timetable.trips.getPatternIndex(identity.tripIndex);
  const patternBounds = patternIndex === null ? null : findPatternBounds(timetable, patternIndex);
  const liveShape = identity.overrides?.shape;
  const shapeBounds = liveShape ? getLiveShapeBounds(liveShape) : patternBounds;
  return {
    key: getTripKey(timetable, identity),
    identity,
    startSec,
    endSec,
    mode: patternIndex === null ? null : timetable.patterns.getRoute(patternIndex).mode,
    bounds: reportedCoordinate ? extendBounds(shapeBounds, reportedCoordinate) : shapeBounds,
    reportedCoordinate,
  };
}

function listReportedCandidates(timetable: Timetable, table: VehicleTable): CandidateTrip[] {
  return [...table.values()].map((report) => {
    const range = { startSec: report.timestampSec, endSec: Infinity };
    return createCandidate(timetable, report.trip, range, findReportedLocation(timetable, report));
  });
}

/** A skipped stop keeps its scheduled time, so the first and last times need not be the extremes. */
function getUpdatedTimeRange({ trips, stopTimes }: LiveTripTable, tripRow: number): TimeRange {
  let startSec = Infinity;
  let endSec = -Infinity;
  for (let row = trips.stopTimeStarts[tripRow]; row < trips.stopTimeStarts[tripRow + 1]; row++) {
    startSec = Math.min(startSec, stopTimes.arrivalsSec[row]);
    endSec = Math.max(endSec, stopTimes.arrivalsSec[row]);
  }
  return { startSec, endSec };
}

/** On a strike day a feed lists tens of thousands of cancelled trips. */
function listUpdatedCandidates(timetable: Timetable, table: LiveTripTable): CandidateTrip[] {
  const candidates: CandidateTrip[] = [];
  for (let tripRow = 0; tripRow < countTripRows(table); tripRow++) {
    const trip = readTripSummary(timetable, table, tripRow);
    if (trip.status !== 'cancelled')
      candidates.push(createCandidate(timetable, trip, getUpdatedTimeRange(table, tripRow)));
  }
  return candidates;
}

function listScheduledRailCandidates(timetable: Timetable, serviceDay: ServiceDay): CandidateTrip[] {
  const { patterns, trips } = timetable;
  const candidates: CandidateTrip[] = [];
  for (let tripIndex = 0; tripIndex < trips.count; tripIndex++) {
    if (patterns.getRoute(trips.getPatternIndex(tripIndex)).mode !== 'rail') continue;
    if (!trips.isActive(tripIndex, serviceDay)) continue;
    const instance = { tripIndex, serviceDay };
    candidates.push(createCandidate(timetable, instance, getScheduledTimeRange(timetable, instance)));
  }
  return candidates;
}

function getIndex(source: CandidateSource, listTrips: () => CandidateTrip[]): BoundsIndex<CandidateTrip> {
  return getOrInsert(indexBySource, source, () => new BoundsIndex(listTrips()));
}

/** Returns one index for each feed table and service day, those of reports first. A trip can be in several of them. */
export function getCandidateIndexes({
  timetable,
  realtime,
  nowSec,
}: QueryContext): BoundsIndex<CandidateTrip>[] {
  const serviceDays = timetable.calendar.getDaysInRange(nowSec, nowSec);
  return [
    ...realtime.vehicleTables.map((table) => getIndex(table, () => listReportedCandidates(timetable, table))),
    ...realtime.tripTables.map((table) => getIndex(table, () => listUpdatedCandidates(timetable, table))),
    ...serviceDays.map((day) => getIndex(day, () => listScheduledRailCandidates(timetable, day))),
  ];
}
