export interface WalkLength {
  distanceMeters: number;
  durationSec: number;
}

export function getWalkSec(distanceMeters: number, walkSpeedMps: number): number {
  return Math.round(distanceMeters / walkSpeedMps);
}
