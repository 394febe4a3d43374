import type { Timetable } from '../../timetable/timetable';
import { buildAlertData, type AlertData } from '../alerts/alertData';
import type { FeedContent, MatchCounts, TripUpdate } from '../feedContent';
import { LiveTripTableBuilder } from '../liveTrips/liveTripTableBuilder';
import type { LiveTripTable } from '../liveTrips/liveTripTable';
import { applyTripUpdate } from './applyTripUpdate';
import { assignUpdatesToRuns, type RunAssignments } from './headwayRuns';
import { matchModifiedTrips } from './matchModifiedTrips';
import { matchVehicleReports, type VehicleTable } from './matchVehicleReports';
import { removePredictions } from './removePredictions';
import { createScheduledTrip, type UpdateContext } from './updateTrip';

/** One feed's content, resolved against one timetable. A table is absent when it would be empty. */
export interface AppliedFeed {
  /** The feed's own timestamp, never later than the time at which it was received. */
  timestampSec: number;
  tripTable?: LiveTripTable;
  /** Replaces `tripTable` once the feed is stale: its cancellations, skipped stops and modifications. */
  staleTripTable?: LiveTripTable;
  /** The modified trips that have no update. They hold no predictions, so they outlive a stale feed. */
  modifiedTripTable?: LiveTripTable;
  vehicleTable?: VehicleTable;
  alertTable?: AlertData;
  hasCoordinates: boolean;
  matchCounts: MatchCounts;
}

type AppliedTripUpdates = Pick<AppliedFeed, 'tripTable' | 'staleTripTable' | 'matchCounts'>;

function applyTripUpdates(context: UpdateContext, tripUpdates: Iterable<TripUpdate>): AppliedTripUpdates {
  const { timetable, feedTimestampSec } = context;
  const trips = new LiveTripTableBuilder(timetable);
  const staleTrips = new LiveTripTableBuilder(timetable);
  let updateCount = 0;
  let matchedCount = 0;
  for (const update of tripUpdates) {
    updateCount++;
    const trip = applyTripUpdate(context, update);
    if (!trip) continue;
    matchedCount++;
    if (trips.hasTrip(trip)) continue;
    trips.addTrip(trip);
    const staleTrip = removePredictions(context, trip);
    if (staleTrip) staleTrips.addTrip(staleTrip);
  }
  return {
    tripTable: trips.buildTable(feedTimestampSec),
    staleTripTable: staleTrips.buildTable(null),
    matchCounts: { matchedCount, unmatchedCount: updateCount - matchedCount },
  };
}

function buildModifiedTripTable(
  context: UpdateContext,
  tripTable: LiveTripTable | undefined,
): LiveTripTable | undefined {
  const trips = new LiveTripTableBuilder(context.timetable);
  for (const [key, { instance }] of context.modifiedTrips) {
    if (!tripTable?.tripRowsByKey.has(key)) trips.addTrip(createScheduledTrip(context, instance));
  }
  return trips.buildTable(null);
}

/** Adds to `runAssignments` and to the timetable's live stops. */
export function applyFeedContent(
  timetable: Timetable,
  content: FeedContent,
  receivedAtSec: number,
  runAssignments: RunAssignments = new Map(),
): AppliedFeed {
  const { tripUpdates, tripModifications = [], vehicleReports, alerts } = content;
  timetable.stops.addLiveStops(content.stops ?? []);
  const timestampSec = Math.min(content.timestampSec ?? receivedAtSec, receivedAtSec);
  const modifiedTrips = matchModifiedTrips(timetable, tripModifications, timestampSec);
  const context = { timetable, modifiedTrips, runAssignments, feedTimestampSec: timestampSec };
  const appliedUpdates = applyTripUpdates(context, assignUpdatesToRuns(context, tripUpdates));
  const vehicleTable = matchVehicleReports(context, vehicleReports, receivedAtSec);
  return {
    timestampSec,
    ...appliedUpdates,
    modifiedTripTable: buildModifiedTripTable(context, appliedUpdates.tripTable),
    matchCounts: content.matchCounts ?? appliedUpdates.matchCounts,
    vehicleTable: vehicleTable.size > 0 ? vehicleTable : undefined,
    alertTable: alerts.length > 0 ? buildAlertData(timetable, alerts) : undefined,
    hasCoordinates: [...vehicleTable.values()].some(({ coordinate }) => coordinate !== undefined),
  };
}
