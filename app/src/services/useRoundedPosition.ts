import { roundCoordinate, type Coordinate } from '@transit/core';
import { useEffect, useState } from 'react';
import { useLocation } from './useLocation';

export type PositionProblem = 'locating' | 'locationRefused' | 'locationFailed';

interface RoundedPosition {
  position: Coordinate | PositionProblem;
  locateAgain: () => void;
}

/**
 * Reads the position once for each `requestKey`, so that what depends on it stays still while the rider walks.
 * A null key asks for nothing, not even the permission.
 */
export function useRoundedPosition(requestKey: string | null): RoundedPosition {
  const { requestPosition, permission } = useLocation();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ requestKey: string; coordinate: Coordinate | null }>();
  const isGranted = permission === 'granted';

  // isGranted is a dependency so that allowing location in the system settings resumes the search.
  useEffect(() => {
    if (requestKey === null) return undefined;
    let isCurrent = true;
    void requestPosition().then((position) => {
      if (isCurrent) setResult({ requestKey, coordinate: position && roundCoordinate(position) });
    });
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, isGranted, requestPosition, requestKey]);

  function locateAgain(): void {
    if (!result?.coordinate) setResult(undefined);
    setAttemptCount(attemptCount + 1);
  }

  if (permission === 'denied' || permission === 'blocked')
    return { position: 'locationRefused', locateAgain };
  if (result?.requestKey !== requestKey) return { position: 'locating', locateAgain };
  return { position: result.coordinate ?? 'locationFailed', locateAgain };
}
