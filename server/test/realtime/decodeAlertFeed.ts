import bindings from 'gtfs-realtime-bindings';
import type { FeedAlert } from '../../src/realtime/alerts/feedAlert';
import type { LiveFeed } from '../../src/realtime/liveFeed';
import type { Timetable } from '../../src/timetable/timetable';
import { parseTestTime } from '../testTime';
import { decodeFeedPage } from './decodeFeedPage';

const { FeedMessage } = bindings.transit_realtime;

/** Enum values can be given by name. */
export function encodeAlertMessage(entities: object[]): Uint8Array {
  const message = FeedMessage.fromObject({ header: { gtfsRealtimeVersion: '2.0' }, entity: entities });
  return FeedMessage.encode(message).finish();
}

/** Decodes at 09:55 on the test service date. */
export function decodeAlertFeed(feed: LiveFeed, timetable: Timetable, page: Uint8Array): FeedAlert[] {
  return decodeFeedPage(feed, timetable, page, parseTestTime('09:55')).alerts;
}
