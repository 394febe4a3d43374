import type { Coordinate } from '@transit/core';
import { formatGtfsTime } from '../../timetable/gtfsTime';
import { formatRunId } from '../../timetable/publicId';
import type { GtfsFeed } from '../gtfs/gtfsFeed';
import { PatternCollector } from '../gtfs/patternCollector';
import type { ProblemLog } from './problemLog';
import type { TripRow } from './readTrips';
import type { StopTimeRow, StopTimeStore } from './stopTimeStore';
import { findStopTimeFault, interpolateBlankTimes } from './tripTimes';

interface TripTables {
  stops: readonly Coordinate[];
  tripRowsById: ReadonlyMap<string, TripRow>;
  stopTimeStore: StopTimeStore;
  startTimesByTrip: ReadonlyMap<TripRow, Set<number>>;
}

function validateStopTimes(
  tripRow: TripRow,
  stopTimes: readonly StopTimeRow[],
  problemLog: ProblemLog,
): boolean {
  if (stopTimes.length < 2) {
    problemLog.addBadRow(
      'trips.txt',
      tripRow.lineNumber,
      'the trip has fewer than 2 scheduled rows in stop_times.txt',
    );
    return false;
  }
  const fault = findStopTimeFault(stopTimes);
  if (fault) problemLog.addBadRow('stop_times.txt', fault.lineNumber, fault.cause);
  return !fault;
}

export function collectPatterns(
  { stops, tripRowsById, stopTimeStore, startTimesByTrip }: TripTables,
  problemLog: ProblemLog,
): Pick<GtfsFeed, 'patterns' | 'timeOffsetsSec'> {
  const collector = new PatternCollector();
  for (const tripRow of tripRowsById.values()) {
    const { trip } = tripRow;
    const stopTimes = stopTimeStore.getStopTimes(tripRow);
    if (!trip || !validateStopTimes(tripRow, stopTimes, problemLog)) {
      problemLog.addDroppedTrip();
      continue;
    }
    interpolateBlankTimes(stopTimes, stops);
    const startTimesSec = startTimesByTrip.get(tripRow);
    if (!startTimesSec) collector.addTrip(trip, stopTimes);
    for (const startTimeSec of startTimesSec ?? []) {
      // Several vehicles share the runs, so `block_id` does not tell which one continues.
      collector.addTrip(
        { ...trip, id: formatRunId(trip.id, formatGtfsTime(startTimeSec)), blockId: '' },
        stopTimes,
        startTimeSec,
      );
    }
  }
  return collector.getResult();
}
