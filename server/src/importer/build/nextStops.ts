import { NO_INDEX } from '../../arrays/indexLists';
import { countTripInstances } from '../gtfs/feedStatistics';
import type { MergedFeed } from './operatorFeed';

/** Returns, for each stop of the feed, the StopIndex that most trips serve next, or `NO_INDEX`. */
export function findNextStopIndexes(feed: MergedFeed, groupIndexes: Int32Array): number[] {
  const tripCountsByNextStop = feed.stops.map(() => new Map<number, number>());
  for (const pattern of feed.patterns) {
    const tripCount = countTripInstances(feed, pattern);
    const servedStopIndexes = pattern.stopIndexes
      .filter((_, position) => pattern.stopFlags[position] !== 0)
      .map((stopIndex) => feed.firstStopIndex + stopIndex);
    for (let position = 1; position < servedStopIndexes.length; position++) {
      const stopIndex = servedStopIndexes[position - 1];
      const nextStopIndex = servedStopIndexes[position];
      // Another member of the same group does not tell a rider the direction.
      if (groupIndexes[stopIndex] === groupIndexes[nextStopIndex]) continue;
      const tripCounts = tripCountsByNextStop[stopIndex - feed.firstStopIndex];
      tripCounts.set(nextStopIndex, (tripCounts.get(nextStopIndex) ?? 0) + tripCount);
    }
  }
  return tripCountsByNextStop.map(
    (tripCounts) => [...tripCounts].sort(([, first], [, second]) => second - first).at(0)?.[0] ?? NO_INDEX,
  );
}
