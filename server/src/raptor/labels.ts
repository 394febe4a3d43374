import type { PathRide } from './query';

const UNREACHED_SEC = 2 ** 29;
export const NO_LABEL = -1;

/**
 * The results of one search, in the times of `DirectedLayer`. A label is the best ride to a stop in one round.
 * The arrays are allocated once and reused: a search touches few of their entries.
 */
export class Labels {
  /** Stop index → the best time of alighting there. */
  readonly alightTimesSec: Int32Array;
  /** Stop index → the best time of being ready to board there, after a transfer or the first walk. */
  readonly readyTimesSec: Int32Array;
  /** Stop index → the round that can first use its ready time; 0 when it has none. */
  readonly readyRounds: Uint8Array;
  /** Stop index → the label from which it became ready, or `NO_LABEL` after the first walk. */
  readonly readyLabels: Int32Array;
  /** The stops that became ready, round by round. */
  readonly readyStopIndexes: Int32Array;
  readyStopCount = 0;
  /** For a search that was cut short, the first time that it did not explore. */
  unexploredSec = UNREACHED_SEC;

  /** Label → the stop at which its ride ends. The labels of a round are consecutive. */
  readonly stopIndexes: Int32Array;
  labelCount = 0;
  /** The first label of the current round. */
  roundStartLabel = 0;

  /** Stop index → the label of its best alighting. */
  private readonly alightLabels: Int32Array;
  /** The key of these arrays is a label. */
  private readonly previousLabels: Int32Array;
  private readonly layerIndexes: Uint8Array;
  private readonly tripIndexes: Int32Array;
  private readonly boardPositions: Uint16Array;
  private readonly alightPositions: Uint16Array;

  constructor(stopCount: number, maxRideCount: number) {
    const capacity = stopCount * maxRideCount;
    this.alightTimesSec = new Int32Array(stopCount).fill(UNREACHED_SEC);
    this.readyTimesSec = new Int32Array(stopCount).fill(UNREACHED_SEC);
    this.readyRounds = new Uint8Array(stopCount);
    this.readyLabels = new Int32Array(stopCount);
    this.readyStopIndexes = new Int32Array(capacity);
    this.stopIndexes = new Int32Array(capacity);
    this.alightLabels = new Int32Array(stopCount).fill(NO_LABEL);
    this.previousLabels = new Int32Array(capacity);
    this.layerIndexes = new Uint8Array(capacity);
    this.tripIndexes = new Int32Array(capacity);
    this.boardPositions = new Uint16Array(capacity);
    this.alightPositions = new Uint16Array(capacity);
  }

  clear(): void {
    for (let label = 0; label < this.labelCount; label++) {
      this.alightTimesSec[this.stopIndexes[label]] = UNREACHED_SEC;
      this.alightLabels[this.stopIndexes[label]] = NO_LABEL;
    }
    for (let index = 0; index < this.readyStopCount; index++) {
      this.readyTimesSec[this.readyStopIndexes[index]] = UNREACHED_SEC;
      this.readyRounds[this.readyStopIndexes[index]] = 0;
    }
    this.unexploredSec = UNREACHED_SEC;
    this.labelCount = 0;
    this.readyStopCount = 0;
  }

  startRound(): void {
    this.roundStartLabel = this.labelCount;
  }

  setAlighting(stopIndex: number, alightSec: number, ride: PathRide, previousLabel: number): void {
    if (this.alightLabels[stopIndex] < this.roundStartLabel) this.alightLabels[stopIndex] = this.labelCount++;
    const label = this.alightLabels[stopIndex];
    this.alightTimesSec[stopIndex] = alightSec;
    this.stopIndexes[label] = stopIndex;
    this.previousLabels[label] = previousLabel;
    this.layerIndexes[label] = ride.layerIndex;
    this.tripIndexes[label] = ride.tripIndex;
    this.boardPositions[label] = ride.boardPosition;
    this.alightPositions[label] = ride.alightPosition;
  }

  setReady(stopIndex: number, readySec: number, round: number, label: number): void {
    if (this.readyRounds[stopIndex] !== round) this.readyStopIndexes[this.readyStopCount++] = stopIndex;
    this.readyRounds[stopIndex] = round;
    this.readyTimesSec[stopIndex] = readySec;
    this.readyLabels[stopIndex] = label;
  }

  getMinReadySec(stopIndex: number): number {
    return Math.min(this.readyTimesSec[stopIndex], this.unexploredSec);
  }

  getMinAlightSec(stopIndex: number): number {
    return Math.min(this.alightTimesSec[stopIndex], this.unexploredSec);
  }

  getAlightLabel(stopIndex: number): number {
    return this.alightLabels[stopIndex];
  }

  /** Returns the rides that lead to `lastLabel`, in the order of the search. */
  getRides(lastLabel: number): PathRide[] {
    const rides: PathRide[] = [];
    for (let label = lastLabel; label !== NO_LABEL; label = this.previousLabels[label]) {
      rides.unshift({
        layerIndex: this.layerIndexes[label],
        tripIndex: this.tripIndexes[label],
        boardPosition: this.boardPositions[label],
        alightPosition: this.alightPositions[label],
      });
    }
    return rides;
  }
}
