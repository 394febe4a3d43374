import { useStore } from '@nanostores/react';
import { createRequiredContext } from '../../../services/createRequiredContext';
import { isTravelling, type Ride, type RideSnapshot } from '../model/ride';
import type { RideController } from './rideController';

export const [RideContext, useRideController] = createRequiredContext<RideController>('RideContext');

export function useRideSnapshot(): RideSnapshot | null {
  return useStore(useRideController().snapshot);
}

/** Returns the ride unless it has arrived or ended. */
export function useActiveRide(): Ride | null {
  const snapshot = useRideSnapshot();
  return snapshot && isTravelling(snapshot) ? snapshot.ride : null;
}
