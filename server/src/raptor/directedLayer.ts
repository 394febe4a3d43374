import type { Layer, Visits } from './network';
import { FORWARD, type Direction } from './query';

/**
 * A layer as a search in one direction reads it. Times are `direction × (epoch second − referenceSec)`, so
 * they increase along a search either way. A backward search boards where the rider alights.
 * A rank is the order of a trip within its partition, in those times.
 */
export class DirectedLayer {
  readonly partitionCount: number;
  readonly visits: Visits;
  readonly stopIndexes: Int32Array;
  readonly boardingFlags: Uint8Array;
  readonly alightingFlags: Uint8Array;
  private readonly baseSec: number;
  private readonly boardOffsetsSec: Int32Array;
  private readonly alightOffsetsSec: Int32Array;
  private readonly firstTimesSec: Int32Array;
  private readonly lastTimesSec: Int32Array;

  constructor(
    private readonly layer: Layer,
    readonly direction: Direction,
    referenceSec: number,
    private readonly modeMask: number,
  ) {
    const { trips } = layer;
    const isForward = direction === FORWARD;
    this.partitionCount = layer.partitionPatterns.length;
    this.visits = layer.visits;
    this.stopIndexes = trips.stopIndexes;
    this.boardingFlags = isForward ? trips.boardingFlags : trips.alightingFlags;
    this.alightingFlags = isForward ? trips.alightingFlags : trips.boardingFlags;
    this.baseSec = (trips.baseSec - referenceSec) | 0;
    this.boardOffsetsSec = isForward ? trips.departureOffsetsSec : trips.arrivalOffsetsSec;
    this.alightOffsetsSec = isForward ? trips.arrivalOffsetsSec : trips.departureOffsetsSec;
    this.firstTimesSec = isForward ? layer.firstDeparturesSec : layer.lastArrivalsSec;
    this.lastTimesSec = isForward ? layer.lastArrivalsSec : layer.firstDeparturesSec;
  }

  /** Tests that the partition has a selected mode, and neither ends before `fromSec` nor starts after `toSec`. */
  isUsable(partition: number, fromSec: number, toSec: number): boolean {
    const { trips, partitionPatterns } = this.layer;
    return (
      this.direction * (this.baseSec + this.lastTimesSec[partition]) >= fromSec &&
      this.direction * (this.baseSec + this.firstTimesSec[partition]) <= toSec &&
      (trips.modeMasks[partitionPatterns[partition]] & this.modeMask) !== 0
    );
  }

  /** Returns the pattern stop at position 0. */
  getStopStart(partition: number): number {
    return this.layer.trips.stopStarts[this.layer.partitionPatterns[partition]];
  }

  getStopCount(partition: number): number {
    const { trips, partitionPatterns } = this.layer;
    return trips.stopStarts[partitionPatterns[partition] + 1] - this.getStopStart(partition);
  }

  getTripCount(partition: number): number {
    return this.layer.slotStarts[partition + 1] - this.layer.slotStarts[partition];
  }

  getTrip(partition: number, rank: number): number {
    const { slotStarts, slotTrips } = this.layer;
    return slotTrips[
      this.direction === FORWARD ? slotStarts[partition] + rank : slotStarts[partition + 1] - 1 - rank
    ];
  }

  getAlightSec(trip: number, position: number): number {
    return this.getTimeSec(this.alightOffsetsSec, trip, position);
  }

  /** Returns the lowest rank below `currentRank` that can be boarded at `readySec`, or `currentRank`. */
  findEarlierRank(partition: number, position: number, readySec: number, currentRank: number): number {
    // Most calls end here: the rider is already on the earliest trip.
    if (currentRank === 0 || this.getBoardSec(partition, currentRank - 1, position) < readySec) {
      return currentRank;
    }
    let low = 0;
    let high = currentRank - 1;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.getBoardSec(partition, middle, position) < readySec) low = middle + 1;
      else high = middle;
    }
    while (low < currentRank && this.layer.excludedTripFlags[this.getTrip(partition, low)] === 1) low++;
    return low;
  }

  private getBoardSec(partition: number, rank: number, position: number): number {
    return this.getTimeSec(this.boardOffsetsSec, this.getTrip(partition, rank), position);
  }

  private getTimeSec(offsetsSec: Int32Array, trip: number, position: number): number {
    const { startTimesSec, offsetStarts } = this.layer.trips;
    return this.direction * (this.baseSec + startTimesSec[trip] + offsetsSec[offsetStarts[trip] + position]);
  }
}
