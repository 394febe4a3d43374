import type { FeedContent, TripUpdate } from '../../src/realtime/feedContent';
import type { LiveFeed } from '../../src/realtime/liveFeed';
import type { Timetable } from '../../src/timetable/timetable';

/** Runs one page through a real adapter. */
export function decodeFeedPage(
  feed: LiveFeed,
  timetable: Timetable,
  page: Uint8Array,
  nowSec: number,
): FeedContent & { tripUpdates: TripUpdate[] } {
  const bodies = new Map([[feed.endpoints[0].id, { pages: [page], changedAtSec: nowSec }]]);
  const { content } = feed.decodeBodies({ bodies, timetable, nowSec });
  return { ...content, tripUpdates: [...content.tripUpdates] };
}
