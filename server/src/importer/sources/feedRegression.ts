import { countTripsByDate, getServicePeriod } from '../gtfs/feedStatistics';
import type { GtfsFeed } from '../gtfs/gtfsFeed';

const MIN_RETAINED_TRIP_SHARE = 0.5;

/** Compares the dates from `today` that both feeds cover. Feeds without such dates are compared on their busiest date. */
function getRetainedTripShare(feed: GtfsFeed, lastGoodFeed: GtfsFeed, today: string): number {
  const { firstServiceDate, lastServiceDate } = getServicePeriod(feed);
  const tripCounts = countTripsByDate(feed);
  const lastGoodTripCounts = countTripsByDate(lastGoodFeed);
  const commonDates = [...lastGoodTripCounts.keys()].filter(
    (date) => date >= today && date >= firstServiceDate && date <= lastServiceDate,
  );
  if (commonDates.length === 0)
    return Math.max(...tripCounts.values()) / Math.max(...lastGoodTripCounts.values());

  const sumCommonDates = (counts: Map<string, number>): number =>
    commonDates.reduce((sum, date) => sum + (counts.get(date) ?? 0), 0);
  return sumCommonDates(tripCounts) / sumCommonDates(lastGoodTripCounts);
}

/** Returns why riders are better served by `lastGoodFeed` than by `feed`. */
export function findFeedRegression(
  feed: GtfsFeed,
  lastGoodFeed: GtfsFeed,
  today: string,
): string | undefined {
  const { firstServiceDate, lastServiceDate } = getServicePeriod(feed);
  const lastGood = getServicePeriod(lastGoodFeed);
  if (lastServiceDate < today && lastServiceDate < lastGood.lastServiceDate) {
    return `it expired on ${lastServiceDate}; the last good archive runs until ${lastGood.lastServiceDate}`;
  }
  // Any timetable that has not expired is better than one that has.
  if (lastGood.lastServiceDate < today && lastServiceDate >= today) return undefined;

  if (firstServiceDate > today && lastGood.firstServiceDate <= today) {
    return `its first service date is ${firstServiceDate}; the last good archive covers today`;
  }
  const retainedShare = getRetainedTripShare(feed, lastGoodFeed, today);
  if (retainedShare >= MIN_RETAINED_TRIP_SHARE) return undefined;
  return `it has only ${Math.floor(retainedShare * 100)}% of the trips of the last good archive`;
}
