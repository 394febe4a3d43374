import { MINUTE_SEC } from '@transit/core';
import { groupBy } from '../../../arrays/groupBy';
import type { TripKey } from '../../../realtime/liveTrips/tripKey';
import type { StopPosition } from '../../../timetable/indexes';
import type { Timetable } from '../../../timetable/timetable';
import type { TripInstance } from '../../../timetable/tripTable';
import { getStibNetwork, type Line } from '../live/network';
import type { WaitingTime } from '../live/waitingTimes';
import { getDelaySec, type Assignment } from './assignmentCost';
import type { Assignments } from './matchVehicles';
import { findCandidateTrips, getScheduledSec, isMatchableDelay, type CandidateTrip } from './tripLocation';

export interface StopPrediction extends Pick<WaitingTime, 'expectedSec' | 'destination' | 'canBoard'> {
  position: StopPosition;
}

/** The waiting times that belong to one trip. */
export interface TripPrediction extends TripInstance {
  /** Ordered by position, and never decreasing in time. */
  stops: StopPrediction[];
}

export type TripPredictions = ReadonlyMap<TripKey, TripPrediction>;

interface Candidate {
  trip: CandidateTrip;
  assignment: Assignment | undefined;
  stops: StopPrediction[];
}

/** A live waiting time more likely belongs to a trip that is known to be running. */
const UNOBSERVED_TRIP_PENALTY_SEC = MINUTE_SEC;

/** A trip that nothing is known about is more likely late than early. */
const EARLINESS_WEIGHT = 3;

export function hasDeparted({ position, isAtStop }: Assignment, stopPosition: StopPosition): boolean {
  return stopPosition < position || (stopPosition === position && !isAtStop);
}

/** Returns how far `expectedSec` is from what is known about the trip, or Infinity when the two conflict. */
function getErrorSec(
  timetable: Timetable,
  { trip, assignment, stops }: Candidate,
  position: StopPosition,
  expectedSec: number,
): number {
  const delaySec = expectedSec - getScheduledSec(timetable, trip, position);
  const previousStop = stops.at(-1);
  if (!isMatchableDelay(delaySec) || (previousStop && position <= previousStop.position)) return Infinity;
  if (previousStop) {
    return Math.abs(
      delaySec - (previousStop.expectedSec - getScheduledSec(timetable, trip, previousStop.position)),
    );
  }
  if (assignment) return Math.abs(delaySec - getDelaySec(assignment, assignment.observedAtSec));
  return UNOBSERVED_TRIP_PENALTY_SEC + Math.max(delaySec, -delaySec * EARLINESS_WEIGHT);
}

function addToNearestTrip(timetable: Timetable, candidates: Candidate[], waitingTime: WaitingTime): void {
  const { pointId, expectedSec, destination, canBoard } = waitingTime;
  let nearest: { candidate: Candidate; position: StopPosition; errorSec: number } | undefined;
  for (const candidate of candidates) {
    for (const position of candidate.trip.pattern.positionsByPointId.get(pointId) ?? []) {
      const errorSec = getErrorSec(timetable, candidate, position, expectedSec);
      if (errorSec < (nearest?.errorSec ?? Infinity)) nearest = { candidate, position, errorSec };
    }
  }
  nearest?.candidate.stops.push({ position: nearest.position, expectedSec, destination, canBoard });
}

/** Times are whole minutes apart, so consecutive stops often share one. The line's longest pattern orders those. */
function sortInOrderOfTravel(line: Line, waitingTimes: WaitingTime[]): WaitingTime[] {
  const patterns = [...line.patterns.values()].sort((a, b) => a.lastPosition - b.lastPosition);
  const positionsByPointId = new Map(patterns.flatMap((pattern) => [...pattern.positionsByPointId]));
  const getPosition = ({ pointId }: WaitingTime): number => positionsByPointId.get(pointId)?.[0] ?? 0;
  return waitingTimes.toSorted((a, b) => a.expectedSec - b.expectedSec || getPosition(a) - getPosition(b));
}

/** Follows every trip from stop to stop: each waiting time extends the trip whose delay it changes least. */
function matchLine(
  timetable: Timetable,
  line: Line,
  waitingTimes: WaitingTime[],
  assignments: Assignments,
): Candidate[] {
  const sortedTimes = sortInOrderOfTravel(line, waitingTimes);
  const [fromSec, toSec] = [sortedTimes[0].expectedSec, sortedTimes[sortedTimes.length - 1].expectedSec];
  const candidates = findCandidateTrips(timetable, line, fromSec, toSec).map((trip): Candidate => ({
    trip,
    assignment: assignments.get(trip.key),
    stops: [],
  }));
  for (const waitingTime of sortedTimes) addToNearestTrip(timetable, candidates, waitingTime);
  return candidates.filter(({ stops }) => stops.length > 0);
}

export function matchWaitingTimes(
  waitingTimes: WaitingTime[],
  timetable: Timetable,
  assignments: Assignments,
): TripPredictions {
  const candidates = [...groupBy(waitingTimes, ({ lineId }) => lineId)].flatMap(
    ([lineId, lineWaitingTimes]) => {
      const line = getStibNetwork(timetable).lines.get(lineId);
      return line ? matchLine(timetable, line, lineWaitingTimes, assignments) : [];
    },
  );
  return new Map(
    candidates.map(({ trip: { key, tripIndex, serviceDay }, stops }) => [
      key,
      { tripIndex, serviceDay, stops },
    ]),
  );
}
