import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import type { FeedBodies } from '../liveFeed';

/** Decodes the body of a feed that has one endpoint and no paging. */
export function decodeFeedMessage(bodies: FeedBodies): transit_realtime.FeedMessage {
  const { FeedHeader, FeedMessage } = bindings.transit_realtime;
  const [body] = bodies.values();
  const message = FeedMessage.decode(body.pages[0]);
  if (message.header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new Error('header.incrementality is DIFFERENTIAL, expected FULL_DATASET');
  }
  return message;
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
