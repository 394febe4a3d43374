import { isInBounds, type BoundingBox, type TransitMode } from '@transit/core';
import { countTripRows, readTripSummary } from '../realtime/liveTrips/liveTripTable';
import { getTripKey, type TripIdentity, type TripKey } from '../realtime/liveTrips/tripKey';
import type { QueryContext } from '../realtime/queryContext';
import { findRunningTrips } from '../realtime/runningTrips';
import { canPatternEnterBounds, getRailPatternIndexes } from './patternFilter';

/** Returns a superset of the trips of `modes` whose vehicle is inside `bounds`. */
export function findCandidateTrips(
  { timetable, realtime, nowSec }: QueryContext,
  bounds: BoundingBox,
  modes: readonly TransitMode[],
): TripIdentity[] {
  const { trips, patterns, routes } = timetable;
  const candidates = new Map<TripKey, TripIdentity>();

  function addCandidate(trip: TripIdentity, isReportedInBounds: boolean = false): void {
    if (trip.tripIndex !== null) {
      const patternIndex = trips.getPatternIndex(trip.tripIndex);
      if (!modes.includes(routes.getRoute(patterns.getRouteIndex(patternIndex)).mode)) return;
      if (!isReportedInBounds && !canPatternEnterBounds(timetable, patternIndex, bounds)) return;
    }
    candidates.set(getTripKey(timetable, trip), trip);
  }

  for (const table of realtime.vehicleTables) {
    for (const { trip, coordinate } of table.values())
      addCandidate(trip, coordinate && isInBounds(coordinate, bounds));
  }
  for (const table of realtime.tripTables) {
    for (let tripRow = 0; tripRow < countTripRows(table); tripRow++)
      addCandidate(readTripSummary(timetable, table, tripRow));
  }
  for (const train of findRunningTrips(timetable, getRailPatternIndexes(timetable), nowSec, nowSec))
    addCandidate(train);
  return [...candidates.values()];
}
