import { MINUTE_SEC } from '@transit/core';
import { useCallback, useSyncExternalStore } from 'react';
import { useApi } from './apiContext';

/** Evaluates `select` on the server-corrected time each second, and re-renders only when its result changes. */
export function useClockSelector<Value extends string | number | boolean | null | undefined>(
  selectValue: (nowSec: number) => Value,
): Value {
  const { nowSec } = useApi().ticker;
  const subscribe = useCallback((onTick: () => void) => nowSec.listen(onTick), [nowSec]);
  return useSyncExternalStore(subscribe, () => selectValue(nowSec.get()));
}

/** Returns the server-corrected time, rounded down to a multiple of `stepSec`. */
export function useNowSec(stepSec: number = MINUTE_SEC): number {
  return useClockSelector((nowSec) => nowSec - (nowSec % stepSec));
}
