import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

export const TripRelationship = bindings.transit_realtime.TripDescriptor.ScheduleRelationship;
export const StopRelationship = bindings.transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

export type TestEntity = Omit<transit_realtime.IFeedEntity, 'id'>;

export function encodeFeedMessage(timestampSec: number, entities: TestEntity[]): Uint8Array {
  return bindings.transit_realtime.FeedMessage.encode({
    header: { gtfsRealtimeVersion: '2.0', timestamp: timestampSec },
    entity: entities.map((entity, index) => ({ id: String(index), ...entity })),
  }).finish();
}

export function encodeDelay(timestampSec: number, tripId: string, delaySec: number): Uint8Array {
  return encodeFeedMessage(timestampSec, [{ tripUpdate: { trip: { tripId }, delay: delaySec } }]);
}
