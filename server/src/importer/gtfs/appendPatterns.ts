import { getOrInsert } from '../../arrays/getOrInsert';
import { createIndexLists, getIndexList, NO_INDEX } from '../../arrays/indexLists';
import { listIndexes } from '../../arrays/listIndexes';
import type { FeedPattern, GtfsFeed } from './gtfsFeed';

/** Returns a function that gives the index in `items` of an item's id, and appends an item whose id is new. */
function createIdIndexer<Item extends { id: string }>(items: Item[]): (item: Item) => number {
  const indexesById = new Map(items.map(({ id }, index) => [id, index]));
  return (item) => getOrInsert(indexesById, item.id, () => items.push(item) - 1);
}

function appendEntry<Entry>(entries: Entry[], sourceEntries: readonly Entry[], sourceIndex: number): number {
  return sourceIndex === NO_INDEX ? NO_INDEX : entries.push(sourceEntries[sourceIndex]) - 1;
}

/** Returns `feed` with patterns of `sourceFeed`, and all that they refer to. Their trips run on `serviceDate` only. */
export function appendPatterns(
  feed: GtfsFeed,
  sourceFeed: GtfsFeed,
  sourcePatterns: readonly FeedPattern[],
  serviceDate: string,
): GtfsFeed {
  const stations = [...feed.stations];
  const stops = [...feed.stops];
  const routes = [...feed.routes];
  const shapes = [...feed.shapes];
  const headsigns = [...feed.headsigns];
  const offsetLists = listIndexes(feed.timeOffsetsSec.starts.length - 1).map((index) =>
    getIndexList(feed.timeOffsetsSec, index),
  );
  const addStation = createIdIndexer(stations);
  const addStop = createIdIndexer(stops);
  const addRoute = createIdIndexer(routes);

  function addSourceStop(sourceIndex: number): number {
    const stop = sourceFeed.stops[sourceIndex];
    const stationIndex =
      stop.stationIndex === NO_INDEX ? NO_INDEX : addStation(sourceFeed.stations[stop.stationIndex]);
    return addStop({ ...stop, stationIndex });
  }

  const patterns = sourcePatterns.map((pattern) => ({
    ...pattern,
    routeIndex: addRoute(sourceFeed.routes[pattern.routeIndex]),
    shapeIndex: appendEntry(shapes, sourceFeed.shapes, pattern.shapeIndex),
    stopIndexes: pattern.stopIndexes.map(addSourceStop),
    stopHeadsignIndexes: pattern.stopHeadsignIndexes.map((index) =>
      appendEntry(headsigns, sourceFeed.headsigns, index),
    ),
    trips: pattern.trips.map((trip) => ({
      ...trip,
      serviceIndex: feed.serviceDates.length,
      headsignIndex: appendEntry(headsigns, sourceFeed.headsigns, trip.headsignIndex),
      timeOffsetsIndex: offsetLists.push(getIndexList(sourceFeed.timeOffsetsSec, trip.timeOffsetsIndex)) - 1,
    })),
  }));
  return {
    ...feed,
    stations,
    stops,
    routes,
    shapes,
    headsigns,
    serviceDates: [...feed.serviceDates, [serviceDate]],
    patterns: [...feed.patterns, ...patterns],
    timeOffsetsSec: createIndexLists(offsetLists),
  };
}
