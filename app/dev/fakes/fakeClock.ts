import { systemClock, type Clock } from '@transit/core';

/** Runs at the speed of the system clock, or of Jest's fake timers, from a chosen instant. */
export class FakeClock implements Clock {
  private offsetMs: number;

  constructor(startIsoTime: string) {
    this.offsetMs = Date.parse(startIsoTime) - systemClock.getEpochMs();
  }

  getEpochMs(): number {
    return systemClock.getEpochMs() + this.offsetMs;
  }

  /** Moves the time without running timers, as a suspended app experiences it. */
  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
