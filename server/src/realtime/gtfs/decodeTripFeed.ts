import type { FeedContent } from '../feedContent';
import type { FeedBodies } from '../liveFeed';
import { decodeFeedMessage } from './feedMessage';
import type { IdMapper } from './readTripDescriptor';
import { readTripUpdate } from './readTripUpdate';
import { readVehicleReport } from './readVehicleReport';

/** Decodes the trip updates and vehicle positions of a GTFS Realtime feed. */
export function decodeTripFeed(bodies: FeedBodies, toPublicId: IdMapper): FeedContent {
  const { timestampSec, entities } = decodeFeedMessage(bodies);
  const content: FeedContent = { timestampSec, tripUpdates: [], vehicleReports: [], alerts: [] };
  for (const { tripUpdate, vehicle } of entities) {
    if (tripUpdate) content.tripUpdates.push(readTripUpdate(tripUpdate, toPublicId));
    const report = vehicle && readVehicleReport(vehicle, toPublicId);
    if (report) content.vehicleReports.push(report);
  }
  return content;
}
