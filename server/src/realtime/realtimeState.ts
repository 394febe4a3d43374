import type { FeedKind, FeedStatus } from '@transit/core';
import type { AlertData } from './alerts/alertData';
import type { AppliedFeed } from './apply/applyFeedContent';
import type { VehicleTable } from './apply/matchVehicleReports';
import { isStale } from './feedAge';
import type { TripState } from './liveTrips/tripLookup';

/** What is known about one feed, whatever its age. */
export interface FeedRecord {
  operatorId: string;
  isEnabled: boolean;
  /** The timestamp of each kind of data that the feed supplies; null before its first usable body. */
  timestamps: { kind: FeedKind; timestampSec: number | null }[];
  applied?: AppliedFeed;
}

/** The immutable result of the latest polls. It holds nothing that is stale at the time for which it was created. */
export interface RealtimeState extends TripState {
  vehicleTables: readonly VehicleTable[];
  alertTables: readonly AlertData[];
  feedStatuses: readonly FeedStatus[];
  operatorIdsWithCoordinates: readonly string[];
}

function getFeedStatuses({ operatorId, isEnabled, timestamps }: FeedRecord, nowSec: number): FeedStatus[] {
  return timestamps.map(({ kind, timestampSec }) => {
    if (timestampSec === null)
      return { operatorId, kind, status: isEnabled ? 'down' : 'disabled', ageSec: null };
    const status = isStale(timestampSec, nowSec, kind) ? 'down' : 'up';
    return { operatorId, kind, status, ageSec: nowSec - timestampSec };
  });
}

function getVersion(tripTables: TripState['tripTables'], previous: TripState | undefined): number {
  if (!previous) return 1;
  const isUnchanged =
    tripTables.length === previous.tripTables.length &&
    tripTables.every((table, index) => table === previous.tripTables[index]);
  return isUnchanged ? previous.version : previous.version + 1;
}

/** Only selects among the tables of `feeds`, so it is cheap enough to call every second. */
export function createRealtimeState(
  feeds: readonly FeedRecord[],
  nowSec: number,
  previous?: RealtimeState,
): RealtimeState {
  const appliedFeeds = feeds.flatMap(({ operatorId, applied }) =>
    applied ? { ...applied, operatorId, isCurrent: !isStale(applied.timestampSec, nowSec) } : [],
  );
  const currentFeeds = appliedFeeds.filter(({ isCurrent }) => isCurrent);
  const tripTables = appliedFeeds
    .flatMap((feed) => [feed.isCurrent ? feed.tripTable : feed.staleTripTable, feed.modifiedTripTable])
    .filter((table) => table !== undefined);
  return {
    version: getVersion(tripTables, previous),
    tripTables,
    vehicleTables: currentFeeds.flatMap(({ vehicleTable }) => vehicleTable ?? []),
    alertTables: appliedFeeds.flatMap(({ alertTable }) => alertTable ?? []),
    feedStatuses: feeds.flatMap((feed) => getFeedStatuses(feed, nowSec)),
    operatorIdsWithCoordinates: currentFeeds
      .filter((feed) => feed.hasCoordinates)
      .map((feed) => feed.operatorId),
  };
}
