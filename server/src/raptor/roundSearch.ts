import type { DirectedQuery } from './directedQuery';
import { NO_LABEL, type Labels } from './labels';
import { PartitionQueue } from './partitionQueue';
import type { PathRide } from './query';
import { RideCountBounds } from './rideCountBounds';
import type { SearchLimits } from './searchLimits';

const NO_TRIP = -1;

/** A time at the target that no path with as few rides reaches sooner. */
export interface TargetArrival {
  rideCount: number;
  endSec: number;
  label: number;
}

/** RAPTOR (Delling, Pajor and Werneck, 2012): round `n` finds the best times with `n` rides. */
export class RoundSearch {
  private readonly bounds: RideCountBounds;
  private readonly queues: PartitionQueue[];
  private round = 0;
  private remainingRideCount = 0;
  private startSec = 0;
  /** The latest useful time. It decreases whenever the target is reached. */
  endSec = 0;
  private minSlackSec = 0;
  private oppositeLabels: Labels | undefined;

  constructor(readonly query: DirectedQuery) {
    this.bounds = new RideCountBounds(query);
    this.queues = query.layers.map((layer) => new PartitionQueue(layer.partitionCount));
  }

  /** Overwrites `labels`. The results have ascending ride counts and descending times. */
  findTargetArrivals(labels: Labels, limits: SearchLimits): TargetArrival[] {
    this.startSec = limits.startSec;
    this.endSec = limits.endSec;
    this.minSlackSec = limits.minSlackSec;
    this.oppositeLabels = limits.oppositeLabels;
    labels.clear();
    this.walkFromSource(labels, limits.startSec);

    const targetArrivals: TargetArrival[] = [];
    let readyStart = 0;
    for (this.round = 1; readyStart < labels.readyStopCount; this.round++) {
      this.remainingRideCount = limits.maxRideCount - this.round;
      this.rideFromReadyStops(labels, readyStart);
      const targetArrival = this.walkToTarget(labels);
      if (targetArrival) targetArrivals.push(targetArrival);
      readyStart = labels.readyStopCount;
      if (this.remainingRideCount > 0) this.relaxTransfers(labels);
    }
    return targetArrivals;
  }

  private walkFromSource(labels: Labels, startSec: number): void {
    for (const { stopIndex, durationSec, penaltySec } of this.query.sourceWalks) {
      const readySec = Math.max(startSec + penaltySec, this.query.startSec) + durationSec;
      labels.setReady(stopIndex, readySec, 1, NO_LABEL);
    }
  }

  private rideFromReadyStops(labels: Labels, readyStart: number): void {
    this.bounds.extendForRound(this.remainingRideCount, labels.readyStopCount - readyStart);
    labels.startRound();
    this.query.layers.forEach((layer, layerIndex) => {
      if (!layer.isRunningBetween(this.startSec, this.endSec)) return;
      const lastProgress = this.bounds.findLastProgress(this.remainingRideCount, layerIndex);
      this.queuePartitions(labels, readyStart, layerIndex, lastProgress);
      this.queues[layerIndex].drainPartitions((partition, startProgress) => {
        const endProgress = lastProgress?.[partition] ?? layer.getLastProgress(partition);
        this.scanPartition(labels, layerIndex, partition, startProgress, endProgress);
      });
    });
  }

  private queuePartitions(
    labels: Labels,
    readyStart: number,
    layerIndex: number,
    lastProgress: Int16Array | undefined,
  ): void {
    const { readyStopIndexes, readyStopCount, readyTimesSec } = labels;
    const layer = this.query.layers[layerIndex];
    const queue = this.queues[layerIndex];
    const { starts, partitions, positions } = layer.visits;
    for (let index = readyStart; index < readyStopCount; index++) {
      const stopIndex = readyStopIndexes[index];
      const visitEnd = starts[stopIndex + 1];
      for (let visit = starts[stopIndex]; visit < visitEnd; visit++) {
        const partition = partitions[visit];
        const progress = layer.applyDirection(positions[visit]);
        if (lastProgress !== undefined && progress >= lastProgress[partition]) continue;
        if (queue.has(partition) || layer.isUsable(partition, readyTimesSec[stopIndex], this.endSec)) {
          queue.add(partition, progress);
        }
      }
    }
  }

  private scanPartition(
    labels: Labels,
    layerIndex: number,
    partition: number,
    startProgress: number,
    endProgress: number,
  ): void {
    const layer = this.query.layers[layerIndex];
    const { stopIndexes, boardingFlags, alightingFlags } = layer;
    const { readyRounds, readyTimesSec } = labels;
    const { rideCounts } = this.bounds;
    const maxRideCount = this.bounds.getMaxRideCount(this.remainingRideCount);
    const stopStart = layer.getStopStart(partition);
    const firstSlot = layer.getFirstSlot(partition);
    const ride: PathRide = { layerIndex, tripIndex: NO_TRIP, boardPosition: 0, alightPosition: 0 };
    let rank = layer.getTripCount(partition);
    let previousLabel = NO_LABEL;

    for (let progress = startProgress; progress <= endProgress; progress++) {
      const position = layer.applyDirection(progress);
      const stopIndex = stopIndexes[stopStart + position];
      const canAlight = ride.tripIndex !== NO_TRIP && alightingFlags[stopStart + position] !== 0;
      if (canAlight && rideCounts[stopIndex] <= maxRideCount) {
        const alightSec = layer.getAlightSec(ride.tripIndex, position);
        ride.alightPosition = position;
        if (this.isUsefulAlighting(labels, stopIndex, alightSec)) {
          labels.setAlighting(stopIndex, alightSec, ride, previousLabel);
        }
      }
      if (readyRounds[stopIndex] !== this.round || boardingFlags[stopStart + position] === 0) continue;

      const earlierRank = layer.findEarlierRank(firstSlot, position, readyTimesSec[stopIndex], rank);
      if (earlierRank === rank) continue;
      rank = earlierRank;
      ride.tripIndex = layer.getTrip(firstSlot, rank);
      ride.boardPosition = position;
      previousLabel = labels.readyLabels[stopIndex];
    }
  }

  private isUsefulAlighting(labels: Labels, stopIndex: number, alightSec: number): boolean {
    return (
      alightSec <= this.endSec &&
      alightSec < labels.alightTimesSec[stopIndex] &&
      (this.oppositeLabels === undefined || alightSec + this.oppositeLabels.getMinReadySec(stopIndex) <= 0)
    );
  }

  private walkToTarget(labels: Labels): TargetArrival | undefined {
    let targetArrival: TargetArrival | undefined;
    for (const { stopIndex, durationSec, penaltySec } of this.query.targetWalks) {
      const arrivalSec = labels.alightTimesSec[stopIndex] + durationSec;
      const endSec = arrivalSec + penaltySec;
      if (endSec > this.endSec || arrivalSec > this.query.endSec) continue;
      targetArrival = { rideCount: this.round, endSec, label: labels.getAlightLabel(stopIndex) };
      this.endSec = endSec - 1;
    }
    return targetArrival;
  }

  private relaxTransfers(labels: Labels): void {
    const { endSec, minSlackSec, oppositeLabels } = this;
    const { starts, stopIndexes, durationsSec } = this.query.transfers;
    const { readyTimesSec } = labels;
    for (let label = labels.roundStartLabel; label < labels.labelCount; label++) {
      const fromStopIndex = labels.stopIndexes[label];
      const alightSec = labels.alightTimesSec[fromStopIndex];
      if (alightSec > endSec) continue;
      const transferEnd = starts[fromStopIndex + 1];
      for (let transfer = starts[fromStopIndex]; transfer < transferEnd; transfer++) {
        const stopIndex = stopIndexes[transfer];
        const readySec = alightSec + getTransferSec(durationsSec[transfer], minSlackSec);
        if (readySec >= readyTimesSec[stopIndex] || readySec > endSec) continue;
        if (oppositeLabels !== undefined && readySec + oppositeLabels.getMinAlightSec(stopIndex) > 0)
          continue;
        labels.setReady(stopIndex, readySec, this.round + 1, label);
      }
    }
  }
}

/** Negative slack shortens a walk to no less than 1 s, so that the departure still follows the arrival. */
function getTransferSec(durationSec: number, minSlackSec: number): number {
  return Math.max(durationSec + minSlackSec, Math.min(durationSec, 1));
}
