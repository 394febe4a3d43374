import { DirectedLayer } from './directedLayer';
import type { Transfers } from './network';
import { FORWARD, type Direction, type RouterQuery, type StopWalk } from './query';

/** A query as a search in one direction reads it. Times count from the query's `earliestDepartureSec`. */
export interface DirectedQuery {
  layers: DirectedLayer[];
  /** Keyed by the stop at which the search alights. */
  transfers: Transfers;
  /** Keyed by the stop at which the search boards. */
  reverseTransfers: Transfers;
  sourceWalks: readonly StopWalk[];
  targetWalks: readonly StopWalk[];
  startSec: number;
  endSec: number;
  maxRideCount: number;
}

export function createDirectedQuery(query: RouterQuery, direction: Direction): DirectedQuery {
  const { network, earliestDepartureSec } = query;
  const isForward = direction === FORWARD;
  const durationSec = query.latestArrivalSec - earliestDepartureSec;
  return {
    layers: network.layers.map(
      (layer) => new DirectedLayer(layer, direction, earliestDepartureSec, query.modeMask),
    ),
    transfers: isForward ? network.transfersByArrivalStop : network.transfersByDepartureStop,
    reverseTransfers: isForward ? network.transfersByDepartureStop : network.transfersByArrivalStop,
    sourceWalks: isForward ? query.accessWalks : query.egressWalks,
    targetWalks: isForward ? query.egressWalks : query.accessWalks,
    startSec: isForward ? 0 : -durationSec,
    endSec: isForward ? durationSec : 0,
    maxRideCount: query.maxRideCount,
  };
}
