import { MIN_FEASIBLE_SLACK_SEC, STATION_CHANGE_SEC } from '@transit/core';
import type { IndexLists } from '../../arrays/indexLists';
import { Int32List } from '../../arrays/int32List';
import type { FootpathData } from '../../streets/footpaths';
import type { StopIndex } from '../../timetable/indexes';
import type { Timetable } from '../../timetable/timetable';
import { FORBIDDEN_TRANSFER_SEC } from '../../timetable/timetableData';

const MAX_MIN_TRANSFER_SEC = 480;

/** The permitted changes of vehicle, including those within one member stop. */
export interface TransferData {
  /** StopIndex → StopIndexes at the other end of its transfers. The other arrays are parallel to its values. */
  stopIndexes: IndexLists;
  distancesMeters: Uint16Array;
  /** Added to the walking time. */
  stationChangeTimesSec: Uint8Array;
  /** The least duration at any walking speed. */
  minDurationsSec: Uint16Array;
}

/** The planner's snapshot section. */
export interface RoutingData {
  transfersByArrivalStop: TransferData;
  transfersByDepartureStop: TransferData;
}

type MinTransferLookup = (keyStopIndex: StopIndex, otherStopIndex: StopIndex) => number | undefined;

export function getStationChangeSec({ stops }: Timetable, from: StopIndex, to: StopIndex): number {
  const isSameStation =
    from === to ||
    (stops.getGroupIndex(from) === stops.getGroupIndex(to) &&
      stops.getOperatorId(from) === stops.getOperatorId(to));
  return isSameStation ? 0 : STATION_CHANGE_SEC;
}

/** A change of exactly `min_transfer_time` is the operator's official connection, so it must be feasible. */
export function getMinDurationSec(minTransferSec: number): number {
  return Math.max(0, Math.min(minTransferSec, MAX_MIN_TRANSFER_SEC) - MIN_FEASIBLE_SLACK_SEC);
}

function buildTransferData(
  timetable: Timetable,
  footpaths: FootpathData,
  findMinTransferSec: MinTransferLookup,
): TransferData {
  const starts = new Int32Array(timetable.stops.count + 1);
  const stopIndexes = new Int32List();
  const distancesMeters = new Int32List();
  const stationChangeTimesSec = new Int32List();
  const minDurationsSec = new Int32List();

  function addTransfer(keyStopIndex: StopIndex, otherStopIndex: StopIndex, distanceMeters: number): void {
    const minTransferSec = findMinTransferSec(keyStopIndex, otherStopIndex) ?? 0;
    if (minTransferSec === FORBIDDEN_TRANSFER_SEC) return;
    stopIndexes.push(otherStopIndex);
    distancesMeters.push(distanceMeters);
    stationChangeTimesSec.push(getStationChangeSec(timetable, keyStopIndex, otherStopIndex));
    minDurationsSec.push(getMinDurationSec(minTransferSec));
  }

  const { starts: footpathStarts, values: footpathStopIndexes } = footpaths.toStopIndexes;
  for (let stopIndex = 0; stopIndex < timetable.stops.count; stopIndex++) {
    if (!timetable.stops.isGroup(stopIndex)) addTransfer(stopIndex, stopIndex, 0);
    for (let index = footpathStarts[stopIndex]; index < footpathStarts[stopIndex + 1]; index++) {
      addTransfer(stopIndex, footpathStopIndexes[index], footpaths.distancesMeters[index]);
    }
    starts[stopIndex + 1] = stopIndexes.length;
  }

  return {
    stopIndexes: { starts, values: stopIndexes.toArray() },
    distancesMeters: new Uint16Array(distancesMeters.toArray()),
    stationChangeTimesSec: new Uint8Array(stationChangeTimesSec.toArray()),
    minDurationsSec: new Uint16Array(minDurationsSec.toArray()),
  };
}

export function buildRoutingData(timetable: Timetable, footpaths: FootpathData): RoutingData {
  return {
    transfersByArrivalStop: buildTransferData(timetable, footpaths, (from, to) =>
      timetable.findMinTransferSec(from, to),
    ),
    transfersByDepartureStop: buildTransferData(timetable, footpaths, (to, from) =>
      timetable.findMinTransferSec(from, to),
    ),
  };
}
