import type { Timetable } from '../../timetable/timetable';
import { buildAlertData, type AlertData } from '../alerts/alertData';
import type { FeedContent, MatchCounts, TripUpdate } from '../feedContent';
import { LiveTripTableBuilder } from '../liveTrips/liveTripTableBuilder';
import type { LiveTripTable } from '../liveTrips/liveTripTable';
import { applyTripUpdate } from './applyTripUpdate';
import { findCancellation } from './findCancellation';
import { assignUpdatesToRuns } from './headwayRuns';
import { matchVehicleReports, type VehicleTable } from './matchVehicleReports';

/** One feed's content, resolved against one timetable. A table is absent when it would be empty. */
export interface AppliedFeed {
  /** The feed's own timestamp, never later than the time at which it was received. */
  timestampSec: number;
  tripTable?: LiveTripTable;
  /** Replaces `tripTable` once the feed is stale. */
  cancellationTable?: LiveTripTable;
  vehicleTable?: VehicleTable;
  alertTable?: AlertData;
  hasCoordinates: boolean;
  matchCounts: MatchCounts;
}

type AppliedTripUpdates = Pick<AppliedFeed, 'tripTable' | 'cancellationTable' | 'matchCounts'>;

function applyTripUpdates(
  timetable: Timetable,
  tripUpdates: Iterable<TripUpdate>,
  timestampSec: number,
): AppliedTripUpdates {
  const trips = new LiveTripTableBuilder(timetable);
  const cancellations = new LiveTripTableBuilder(timetable);
  let updateCount = 0;
  let matchedCount = 0;
  for (const update of assignUpdatesToRuns(timetable, tripUpdates, timestampSec)) {
    updateCount++;
    const trip = applyTripUpdate(timetable, update, timestampSec);
    if (!trip) continue;
    matchedCount++;
    if (trips.hasTrip(trip)) continue;
    trips.addTrip(trip);
    const cancellation = findCancellation(timetable, trip);
    if (cancellation) cancellations.addTrip(cancellation);
  }
  return {
    tripTable: trips.buildTable(timestampSec),
    cancellationTable: cancellations.buildTable(null),
    matchCounts: { matchedCount, unmatchedCount: updateCount - matchedCount },
  };
}

export function applyFeedContent(
  timetable: Timetable,
  content: FeedContent,
  receivedAtSec: number,
): AppliedFeed {
  const { tripUpdates, vehicleReports, alerts } = content;
  const timestampSec = Math.min(content.timestampSec ?? receivedAtSec, receivedAtSec);
  const vehicleTable = matchVehicleReports(timetable, vehicleReports, timestampSec, receivedAtSec);
  const appliedUpdates = applyTripUpdates(timetable, tripUpdates, timestampSec);
  return {
    timestampSec,
    ...appliedUpdates,
    matchCounts: content.matchCounts ?? appliedUpdates.matchCounts,
    vehicleTable: vehicleTable.size > 0 ? vehicleTable : undefined,
    alertTable: alerts.length > 0 ? buildAlertData(timetable, alerts) : undefined,
    hasCoordinates: [...vehicleTable.values()].some(({ coordinate }) => coordinate !== undefined),
  };
}
