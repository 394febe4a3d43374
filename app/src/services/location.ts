import type { Coordinate } from '@transit/core';
import type { PermissionService } from './permission';

export interface Position extends Coordinate {
  accuracyMeters: number;
}

export interface LocationService extends PermissionService {
  /** Requires the permission. Returns the function that stops the updates. */
  watchPosition(listener: (position: Position) => void): () => void;
}
