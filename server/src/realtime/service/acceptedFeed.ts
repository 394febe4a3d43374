import type { AppliedFeed } from '../apply/applyFeedContent';
import { isStale } from '../feedAge';
import type { FeedBodies, FeedBody, LiveFeed } from '../liveFeed';
import type { FeedRecord } from '../realtimeState';
import type { ProcessedFeed } from './feedProcessor';

/** The last usable bodies of a feed, and what they gave. */
export interface AcceptedFeed extends ProcessedFeed {
  bodies: FeedBodies;
}

export function hasSamePages(body: FeedBody, pages: readonly Uint8Array[]): boolean {
  return (
    body.pages.length === pages.length &&
    pages.every((page, index) => Buffer.compare(page, body.pages[index]) === 0)
  );
}

/** A cache can serve an older body than the last one. A stale body must not end an alert or cancellation. */
export function isOutdated(candidate: AppliedFeed, accepted: AppliedFeed, nowSec: number): boolean {
  if (candidate.timestampSec < accepted.timestampSec) return true;
  if (accepted.alertTable) return isStale(candidate.timestampSec, nowSec, 'alerts');
  return accepted.staleTripTable !== undefined && isStale(candidate.timestampSec, nowSec);
}

export function createFeedRecord(
  feed: LiveFeed,
  isEnabled: boolean,
  accepted: AcceptedFeed | undefined,
): FeedRecord {
  const timestamps = feed.endpoints.flatMap((endpoint) => {
    const body = accepted?.bodies.get(endpoint.id);
    const timestampSec = accepted && body ? Math.min(accepted.applied.timestampSec, body.changedAtSec) : null;
    return endpoint.kinds.map((kind) => ({ kind, timestampSec }));
  });
  return { operatorId: feed.operatorId, isEnabled, timestamps, applied: accepted?.applied };
}
