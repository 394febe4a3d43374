import type { PositionSource } from './schemas/vehicle';

export const MAX_REPORTED_POSITION_AGE_SEC = 120;
export const MAX_POSITION_AGE_SEC = 600;

/** Returns the source to display for a position that is `ageSec` old, or null to hide it. */
export function findAgedPositionSource(source: PositionSource, ageSec: number): PositionSource | null {
  if (ageSec > MAX_POSITION_AGE_SEC) return null;
  return ageSec < MAX_REPORTED_POSITION_AGE_SEC ? source : 'estimated';
}
