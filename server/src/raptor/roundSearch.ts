import type { DirectedQuery } from './directedQuery';
import { NO_LABEL, type Labels } from './labels';
import { PartitionQueue } from './partitionQueue';
import { FORWARD, type PathRide } from './query';
import { RideCountBounds } from './rideCountBounds';

const NO_TRIP = -1;

/** Times are those of `DirectedLayer`. */
export interface SearchLimits {
  startSec: number;
  endSec: number;
  maxRideCount: number;
  minSlackSec: number;
  /** A search in the opposite direction, from the target. Only times that connect with its results are kept. */
  oppositeLabels: Labels | undefined;
}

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
  /** The latest useful time. It decreases whenever the target is reached. */
  private endSec = 0;
  private minSlackSec = 0;
  private oppositeLabels: Labels | undefined;

  constructor(readonly query: DirectedQuery) {
    this.bounds = new RideCountBounds(query);
    this.queues = query.layers.map((layer) => new PartitionQueue(layer.partitionCount, layer.direction));
  }

  /** Overwrites `labels`. The results have ascending ride counts and descending times. */
  findTargetArrivals(labels: Labels, limits: SearchLimits): TargetArrival[] {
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
    labels.startRound();
    this.queues.forEach((queue, layerIndex) => {
      this.queuePartitions(labels, readyStart, layerIndex);
      queue.drain((partition, position) => this.scanPartition(labels, layerIndex, partition, position));
    });
  }

  private queuePartitions(labels: Labels, readyStart: number, layerIndex: number): void {
    const { remainingRideCount, endSec } = this;
    const layer = this.query.layers[layerIndex];
    const queue = this.queues[layerIndex];
    const rideCounts = this.bounds.byPartition[layerIndex];
    const { starts, partitions, positions } = layer.visits;
    for (let index = readyStart; index < labels.readyStopCount; index++) {
      const stopIndex = labels.readyStopIndexes[index];
      const visitEnd = starts[stopIndex + 1];
      for (let visit = starts[stopIndex]; visit < visitEnd; visit++) {
        const partition = partitions[visit];
        if (rideCounts[partition] > remainingRideCount + 1) continue;
        if (layer.isUsable(partition, labels.readyTimesSec[stopIndex], endSec)) {
          queue.add(partition, positions[visit]);
        }
      }
    }
  }

  private scanPartition(labels: Labels, layerIndex: number, partition: number, startPosition: number): void {
    const layer = this.query.layers[layerIndex];
    const { direction, stopIndexes, boardingFlags, alightingFlags } = layer;
    const stopStart = layer.getStopStart(partition);
    const endPosition = direction === FORWARD ? layer.getStopCount(partition) : -1;
    const ride: PathRide = { layerIndex, tripIndex: NO_TRIP, boardPosition: 0, alightPosition: 0 };
    let rank = layer.getTripCount(partition);
    let previousLabel = NO_LABEL;

    for (let position = startPosition; position !== endPosition; position += direction) {
      const stopIndex = stopIndexes[stopStart + position];
      if (ride.tripIndex !== NO_TRIP && alightingFlags[stopStart + position] !== 0) {
        const alightSec = layer.getAlightSec(ride.tripIndex, position);
        if (this.isUsefulAlighting(labels, stopIndex, alightSec)) {
          ride.alightPosition = position;
          labels.setAlighting(stopIndex, alightSec, ride, previousLabel);
        }
      }
      if (labels.readyRounds[stopIndex] !== this.round || boardingFlags[stopStart + position] === 0) continue;

      const earlierRank = layer.findEarlierRank(partition, position, labels.readyTimesSec[stopIndex], rank);
      if (earlierRank === rank) continue;
      rank = earlierRank;
      ride.tripIndex = layer.getTrip(partition, rank);
      ride.boardPosition = position;
      previousLabel = labels.readyLabels[stopIndex];
    }
  }

  private isUsefulAlighting(labels: Labels, stopIndex: number, alightSec: number): boolean {
    return (
      alightSec <= this.endSec &&
      this.bounds.byStop[stopIndex] <= this.remainingRideCount &&
      alightSec < labels.alightTimesSec[stopIndex] &&
      (this.oppositeLabels === undefined || alightSec + this.oppositeLabels.readyTimesSec[stopIndex] <= 0)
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
        if (oppositeLabels !== undefined && readySec + oppositeLabels.alightTimesSec[stopIndex] > 0) continue;
        labels.setReady(stopIndex, readySec, this.round + 1, label);
      }
    }
  }
}

/** Negative slack shortens a walk to no less than 1 s, so that the departure still follows the arrival. */
function getTransferSec(durationSec: number, minSlackSec: number): number {
  return Math.max(durationSec + minSlackSec, Math.min(durationSec, 1));
}
