import { useMemo } from 'react';
import { useNowSec } from '../../../api/useNowSec';
import type { RideSnapshot } from '../model/ride';
import { getRideDisplay, type RideDisplay } from './rideDisplay';

const PROGRESS_STEP_SEC = 5;

export function useRideDisplay(snapshot: RideSnapshot): RideDisplay {
  const nowSec = useNowSec(PROGRESS_STEP_SEC);
  return useMemo(() => getRideDisplay(snapshot, nowSec), [snapshot, nowSec]);
}
