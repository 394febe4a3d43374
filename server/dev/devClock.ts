import { getBelgianDate, getEpochSec, systemClock, type Clock } from '@transit/core';
import type { Timetable } from '../src/timetable/timetable';

export interface DevClock extends Clock {
  advanceTime(durationSec: number): void;
}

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

/** Returns today, or a Tuesday in the middle of the timetable when an operator's does not cover today. */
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
