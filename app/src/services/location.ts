import type { Coordinate } from '@transit/core';
import type { PermissionService } from './permission';

/** Both systems blur an approximate position by a kilometre or more. */
const MIN_APPROXIMATE_ACCURACY_METERS = 500;

export interface Position extends Coordinate {
  accuracyMeters: number;
}

export function isApproximatePosition({ accuracyMeters }: Position): boolean {
  return accuracyMeters >= MIN_APPROXIMATE_ACCURACY_METERS;
}

export interface LocationService extends PermissionService {
  /** Requires the permission. Returns the function that stops the updates. */
  watchPosition(listener: (position: Position) => void): () => void;
}
