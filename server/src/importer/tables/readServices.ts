import { addDays } from '@transit/core';
import type { CsvRow } from '../files/csvRow';
import { getDate, getInteger, getNewId, getText, rejectField } from './fieldValues';
import type { GtfsTables } from './gtfsTables';

/** In the order of `Date.getUTCDay`. */
const WEEKDAY_COLUMNS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const ADDED_EXCEPTION_TYPE = 1;
const REMOVED_EXCEPTION_TYPE = 2;
const MIN_SERVICE_DATE = '2000-01-01';

export interface ServicesTable {
  serviceDates: string[][];
  serviceIndexesById: Map<string, number>;
}

function getCalendarDates(row: CsvRow, maxServiceDate: string): Set<string> {
  const isActiveByWeekday = WEEKDAY_COLUMNS.map((column) => getInteger(row, column) === 1);
  const startDate = getDate(row, 'start_date');
  const endDate = getDate(row, 'end_date');
  const dates = new Set<string>();
  const firstDate = startDate < MIN_SERVICE_DATE ? MIN_SERVICE_DATE : startDate;
  for (let date = firstDate; date <= endDate && date <= maxServiceDate; date = addDays(date, 1)) {
    if (isActiveByWeekday[new Date(date).getUTCDay()]) dates.add(date);
  }
  return dates;
}

/** `maxServiceDate` bounds calendars that stand for "no end" with a date such as 20991231. */
export async function readServices(tables: GtfsTables, maxServiceDate: string): Promise<ServicesTable> {
  const datesById = new Map<string, Set<string>>();
  await tables.readTable(
    'calendar.txt',
    ['service_id', 'start_date', 'end_date', ...WEEKDAY_COLUMNS],
    (row) => {
      datesById.set(getNewId(row, 'service_id', datesById), getCalendarDates(row, maxServiceDate));
    },
  );
  await tables.readTable('calendar_dates.txt', ['service_id', 'date', 'exception_type'], (row) => {
    const serviceId = getText(row, 'service_id');
    const date = getDate(row, 'date');
    const exceptionType = getInteger(row, 'exception_type');
    const dates = datesById.get(serviceId) ?? new Set();
    datesById.set(serviceId, dates);
    if (exceptionType === REMOVED_EXCEPTION_TYPE) dates.delete(date);
    else if (exceptionType !== ADDED_EXCEPTION_TYPE) rejectField(row, 'exception_type', 'is not 1 or 2');
    else if (date >= MIN_SERVICE_DATE && date <= maxServiceDate) dates.add(date);
  });
  return {
    serviceDates: [...datesById.values()].map((dates) => [...dates].sort()),
    serviceIndexesById: new Map(
      [...datesById.keys()].map((serviceId, serviceIndex) => [serviceId, serviceIndex]),
    ),
  };
}
