import type { Layer, Visits } from './network';
import { FORWARD, type Direction } from './query';

/**
 * A layer as a search in one direction reads it. A backward search boards where the rider alights.
 * Three values increase along a search in either direction:
 * a time, which is `direction × (epoch second − referenceSec)`; progress, which is `direction × position`;
 * and a rank, which is the order of a trip within its partition by such times.
 */
export class DirectedLayer {
  readonly partitionCount: number;
  readonly visits: Visits;
  readonly stopIndexes: Int32Array;
  readonly boardingFlags: Uint8Array;
  readonly alightingFlags: Uint8Array;
  private readonly baseSec: number;
  private readonly startSec: number;
  private readonly endSec: number;
  private readonly slotTrips: Int32Array;
  private readonly startTimesSec: Int32Array;
  private readonly offsetStarts: Int32Array;
  private readonly boardOffsetsSec: Int32Array;
  private readonly alightOffsetsSec: Int32Array;
  private readonly firstTimesSec: Int32Array;
  private readonly lastTimesSec: Int32Array;

  constructor(
    private readonly layer: Layer,
    private readonly direction: Direction,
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
    this.baseSec = trips.baseSec - referenceSec;
    this.startSec = direction * ((isForward ? layer.startSec : layer.endSec) - referenceSec);
    this.endSec = direction * ((isForward ? layer.endSec : layer.startSec) - referenceSec);
    this.slotTrips = layer.slotTrips;
    this.startTimesSec = trips.startTimesSec;
    this.offsetStarts = trips.offsetStarts;
    this.boardOffsetsSec = isForward ? trips.departureOffsetsSec : trips.arrivalOffsetsSec;
    this.alightOffsetsSec = isForward ? trips.arrivalOffsetsSec : trips.departureOffsetsSec;
    this.firstTimesSec = isForward ? layer.firstDeparturesSec : layer.lastArrivalsSec;
    this.lastTimesSec = isForward ? layer.lastArrivalsSec : layer.firstDeparturesSec;
  }

  /** Converts a position to progress and back. `*` could give −0, which makes V8 use floating point. */
  applyDirection(value: number): number {
    return Math.imul(this.direction, value);
  }

  isRunningBetween(fromSec: number, toSec: number): boolean {
    return this.endSec >= fromSec && this.startSec <= toSec;
  }

  /** Tests that the partition has a selected mode, and neither ends before `fromSec` nor starts after `toSec`. */
  isUsable(partition: number, fromSec: number, toSec: number): boolean {
    const { trips, partitionPatterns } = this.layer;
    return (
      this.applyDirection(this.baseSec + this.lastTimesSec[partition]) >= fromSec &&
      this.applyDirection(this.baseSec + this.firstTimesSec[partition]) <= toSec &&
      (trips.modeMasks[partitionPatterns[partition]] & this.modeMask) !== 0
    );
  }

  /** Returns the pattern stop at position 0. */
  getStopStart(partition: number): number {
    return this.layer.trips.stopStarts[this.layer.partitionPatterns[partition]];
  }

  getFirstProgress(partition: number): number {
    return Math.min(0, this.applyDirection(this.getLastPosition(partition)));
  }

  getLastProgress(partition: number): number {
    return Math.max(0, this.applyDirection(this.getLastPosition(partition)));
  }

  getTripCount(partition: number): number {
    return this.layer.slotStarts[partition + 1] - this.layer.slotStarts[partition];
  }

  /** Returns the slot of rank 0. */
  getFirstSlot(partition: number): number {
    const { slotStarts } = this.layer;
    return this.direction === FORWARD ? slotStarts[partition] : slotStarts[partition + 1] - 1;
  }

  getTrip(firstSlot: number, rank: number): number {
    return this.slotTrips[firstSlot + this.applyDirection(rank)];
  }

  getAlightSec(trip: number, position: number): number {
    return this.getTimeSec(this.alightOffsetsSec, trip, position);
  }

  /** Returns the lowest rank below `currentRank` that can be boarded at `readySec`, or `currentRank`. */
  findEarlierRank(firstSlot: number, position: number, readySec: number, currentRank: number): number {
    const isOnEarliestTrip =
      currentRank === 0 || this.getBoardSec(firstSlot, currentRank - 1, position) < readySec;
    return isOnEarliestTrip ? currentRank : this.searchRanks(firstSlot, position, readySec, currentRank);
  }

  private searchRanks(firstSlot: number, position: number, readySec: number, endRank: number): number {
    let low = 0;
    let high = endRank - 1;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.getBoardSec(firstSlot, middle, position) < readySec) low = middle + 1;
      else high = middle;
    }
    while (low < endRank && this.layer.excludedTripFlags[this.getTrip(firstSlot, low)] === 1) low++;
    return low;
  }

  private getLastPosition(partition: number): number {
    const { trips, partitionPatterns } = this.layer;
    return trips.stopStarts[partitionPatterns[partition] + 1] - 1 - this.getStopStart(partition);
  }

  private getBoardSec(firstSlot: number, rank: number, position: number): number {
    return this.getTimeSec(this.boardOffsetsSec, this.getTrip(firstSlot, rank), position);
  }

  private getTimeSec(offsetsSec: Int32Array, trip: number, position: number): number {
    return this.applyDirection(
      this.baseSec + this.startTimesSec[trip] + offsetsSec[this.offsetStarts[trip] + position],
    );
  }
}
