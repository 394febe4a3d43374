import { findLowerBound } from '../../arrays/binarySearch';
import type { StopIndex, StopPosition } from '../../timetable/indexes';
import type { StopTable } from '../../timetable/stopTable';
import type { StopTimeUpdate } from '../feedContent';
import type { LiveStopTime } from '../liveTrips/liveTrip';

export interface StopTimeMatch {
  update: StopTimeUpdate;
  /** The stop that `update.stopId` names, when the timetable has it. */
  stopIndex: StopIndex | undefined;
  /** Absent when the update names no stop of the trip. */
  position: StopPosition | undefined;
}

function findPositionBySequence(
  stopSequences: readonly number[],
  stopSequence?: number,
): StopPosition | undefined {
  if (stopSequence === undefined) return undefined;
  const position = findLowerBound(stopSequences, stopSequence);
  return stopSequences[position] === stopSequence ? position : undefined;
}

/**
 * Prefers a stop at or after `startPosition`, because a loop route visits one stop twice, and the exact member
 * stop over another one of its stop group.
 */
function findPositionByStop(
  stops: StopTable,
  stopTimes: readonly LiveStopTime[],
  stopIndex: StopIndex,
  startPosition: StopPosition,
): StopPosition | undefined {
  const positions: StopPosition[] = [];
  stopTimes.forEach((stopTime, position) => {
    if (stops.getGroupIndex(stopTime.stopIndex) === stops.getGroupIndex(stopIndex)) positions.push(position);
  });
  const laterPositions = positions.filter((position) => position >= startPosition);
  const candidates = laterPositions.length > 0 ? laterPositions : positions;
  return candidates.find((position) => stopTimes[position].stopIndex === stopIndex) ?? candidates.at(0);
}

function namesUnscheduledStop(
  stops: StopTable,
  stopTimes: readonly LiveStopTime[],
  { update, stopIndex, position }: StopTimeMatch,
): boolean {
  if (stopIndex === undefined || update.assignedStopId !== undefined) return false;
  if (position !== undefined && stopTimes[position].stopIndex === stopIndex) return false;
  const hasTime = (update.arrival?.timeSec ?? update.departure?.timeSec) !== undefined;
  return hasTime && findPositionByStop(stops, stopTimes, stopIndex, 0) === undefined;
}

/** Matches by stop sequence, else by stop. `stopTimes` is indexed by StopPosition. */
export function matchStopTimeUpdates(
  stops: StopTable,
  stopTimes: readonly LiveStopTime[],
  updates: readonly StopTimeUpdate[],
): StopTimeMatch[] {
  const stopSequences = stopTimes.map(({ stopSequence }) => stopSequence);
  const matches = updates.map((update): StopTimeMatch => ({
    update,
    stopIndex: update.stopId === undefined ? undefined : stops.findIndex(update.stopId),
    position: findPositionBySequence(stopSequences, update.stopSequence),
  }));

  // A producer that inserts a stop renumbers the following ones, so their sequences name other stops.
  const isRenumbered = matches.some((match) => namesUnscheduledStop(stops, stopTimes, match));
  let startPosition = 0;
  for (const match of matches) {
    if (match.stopIndex !== undefined && (match.position === undefined || isRenumbered)) {
      match.position = findPositionByStop(stops, stopTimes, match.stopIndex, startPosition);
    }
    if (match.position !== undefined) startPosition = match.position + 1;
  }
  return matches;
}
