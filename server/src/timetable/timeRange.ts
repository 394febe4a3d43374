/** Epoch seconds; both ends are inclusive. */
export interface TimeRange {
  startSec: number;
  endSec: number;
}
