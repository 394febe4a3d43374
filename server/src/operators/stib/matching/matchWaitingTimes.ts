import { MINUTE_SEC } from '@transit/core';
import { groupBy } from '../../../arrays/groupBy';
import type { TripKey } from '../../../realtime/liveTrips/tripKey';
import type { StopPosition } from '../../../timetable/indexes';
import type { Timetable } from '../../../timetable/timetable';
import type { TripInstance } from '../../../timetable/tripTable';
import { getStibNetwork, type Line } from '../live/network';
import type { WaitingTime, WaitingTimeRow } from '../live/waitingTimes';
import { getDelaySec, type Assignment } from './assignmentCost';
import { findMatchableTrips, isMatchableDelay, type MatchableTrip } from './matchableTrips';
import type { Assignments } from './matchVehicles';
import { findShortTurn, type ShortTurn } from './shortTurn';
import { getScheduledSec, hasDeparted } from './tripLocation';

export interface StopPrediction extends WaitingTime {
  position: StopPosition;
  delaySec: number;
}

/** What the waiting times say about one trip. */
export interface TripPrediction extends TripInstance {
  /** Ordered by position, and never decreasing in time. */
  stops: StopPrediction[];
  skippedPositions: StopPosition[];
  shortTurn: ShortTurn | undefined;
}

export type TripPredictions = ReadonlyMap<TripKey, TripPrediction>;

interface Candidate {
  trip: MatchableTrip;
  assignment: Assignment | undefined;
  stops: StopPrediction[];
}

/** A live waiting time more likely belongs to a trip that is known to be running. */
const UNOBSERVED_TRIP_PENALTY_SEC = MINUTE_SEC;
const DESTINATION_CHANGE_PENALTY_SEC = 2 * MINUTE_SEC;

/** Where a line arrives and departs at one stop, a time that allows boarding is a departure. */
const BOARDING_AT_LAST_STOP_PENALTY_SEC = 30 * MINUTE_SEC;

/** A trip that nothing is known about is more likely late than early. */
const EARLINESS_WEIGHT = 3;

function isPossibleMatch(
  { assignment, stops }: Candidate,
  { position, delaySec, expectedSec, canBoard }: StopPrediction,
): boolean {
  if (!isMatchableDelay(delaySec) || (position === 0 && !canBoard)) return false;
  if (assignment && hasDeparted(assignment, position) && expectedSec > assignment.observedAtSec) return false;
  return position > (stops.at(-1)?.position ?? -1);
}

/** Returns how far `stop` is from what is known about the trip so far. */
function getDeviationSec(
  { assignment, stops }: Candidate,
  { delaySec, destination }: StopPrediction,
): number {
  const previousStop = stops.at(-1);
  if (previousStop) {
    const penaltySec = destination === previousStop.destination ? 0 : DESTINATION_CHANGE_PENALTY_SEC;
    return Math.abs(delaySec - previousStop.delaySec) + penaltySec;
  }
  if (assignment) return Math.abs(delaySec - getDelaySec(assignment, assignment.observedAtSec));
  return UNOBSERVED_TRIP_PENALTY_SEC + Math.max(delaySec, -delaySec * EARLINESS_WEIGHT);
}

function addToBestTrip(timetable: Timetable, candidates: Candidate[], waitingTime: WaitingTime): void {
  let best: { candidate: Candidate; stop: StopPrediction; costSec: number } | undefined;
  for (const candidate of candidates) {
    const { positionsByPointId, lastPosition } = candidate.trip.pattern;
    for (const position of positionsByPointId.get(waitingTime.pointId) ?? []) {
      const delaySec = waitingTime.expectedSec - getScheduledSec(timetable, candidate.trip, position);
      const stop = { position, delaySec, ...waitingTime };
      if (!isPossibleMatch(candidate, stop)) continue;
      const penaltySec = position === lastPosition && stop.canBoard ? BOARDING_AT_LAST_STOP_PENALTY_SEC : 0;
      const costSec = getDeviationSec(candidate, stop) + penaltySec;
      if (costSec < (best?.costSec ?? Infinity)) best = { candidate, stop, costSec };
    }
  }
  best?.candidate.stops.push(best.stop);
}

/** Times are whole minutes apart, so consecutive stops often share one. The line's longest pattern orders those. */
function sortInOrderOfTravel(line: Line, waitingTimes: WaitingTime[]): WaitingTime[] {
  const patterns = [...line.patterns.values()].sort(
    (first, second) => first.lastPosition - second.lastPosition,
  );
  const positionsByPointId = new Map(patterns.flatMap((pattern) => [...pattern.positionsByPointId]));
  const getPosition = ({ pointId }: WaitingTime): number => positionsByPointId.get(pointId)?.[0] ?? 0;
  return waitingTimes.toSorted(
    (first, second) => first.expectedSec - second.expectedSec || getPosition(first) - getPosition(second),
  );
}

/** Follows every trip from stop to stop: each waiting time extends the trip whose delay it changes least. */
function matchLine(
  timetable: Timetable,
  line: Line,
  rows: WaitingTimeRow[],
  assignments: Assignments,
): [TripKey, TripPrediction][] {
  const waitingTimes = sortInOrderOfTravel(
    line,
    rows.flatMap((row) => row.waitingTimes),
  );
  if (waitingTimes.length === 0) return [];

  const [fromSec, toSec] = [waitingTimes[0].expectedSec, waitingTimes[waitingTimes.length - 1].expectedSec];
  const candidates = findMatchableTrips(timetable, line, fromSec, toSec).map((trip): Candidate => ({
    trip,
    assignment: assignments.get(trip.key),
    stops: [],
  }));
  for (const waitingTime of waitingTimes) addToBestTrip(timetable, candidates, waitingTime);

  const skippedRows = rows.filter(({ isSkipped }) => isSkipped);
  return candidates.map(({ trip, stops }) => {
    const { key, tripIndex, serviceDay, pattern } = trip;
    const skippedPositions = skippedRows.flatMap(
      ({ pointId }) => pattern.positionsByPointId.get(pointId) ?? [],
    );
    return [
      key,
      {
        tripIndex,
        serviceDay,
        stops,
        skippedPositions,
        shortTurn: findShortTurn(timetable, trip, stops),
      },
    ];
  });
}

/** Returns a prediction for each trip that has a waiting time or a vehicle. */
export function matchWaitingTimes(
  rows: WaitingTimeRow[],
  timetable: Timetable,
  assignments: Assignments,
): TripPredictions {
  const predictions = [...groupBy(rows, ({ lineId }) => lineId)].flatMap(([lineId, lineRows]) => {
    const line = getStibNetwork(timetable).lines.get(lineId);
    return line ? matchLine(timetable, line, lineRows, assignments) : [];
  });
  return new Map(predictions.filter(([tripKey, { stops }]) => stops.length > 0 || assignments.has(tripKey)));
}
