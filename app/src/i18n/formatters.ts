import {
  countDaysBetween,
  formatClockTime,
  getBelgianDate,
  getOperatorName,
  MINUTE_SEC,
  type Route,
} from '@transit/core';
import dayjs from 'dayjs';
import 'dayjs/locale/fr';
import 'dayjs/locale/nl';
import type { TFunction } from 'i18next';

const MINUTES_PER_HOUR = 60;
const METERS_PER_KILOMETER = 1000;
const DISTANCE_STEP_METERS = 10;
const RELATIVE_DAY_KEYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** Dates and times are Belgian whatever the phone's zone. Instants are epoch seconds. */
export interface Formatters {
  /** "39 min", "1 h 05", "2 h" */
  formatDuration: (durationSec: number) => string;
  /** "430 m", "1.2 km" */
  formatDistance: (distanceMeters: number) => string;
  /** "Fri 3 April", with the year when it is not the current one */
  formatDate: (epochSec: number, nowSec: number) => string;
  /** "yesterday", "today", "tomorrow", else the date */
  formatDay: (epochSec: number, nowSec: number) => string;
  /** "17:21" today, else "yesterday 17:21" or "Fri 3 April 17:21" */
  formatDayAndTime: (epochSec: number, nowSec: number) => string;
  /** "Tram 92" */
  formatLineName: (route: Pick<Route, 'mode' | 'shortName'>) => string;
}

export function createFormatters(t: TFunction, language: string): Formatters {
  function formatDuration(durationSec: number): string {
    const totalMinutes = Math.round(durationSec / MINUTE_SEC);
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0) return t('general.units.minutes', { minutes });
    if (minutes === 0) return t('general.units.hours', { hours });
    return t('general.units.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
  }

  function formatDistance(distanceMeters: number): string {
    const roundedMeters = Math.round(distanceMeters / DISTANCE_STEP_METERS) * DISTANCE_STEP_METERS;
    if (roundedMeters < METERS_PER_KILOMETER) return `${roundedMeters}\u00A0m`;
    const kilometers = (roundedMeters / METERS_PER_KILOMETER).toFixed(1);
    return `${kilometers.replace('.', t('general.units.decimalSeparator'))}\u00A0km`;
  }

  function formatDate(epochSec: number, nowSec: number): string {
    const day = dayjs(getBelgianDate(epochSec)).locale(language);
    return day.format(day.isSame(getBelgianDate(nowSec), 'year') ? 'ddd D MMMM' : 'D MMMM YYYY');
  }

  function formatDay(epochSec: number, nowSec: number): string {
    const dayKey = RELATIVE_DAY_KEYS.get(countDaysBetween(getBelgianDate(nowSec), getBelgianDate(epochSec)));
    return dayKey ? t(`general.days.${dayKey}`) : formatDate(epochSec, nowSec);
  }

  function formatDayAndTime(epochSec: number, nowSec: number): string {
    const clockTime = formatClockTime(epochSec);
    const isToday = getBelgianDate(epochSec) === getBelgianDate(nowSec);
    return isToday ? clockTime : `${formatDay(epochSec, nowSec)} ${clockTime}`;
  }

  function formatLineName({ mode, shortName }: Pick<Route, 'mode' | 'shortName'>): string {
    return `${t(`general.modes.${mode}`)} ${shortName}`.trim();
  }

  return { formatDuration, formatDistance, formatDate, formatDay, formatDayAndTime, formatLineName };
}

/** A no-break space keeps "De Lijn" on one line. */
export function formatOperatorNames(operatorIds: readonly string[]): string {
  return operatorIds.map((operatorId) => getOperatorName(operatorId).replace(' ', '\u00A0')).join(', ');
}

/**
 * Joins the parts of an accessibility label. That of a control must hold its visible words unbroken and in
 * their order, because a voice control user speaks them (WCAG 2.5.3). Other words go before or after.
 */
export function formatSpokenParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
