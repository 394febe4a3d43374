/** The parts of a transfer's duration. */
import { MIN_FEASIBLE_SLACK_SEC, STATION_CHANGE_SEC } from '@transit/core';
import { getIndexList } from '../../arrays/indexLists';
import type { FootpathData } from '../../streets/footpaths';
import { StraightLineNetwork } from '../../streets/walkNetwork';
import type { StopIndex } from '../../timetable/indexes';
import type { Timetable } from '../../timetable/timetable';
import { getWalkSec, type WalkLength } from './walkLength';

const MAX_MIN_TRANSFER_SEC = 480;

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

export function getStationChangeSec({ stops }: Timetable, from: StopIndex, to: StopIndex): number {
  const isSameStation =
    from === to ||
    (stops.getGroupIndex(from) === stops.getGroupIndex(to) &&
      stops.getOperatorId(from) === stops.getOperatorId(to));
  return isSameStation ? 0 : STATION_CHANGE_SEC;
}

/** A change of exactly `min_transfer_time` is the operator's official connection, so it must be feasible. */
export function getMinDurationSec(minTransferSec = 0): number {
  return Math.max(0, Math.min(minTransferSec, MAX_MIN_TRANSFER_SEC) - MIN_FEASIBLE_SLACK_SEC);
}

export function getTransferSec(
  distanceMeters: number,
  walkSpeedMps: number,
  stationChangeSec: number,
  minDurationSec: number,
): number {
  return Math.max(getWalkSec(distanceMeters, walkSpeedMps) + stationChangeSec, minDurationSec);
}

export function getTransferLength(
  data: WalkData,
  { from, to, minTransferSec }: StopPairRule,
  walkSpeedMps: number,
): WalkLength {
  const distanceMeters = getTransferMeters(data, from, to);
  const stationChangeSec = getStationChangeSec(data.timetable, from, to);
  const durationSec = getTransferSec(
    distanceMeters,
    walkSpeedMps,
    stationChangeSec,
    getMinDurationSec(minTransferSec),
  );
  return { distanceMeters, durationSec };
}
