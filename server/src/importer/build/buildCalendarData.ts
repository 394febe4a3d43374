import { addDays, countDaysBetween } from '@transit/core';
import type { CalendarData, OperatorDataset } from '../../timetable/timetableData';
import type { OperatorFeed } from './operatorFeed';

export function buildCalendarData(
  feeds: readonly OperatorFeed[],
  datasets: readonly OperatorDataset[],
): CalendarData {
  const dates = datasets.flatMap((dataset) => [dataset.firstServiceDate, dataset.lastServiceDate]).sort();
  const firstServiceDate = dates[0];
  const dayCount = countDaysBetween(firstServiceDate, dates[dates.length - 1]) + 1;
  const dayIndexByDate = new Map(
    Array.from({ length: dayCount }, (_, dayIndex) => [addDays(firstServiceDate, dayIndex), dayIndex]),
  );
  const services = feeds.flatMap(({ serviceDates }) => serviceDates);
  const activeDays = new Uint8Array(services.length * dayCount);
  services.forEach((serviceDates, serviceIndex) => {
    for (const date of serviceDates) {
      // Only a service without trips has dates outside the timetable's period.
      const dayIndex = dayIndexByDate.get(date);
      if (dayIndex !== undefined) activeDays[serviceIndex * dayCount + dayIndex] = 1;
    }
  });
  return { firstServiceDate, dayCount, activeDays };
}
