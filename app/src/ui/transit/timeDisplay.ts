import {
  getDelayMin,
  getDisplayedLiveTimeSec,
  MINUTE_SEC,
  parseIsoTime,
  type StopTimeStatus,
} from '@transit/core';
import type { TFunction } from 'i18next';
import { TONE_COLORS, type ColorName, type Tone } from '../theme/themes';

const MIN_SEVERE_DELAY_MIN = 5;
const MAX_COUNTDOWN_MIN = 59;

/** How one arrival or departure is shown. Both times are whole minutes, so clock and badge agree. */
export interface TimeDisplay {
  state: 'scheduled' | 'onTime' | 'early' | 'late' | 'severelyLate' | 'cancelled';
  scheduledSec: number;
  liveSec: number;
  delayMin: number;
}

export const TIME_STATE_TONES = {
  scheduled: 'neutral',
  onTime: 'positive',
  early: 'warning',
  late: 'warning',
  severelyLate: 'danger',
  cancelled: 'danger',
} as const satisfies Record<TimeDisplay['state'], Tone>;

function getDelayState(delaySec: number | null): TimeDisplay['state'] {
  if (delaySec === null) return 'scheduled';
  const delayMin = getDelayMin(delaySec);
  if (delayMin === 0) return 'onTime';
  if (delayMin < 0) return 'early';
  return delayMin < MIN_SEVERE_DELAY_MIN ? 'late' : 'severelyLate';
}

export function getTimeDisplay(
  scheduledTime: string,
  delaySec: number | null,
  status: StopTimeStatus,
): TimeDisplay {
  const isCancelled = status === 'cancelled' || status === 'skipped';
  const appliedDelaySec = isCancelled ? null : delaySec;
  const scheduledSec = parseIsoTime(scheduledTime);
  return {
    state: isCancelled ? 'cancelled' : getDelayState(delaySec),
    scheduledSec: getDisplayedLiveTimeSec(scheduledSec, null),
    liveSec: getDisplayedLiveTimeSec(scheduledSec, appliedDelaySec),
    delayMin: getDelayMin(appliedDelaySec ?? 0),
  };
}

/** Returns the difference between the two clock minutes, or undefined when a clock time is shown instead. */
export function findCountdownMin(timeSec: number, nowSec: number): number | undefined {
  const remainingMin = Math.floor(timeSec / MINUTE_SEC) - Math.floor(nowSec / MINUTE_SEC);
  return remainingMin > MAX_COUNTDOWN_MIN ? undefined : Math.max(0, remainingMin);
}

export function getTimeColor({ state }: TimeDisplay): ColorName {
  return TONE_COLORS[TIME_STATE_TONES[state]].foreground;
}

/** Returns "+3 min", "−1 min", "On time", "Cancelled" or "scheduled". */
export function formatDelay({ state, delayMin }: TimeDisplay, t: TFunction): string {
  if (state === 'scheduled' || state === 'onTime' || state === 'cancelled') return t(`general.time.${state}`);
  return `${delayMin < 0 ? '−' : '+'}${t('general.units.minutes', { minutes: Math.abs(delayMin) })}`;
}

/** The form of `formatDelay` for screen readers, such as "3 minutes late". */
export function formatSpokenDelay(time: TimeDisplay, t: TFunction): string {
  if (time.delayMin === 0) return formatDelay(time, t);
  const count = Math.abs(time.delayMin);
  return time.delayMin < 0
    ? t('general.time.minutesEarly', { count })
    : t('general.time.minutesLate', { count });
}
