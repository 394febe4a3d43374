import { LRUCache } from 'lru-cache';
import type { Network, Transfers } from '../../raptor/network';
import type { RoutingData, TransferData } from './routingData';
import { getTransferSec } from './transferLength';

const MAX_CACHED_WALK_SPEED_COUNT = 4;

export type RouterTransfers = Omit<Network, 'layers'>;

function buildTransfers(data: TransferData, walkSpeedMps: number): Transfers {
  const { distancesMeters, stationChangeTimesSec, minDurationsSec } = data;
  const durationsSec = distancesMeters.map((distanceMeters, index) =>
    getTransferSec(distanceMeters, walkSpeedMps, stationChangeTimesSec[index], minDurationsSec[index]),
  );
  return { starts: data.stopIndexes.starts, stopIndexes: data.stopIndexes.values, durationsSec };
}

/** The router's transfers at a rider's walking speed. */
export class TransferTable {
  private readonly transfersByWalkSpeed = new LRUCache<number, RouterTransfers>({
    max: MAX_CACHED_WALK_SPEED_COUNT,
    memoMethod: (walkSpeedMps) => ({
      transfersByArrivalStop: buildTransfers(this.routing.transfersByArrivalStop, walkSpeedMps),
      transfersByDepartureStop: buildTransfers(this.routing.transfersByDepartureStop, walkSpeedMps),
    }),
  });

  constructor(private readonly routing: RoutingData) {}

  getRouterTransfers(walkSpeedMps: number): RouterTransfers {
    return this.transfersByWalkSpeed.memo(walkSpeedMps);
  }
}
