import type { FeedPattern, GtfsFeed } from './gtfsFeed';

export interface ServicePeriod {
  firstServiceDate: string;
  lastServiceDate: string;
}

/** Returns the number of trips on each service date that has any. */
export function countTripsByDate({ patterns, serviceDates }: GtfsFeed): Map<string, number> {
  const tripCountsByService = new Int32Array(serviceDates.length);
  for (const { trips } of patterns) {
    for (const { serviceIndex } of trips) tripCountsByService[serviceIndex]++;
  }
  const tripCountsByDate = new Map<string, number>();
  tripCountsByService.forEach((tripCount, serviceIndex) => {
    if (tripCount === 0) return;
    for (const date of serviceDates[serviceIndex]) {
      tripCountsByDate.set(date, (tripCountsByDate.get(date) ?? 0) + tripCount);
    }
  });
  return tripCountsByDate;
}

export function getServicePeriod(feed: GtfsFeed): ServicePeriod {
  const dates = [...countTripsByDate(feed).keys()].sort();
  return { firstServiceDate: dates[0], lastServiceDate: dates[dates.length - 1] };
}

export function countTripInstances({ serviceDates }: GtfsFeed, { trips }: FeedPattern): number {
  return trips.reduce((count, { serviceIndex }) => count + serviceDates[serviceIndex].length, 0);
}
