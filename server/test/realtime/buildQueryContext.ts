import { applyFeedContent } from '../../src/realtime/apply/applyFeedContent';
import type { FeedContent } from '../../src/realtime/feedContent';
import type { LiveFeed } from '../../src/realtime/liveFeed';
import type { QueryContext } from '../../src/realtime/queryContext';
import { createRealtimeState, type FeedRecord, type RealtimeState } from '../../src/realtime/realtimeState';
import type { Timetable } from '../../src/timetable/timetable';
import { parseTestTime } from '../testTime';
import { buildTimetable } from '../timetable/buildTimetable';
import { buildFeedContent, type TestLiveData } from './buildFeedContent';
import { decodeFeedPage } from './decodeFeedPage';
import { encodeFeedMessage, type TestEntity } from './encodeFeedMessage';

export interface TestContextOptions extends TestLiveData {
  /** As for `buildTimetable`. */
  timetable: string;
  /** As for `parseTestTime`. Default: 09:55. */
  now?: string;
}

/** Describes `content` as one feed that supplies all three kinds of data. */
export function buildFeedRecord(
  timetable: Timetable,
  operatorId: string,
  content: FeedContent,
  nowSec: number,
): FeedRecord {
  const applied = applyFeedContent(timetable, content, nowSec);
  const kinds = ['tripUpdates', 'vehiclePositions', 'alerts'] as const;
  const timestamps = kinds.map((kind) => ({ kind, timestampSec: applied.timestampSec }));
  return { operatorId, isEnabled: true, timestamps, applied };
}

/** Every operator of `timetable` has a feed. With `previous`, the version advances as it does after a poll. */
export function buildRealtimeState(
  timetable: Timetable,
  liveData: TestLiveData,
  nowSec: number,
  previous?: RealtimeState,
): RealtimeState {
  const feeds = timetable.datasets.map(({ operatorId }) =>
    buildFeedRecord(timetable, operatorId, buildFeedContent(timetable, operatorId, liveData, nowSec), nowSec),
  );
  return createRealtimeState(feeds, nowSec, previous);
}

export function buildQueryContext({
  timetable: text,
  now = '09:55',
  ...liveData
}: TestContextOptions): QueryContext {
  const timetable = buildTimetable(text);
  const nowSec = parseTestTime(now);
  return { timetable, realtime: buildRealtimeState(timetable, liveData, nowSec), nowSec };
}

export function buildFeedContext(
  timetable: Timetable,
  operatorId: string,
  content: FeedContent,
  nowSec: number,
): QueryContext {
  const realtime = createRealtimeState([buildFeedRecord(timetable, operatorId, content, nowSec)], nowSec);
  return { timetable, realtime, nowSec };
}

/** Encodes the entities, and passes them through the feed's real adapter. */
export function applyFeedEntities(
  feed: LiveFeed,
  timetable: Timetable,
  entities: TestEntity[],
  now = '09:55',
): QueryContext {
  const nowSec = parseTestTime(now);
  const content = decodeFeedPage(feed, timetable, encodeFeedMessage(nowSec, entities), nowSec);
  return buildFeedContext(timetable, feed.operatorId, content, nowSec);
}
