import { countDaysBetween, formatClockTime, getBelgianDate, type ActivePeriod } from '@transit/core';
import type { TFunction } from 'i18next';
import { capitalizeText, type Formatters } from '../../../i18n/formatters';

export interface PeriodFormat {
  nowSec: number;
  /** With `date`, only yesterday, today, tomorrow and a period within one day get clock times. */
  precision: 'date' | 'minute';
  formatters: Formatters;
  t: TFunction;
}

function isRelativeDay(timeSec: number, nowSec: number): boolean {
  return Math.abs(countDaysBetween(getBelgianDate(nowSec), getBelgianDate(timeSec))) <= 1;
}

function formatInstant(timeSec: number, { nowSec, precision, formatters }: PeriodFormat): string {
  return precision === 'minute' || isRelativeDay(timeSec, nowSec)
    ? formatters.formatDayAndTime(timeSec, nowSec)
    : formatters.formatDate(timeSec, nowSec);
}

/** French needs an article before a date ("jusqu’au 3 avril") and none before a time ("jusqu’à 18:30"). */
function formatBound(bound: 'since' | 'from' | 'until', timeSec: number, format: PeriodFormat): string {
  const form = isRelativeDay(timeSec, format.nowSec) ? 'time' : 'date';
  return format.t(`alerts.period.${bound}.${form}`, { instant: formatInstant(timeSec, format) });
}

function formatRange(startSec: number, endSec: number, format: PeriodFormat): string {
  if (getBelgianDate(startSec) !== getBelgianDate(endSec))
    return `${formatInstant(startSec, format)} – ${formatInstant(endSec, format)}`;
  const day = format.formatters.formatDay(startSec, format.nowSec);
  return `${day}, ${formatClockTime(startSec)}–${formatClockTime(endSec)}`;
}

/** `activeTo` is exclusive, so a period that ends at midnight does not include the day that starts then. */
function getInclusiveEndSec(activeTo: number): number {
  return getBelgianDate(activeTo - 1) === getBelgianDate(activeTo) ? activeTo : activeTo - 1;
}

export function isPlanned({ activeFrom }: ActivePeriod, nowSec: number): boolean {
  return activeFrom !== null && activeFrom > nowSec;
}

/** Returns undefined for a period without a start and an end. */
export function formatPeriod(period: ActivePeriod, format: PeriodFormat): string | undefined {
  const { activeFrom, activeTo } = period;
  const isFuture = isPlanned(period, format.nowSec);
  if (activeTo === null)
    return activeFrom === null ? undefined : formatBound(isFuture ? 'from' : 'since', activeFrom, format);

  const endSec = getInclusiveEndSec(activeTo);
  const showsStart = activeFrom !== null && (isFuture || format.precision === 'minute');
  return showsStart
    ? capitalizeText(formatRange(activeFrom, endSec, format))
    : formatBound('until', endSec, format);
}
