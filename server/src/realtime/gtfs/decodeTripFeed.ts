import bindings from 'gtfs-realtime-bindings';
import type { FeedContent, TripUpdate } from '../feedContent';
import type { FeedBodies } from '../liveFeed';
import { decodeEntityPart, decodeFeedMessage, type EncodedEntity } from './feedMessage';
import type { IdMapper } from './readTripDescriptor';
import { readTripUpdate } from './readTripUpdate';
import { readVehicleReport } from './readVehicleReport';

function* decodeTripUpdates(
  entities: readonly EncodedEntity[],
  getPublicId: IdMapper,
): Generator<TripUpdate> {
  for (const entity of entities) {
    const update = decodeEntityPart(bindings.transit_realtime.TripUpdate, entity.tripUpdate);
    // A modified trip has other stops and sequences. Its producer also sends an update for the scheduled trip.
    if (update && !update.trip.modifiedTrip) yield readTripUpdate(update, getPublicId);
  }
}

/** Decodes the trip updates and vehicle positions of a GTFS Realtime feed. */
export function decodeTripFeed(bodies: FeedBodies, getPublicId: IdMapper): FeedContent {
  const { timestampSec, entities } = decodeFeedMessage(bodies);
  const vehicleReports = entities
    .flatMap(({ vehicle }) => decodeEntityPart(bindings.transit_realtime.VehiclePosition, vehicle) ?? [])
    .flatMap((vehicle) => readVehicleReport(vehicle, getPublicId) ?? []);
  return { timestampSec, tripUpdates: decodeTripUpdates(entities, getPublicId), vehicleReports, alerts: [] };
}
