import type { Timetable } from '../../timetable/timetable';
import { buildAlertData, type AlertData } from '../alerts/alertData';
import type { FeedContent } from '../feedContent';
import { buildLiveTripTable } from '../liveTrips/buildLiveTripTable';
import type { LiveTripTable } from '../liveTrips/liveTripTable';
import { applyTripUpdate } from './applyTripUpdate';
import { extractCancellations } from './extractCancellations';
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
  matchedTripUpdateCount: number;
  unmatchedTripUpdateCount: number;
}

export function applyFeedContent(
  timetable: Timetable,
  content: FeedContent,
  receivedAtSec: number,
): AppliedFeed {
  const { tripUpdates, vehicleReports, alerts } = content;
  const timestampSec = Math.min(content.timestampSec ?? receivedAtSec, receivedAtSec);
  const trips = tripUpdates.flatMap((update) => applyTripUpdate(timetable, update, timestampSec) ?? []);
  const cancellations = extractCancellations(timetable, trips);
  const vehicleTable = matchVehicleReports(timetable, vehicleReports, timestampSec, receivedAtSec);
  return {
    timestampSec,
    tripTable: trips.length > 0 ? buildLiveTripTable(timetable, trips, timestampSec) : undefined,
    cancellationTable:
      cancellations.length > 0 ? buildLiveTripTable(timetable, cancellations, null) : undefined,
    vehicleTable: vehicleTable.size > 0 ? vehicleTable : undefined,
    alertTable: alerts.length > 0 ? buildAlertData(timetable, alerts) : undefined,
    hasCoordinates: [...vehicleTable.values()].some(({ coordinate }) => coordinate !== undefined),
    matchedTripUpdateCount: trips.length,
    unmatchedTripUpdateCount: tripUpdates.length - trips.length,
  };
}
