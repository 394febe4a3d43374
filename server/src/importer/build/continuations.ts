import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from '@transit/core';
import { getOrInsert } from '../../arrays/getOrInsert';
import { groupBy } from '../../arrays/groupBy';
import { NO_INDEX } from '../../arrays/indexLists';
import type { FeedPattern, FeedStop, FeedTrip, GtfsFeed } from '../gtfs/gtfsFeed';

const MAX_BLOCK_LAYOVER_SEC = 25 * MINUTE_SEC;
/** Beyond this, a link to an earlier start time is a fault in the times rather than a link to the next date. */
const MAX_NEXT_DATE_LAYOVER_SEC = 12 * HOUR_SEC;

interface PatternTrip {
  pattern: FeedPattern;
  trip: FeedTrip;
}

function getStationOrStop(feed: GtfsFeed, stopIndex: number): FeedStop {
  const stop = feed.stops[stopIndex];
  return stop.stationIndex === NO_INDEX ? stop : feed.stations[stop.stationIndex];
}

function isBlockContinuation(feed: GtfsFeed, from: PatternTrip, to: PatternTrip): boolean {
  const layoverSec = to.trip.startTimeSec - from.trip.endTimeSec;
  if (from === to || layoverSec < 0 || layoverSec > MAX_BLOCK_LAYOVER_SEC) return false;

  const lastStopIndex = from.pattern.stopIndexes[from.pattern.stopIndexes.length - 1];
  return getStationOrStop(feed, lastStopIndex) === getStationOrStop(feed, to.pattern.stopIndexes[0]);
}

/** A link to an earlier start time refers to the next service date. */
function isPossibleLink(fromTrip: FeedTrip, toTrip: FeedTrip): boolean {
  const layoverSec = toTrip.startTimeSec - fromTrip.endTimeSec;
  const nextDateLayoverSec = layoverSec + DAY_SEC;
  return layoverSec >= 0 || (nextDateLayoverSec >= 0 && nextDateLayoverSec <= MAX_NEXT_DATE_LAYOVER_SEC);
}

function findTrips(feed: GtfsFeed, isMatch: (trip: FeedTrip) => boolean): PatternTrip[] {
  return feed.patterns.flatMap((pattern) => pattern.trips.filter(isMatch).map((trip) => ({ pattern, trip })));
}

function findBlockContinuations(feed: GtfsFeed): Map<FeedTrip, Set<FeedTrip>> {
  const continuations = new Map<FeedTrip, Set<FeedTrip>>();
  const blockTrips = findTrips(feed, ({ blockId }) => blockId !== '');
  for (const block of groupBy(blockTrips, ({ trip }) => trip.blockId).values()) {
    for (const from of block) {
      const nextTrips = block.filter((to) => isBlockContinuation(feed, from, to)).map(({ trip }) => trip);
      continuations.set(from.trip, new Set(nextTrips));
    }
  }
  return continuations;
}

/** Returns the trips that continue each trip with riders aboard. `transfers.txt` overrides `block_id`. */
export function findContinuations(feed: GtfsFeed): Map<FeedTrip, Set<FeedTrip>> {
  const continuations = findBlockContinuations(feed);
  const linkedTripIds = new Set(
    feed.inSeatTransfers.flatMap(({ fromTripId, toTripId }) => [fromTripId, toTripId]),
  );
  const tripsById = new Map(
    findTrips(feed, ({ id }) => linkedTripIds.has(id)).map(({ trip }) => [trip.id, trip]),
  );
  // A trip with an in-seat transfer in transfers.txt has no continuation from its block.
  for (const { fromTripId, isAllowed } of feed.inSeatTransfers) {
    const fromTrip = tripsById.get(fromTripId);
    if (fromTrip && isAllowed) continuations.delete(fromTrip);
  }
  for (const { fromTripId, toTripId, isAllowed } of feed.inSeatTransfers) {
    const fromTrip = tripsById.get(fromTripId);
    const toTrip = tripsById.get(toTripId);
    if (!fromTrip || !toTrip || !isPossibleLink(fromTrip, toTrip)) continue;

    const nextTrips = getOrInsert(continuations, fromTrip, () => new Set<FeedTrip>());
    if (isAllowed) nextTrips.add(toTrip);
    else nextTrips.delete(toTrip);
  }
  return continuations;
}
