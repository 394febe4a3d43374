import type { Route } from '@transit/core';
import type { StopIndex } from '../../../src/timetable/indexes';
import type { TripInstance } from '../../../src/timetable/tripTable';

export interface SimulatedStopTime {
  stopIndex: StopIndex;
  stopSequence: number;
  shapeDistanceMeters: number;
  /** Epoch seconds, delay included. */
  arrivalSec: number;
  departureSec: number;
  delaySec: number;
  isSkipped: boolean;
  /** `stopIndex` differs from the timetable's. */
  hasPlatformChange: boolean;
}

export interface SimulatedTrip extends TripInstance {
  route: Route;
  isCancelled: boolean;
  /** At least two. */
  stopTimes: SimulatedStopTime[];
}

export interface SegmentProgress {
  /** The last stop reached. */
  from: SimulatedStopTime;
  to: SimulatedStopTime;
  /** The part of the segment that the vehicle has covered: 0 while it is at `from`. */
  fraction: number;
}

/** A vehicle stands at its first and last stop for this long before and after the trip. */
const TERMINUS_DWELL_SEC = 60;

/** Returns nothing when the trip has no vehicle at `timeSec`. */
export function findSegmentProgress(
  { isCancelled, stopTimes }: SimulatedTrip,
  timeSec: number,
): SegmentProgress | undefined {
  const lastIndex = stopTimes.length - 1;
  if (isCancelled || timeSec < stopTimes[0].departureSec - TERMINUS_DWELL_SEC) return undefined;
  if (timeSec > stopTimes[lastIndex].arrivalSec + TERMINUS_DWELL_SEC) return undefined;

  const fromIndex = Math.max(
    0,
    stopTimes.findLastIndex(({ arrivalSec }) => arrivalSec <= timeSec),
  );
  const from = stopTimes[fromIndex];
  const to = stopTimes[Math.min(fromIndex + 1, lastIndex)];
  if (from === to || timeSec <= from.departureSec) return { from, to, fraction: 0 };
  return { from, to, fraction: (timeSec - from.departureSec) / (to.arrivalSec - from.departureSec) };
}
