import { LRUCache } from 'lru-cache';
import { getIndexList } from '../../arrays/indexLists';
import type { Network, Transfers } from '../../raptor/network';
import { StraightLineNetwork } from '../../streets/walkNetwork';
import type { StopIndex } from '../../timetable/indexes';
import type { Timetable } from '../../timetable/timetable';
import { getStationChangeSec, type RoutingData, type TransferData } from './routingData';
import { getWalkSec, type WalkLength } from './walkLength';

const MAX_CACHED_WALK_SPEED_COUNT = 4;

type RouterTransfers = Omit<Network, 'layers'>;

function buildTransfers(data: TransferData, walkSpeedMps: number): Transfers {
  const { distancesMeters, stationChangeTimesSec, minDurationsSec } = data;
  const durationsSec = new Uint16Array(distancesMeters.length);
  for (let index = 0; index < durationsSec.length; index++) {
    const durationSec = getWalkSec(distancesMeters[index], walkSpeedMps) + stationChangeTimesSec[index];
    durationsSec[index] = Math.max(durationSec, minDurationsSec[index]);
  }
  return { starts: data.stopIndexes.starts, stopIndexes: data.stopIndexes.values, durationsSec };
}

/** The durations of transfers at a rider's walking speed. */
export class TransferTable {
  private readonly transfersByWalkSpeed = new LRUCache<number, RouterTransfers>({
    max: MAX_CACHED_WALK_SPEED_COUNT,
    memoMethod: (walkSpeedMps) => ({
      transfersByArrivalStop: buildTransfers(this.routing.transfersByArrivalStop, walkSpeedMps),
      transfersByDepartureStop: buildTransfers(this.routing.transfersByDepartureStop, walkSpeedMps),
    }),
  });

  constructor(
    private readonly timetable: Timetable,
    private readonly routing: RoutingData,
  ) {}

  getRouterTransfers(walkSpeedMps: number): RouterTransfers {
    return this.transfersByWalkSpeed.memo(walkSpeedMps);
  }

  /** Returns the stops at which a rider who alights at `from` may board. */
  getDepartureStopIndexes(from: StopIndex): Int32Array {
    return getIndexList(this.routing.transfersByArrivalStop.stopIndexes, from);
  }

  /** A platform change or a new timetable can leave a planned transfer without a footpath; that is estimated. */
  getWalkLength(from: StopIndex, to: StopIndex, walkSpeedMps: number): WalkLength {
    const { starts, durationsSec } = this.getRouterTransfers(walkSpeedMps).transfersByArrivalStop;
    const offset = this.getDepartureStopIndexes(from).indexOf(to);
    if (offset === -1) return this.estimateWalkLength(from, to, walkSpeedMps);
    return {
      distanceMeters: this.routing.transfersByArrivalStop.distancesMeters[starts[from] + offset],
      durationSec: durationsSec[starts[from] + offset],
    };
  }

  private estimateWalkLength(from: StopIndex, to: StopIndex, walkSpeedMps: number): WalkLength {
    const distanceMeters = new StraightLineNetwork(this.timetable.stops).getDistanceMeters(from, to);
    const stationChangeSec = getStationChangeSec(this.timetable, from, to);
    return { distanceMeters, durationSec: getWalkSec(distanceMeters, walkSpeedMps) + stationChangeSec };
  }
}
