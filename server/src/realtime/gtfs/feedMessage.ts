import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import protobuf from 'protobufjs';
import type { FeedBodies } from '../liveFeed';

const { FeedHeader } = bindings.transit_realtime;

/** A FeedMessage whose parts remain encoded. Unlike the bindings, it accepts an entity without an id. */
const ENVELOPE_TYPE = protobuf
  .parse(
    `syntax = "proto2";
    message FeedMessage { required bytes header = 1; repeated FeedEntity entity = 2; }
    message FeedEntity {
      optional string id = 1;
      optional bool is_deleted = 2;
      optional bytes trip_update = 3;
      optional bytes vehicle = 4;
      optional bytes alert = 5;
      optional bytes shape = 6;
      optional bytes stop = 7;
      optional bytes trip_modifications = 8;
    }`,
  )
  .root.lookupType('FeedMessage');

export interface EncodedEntity {
  id?: string;
  isDeleted?: boolean;
  tripUpdate?: Uint8Array;
  vehicle?: Uint8Array;
  alert?: Uint8Array;
  shape?: Uint8Array;
  stop?: Uint8Array;
  tripModifications?: Uint8Array;
}

interface Envelope {
  header: Uint8Array;
  entity: EncodedEntity[];
}

interface FeedMessage {
  timestampSec: number | undefined;
  /** Without deleted entities. */
  entities: EncodedEntity[];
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

/** Returns nothing for a part that is absent or lacks a required field, so that the other entities still apply. */
export function decodeEntityPart<Part>(
  partType: { decode(bytes: Uint8Array): Part },
  bytes: Uint8Array | undefined,
): Part | undefined {
  try {
    return bytes && partType.decode(bytes);
  } catch (error) {
    if (error instanceof protobuf.util.ProtocolError) return undefined;
    throw error;
  }
}

/**
 * Splits the body of a feed with one endpoint and no paging into entities. `FeedMessage.decode` would keep
 * a million objects alive at peak hours, and collecting those takes longer than the decoding.
 */
export function decodeFeedMessage(bodies: FeedBodies): FeedMessage {
  const [body] = bodies.values();
  const envelope = ENVELOPE_TYPE.toObject(ENVELOPE_TYPE.decode(body.pages[0]), { arrays: true }) as Envelope;
  const header = FeedHeader.decode(envelope.header);
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new Error('header.incrementality is DIFFERENTIAL, expected FULL_DATASET');
  }
  return {
    timestampSec: findEpochSec(header.timestamp),
    entities: envelope.entity.filter(({ isDeleted }) => !isDeleted),
  };
}
