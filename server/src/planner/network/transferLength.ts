/** The parts of a transfer's duration. */
import { MIN_FEASIBLE_SLACK_SEC, STATION_CHANGE_SEC } from '@transit/core';
import { getIndexList } from '../../arrays/indexLists';
import type { FootpathData } from '../../streets/footpaths';
import { StraightLineNetwork } from '../../streets/walkNetwork';
import type { StopIndex } from '../../timetable/indexes';
import type { Timetable } from '../../timetable/timetable';
import { getWalkSec, type WalkLength } from './walkLength';

const MAX_RAIL_STATION_TRANSFER_SEC = 480;
/** The largest value of the router's `Uint16Array` of durations, which is longer than any search. */
const MAX_TRANSFER_SEC = 0xffff;

export interface WalkData {
  timetable: Timetable;
  footpaths: FootpathData;
}

interface StopPairRule {
  from: StopIndex;
  to: StopIndex;
  minTransferSec: number | undefined;
}

/** Returns `from` and the stops that its footpaths reach. */
export function listStopsInReach({ footpaths }: WalkData, from: StopIndex): StopIndex[] {
  return [from, ...getIndexList(footpaths.toStopIndexes, from)];
}

/** A rule, a platform change or a new timetable can join two stops without a footpath; that walk is estimated. */
export function getTransferMeters(
  { timetable, footpaths }: WalkData,
  from: StopIndex,
  to: StopIndex,
): number {
  const offset = getIndexList(footpaths.toStopIndexes, from).indexOf(to);
  return offset === -1
    ? new StraightLineNetwork(timetable.stops).getDistanceMeters(from, to)
    : footpaths.distancesMeters[footpaths.toStopIndexes.starts[from] + offset];
}

function isSameStation({ stops }: Timetable, from: StopIndex, to: StopIndex): boolean {
  return (
    from === to ||
    (stops.getGroupIndex(from) === stops.getGroupIndex(to) &&
      stops.getOperatorId(from) === stops.getOperatorId(to))
  );
}

function isInsideRailStation(timetable: Timetable, from: StopIndex, to: StopIndex): boolean {
  const hasRailPlatform = [from, to].some((stopIndex) => timetable.stops.isServed(stopIndex, ['rail']));
  return hasRailPlatform && isSameStation(timetable, from, to);
}

export function getStationChangeSec(timetable: Timetable, from: StopIndex, to: StopIndex): number {
  return isSameStation(timetable, from, to) ? 0 : STATION_CHANGE_SEC;
}

/** In a rail station, a change of exactly `min_transfer_time` is an official connection, so it must be feasible. */
export function getMinDurationSec(
  timetable: Timetable,
  { from, to, minTransferSec = 0 }: StopPairRule,
): number {
  if (minTransferSec <= 0) return 0;
  if (!isInsideRailStation(timetable, from, to)) return Math.min(minTransferSec, MAX_TRANSFER_SEC);
  return Math.max(0, Math.min(minTransferSec, MAX_RAIL_STATION_TRANSFER_SEC) - MIN_FEASIBLE_SLACK_SEC);
}

export function getTransferSec(
  distanceMeters: number,
  walkSpeedMps: number,
  stationChangeSec: number,
  minDurationSec: number,
): number {
  return Math.max(getWalkSec(distanceMeters, walkSpeedMps) + stationChangeSec, minDurationSec);
}

export function getTransferLength(data: WalkData, rule: StopPairRule, walkSpeedMps: number): WalkLength {
  const distanceMeters = getTransferMeters(data, rule.from, rule.to);
  const stationChangeSec = getStationChangeSec(data.timetable, rule.from, rule.to);
  const minDurationSec = getMinDurationSec(data.timetable, rule);
  const durationSec = getTransferSec(distanceMeters, walkSpeedMps, stationChangeSec, minDurationSec);
  return { distanceMeters, durationSec };
}
