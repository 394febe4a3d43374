import type { DirectedLayer } from './directedLayer';
import type { DirectedQuery } from './directedQuery';

const UNKNOWN_RIDE_COUNT = 255;
const NO_USEFUL_PROGRESS = -(2 ** 15);

/**
 * Lower bounds on the rides to the target, from a breadth-first search that ignores connection times.
 * They confine a search's last rounds, which would otherwise cover the whole network.
 * Level `n` holds the stops from which `n` rides can reach the target.
 */
export class RideCountBounds {
  /** Stop index → the least rides that remain after alighting there, or `UNKNOWN_RIDE_COUNT`. */
  readonly rideCounts: Uint8Array;
  /** Level → layer index → partition → its progress at the last stop of that level or a lower one. */
  private readonly lastProgressByLevel: Int16Array[][] = [];
  /** Stop index → 1 once the transfers that lead to it have been followed. */
  private readonly visitedStopFlags: Uint8Array;
  private lastLevelStopCount = 0;

  constructor(private readonly query: DirectedQuery) {
    const stopCount = query.transfers.starts.length - 1;
    this.rideCounts = new Uint8Array(stopCount).fill(UNKNOWN_RIDE_COUNT);
    this.visitedStopFlags = new Uint8Array(stopCount);

    const stopIndexes = query.targetWalks.map(({ stopIndex }) => stopIndex);
    for (const stopIndex of stopIndexes) this.rideCounts[stopIndex] = 0;
    this.addLevel(stopIndexes);
  }

  /** Adds levels for as long as the last is smaller than the round to come, as in a bidirectional search. */
  extendForRound(remainingRideCount: number, readyStopCount: number): void {
    while (
      this.lastProgressByLevel.length <= remainingRideCount &&
      this.lastLevelStopCount < readyStopCount
    ) {
      const level = this.lastProgressByLevel.length;
      const stopIndexes: number[] = [];
      this.query.layers.forEach((layer, layerIndex) => {
        const lastProgress = this.lastProgressByLevel[level - 1][layerIndex];
        this.markFeederStops(this.visitBoardingStops(layer, lastProgress), level, stopIndexes);
      });
      this.addLevel(stopIndexes);
    }
  }

  /** Returns the highest value in `rideCounts` that `remainingRideCount` does not rule out. */
  getMaxRideCount(remainingRideCount: number): number {
    return remainingRideCount < this.lastProgressByLevel.length ? remainingRideCount : UNKNOWN_RIDE_COUNT;
  }

  /** Returns, for each partition, the progress after which alighting is useless; undefined beyond the last level. */
  findLastProgress(remainingRideCount: number, layerIndex: number): Int16Array | undefined {
    return this.lastProgressByLevel.at(remainingRideCount)?.[layerIndex];
  }

  private addLevel(stopIndexes: readonly number[]): void {
    const previousLevel = this.lastProgressByLevel.at(-1);
    const level = this.query.layers.map((layer, layerIndex) => {
      const lastProgress =
        previousLevel?.[layerIndex].slice() ?? new Int16Array(layer.partitionCount).fill(NO_USEFUL_PROGRESS);
      raiseLastProgress(layer, stopIndexes, lastProgress);
      return lastProgress;
    });
    this.lastProgressByLevel.push(level);
    this.lastLevelStopCount = stopIndexes.length;
  }

  /** Returns the unvisited stops that a partition serves before its `lastProgress`. */
  private visitBoardingStops(layer: DirectedLayer, lastProgress: Int16Array): number[] {
    const { visitedStopFlags, query } = this;
    const stopIndexes: number[] = [];
    for (let partition = 0; partition < lastProgress.length; partition++) {
      if (
        lastProgress[partition] === NO_USEFUL_PROGRESS ||
        !layer.isUsable(partition, query.startSec, query.endSec)
      )
        continue;
      const stopStart = layer.getStopStart(partition);
      for (let progress = layer.getFirstProgress(partition); progress < lastProgress[partition]; progress++) {
        const patternStop = stopStart + layer.applyDirection(progress);
        const stopIndex = layer.stopIndexes[patternStop];
        if (visitedStopFlags[stopIndex] === 1 || layer.boardingFlags[patternStop] === 0) continue;
        visitedStopFlags[stopIndex] = 1;
        stopIndexes.push(stopIndex);
      }
    }
    return stopIndexes;
  }

  /** Gives `level` to the stops without one that have a transfer to a boarding stop, and appends them. */
  private markFeederStops(
    boardingStopIndexes: readonly number[],
    level: number,
    markedStopIndexes: number[],
  ): void {
    const { rideCounts } = this;
    const { starts, stopIndexes } = this.query.reverseTransfers;
    for (const boardingStopIndex of boardingStopIndexes) {
      const transferEnd = starts[boardingStopIndex + 1];
      for (let transfer = starts[boardingStopIndex]; transfer < transferEnd; transfer++) {
        const stopIndex = stopIndexes[transfer];
        if (rideCounts[stopIndex] !== UNKNOWN_RIDE_COUNT) continue;
        rideCounts[stopIndex] = level;
        markedStopIndexes.push(stopIndex);
      }
    }
  }
}

function raiseLastProgress(
  layer: DirectedLayer,
  stopIndexes: readonly number[],
  lastProgress: Int16Array,
): void {
  const { starts, partitions, positions } = layer.visits;
  for (const stopIndex of stopIndexes) {
    const visitEnd = starts[stopIndex + 1];
    for (let visit = starts[stopIndex]; visit < visitEnd; visit++) {
      const progress = layer.applyDirection(positions[visit]);
      if (progress > lastProgress[partitions[visit]]) lastProgress[partitions[visit]] = progress;
    }
  }
}
