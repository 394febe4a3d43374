import { useStore } from '@nanostores/react';
import { isApproximatePosition, type Position } from './location';
import type { PermissionStatus } from './permission';
import { useLocationTracker } from './servicesContext';

export interface LocationState {
  permission: PermissionStatus;
  position: Position | null;
  isApproximate: boolean;
  requestPosition: () => Promise<Position | null>;
}

export function useLocation(): LocationState {
  const tracker = useLocationTracker();
  const permission = useStore(tracker.permission);
  const position = useStore(tracker.position);
  const isApproximate = position !== null && isApproximatePosition(position);
  return { permission, position, isApproximate, requestPosition: tracker.requestPosition };
}
