import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import protobuf from 'protobufjs';

export interface AlertEntity {
  /** Empty when the feed gives none. */
  id: string;
  alert: transit_realtime.IAlert;
}

/** A FeedMessage whose parts remain encoded. */
const ENVELOPE_TYPE = protobuf
  .parse('syntax = "proto2"; message FeedMessage { required bytes header = 1; repeated bytes entity = 2; }')
  .root.lookupType('FeedMessage');

/** The bindings reject a whole message when one entity lacks its id. An entity's own id overrides this prefix. */
const EMPTY_ID_PREFIX = bindings.transit_realtime.FeedEntity.encode({ id: '' }).finish();

export function decodeAlertEntities(body: Uint8Array): AlertEntity[] {
  const envelope = ENVELOPE_TYPE.toObject(ENVELOPE_TYPE.decode(body), { arrays: true }) as {
    entity: Uint8Array[];
  };
  return envelope.entity
    .map((bytes) => bindings.transit_realtime.FeedEntity.decode(Buffer.concat([EMPTY_ID_PREFIX, bytes])))
    .flatMap(({ id, alert, isDeleted }) => (alert && !isDeleted ? { id, alert } : []));
}
