import { addDays, countDaysBetween } from '@transit/core';
import type { CsvRow } from '../files/csvRow';
import { getDate, getInteger, getNewId, getText, rejectField } from './fieldValues';
import type { GtfsTables } from './gtfsTables';

const WEEKDAY_COLUMNS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const CALENDAR_COLUMNS = ['service_id', 'start_date', 'end_date', ...WEEKDAY_COLUMNS];
const ADDED_EXCEPTION_TYPE = 1;
const REMOVED_EXCEPTION_TYPE = 2;

/** A Monday. Day numbers count from it, and earlier dates are ignored. */
const MIN_SERVICE_DATE = '2001-01-01';

export interface ServicesTable {
  serviceDates: string[][];
  serviceIndexesById: Map<string, number>;
}

function getDayNumber(row: CsvRow, column: string): number {
  return countDaysBetween(MIN_SERVICE_DATE, getDate(row, column));
}

function getCalendarDays(row: CsvRow, maxDay: number): Set<number> {
  const isActiveByWeekday = WEEKDAY_COLUMNS.map((column) => getInteger(row, column) === 1);
  const lastDay = Math.min(getDayNumber(row, 'end_date'), maxDay);
  const days = new Set<number>();
  for (let day = Math.max(getDayNumber(row, 'start_date'), 0); day <= lastDay; day++) {
    if (isActiveByWeekday[day % WEEKDAY_COLUMNS.length]) days.add(day);
  }
  return days;
}

/** `maxServiceDate` bounds calendars that stand for "no end" with a date such as 20991231. */
export async function readServices(tables: GtfsTables, maxServiceDate: string): Promise<ServicesTable> {
  const maxDay = countDaysBetween(MIN_SERVICE_DATE, maxServiceDate);
  const daysById = new Map<string, Set<number>>();
  await tables.readTable('calendar.txt', CALENDAR_COLUMNS, (row) => {
    daysById.set(getNewId(row, 'service_id', daysById), getCalendarDays(row, maxDay));
  });
  await tables.readTable('calendar_dates.txt', ['service_id', 'date', 'exception_type'], (row) => {
    const serviceId = getText(row, 'service_id');
    const day = getDayNumber(row, 'date');
    const exceptionType = getInteger(row, 'exception_type');
    const days = daysById.get(serviceId) ?? new Set();
    if (exceptionType === REMOVED_EXCEPTION_TYPE) days.delete(day);
    else if (exceptionType !== ADDED_EXCEPTION_TYPE) rejectField(row, 'exception_type', 'is not 1 or 2');
    else if (day >= 0 && day <= maxDay) days.add(day);
    daysById.set(serviceId, days);
  });

  // All services share one string per date.
  const datesByDay: string[] = [];
  const formatDay = (day: number): string => (datesByDay[day] ??= addDays(MIN_SERVICE_DATE, day));
  return {
    serviceDates: [...daysById.values()].map((days) => [...days].map(formatDay).sort()),
    serviceIndexesById: new Map(
      [...daysById.keys()].map((serviceId, serviceIndex) => [serviceId, serviceIndex]),
    ),
  };
}
