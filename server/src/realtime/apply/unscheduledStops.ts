/** Stops that the timetable does not have for a trip: those of a diversion and those of an added trip. */
import { DAY_SEC } from '@transit/core';
import type { StopIndex } from '../../timetable/indexes';
import type { StopTable } from '../../timetable/stopTable';
import type { StopTimeEvent, StopTimeUpdate } from '../feedContent';
import { isServed, type LiveStopTime } from '../liveTrips/liveTrip';
import { findPlausibleDelaySec } from './delays';
import type { StopTimeMatch } from './matchStopTimeUpdates';

const MAX_DISTANCE_FROM_TRIP_TIME_SEC = 2 * DAY_SEC;
const STATUSES_BY_RELATIONSHIP = { scheduled: 'live', skipped: 'skipped', noData: 'scheduled' } as const;

/** `tripTimeSec` is any time on the trip's service date. */
export function isPlausibleTime(timeSec: number, tripTimeSec: number): boolean {
  return Math.abs(timeSec - tripTimeSec) <= MAX_DISTANCE_FROM_TRIP_TIME_SEC;
}

function findTimedEvent(
  event: StopTimeEvent | undefined,
  tripTimeSec: number,
): { timeSec: number; delaySec: number } | undefined {
  if (event?.timeSec === undefined || !isPlausibleTime(event.timeSec, tripTimeSec)) return undefined;
  return { timeSec: event.timeSec, delaySec: findPlausibleDelaySec(event.delaySec) ?? 0 };
}

/** A stop time needs a member stop. For a station, that member's platform code is not shown. */
function findMemberIndex(stops: StopTable, stopIndex: StopIndex): StopIndex | undefined {
  const memberIndexes = stops
    .getMemberIndexes(stopIndex)
    .filter((memberIndex) => stops.getOperatorId(memberIndex) === stops.getOperatorId(stopIndex));
  return (
    memberIndexes.find((memberIndex) => stops.getPlatformCode(memberIndex) === null) ?? memberIndexes.at(0)
  );
}

/** Returns nothing unless `update` names a known stop and a plausible absolute time. */
export function createUnscheduledStopTime(
  stops: StopTable,
  update: StopTimeUpdate,
  tripTimeSec: number,
): Omit<LiveStopTime, 'stopSequence'> | undefined {
  const stopId = update.assignedStopId ?? update.stopId;
  const namedStopIndex = stopId === undefined ? undefined : stops.findIndex(stopId);
  if (namedStopIndex === undefined) return undefined;
  const stopIndex = findMemberIndex(stops, namedStopIndex);
  const departure =
    findTimedEvent(update.departure, tripTimeSec) ?? findTimedEvent(update.arrival, tripTimeSec);
  if (stopIndex === undefined || !departure) return undefined;

  const arrival = findTimedEvent(update.arrival, tripTimeSec) ?? departure;
  const status = STATUSES_BY_RELATIONSHIP[update.relationship];
  return {
    stopIndex,
    scheduledStopIndex: stopIndex,
    position: null,
    canBoard: update.canBoard ?? true,
    canAlight: update.canAlight ?? true,
    status,
    scheduledArrivalSec: arrival.timeSec - arrival.delaySec,
    scheduledDepartureSec: departure.timeSec - departure.delaySec,
    arrivalDelaySec: status === 'live' ? arrival.delaySec : null,
    departureDelaySec: status === 'live' ? departure.delaySec : null,
    arrivalSec: arrival.timeSec,
    departureSec: departure.timeSec,
    unlistedPlatformCode: update.platformCode ?? (stopIndex === namedStopIndex ? null : ''),
    liveHeadsign: update.headsign ?? null,
  };
}

/** Scheduled stops keep their sequences, because a followed ride refers to them. */
function getSequenceBetween(previous: LiveStopTime | undefined, next: LiveStopTime | undefined): number {
  const lower = previous?.stopSequence ?? Math.ceil(next?.stopSequence ?? 0) - 1;
  const upper = Math.min(next?.stopSequence ?? Infinity, Math.floor(lower) + 1);
  return (lower + upper) / 2;
}

/**
 * Inserts each unscheduled stop after the stop that the feed lists before it. A feed can list only some stops, so
 * the stop's time orders it among the following ones.
 */
export function insertUnscheduledStops(
  stops: StopTable,
  scheduledStopTimes: readonly LiveStopTime[],
  matches: readonly StopTimeMatch[],
): LiveStopTime[] {
  const stopTimes = [...scheduledStopTimes];
  let listedStopTime: LiveStopTime | undefined;
  for (const { update, position } of matches) {
    if (position !== undefined) {
      listedStopTime = scheduledStopTimes[position];
      continue;
    }
    const unscheduled = createUnscheduledStopTime(stops, update, scheduledStopTimes[0].scheduledDepartureSec);
    if (!unscheduled) continue;
    const previousIndex = stopTimes.findLastIndex(
      (stopTime) =>
        stopTime === listedStopTime || (isServed(stopTime) && stopTime.departureSec < unscheduled.arrivalSec),
    );
    const stopSequence = getSequenceBetween(stopTimes[previousIndex], stopTimes[previousIndex + 1]);
    listedStopTime = { ...unscheduled, stopSequence };
    stopTimes.splice(previousIndex + 1, 0, listedStopTime);
  }
  return stopTimes;
}
