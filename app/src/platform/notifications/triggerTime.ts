import type { Clock } from '@transit/core';

/** notify-kit rejects a time that has passed, and iOS truncates it to seconds and then never fires. */
const MIN_TRIGGER_DELAY_MS = 2000;

export function getTriggerEpochMs(deviceClock: Clock, delayMs: number): number {
  return deviceClock.getEpochMs() + Math.max(delayMs, MIN_TRIGGER_DELAY_MS);
}
