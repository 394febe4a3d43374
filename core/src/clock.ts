export interface Clock {
  getEpochMs(): number;
}

export const systemClock: Clock = { getEpochMs: () => Date.now() };

export function getEpochSec(clock: Clock): number {
  return Math.floor(clock.getEpochMs() / 1000);
}
