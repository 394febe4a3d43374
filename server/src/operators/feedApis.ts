import type { FeedApi, LiveFeed } from '../realtime/liveFeed';
import { DELIJN_ALERT_FEED } from './delijn/alertFeed';
import {
  DELIJN_DAILY_QUOTA,
  DELIJN_KEY_HEADER,
  DELIJN_OWN_TRIP_FEED,
  DELIJN_PORTAL_TRIP_FEED,
} from './delijn/tripFeeds';
import { NMBS_ALERT_FEED } from './nmbs/alertFeed';
import { NMBS_TRIP_FEED } from './nmbs/tripFeed';
import { PORTAL_KEY_HEADER } from './portal';
import { STIB_ALERT_FEED } from './stib/alertFeed';
import { STIB_TRIP_FEED } from './stib/tripFeed';
import { TEC_ALERT_FEED } from './tec/alertFeed';
import { TEC_POSITION_FEED, TEC_TRIP_FEED } from './tec/tripFeeds';

/** The part of the portal's daily quota that is left for timetable downloads, their retries and early checks. */
const STATIC_REQUEST_COUNT = 48;

const PORTAL_FEEDS: LiveFeed[] = [
  NMBS_TRIP_FEED,
  STIB_TRIP_FEED,
  TEC_TRIP_FEED,
  TEC_POSITION_FEED,
  NMBS_ALERT_FEED,
  STIB_ALERT_FEED,
  DELIJN_ALERT_FEED,
  TEC_ALERT_FEED,
];

interface FeedSettings {
  portal: { baseUrl: string; apiKey: string | undefined; dailyQuota: number };
  delijn: { baseUrl: string; apiKey: string | undefined };
}

export function getLiveFeed(feedId: string): LiveFeed {
  const feed = [...PORTAL_FEEDS, DELIJN_PORTAL_TRIP_FEED, DELIJN_OWN_TRIP_FEED].find(
    ({ id }) => id === feedId,
  );
  if (!feed) throw new Error(`Unknown feedId ${JSON.stringify(feedId)}`);
  return feed;
}

/** De Lijn's trips come from its own API when that key is set, else from the portal. */
export function createFeedApis({ portal, delijn }: FeedSettings): FeedApi[] {
  const hasDeLijnKey = delijn.apiKey !== undefined;
  return [
    {
      id: 'portal',
      baseUrl: portal.baseUrl,
      keyHeader: PORTAL_KEY_HEADER,
      key: portal.apiKey,
      dailyQuota: portal.dailyQuota - STATIC_REQUEST_COUNT,
      feeds: hasDeLijnKey ? PORTAL_FEEDS : [...PORTAL_FEEDS, DELIJN_PORTAL_TRIP_FEED],
    },
    {
      id: 'delijn',
      baseUrl: delijn.baseUrl,
      keyHeader: DELIJN_KEY_HEADER,
      key: delijn.apiKey,
      dailyQuota: DELIJN_DAILY_QUOTA,
      feeds: hasDeLijnKey ? [DELIJN_OWN_TRIP_FEED] : [],
    },
  ];
}
