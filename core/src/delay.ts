import { MINUTE_SEC } from './belgianTime';

/** Rounds halves away from zero: ±29 s is 0 and ±30 s is ±1. */
export function getDelayMin(delaySec: number): number {
  const absoluteDelayMin = Math.round(Math.abs(delaySec) / MINUTE_SEC);
  return delaySec < 0 && absoluteDelayMin > 0 ? -absoluteDelayMin : absoluteDelayMin;
}

/** Returns the scheduled minute plus `delayMin`, so that the displayed time and badge agree. */
export function getDisplayedLiveTimeSec(scheduledTimeSec: number, delaySec: number | null): number {
  return (Math.floor(scheduledTimeSec / MINUTE_SEC) + getDelayMin(delaySec ?? 0)) * MINUTE_SEC;
}
