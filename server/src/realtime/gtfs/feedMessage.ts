import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import protobuf from 'protobufjs';
import type { FeedBodies } from '../liveFeed';

const { FeedEntity, FeedHeader } = bindings.transit_realtime;

/** A FeedMessage whose parts remain encoded. */
const ENVELOPE_TYPE = protobuf
  .parse('syntax = "proto2"; message FeedMessage { required bytes header = 1; repeated bytes entity = 2; }')
  .root.lookupType('FeedMessage');

/** The bindings reject an entity that lacks its id. An entity's own id overrides this prefix. */
const EMPTY_ID_PREFIX = FeedEntity.encode({ id: '' }).finish();

interface Envelope {
  header: Uint8Array;
  entity: Uint8Array[];
}

interface FeedMessage {
  timestampSec: number | undefined;
  /** Without deleted entities. Each is decoded when it is reached, and can be iterated once. */
  entities: Iterable<transit_realtime.FeedEntity>;
}

/** The bindings put defaults on the prototype, so an absent number would otherwise read as 0. */
export function findNumber<Message extends object>(
  message: Message,
  field: keyof Message,
): number | undefined {
  return Object.hasOwn(message, field) ? Number(message[field]) : undefined;
}

/** Converts a 64-bit time field. Producers write 0 for an unknown time. */
export function findEpochSec(time: transit_realtime.IFeedHeader['timestamp']): number | undefined {
  return (typeof time === 'number' ? time : time?.toNumber()) || undefined;
}

/** Returns nothing for an entity that lacks a required field, so that the others still apply. */
function decodeEntity(encodedEntity: Uint8Array): transit_realtime.FeedEntity | undefined {
  try {
    return FeedEntity.decode(Buffer.concat([EMPTY_ID_PREFIX, encodedEntity]));
  } catch (error) {
    if (error instanceof protobuf.util.ProtocolError) return undefined;
    throw error;
  }
}

function* decodeEntities(encodedEntities: readonly Uint8Array[]): Generator<transit_realtime.FeedEntity> {
  for (const encodedEntity of encodedEntities) {
    const entity = decodeEntity(encodedEntity);
    if (entity && !entity.isDeleted) yield entity;
  }
}

/**
 * Decodes the body of a feed that has one endpoint and no paging. `FeedMessage.decode` would keep a million
 * objects alive at peak hours, and collecting those takes longer than the decoding.
 */
export function decodeFeedMessage(bodies: FeedBodies): FeedMessage {
  const [body] = bodies.values();
  const envelope = ENVELOPE_TYPE.toObject(ENVELOPE_TYPE.decode(body.pages[0]), { arrays: true }) as Envelope;
  const header = FeedHeader.decode(envelope.header);
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new Error('header.incrementality is DIFFERENTIAL, expected FULL_DATASET');
  }
  return { timestampSec: findEpochSec(header.timestamp), entities: decodeEntities(envelope.entity) };
}
