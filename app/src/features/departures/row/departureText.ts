import { formatClockTime } from '@transit/core';
import type { TFunction } from 'i18next';
import { formatSpokenParts } from '../../../i18n/formatters';
import { formatDelay, formatLiveTime, formatPlatformLabel, type TimeDisplay } from '../../../ui';
import type { DepartureItem } from './departureItems';

/** Returns "Platform 4" or "towards Louise". */
export function formatBoardingPoint(item: DepartureItem, t: TFunction): string | undefined {
  if (item.nextStopName !== null) return t('general.towards', { name: item.nextStopName });
  return formatPlatformLabel({ ...item, mode: item.route.mode }, t);
}

/** Returns "was +3 min". "On time" is no longer known, so it becomes "scheduled". */
export function formatOutdatedDelay(time: TimeDisplay, t: TFunction): string {
  if (time.delayMin === 0) return t('general.time.scheduled');
  return t('departures.row.previousDelay', { delay: formatDelay(time, t) });
}

function formatMainTime({ display }: DepartureItem, t: TFunction): string | undefined {
  switch (display.state) {
    case 'countdown':
      return display.remainingMin === 0
        ? t('general.time.now')
        : t('general.units.minutes', { minutes: display.remainingMin });
    case 'clockTime':
      return formatClockTime(display.time.liveSec);
    case 'outdated':
      return formatClockTime(display.time.scheduledSec);
    case 'cancelled':
      return undefined;
  }
}

/** An undelayed clock time is the row's main time already, so the details omit it. */
export function hasLiveTimeDetail({ state, time }: DepartureItem['display']): boolean {
  return state !== 'clockTime' || time.delayMin !== 0;
}

function formatTimeDetail({ display }: DepartureItem, t: TFunction): string {
  if (display.state === 'outdated') return formatOutdatedDelay(display.time, t);
  return hasLiveTimeDetail(display) ? formatLiveTime(display.time, t) : formatDelay(display.time, t);
}

/** Returns the row as one sentence for a screen reader. In large text the main time precedes the headsign. */
export function formatSpokenDeparture(
  item: DepartureItem,
  { lineName, isLargeText }: { lineName: string; isLargeText: boolean },
  t: TFunction,
): string {
  const mainTime = formatMainTime(item, t);
  return formatSpokenParts([
    lineName,
    ...(isLargeText ? [mainTime, item.headsign] : [item.headsign, mainTime]),
    formatTimeDetail(item, t),
    item.display.state !== 'cancelled' && formatBoardingPoint(item, t),
  ]);
}
