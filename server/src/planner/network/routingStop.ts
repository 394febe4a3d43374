import { isServed, type LiveStopTime } from '../../realtime/liveTrips/liveTrip';
import type { StopIndex } from '../../timetable/indexes';
import type { Timetable } from '../../timetable/timetable';

/**
 * Returns the stop whose footpaths apply to `stopTime`. A platform that no scheduled trip serves has none,
 * so the scheduled platform represents it, or else another member of its stop group.
 */
export function getRoutingStopIndex({ data, stops }: Timetable, stopTime: LiveStopTime): StopIndex {
  const { modeMasks } = data.stops;
  const { stopIndex, scheduledStopIndex } = stopTime;
  if (modeMasks[stopIndex] !== 0) return stopIndex;

  const sameOperatorMembers = stops
    .getMemberIndexes(stops.getGroupIndex(stopIndex))
    .filter((memberIndex) => stops.getOperatorId(memberIndex) === stops.getOperatorId(stopIndex));
  return [scheduledStopIndex, ...sameOperatorMembers].find((index) => modeMasks[index] !== 0) ?? stopIndex;
}

export function canBoardAt(stopTime: LiveStopTime): boolean {
  return stopTime.canBoard && isServed(stopTime);
}

export function canAlightAt(stopTime: LiveStopTime): boolean {
  return stopTime.canAlight && isServed(stopTime);
}
