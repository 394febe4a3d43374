import { useStore } from '@nanostores/react';
import type { Position } from './location';
import type { PermissionStatus } from './permission';
import { useLocationTracker } from './servicesContext';

/** Both systems blur an approximate position by a kilometre or more. */
const MIN_APPROXIMATE_ACCURACY_METERS = 500;

export interface LocationState {
  permission: PermissionStatus;
  position: Position | null;
  isApproximate: boolean;
  locate: () => Promise<Position | null>;
}

export function useLocation(): LocationState {
  const tracker = useLocationTracker();
  const permission = useStore(tracker.permission);
  const position = useStore(tracker.position);
  const isApproximate = position !== null && position.accuracyMeters >= MIN_APPROXIMATE_ACCURACY_METERS;
  return { permission, position, isApproximate, locate: tracker.locate };
}
