import type { EmptyReason } from '@transit/core';
import type { Direction } from '../../raptor/query';
import type { Journey } from '../journeys/journey';
import type { WalkLength } from '../network/transferTable';

/** Selects the journeys that depart from `timeSec` on or, backwards, those that arrive by it. */
export interface Cursor {
  direction: Direction;
  timeSec: number;
}

export interface TimedWalk extends WalkLength {
  departureSec: number;
}

/** The answer to a query, before it is formatted. */
export interface Plan {
  journeys: Journey[];
  /** Present when walking all the way is one of the results. */
  walk?: TimedWalk;
  /** One of `journeys`. */
  lastConnection?: Journey;
  firstMorningJourney?: Journey;
  earlierCursor?: Cursor;
  laterCursor?: Cursor;
  emptyReason?: EmptyReason;
}
