import { groupIndexesByKey } from '../../arrays/groupIndexesByKey';
import type { IndexLists } from '../../arrays/indexLists';
import { Int32List } from '../../arrays/int32List';
import type { FootpathData } from '../../streets/footpaths';
import { ArrivalRules } from '../../timetable/arrivalRules';
import type { StopIndex } from '../../timetable/indexes';
import type { Timetable } from '../../timetable/timetable';
import { FORBIDDEN_TRANSFER_SEC } from '../../timetable/timetableData';
import {
  getMinDurationSec,
  getStationChangeSec,
  getTransferMeters,
  listStopsInReach,
  type WalkData,
} from './transferLength';
import {
  buildVirtualStopData,
  RouterStops,
  type RouterStopIndex,
  type VirtualStopData,
} from './virtualStops';

/** A rule makes a transfer of two stops that have no footpath, up to this distance. */
const MAX_RULE_TRANSFER_METERS = 3000;

/** The permitted changes of vehicle, including those within one member stop. */
export interface TransferData {
  /** RouterStopIndex → those at the other end of its transfers. The other arrays are parallel to its values. */
  stopIndexes: IndexLists;
  distancesMeters: Uint16Array;
  /** Added to the walking time. */
  stationChangeTimesSec: Uint8Array;
  /** The least duration at any walking speed. */
  minDurationsSec: Uint16Array;
}

/** The planner's snapshot section. */
export interface RoutingData {
  virtualStops: VirtualStopData;
  transfersByArrivalStop: TransferData;
  transfersByDepartureStop: TransferData;
}

function findRuleStopsOutOfReach(data: WalkData, from: StopIndex, rules: ArrivalRules): StopIndex[] {
  if (!data.timetable.stops.isServedMember(from)) return [];
  return [...new Set(rules.listDepartureStopIndexes())].filter(
    (to) =>
      data.timetable.stops.isServedMember(to) &&
      !listStopsInReach(data, from).includes(to) &&
      getTransferMeters(data, from, to) <= MAX_RULE_TRANSFER_METERS,
  );
}

function buildTransfersByArrivalStop(data: WalkData, routerStops: RouterStops): TransferData {
  const { timetable } = data;
  const starts = new Int32Array(routerStops.count + 1);
  const stopIndexes = new Int32List();
  const distancesMeters = new Int32List();
  const stationChangeTimesSec = new Int32List();
  const minDurationsSec = new Int32List();

  function addTransfer(from: StopIndex, toIndex: RouterStopIndex, minTransferSec: number | undefined): void {
    if (minTransferSec === undefined || minTransferSec === FORBIDDEN_TRANSFER_SEC) return;
    const to = routerStops.getTripAtStop(toIndex).stopIndex;
    stopIndexes.push(toIndex);
    distancesMeters.push(getTransferMeters(data, from, to));
    stationChangeTimesSec.push(getStationChangeSec(timetable, from, to));
    minDurationsSec.push(getMinDurationSec(timetable, { from, to, minTransferSec }));
  }

  /** Without `defaultMinTransferSec`, a transfer needs a rule. */
  function addTransfers(
    from: StopIndex,
    to: StopIndex,
    rules: ArrivalRules,
    defaultMinTransferSec?: number,
  ): void {
    for (const toIndex of routerStops.getIndexesAt(to)) {
      const minTransferSec = rules.findMinTransferSec(routerStops.getTripAtStop(toIndex));
      addTransfer(from, toIndex, minTransferSec ?? defaultMinTransferSec);
    }
  }

  for (let fromIndex = 0; fromIndex < routerStops.count; fromIndex++) {
    const arrival = routerStops.getTripAtStop(fromIndex);
    const from = arrival.stopIndex;
    if (from < timetable.stops.count && !timetable.stops.isGroup(from)) {
      const rules = new ArrivalRules(timetable, arrival);
      for (const to of listStopsInReach(data, from)) addTransfers(from, to, rules, 0);
      for (const to of findRuleStopsOutOfReach(data, from, rules)) addTransfers(from, to, rules);
    }
    starts[fromIndex + 1] = stopIndexes.length;
  }

  return {
    stopIndexes: { starts, values: stopIndexes.toArray() },
    distancesMeters: new Uint16Array(distancesMeters.toArray()),
    stationChangeTimesSec: new Uint8Array(stationChangeTimesSec.toArray()),
    minDurationsSec: new Uint16Array(minDurationsSec.toArray()),
  };
}

/** Returns the same transfers, keyed by their other end. */
function reverseTransfers(data: TransferData): TransferData {
  const { starts, values } = data.stopIndexes;
  const stopCount = starts.length - 1;
  const keys = new Int32Array(values.length);
  for (let key = 0; key < stopCount; key++) keys.fill(key, starts[key], starts[key + 1]);

  const { starts: reversedStarts, values: order } = groupIndexesByKey(values, stopCount);
  return {
    stopIndexes: { starts: reversedStarts, values: order.map((index) => keys[index]) },
    distancesMeters: data.distancesMeters.map((_, index, array) => array[order[index]]),
    stationChangeTimesSec: data.stationChangeTimesSec.map((_, index, array) => array[order[index]]),
    minDurationsSec: data.minDurationsSec.map((_, index, array) => array[order[index]]),
  };
}

export function buildRoutingData(timetable: Timetable, footpaths: FootpathData): RoutingData {
  const virtualStops = buildVirtualStopData(timetable);
  const transfers = buildTransfersByArrivalStop(
    { timetable, footpaths },
    new RouterStops(timetable, virtualStops),
  );
  return {
    virtualStops,
    transfersByArrivalStop: transfers,
    transfersByDepartureStop: reverseTransfers(transfers),
  };
}
