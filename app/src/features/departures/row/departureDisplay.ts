import { getExpectedDepartureSec, type Departure } from '@transit/core';
import { findCountdownMin, getTimeDisplay, type TimeDisplay } from '../../../ui';

export type DepartureDisplay =
  | { state: 'countdown'; time: TimeDisplay; remainingMin: number }
  | { state: 'clockTime'; time: TimeDisplay }
  | { state: 'cancelled'; time: TimeDisplay }
  /** The data is no longer live: the scheduled time, with the delay that was last known. */
  | { state: 'outdated'; time: TimeDisplay }
  | { state: 'departed' };

export function getDepartureDisplay(
  departure: Departure,
  nowSec: number,
  isOutdated: boolean,
): DepartureDisplay {
  const { scheduledTime, delaySec, assumedDelaySec, status } = departure;
  if (getExpectedDepartureSec(departure) < nowSec) return { state: 'departed' };

  const time = getTimeDisplay(scheduledTime, delaySec, status);
  if (time.state === 'cancelled') return { state: 'cancelled', time };
  if (isOutdated) return { state: 'outdated', time };
  // An assumed delay keeps the row listed, but is too uncertain to count down to.
  if (assumedDelaySec !== null) return { state: 'clockTime', time };

  const remainingMin = findCountdownMin(time.liveSec, nowSec);
  return remainingMin === undefined
    ? { state: 'clockTime', time }
    : { state: 'countdown', time, remainingMin };
}
