import bindings from 'gtfs-realtime-bindings';
import type { FeedContent, TripModifications, TripUpdate } from '../feedContent';
import type { FeedInput } from '../liveFeed';
import { decodeEntityPart, decodeFeedMessage, type EncodedEntity } from './feedMessage';
import { readStop } from './readStop';
import type { IdMapper } from './readTripDescriptor';
import { readTripModifications } from './readTripModifications';
import { readTripUpdate } from './readTripUpdate';
import { readVehicleReport } from './readVehicleReport';
import { createShapeFinder, type ShapeFinder } from './shapeFinder';

const messageTypes = bindings.transit_realtime;

function* decodeTripUpdates(
  entities: readonly EncodedEntity[],
  findShape: ShapeFinder,
  getPublicId: IdMapper,
): Generator<TripUpdate> {
  for (const entity of entities) {
    const update = decodeEntityPart(messageTypes.TripUpdate, entity.tripUpdate);
    if (update) yield readTripUpdate(update, findShape, getPublicId);
  }
}

/**
 * A modified trip can have two updates, one on each schedule. The first update of a trip applies, so this yields
 * the one on the original schedule last. It omits an update on a modified schedule that the feed does not define.
 */
function* prioritizeModifiedSchedules(
  updates: Iterable<TripUpdate>,
  tripModifications: readonly TripModifications[],
): Generator<TripUpdate> {
  const modifiedTripIds = new Set(
    tripModifications.flatMap(({ trips }) => trips.map(({ tripId }) => tripId)),
  );
  const fallbackUpdates: TripUpdate[] = [];
  for (const update of updates) {
    const isModifiedTrip = modifiedTripIds.has(update.trip.tripId ?? '');
    if (isModifiedTrip && !update.isOnModifiedSchedule) fallbackUpdates.push(update);
    else if (isModifiedTrip || !update.isOnModifiedSchedule) yield update;
  }
  yield* fallbackUpdates;
}

/** Decodes the trip updates, trip modifications, stops and vehicle positions of a GTFS Realtime feed. */
export function decodeTripFeed(
  { bodies, timetable }: Pick<FeedInput<unknown>, 'bodies' | 'timetable'>,
  getPublicId: IdMapper,
): FeedContent {
  const { timestampSec, entities } = decodeFeedMessage(bodies);
  const shapeEntities = entities.flatMap(({ shape }) => decodeEntityPart(messageTypes.Shape, shape) ?? []);
  const findShape = createShapeFinder(timetable, shapeEntities, getPublicId);
  const tripModifications = entities
    .flatMap((entity) => decodeEntityPart(messageTypes.TripModifications, entity.tripModifications) ?? [])
    .map((modifications) => readTripModifications(modifications, findShape, getPublicId));
  const vehicleReports = entities
    .flatMap(({ vehicle }) => decodeEntityPart(messageTypes.VehiclePosition, vehicle) ?? [])
    .flatMap((vehicle) => readVehicleReport(vehicle, getPublicId) ?? []);
  const stops = entities
    .flatMap(({ stop }) => decodeEntityPart(messageTypes.Stop, stop) ?? [])
    .flatMap((stop) => readStop(stop, getPublicId) ?? []);
  const tripUpdates = prioritizeModifiedSchedules(
    decodeTripUpdates(entities, findShape, getPublicId),
    tripModifications,
  );
  return { timestampSec, tripUpdates, tripModifications, stops, vehicleReports, alerts: [] };
}
