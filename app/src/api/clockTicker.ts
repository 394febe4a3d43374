import { getEpochSec } from '@transit/core';
import { atom, effect, type ReadableAtom, type WritableAtom } from 'nanostores';
import type { ServerClock } from './client/serverClock';

const TICK_INTERVAL_MS = 1000;

/** One timer for every countdown, so that all rows change in the same frame. */
export class ClockTicker {
  readonly nowSec: WritableAtom<number>;

  constructor(private readonly clock: ServerClock) {
    this.nowSec = atom(getEpochSec(clock));
  }

  /** Returns the function that stops the timer. */
  start(isInForeground: ReadableAtom<boolean>): () => void {
    const updateTime = (): void => this.nowSec.set(getEpochSec(this.clock));

    return effect([isInForeground, this.clock.offsetMs], (isVisible) => {
      updateTime();
      if (!isVisible) return undefined;
      const intervalId = setInterval(updateTime, TICK_INTERVAL_MS);
      return () => clearInterval(intervalId);
    });
  }
}
