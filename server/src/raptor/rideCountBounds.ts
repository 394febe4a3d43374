import type { DirectedLayer } from './directedLayer';
import type { DirectedQuery } from './directedQuery';

/**
 * Lower bounds on the rides to the target, from a breadth-first search that ignores connection times.
 * They confine a search's later rounds, which would otherwise cover the whole network.
 */
export class RideCountBounds {
  /** Stop index → the least rides that remain after alighting there. */
  readonly byStop: Uint8Array;
  /** Layer index → partition → the least rides that remain, including one on that partition. */
  readonly byPartition: Uint8Array[];
  /** Stop index → 1 once the transfers that lead to it have been followed. */
  private readonly visitedStopFlags: Uint8Array;

  constructor(private readonly query: DirectedQuery) {
    const stopCount = query.transfers.starts.length - 1;
    // The earlier rounds are small without bounds, while each further level costs more here.
    const maxLevel = Math.floor((query.maxRideCount - 1) / 2);
    this.byStop = new Uint8Array(stopCount).fill(maxLevel + 1);
    this.byPartition = query.layers.map((layer) => new Uint8Array(layer.partitionCount).fill(maxLevel + 2));
    this.visitedStopFlags = new Uint8Array(stopCount);

    let stopIndexes = query.targetWalks.map(({ stopIndex }) => stopIndex);
    for (const stopIndex of stopIndexes) this.byStop[stopIndex] = 0;
    for (let rideCount = 1; rideCount <= maxLevel; rideCount++) {
      stopIndexes = this.markStops(this.markPartitions(stopIndexes, rideCount), rideCount);
    }
    this.markPartitions(stopIndexes, maxLevel + 1);
  }

  /** Returns, by layer index, the unmarked partitions that call at `stopIndexes`. */
  private markPartitions(stopIndexes: readonly number[], rideCount: number): number[][] {
    const { layers, startSec, endSec } = this.query;
    return layers.map((layer, layerIndex) => {
      const { starts, partitions } = layer.visits;
      const rideCounts = this.byPartition[layerIndex];
      const markedPartitions: number[] = [];
      for (const stopIndex of stopIndexes) {
        for (let visit = starts[stopIndex]; visit < starts[stopIndex + 1]; visit++) {
          const partition = partitions[visit];
          if (rideCounts[partition] <= rideCount || !layer.isUsable(partition, startSec, endSec)) continue;
          rideCounts[partition] = rideCount;
          markedPartitions.push(partition);
        }
      }
      return markedPartitions;
    });
  }

  /** Returns the unmarked stops that have a transfer to one of the partitions. */
  private markStops(partitionsByLayer: readonly number[][], rideCount: number): number[] {
    const markedStopIndexes: number[] = [];
    this.query.layers.forEach((layer, layerIndex) => {
      for (const partition of partitionsByLayer[layerIndex]) {
        this.markFeederStops(layer, partition, rideCount, markedStopIndexes);
      }
    });
    return markedStopIndexes;
  }

  private markFeederStops(
    layer: DirectedLayer,
    partition: number,
    rideCount: number,
    markedStopIndexes: number[],
  ): void {
    const { byStop, visitedStopFlags } = this;
    const { starts, stopIndexes } = this.query.reverseTransfers;
    const stopStart = layer.getStopStart(partition);
    const stopEnd = stopStart + layer.getStopCount(partition);
    for (let patternStop = stopStart; patternStop < stopEnd; patternStop++) {
      const boardStopIndex = layer.stopIndexes[patternStop];
      if (visitedStopFlags[boardStopIndex] === 1 || layer.boardingFlags[patternStop] === 0) continue;
      visitedStopFlags[boardStopIndex] = 1;
      const transferEnd = starts[boardStopIndex + 1];
      for (let transfer = starts[boardStopIndex]; transfer < transferEnd; transfer++) {
        if (byStop[stopIndexes[transfer]] <= rideCount) continue;
        byStop[stopIndexes[transfer]] = rideCount;
        markedStopIndexes.push(stopIndexes[transfer]);
      }
    }
  }
}
