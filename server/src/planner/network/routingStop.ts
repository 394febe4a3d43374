import { getTripId, isServed, type LiveStopTime, type TripSummary } from '../../realtime/liveTrips/liveTrip';
import type { StopIndex } from '../../timetable/indexes';
import { stripRunSuffix } from '../../timetable/publicId';
import type { Timetable } from '../../timetable/timetable';
import type { TripAtStop } from '../../timetable/tripTransferRuleTable';

/**
 * Returns the stop whose footpaths apply to `stopTime`. A platform that no scheduled trip serves has none,
 * so the scheduled platform represents it, or else another member of its stop group.
 */
export function getRoutingStopIndex({ stops }: Timetable, stopTime: LiveStopTime): StopIndex {
  const { stopIndex, scheduledStopIndex } = stopTime;
  if (stops.isServed(stopIndex)) return stopIndex;

  const sameOperatorMembers = stops
    .getMemberIndexes(stops.getGroupIndex(stopIndex))
    .filter((memberIndex) => stops.getOperatorId(memberIndex) === stops.getOperatorId(stopIndex));
  return [scheduledStopIndex, ...sameOperatorMembers].find((index) => stops.isServed(index)) ?? stopIndex;
}

/** Reads the ids only where a rule can need them. */
export function getTripAtStop(timetable: Timetable, trip: TripSummary, stopIndex: StopIndex): TripAtStop {
  if (!timetable.tripTransferRules.hasRulesAt(stopIndex)) return { stopIndex };
  return {
    stopIndex,
    tripId: stripRunSuffix(getTripId(timetable, trip)),
    routeId: timetable.routes.getRoute(trip.routeIndex).id,
  };
}

export function canBoardAt(stopTime: LiveStopTime): boolean {
  return stopTime.canBoard && isServed(stopTime);
}

export function canAlightAt(stopTime: LiveStopTime): boolean {
  return stopTime.canAlight && isServed(stopTime);
}
