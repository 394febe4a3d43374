/** An archive that starts today lacks yesterday's trips that run past midnight. The earlier archive has them. */
import { addDays, DAY_SEC } from '@transit/core';
import { getOrInsert } from '../../arrays/getOrInsert';
import { formatGtfsTime } from '../../timetable/gtfsTime';
import { formatRunId } from '../../timetable/publicId';
import { appendPatterns } from './appendPatterns';
import { getServicePeriod } from './feedStatistics';
import type { FeedPattern, FeedTrip, GtfsFeed } from './gtfsFeed';

function filterTrips(patterns: readonly FeedPattern[], isKept: (trip: FeedTrip) => boolean): FeedPattern[] {
  return patterns
    .map((pattern) => ({ ...pattern, trips: pattern.trips.filter(isKept) }))
    .filter(({ trips }) => trips.length > 0);
}

function mapTrips(patterns: readonly FeedPattern[], mapTrip: (trip: FeedTrip) => FeedTrip): FeedPattern[] {
  return patterns.map((pattern) => ({ ...pattern, trips: pattern.trips.map(mapTrip) }));
}

function indexTripsById(patterns: readonly FeedPattern[]): Map<string, FeedTrip> {
  return new Map(patterns.flatMap(({ trips }) => trips.map((trip) => [trip.id, trip])));
}

function hasSameTimes(trip: FeedTrip, other: FeedTrip | undefined): boolean {
  return trip.startTimeSec === other?.startTimeSec && trip.endTimeSec === other.endTimeSec;
}

function getPreviousDate(feed: GtfsFeed): string {
  return addDays(getServicePeriod(feed).firstServiceDate, -1);
}

function findNightPatterns({ patterns, serviceDates }: GtfsFeed, serviceDate: string): FeedPattern[] {
  return filterTrips(
    patterns,
    ({ endTimeSec, serviceIndex }) =>
      endTimeSec > DAY_SEC && serviceDates[serviceIndex].includes(serviceDate),
  );
}

/** `serviceDate` precedes every date of `feed`. */
function addServiceDate(
  feed: GtfsFeed,
  serviceDate: string,
  isRunning: (trip: FeedTrip) => boolean,
): GtfsFeed {
  const serviceDates = [...feed.serviceDates];
  const extendedIndexes = new Map<number, number>();
  const extendService = (serviceIndex: number): number =>
    getOrInsert(
      extendedIndexes,
      serviceIndex,
      () => serviceDates.push([serviceDate, ...serviceDates[serviceIndex]]) - 1,
    );
  const patterns = mapTrips(feed.patterns, (trip) =>
    isRunning(trip) ? { ...trip, serviceIndex: extendService(trip.serviceIndex) } : trip,
  );
  return { ...feed, serviceDates, patterns };
}

/** Tells whether trips of `earlierFeed` run into the first service date of `feed`. */
export function hasNightTrips(feed: GtfsFeed, earlierFeed: GtfsFeed): boolean {
  return findNightPatterns(earlierFeed, getPreviousDate(feed)).length > 0;
}

/** A night trip keeps its id, so that live data and a followed ride still find it, unless another trip now has that id. */
export function addNightTrips(feed: GtfsFeed, earlierFeed: GtfsFeed): GtfsFeed {
  const serviceDate = getPreviousDate(feed);
  const nightPatterns = findNightPatterns(earlierFeed, serviceDate);
  const nightTripsById = indexTripsById(nightPatterns);
  const tripsById = indexTripsById(feed.patterns);

  const extendedFeed = addServiceDate(feed, serviceDate, (trip) =>
    hasSameTimes(trip, nightTripsById.get(trip.id)),
  );
  const missingPatterns = mapTrips(
    filterTrips(nightPatterns, (trip) => !hasSameTimes(trip, tripsById.get(trip.id))),
    (trip) =>
      tripsById.has(trip.id)
        ? { ...trip, id: formatRunId(trip.id, formatGtfsTime(trip.startTimeSec)) }
        : trip,
  );
  return appendPatterns(extendedFeed, earlierFeed, missingPatterns, serviceDate);
}
