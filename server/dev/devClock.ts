import { getBelgianDate, getEpochSec, parseBelgianTime, systemClock, type Clock } from '@transit/core';
import type { Timetable } from '../src/timetable/timetable';

export interface DevClock extends Clock {
  advanceTime(durationSec: number): void;
}

const DEFAULT_CLOCK_TIME = '17:30';
const TUESDAY = 2;

/** A clock that starts at `startSec` and runs at normal speed. */
export function createDevClock(startSec: number): DevClock {
  let offsetMs = startSec * 1000 - systemClock.getEpochMs();
  return {
    getEpochMs: () => systemClock.getEpochMs() + offsetMs,
    advanceTime(durationSec) {
      offsetMs += durationSec * 1000;
    },
  };
}

/** Returns the evening peak today, or on a weekday of the timetable when it does not cover today. */
export function getDefaultStartSec({ datasets, calendar }: Timetable): number {
  const today = getBelgianDate(getEpochSec(systemClock));
  const dates = calendar.days.map(({ serviceDate }) => serviceDate);
  const sharedDates = dates.filter((date) =>
    datasets.every(
      ({ firstServiceDate, lastServiceDate }) => firstServiceDate <= date && date <= lastServiceDate,
    ),
  );
  const tuesday = sharedDates.find((date) => new Date(date).getUTCDay() === TUESDAY);
  const date = sharedDates.includes(today) ? today : (tuesday ?? sharedDates[0] ?? dates[0]);
  return parseBelgianTime(date, DEFAULT_CLOCK_TIME);
}
