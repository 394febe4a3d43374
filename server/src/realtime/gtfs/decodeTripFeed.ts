import type { FeedContent } from '../feedContent';
import type { FeedBodies } from '../liveFeed';
import { decodeFeedMessage, findEpochSec } from './feedMessage';
import type { IdMapper } from './readTripDescriptor';
import { readTripUpdate } from './readTripUpdate';
import { readVehicleReport } from './readVehicleReport';

/** Decodes the trip updates and vehicle positions of a GTFS Realtime feed. */
export function decodeTripFeed(bodies: FeedBodies, toPublicId: IdMapper): FeedContent {
  const message = decodeFeedMessage(bodies);
  const entities = message.entity.filter(({ isDeleted }) => !isDeleted);
  return {
    timestampSec: findEpochSec(message.header.timestamp),
    tripUpdates: entities.flatMap(({ tripUpdate }) =>
      tripUpdate ? readTripUpdate(tripUpdate, toPublicId) : [],
    ),
    vehicleReports: entities.flatMap(
      ({ vehicle }) => (vehicle && readVehicleReport(vehicle, toPublicId)) ?? [],
    ),
    alerts: [],
  };
}
