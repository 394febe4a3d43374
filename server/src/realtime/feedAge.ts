import { HOUR_SEC, MINUTE_SEC, type FeedKind } from '@transit/core';

const MAX_FEED_AGE_SEC = 5 * MINUTE_SEC;

/** Alert feeds are polled minutes apart. Their age only sets their status: the alerts stay. */
const MAX_ALERT_FEED_AGE_SEC = HOUR_SEC;

export function isStale(timestampSec: number, nowSec: number, kind?: FeedKind): boolean {
  return nowSec - timestampSec > (kind === 'alerts' ? MAX_ALERT_FEED_AGE_SEC : MAX_FEED_AGE_SEC);
}
