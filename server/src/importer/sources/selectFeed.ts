import { getServicePeriod } from '../gtfs/feedStatistics';
import { addNightTrips, hasNightTrips } from '../gtfs/nightTrips';
import type { ParsedFeed } from '../tables/readGtfsFeed';
import type { TimetableAdapter } from '../timetableAdapter';
import { createGtfsSource } from './sourceDefinitions';
import type { SourceSelector } from './sourceSelector';

/** Returns an operator's feed. Through its first service date, it includes the earlier archive's last night. */
export async function selectFeed(
  selector: SourceSelector,
  { operatorId, getLocalId }: TimetableAdapter,
  today: string,
): Promise<ParsedFeed | undefined> {
  const source = createGtfsSource(operatorId, getLocalId, today);
  const parsedFeed = await selector.selectData(source);
  if (!parsedFeed || getServicePeriod(parsedFeed.feed).firstServiceDate < today) return parsedFeed;

  const earlier = await selector.selectEarlierData(source, ({ feed }) =>
    hasNightTrips(parsedFeed.feed, feed),
  );
  return earlier ? { ...parsedFeed, feed: addNightTrips(parsedFeed.feed, earlier.feed) } : parsedFeed;
}
