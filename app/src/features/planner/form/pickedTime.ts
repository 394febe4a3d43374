import {
  addDays,
  formatClockTime,
  getBelgianDate,
  getNightEndSec,
  MINUTE_SEC,
  parseBelgianTime,
} from '@transit/core';

export const MINUTE_STEP = 5;

/** A time on a Belgian clock. `hour` and `minute` have two digits. */
export interface PickedTime {
  /** Undefined until the rider chooses a day. */
  date: string | undefined;
  hour: string;
  minute: string;
}

/** Starts from the previous choice, or else from the next multiple of `MINUTE_STEP`. */
export function getInitialPickedTime(previousTimeSec: number | undefined, nowSec: number): PickedTime {
  const stepSec = MINUTE_STEP * MINUTE_SEC;
  const timeSec = Math.ceil((previousTimeSec ?? nowSec) / stepSec) * stepSec;
  const clockTime = formatClockTime(timeSec);
  const withoutDate = { date: undefined, hour: clockTime.slice(0, 2), minute: clockTime.slice(3) };
  const isDateImplied = getPickedTimeSec(withoutDate, nowSec) === timeSec;
  return isDateImplied || timeSec < nowSec ? withoutDate : { ...withoutDate, date: getBelgianDate(timeSec) };
}

/** Without a date, a time before 04:00 means the coming night and any other time means today. */
export function getPickedTimeSec({ date, hour, minute }: PickedTime, nowSec: number): number {
  const clockTime = `${hour}:${minute}`;
  if (date !== undefined) return parseBelgianTime(date, clockTime);
  const today = getBelgianDate(nowSec);
  const tomorrowTimeSec = parseBelgianTime(addDays(today, 1), clockTime);
  return tomorrowTimeSec < getNightEndSec(nowSec) ? tomorrowTimeSec : parseBelgianTime(today, clockTime);
}
