import type { EmptyReason } from '@transit/core';
import type { Journey } from '../journeys/journey';
import type { WalkLength } from '../network/walkLength';
import type { Cursor } from './paging';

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
