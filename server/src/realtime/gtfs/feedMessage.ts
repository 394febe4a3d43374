import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import protobuf from 'protobufjs/minimal.js';
import type { FeedBodies } from '../liveFeed';

const { FeedEntity, FeedHeader } = bindings.transit_realtime;

/** The protobuf tags of `FeedMessage.header` and `FeedMessage.entity`. */
const HEADER_TAG = 0x0a;
const ENTITY_TAG = 0x12;
const WIRE_TYPE_MASK = 0b111;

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

function* decodeEntities(encodedEntities: readonly Uint8Array[]): Generator<transit_realtime.FeedEntity> {
  for (const encodedEntity of encodedEntities) {
    const entity = FeedEntity.decode(encodedEntity);
    if (!entity.isDeleted) yield entity;
  }
}

/**
 * Decodes the body of a feed that has one endpoint and no paging. `FeedMessage.decode` would keep a million
 * objects alive at peak hours, and collecting those takes longer than the decoding.
 */
export function decodeFeedMessage(bodies: FeedBodies): FeedMessage {
  const [body] = bodies.values();
  const reader = protobuf.Reader.create(body.pages[0]);
  const encodedEntities: Uint8Array[] = [];
  let header: transit_realtime.FeedHeader | undefined;
  while (reader.pos < reader.len) {
    const tag = reader.uint32();
    if (tag === HEADER_TAG) header = FeedHeader.decode(reader.bytes());
    else if (tag === ENTITY_TAG) encodedEntities.push(reader.bytes());
    else reader.skipType(tag & WIRE_TYPE_MASK);
  }
  if (!header) throw new Error('The body has no FeedMessage.header');
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new Error('header.incrementality is DIFFERENTIAL, expected FULL_DATASET');
  }
  return { timestampSec: findEpochSec(header.timestamp), entities: decodeEntities(encodedEntities) };
}
