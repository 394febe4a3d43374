import type { Network } from './network';

export const FORWARD = 1;
export const BACKWARD = -1;

/** Multiplying times and positions by the direction turns an arrive-by search into a depart-at search. */
export type Direction = typeof FORWARD | typeof BACKWARD;

export function reverseDirection(direction: Direction): Direction {
  return direction === FORWARD ? BACKWARD : FORWARD;
}

/** The walk between a stop and the origin or the destination. */
export interface StopWalk {
  stopIndex: number;
  durationSec: number;
  /** Counts as extra duration when paths are compared, but never makes a departure unreachable. */
  penaltySec: number;
}

/** Times are epoch seconds, and include the access and egress walks. */
export interface RouterQuery {
  network: Network;
  accessWalks: readonly StopWalk[];
  egressWalks: readonly StopWalk[];
  earliestDepartureSec: number;
  latestArrivalSec: number;
  maxRideCount: number;
  modeMask: number;
  /** The least time to spare at a transfer. A negative value admits a departure during the walk. */
  minSlackSec: number;
}

export interface RangeQuery extends RouterQuery {
  /** `FORWARD` proceeds from `earliestDepartureSec`, and `BACKWARD` from `latestArrivalSec`. */
  direction: Direction;
  /** Among paths with equal times and ride counts, one with this slack at every transfer is returned. */
  preferredSlackSec: number;
}

export interface PathRide {
  layerIndex: number;
  tripIndex: number;
  boardPosition: number;
  alightPosition: number;
}

/** The times include the penalties of the two walks. */
export interface Path {
  departureSec: number;
  arrivalSec: number;
  rides: PathRide[];
}

export interface RangeStep {
  /** The paths that no earlier step returned. */
  paths: Path[];
  /** Every optimal path that departs by this epoch second is now known; backwards, every one arriving from it. */
  searchedUntilSec: number;
}
