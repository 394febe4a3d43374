import { findLowerBound } from '../../arrays/binarySearch';
import type { StopIndex, StopPosition } from '../../timetable/indexes';
import type { StopTable } from '../../timetable/stopTable';
import type { StopTimeUpdate, TripUpdate } from '../feedContent';
import type { LiveStopTime } from '../liveTrips/liveTrip';

export interface StopTimeMatch {
  update: StopTimeUpdate;
  /** The stop that `update.stopId` names; absent when it is unknown or the sequence alone decided. */
  stopIndex: StopIndex | undefined;
  /** The index among the trip's stop times; absent when the update names no stop of the trip. */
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

/** Returns the positions at which the trip visits the stop's group. A loop route has several. */
function getVisitPositions(
  stops: StopTable,
  stopTimes: readonly LiveStopTime[],
  stopIndex: StopIndex,
): StopPosition[] {
  const groupIndex = stops.getGroupIndex(stopIndex);
  const positions: StopPosition[] = [];
  stopTimes.forEach((stopTime, position) => {
    if (stops.getGroupIndex(stopTime.stopIndex) === groupIndex) positions.push(position);
  });
  return positions;
}

/** Prefers a visit at or after `startPosition`, and then the exact member stop over another one of its group. */
function selectVisit(
  stopTimes: readonly LiveStopTime[],
  visitPositions: readonly StopPosition[],
  stopIndex: StopIndex,
  startPosition: StopPosition,
): StopPosition | undefined {
  const laterPositions = visitPositions.filter((position) => position >= startPosition);
  const candidates = laterPositions.length > 0 ? laterPositions : visitPositions;
  return candidates.find((position) => stopTimes[position].stopIndex === stopIndex) ?? candidates.at(0);
}

/** Matches by stop sequence, else by stop. */
export function matchStopTimeUpdates(
  stops: StopTable,
  stopTimes: readonly LiveStopTime[],
  tripUpdate: TripUpdate,
): StopTimeMatch[] {
  const isReplacement = tripUpdate.relationship === 'replacement';
  const hasOwnSequences = tripUpdate.hasOwnSequences === true || isReplacement;
  const stopSequences = stopTimes.map(({ stopSequence }) => stopSequence);
  let startPosition = 0;
  return tripUpdate.stopTimeUpdates.map((update) => {
    let position = findPositionBySequence(stopSequences, update.stopSequence);
    const stopId = position === undefined || hasOwnSequences ? update.stopId : undefined;
    const stopIndex = stopId === undefined ? undefined : stops.findIndex(stopId);
    if (stopIndex !== undefined) {
      // A replacement defines the order of its stops, so one that it visits out of order is an unscheduled stop.
      const minPosition = isReplacement ? startPosition : 0;
      const visitPositions = getVisitPositions(stops, stopTimes, stopIndex).filter(
        (visit) => visit >= minPosition,
      );
      if (position === undefined || !visitPositions.includes(position)) {
        position = selectVisit(stopTimes, visitPositions, stopIndex, startPosition);
      }
    } else if (stopId !== undefined) {
      position = undefined;
    }
    if (position !== undefined) startPosition = position + 1;
    return { update, stopIndex, position };
  });
}
