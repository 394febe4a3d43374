/** Checks the legs of an itinerary against the live trips and the transfer arithmetic. */
import {
  getTransferStatus,
  MIN_FEASIBLE_SLACK_SEC,
  parseIsoTime,
  STATION_CHANGE_SEC,
  type Itinerary,
  type Leg,
  type TransitLeg,
  type WalkLeg,
} from '@transit/core';
import { isServed, type LiveStopTime } from '../../src/realtime/liveTrips/liveTrip';
import { findLiveTrip } from '../../src/realtime/liveTrips/tripLookup';
import type { QueryContext } from '../../src/realtime/queryContext';
import { ArrivalRules } from '../../src/timetable/arrivalRules';
import { FORBIDDEN_TRANSFER_SEC } from '../../src/timetable/timetableData';

const MAX_RULE_TRANSFER_SEC = 480;

/** Returns the names of the conditions that hold. */
export function listViolations(conditions: Record<string, boolean>): string[] {
  return Object.keys(conditions).filter((name) => conditions[name]);
}

export function getLegStopTimes(context: QueryContext, leg: TransitLeg): LiveStopTime[] {
  const stopTimes = findLiveTrip(context, leg.tripId, leg.serviceDate)?.stopTimes ?? [];
  return stopTimes.filter(
    ({ stopSequence }) => stopSequence >= leg.fromStopSequence && stopSequence <= leg.toStopSequence,
  );
}

function findTransitViolations(context: QueryContext, leg: TransitLeg, nextLeg: Leg | undefined): string[] {
  const stopTimes = getLegStopTimes(context, leg);
  if (stopTimes.length < 2) return ['a leg is not in the timetable'];
  const { stops } = context.timetable;
  const [boarding] = stopTimes;
  const alighting = stopTimes[stopTimes.length - 1];
  const inheritedDelaySec = leg.isInSeatTransfer
    ? Math.max(0, parseIsoTime(leg.depart) - boarding.departureSec)
    : 0;
  return listViolations({
    'a leg has other stops than its trip':
      stops.getId(boarding.stopIndex) !== leg.fromStopId || stops.getId(alighting.stopIndex) !== leg.toStopId,
    'a leg has other times than its trip':
      parseIsoTime(leg.depart) !== boarding.departureSec + inheritedDelaySec ||
      parseIsoTime(leg.arrive) !== alighting.arrivalSec + inheritedDelaySec,
    'a leg uses a cancelled trip or a skipped stop': !isServed(boarding) || !isServed(alighting),
    'boarding is not allowed': !boarding.canBoard && !leg.isInSeatTransfer,
    'alighting is not allowed': !alighting.canAlight && !nextLeg?.isInSeatTransfer,
    'a change of vehicle has no walk leg':
      nextLeg !== undefined && nextLeg.mode !== 'walk' && !nextLeg.isInSeatTransfer,
  });
}

function getTripIds({ tripId, routeId }: Leg) {
  return { tripId: tripId ?? undefined, routeId: routeId ?? undefined };
}

function findTransferViolations(
  { timetable }: QueryContext,
  [previousLeg, leg, nextLeg]: [Leg, WalkLeg, Leg],
  walkSpeedMps: number,
): string[] {
  const [fromIndex, toIndex] = [leg.fromStopId, leg.toStopId].flatMap(
    (id) => timetable.stops.findIndex(id ?? '') ?? [],
  );
  const [from, to] = [fromIndex, toIndex].map((stopIndex) => timetable.stops.getStop(stopIndex));
  const isSameStation = from.parentStationId === to.parentStationId && from.operatorId === to.operatorId;
  const rules = new ArrivalRules(timetable, { ...getTripIds(previousLeg), stopIndex: fromIndex });
  const minTransferSec = rules.findMinTransferSec({ ...getTripIds(nextLeg), stopIndex: toIndex }) ?? 0;
  const walkSec = Math.round(leg.walkMeters / walkSpeedMps) + (isSameStation ? 0 : STATION_CHANGE_SEC);
  const isInsideRailStation = isSameStation && [...from.modes, ...to.modes].includes('rail');
  const minWalkSec = isInsideRailStation
    ? Math.min(minTransferSec, MAX_RULE_TRANSFER_SEC) - MIN_FEASIBLE_SLACK_SEC
    : minTransferSec;
  const slackSec = parseIsoTime(nextLeg.depart) - parseIsoTime(leg.depart) - leg.walkSec;
  return listViolations({
    'a transfer is forbidden': minTransferSec === FORBIDDEN_TRANSFER_SEC,
    'a transfer has a wrong walkSec': leg.walkSec !== Math.max(walkSec, minWalkSec),
    'a transfer has a wrong slack or status':
      leg.slackSec !== slackSec || leg.transferStatus !== getTransferStatus(slackSec),
  });
}

function findConnectionViolations(leg: Leg, nextLeg: Leg): string[] {
  return listViolations({
    'a leg starts at another stop than the previous one ends':
      leg.toStopId !== nextLeg.fromStopId && !nextLeg.isInSeatTransfer,
    'a leg starts before the previous one ends':
      parseIsoTime(nextLeg.depart) < parseIsoTime(leg.arrive) && leg.transferStatus !== 'at_risk',
  });
}

export function findLegViolations(
  context: QueryContext,
  { legs }: Itinerary,
  walkSpeedMps: number,
): string[] {
  return legs.flatMap((leg, index) => {
    const nextLeg = legs.at(index + 1);
    const violations = nextLeg ? findConnectionViolations(leg, nextLeg) : [];
    if (leg.mode !== 'walk') return [...violations, ...findTransitViolations(context, leg, nextLeg)];
    return index > 0 && nextLeg
      ? [...violations, ...findTransferViolations(context, [legs[index - 1], leg, nextLeg], walkSpeedMps)]
      : violations;
  });
}
