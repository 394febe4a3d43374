/** All time zone arithmetic. Instants are epoch seconds and dates are `YYYY-MM-DD` in Belgium. */
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

export const BELGIAN_TIME_ZONE = 'Europe/Brussels';
export const MINUTE_SEC = 60;
export const HOUR_SEC = 3600;
export const DAY_SEC = 86_400;

const NIGHT_END_CLOCK_TIME = '04:00';
const MAX_CACHED_HOUR_COUNT = 20_000;

interface BelgianHour {
  utcOffsetSec: number;
  /** `YYYY-MM-DDTHH`. */
  text: string;
}

// A zone lookup goes through Intl, which is too slow to run for every time in a response.
const belgianHoursByEpochHour = new Map<number, BelgianHour>();

function getBelgianHour(epochSec: number): BelgianHour {
  const epochHour = Math.floor(epochSec / HOUR_SEC);
  const cachedHour = belgianHoursByEpochHour.get(epochHour);
  if (cachedHour) return cachedHour;

  const startSec = epochHour * HOUR_SEC;
  const utcOffsetSec = dayjs.unix(startSec).tz(BELGIAN_TIME_ZONE).utcOffset() * MINUTE_SEC;
  const hour = { utcOffsetSec, text: new Date((startSec + utcOffsetSec) * 1000).toISOString().slice(0, 13) };
  if (belgianHoursByEpochHour.size >= MAX_CACHED_HOUR_COUNT) belgianHoursByEpochHour.clear();
  belgianHoursByEpochHour.set(epochHour, hour);
  return hour;
}

export function getUtcOffsetSec(epochSec: number): number {
  return getBelgianHour(epochSec).utcOffsetSec;
}

function formatTwoDigits(value: number): string {
  return String(Math.floor(value)).padStart(2, '0');
}

/** Returns `YYYY-MM-DDTHH:mm:ss` on a Belgian clock. */
function formatLocalDateTime(epochSec: number): string {
  const minute = formatTwoDigits((epochSec % HOUR_SEC) / MINUTE_SEC);
  return `${getBelgianHour(epochSec).text}:${minute}:${formatTwoDigits(epochSec % MINUTE_SEC)}`;
}

/** Returns ISO 8601 with the Belgian offset, such as `2026-03-24T08:04:00+01:00`. */
export function formatIsoTime(epochSec: number): string {
  return `${formatLocalDateTime(epochSec)}+0${getUtcOffsetSec(epochSec) / HOUR_SEC}:00`;
}

export function parseIsoTime(isoTime: string): number {
  return Math.floor(Date.parse(isoTime) / 1000);
}

/** Returns `HH:mm` on a Belgian clock. */
export function formatClockTime(epochSec: number): string {
  return formatLocalDateTime(epochSec).slice(11, 16);
}

export function getBelgianDate(epochSec: number): string {
  return formatLocalDateTime(epochSec).slice(0, 10);
}

/**
 * Returns the instant at which a Belgian clock shows `clockTime` (`HH:mm` or `HH:mm:ss`) on `date`.
 * A time that occurs twice gives its second occurrence; a skipped time gives one hour later.
 */
export function parseBelgianTime(date: string, clockTime: string): number {
  const localSec = parseIsoTime(`${date}T${clockTime}Z`);
  return localSec - getUtcOffsetSec(localSec - getUtcOffsetSec(localSec));
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_SEC * 1000).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / (DAY_SEC * 1000);
}

/** GTFS times count from noon minus 12 hours, which is not midnight when the clocks change. */
export function getServiceDateStartSec(serviceDate: string): number {
  return parseBelgianTime(serviceDate, '12:00') - 12 * HOUR_SEC;
}

/** Returns the first 04:00 after `epochSec`, which ends "tonight" for last connections. */
export function getNightEndSec(epochSec: number): number {
  const date = getBelgianDate(epochSec);
  const sameDateEndSec = parseBelgianTime(date, NIGHT_END_CLOCK_TIME);
  if (epochSec < sameDateEndSec) return sameDateEndSec;
  return parseBelgianTime(addDays(date, 1), NIGHT_END_CLOCK_TIME);
}
