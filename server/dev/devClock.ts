import { systemClock, type Clock } from '@transit/core';

export interface DevClock extends Clock {
  advanceTime(durationSec: number): void;
}

/** A clock that starts at `startSec` and runs at normal speed. */
export function createDevClock(startSec: number): DevClock {
  let offsetMs = startSec * 1000 - systemClock.getEpochMs();
  return {
    getEpochMs: () => systemClock.getEpochMs() + offsetMs,
    advanceTime(durationSec) {
      offsetMs += durationSec * 1000;
    },
  };
}
