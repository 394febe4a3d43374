import { getBelgianDate, getEpochSec, systemClock } from '@transit/core';
import type { Timetable } from '../src/timetable/timetable';

const TUESDAY = 2;

/** Returns today, or a Tuesday in the middle of the timetable when a dataset does not cover today. */
export function getDefaultServiceDate({ datasets, calendar }: Timetable): string {
  const today = getBelgianDate(getEpochSec(systemClock));
  const dates = calendar.days.map(({ serviceDate }) => serviceDate);
  const sharedDates = dates.filter((date) =>
    datasets.every(
      ({ firstServiceDate, lastServiceDate }) => firstServiceDate <= date && date <= lastServiceDate,
    ),
  );
  if (sharedDates.includes(today)) return today;
  const tuesdays = sharedDates.filter((date) => new Date(date).getUTCDay() === TUESDAY);
  return tuesdays[Math.floor((tuesdays.length - 1) / 2)] ?? sharedDates[0] ?? dates[0];
}
