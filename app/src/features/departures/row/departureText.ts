import { formatClockTime } from '@transit/core';
import type { TFunction } from 'i18next';
import { formatDelay, formatPlatform, formatSpokenDelay, type TimeDisplay } from '../../../ui';
import type { DepartureItem } from './departureItems';

/** Returns "Platform 4" or "towards Louise". */
export function formatBoardingPoint(item: DepartureItem, t: TFunction): string | undefined {
  if (item.nextStopName !== null) return t('general.towards', { name: item.nextStopName });
  return formatPlatform({ ...item, mode: item.route.mode }, t);
}

/** Returns "was +3 min". "On time" is no longer known, so it becomes "scheduled". */
export function formatOutdatedDelay(time: TimeDisplay, t: TFunction): string {
  if (time.delayMin === 0) return t('general.time.scheduled');
  return t('departures.row.previousDelay', { delay: formatDelay(time, t) });
}

function listSpokenTimeParts({ display }: DepartureItem, t: TFunction): string[] {
  const { time } = display;
  if (display.state === 'outdated') return [formatClockTime(time.scheduledSec), formatOutdatedDelay(time, t)];

  const parts = [formatClockTime(time.liveSec), formatSpokenDelay(time, t)];
  if (display.state !== 'countdown') return parts;
  const count = display.remainingMin;
  return [count === 0 ? t('general.time.now') : t('departures.row.inMinutes', { count }), ...parts];
}

/** Returns the row as one sentence for a screen reader. */
export function formatSpokenDeparture(item: DepartureItem, lineName: string, t: TFunction): string {
  const line = t('departures.row.lineTo', { line: lineName, headsign: item.headsign });
  return [line, ...listSpokenTimeParts(item, t), formatBoardingPoint(item, t)].filter(Boolean).join(', ');
}
