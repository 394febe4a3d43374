import { getBoundsAround } from '@transit/core';
import { LRUCache } from 'lru-cache';
import { groupBy } from '../../arrays/groupBy';
import type { Transfers } from '../../raptor/network';
import type { TripState } from '../../realtime/liveTrips/tripLookup';
import { MAX_FOOTPATH_METERS } from '../../streets/footpaths';
import type { StopIndex } from '../../timetable/indexes';
import { FORBIDDEN_TRANSFER_SEC } from '../../timetable/timetableData';
import { listLiveOnlyStops } from './liveOnlyStops';
import { getTransferLength, type WalkData } from './transferLength';
import type { RouterTransfers, TransferTable } from './transferTable';
import type { RouterStopIndex, RouterStops } from './virtualStops';

const MAX_CACHED_TABLE_COUNT = 4;

interface ExtraTransfer {
  from: RouterStopIndex;
  to: RouterStopIndex;
  durationSec: number;
}

/** Returns a copy of `transfers`, in which each extra one follows the entries of its `from` stop. */
function appendTransfers(transfers: Transfers, extraTransfers: readonly ExtraTransfer[]): Transfers {
  const extrasByStop = groupBy(extraTransfers, ({ from }) => from);
  const transferCount = transfers.stopIndexes.length + extraTransfers.length;
  const starts = new Int32Array(transfers.starts.length);
  const stopIndexes = new Int32Array(transferCount);
  const durationsSec = new Uint16Array(transferCount);
  let endIndex = 0;
  for (let from = 0; from < starts.length - 1; from++) {
    for (let index = transfers.starts[from]; index < transfers.starts[from + 1]; index++) {
      stopIndexes[endIndex] = transfers.stopIndexes[index];
      durationsSec[endIndex++] = transfers.durationsSec[index];
    }
    for (const { to, durationSec } of extrasByStop.get(from) ?? []) {
      stopIndexes[endIndex] = to;
      durationsSec[endIndex++] = durationSec;
    }
    starts[from + 1] = endIndex;
  }
  return { starts, stopIndexes, durationsSec };
}

/** The router's transfers in a realtime state: the snapshot's, and estimated walks to and from live-only stops. */
export class LiveTransferTable {
  private readonly cache = new LRUCache<string, RouterTransfers, () => RouterTransfers>({
    max: MAX_CACHED_TABLE_COUNT,
    memoMethod: (_key, _staleTransfers, { context: buildTransfers }) => buildTransfers(),
  });

  constructor(
    private readonly data: WalkData,
    private readonly routerStops: RouterStops,
    private readonly scheduledTable: TransferTable,
  ) {}

  getRouterTransfers(realtime: TripState, walkSpeedMps: number): RouterTransfers {
    const liveOnlyIndexes = listLiveOnlyStops({ timetable: this.data.timetable, realtime });
    if (liveOnlyIndexes.length === 0) return this.scheduledTable.getRouterTransfers(walkSpeedMps);
    return this.cache.memo(`${walkSpeedMps} ${liveOnlyIndexes.join()}`, {
      context: () => this.buildTransfers(new Set(liveOnlyIndexes), walkSpeedMps),
    });
  }

  private buildTransfers(liveOnlyIndexes: ReadonlySet<StopIndex>, walkSpeedMps: number): RouterTransfers {
    const extraTransfers = this.listStopPairs(liveOnlyIndexes).flatMap(([from, to]) =>
      this.createTransfers(from, to, walkSpeedMps),
    );
    const reversedTransfers = extraTransfers.map(({ from, to, durationSec }) => ({
      from: to,
      to: from,
      durationSec,
    }));
    const scheduled = this.scheduledTable.getRouterTransfers(walkSpeedMps);
    return {
      transfersByArrivalStop: appendTransfers(scheduled.transfersByArrivalStop, extraTransfers),
      transfersByDepartureStop: appendTransfers(scheduled.transfersByDepartureStop, reversedTransfers),
    };
  }

  /** Returns each live-only stop with itself and each stop in use around it, in both directions. */
  private listStopPairs(liveOnlyIndexes: ReadonlySet<StopIndex>): [from: StopIndex, to: StopIndex][] {
    const { stops } = this.data.timetable;
    const pairs: [StopIndex, StopIndex][] = [];
    for (const stopIndex of liveOnlyIndexes) {
      const bounds = getBoundsAround(stops.getCoordinate(stopIndex), MAX_FOOTPATH_METERS);
      for (const otherIndex of stops.findIndexesInBounds(bounds)) {
        if (stops.isServedMember(otherIndex)) pairs.push([stopIndex, otherIndex], [otherIndex, stopIndex]);
        else if (liveOnlyIndexes.has(otherIndex)) pairs.push([stopIndex, otherIndex]);
      }
    }
    return pairs;
  }

  private createTransfers(from: StopIndex, to: StopIndex, walkSpeedMps: number): ExtraTransfer[] {
    const minTransferSec = this.data.timetable.findMinTransferSec(from, to);
    const { distanceMeters, durationSec } = getTransferLength(
      this.data,
      { from, to, minTransferSec },
      walkSpeedMps,
    );
    if (minTransferSec === FORBIDDEN_TRANSFER_SEC || distanceMeters > MAX_FOOTPATH_METERS) return [];
    return this.routerStops
      .getIndexesAt(from)
      .flatMap((fromIndex) =>
        this.routerStops.getIndexesAt(to).map((toIndex) => ({ from: fromIndex, to: toIndex, durationSec })),
      );
  }
}
