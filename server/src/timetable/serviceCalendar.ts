import { addDays, countDaysBetween, getServiceDateStartSec } from '@transit/core';
import type { CalendarData } from './timetableData';

export interface ServiceDay {
  /** Days since the timetable's first service date. */
  dayIndex: number;
  serviceDate: string;
  /** The epoch second from which GTFS times count. */
  startSec: number;
}

export class ServiceCalendar {
  /** Day index → service day. */
  readonly days: readonly ServiceDay[];

  constructor(
    private readonly data: CalendarData,
    private readonly maxTripTimeSec: number,
  ) {
    this.days = Array.from({ length: data.dayCount }, (_, dayIndex) => {
      const serviceDate = addDays(data.firstServiceDate, dayIndex);
      return { dayIndex, serviceDate, startSec: getServiceDateStartSec(serviceDate) };
    });
  }

  findDay(serviceDate: string): ServiceDay | undefined {
    return this.days[countDaysBetween(this.data.firstServiceDate, serviceDate)];
  }

  /** Returns the service days that can have a trip running between two epoch seconds. */
  getDaysInRange(fromSec: number, toSec: number): ServiceDay[] {
    return this.days.filter(({ startSec }) => startSec <= toSec && startSec + this.maxTripTimeSec >= fromSec);
  }
}
