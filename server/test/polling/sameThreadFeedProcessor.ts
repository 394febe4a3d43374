import { processFeed, type FeedProcessor } from '../../src/realtime/service/feedProcessor';
import type { Timetable } from '../../src/timetable/timetable';

export function createSameThreadFeedProcessor(timetable: Timetable): FeedProcessor {
  return {
    processFeed: (feed, task) => Promise.resolve().then(() => processFeed(timetable, feed, task)),
    close: () => Promise.resolve(),
  };
}
