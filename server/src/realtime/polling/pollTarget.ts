import type { FeedEndpoint, LiveFeed } from '../liveFeed';
import type { PollFault } from './pollError';

/** The polling state of one endpoint. Only its `PollSchedule` modifies it. */
export interface PollTarget {
  readonly feed: LiveFeed;
  readonly endpoint: FeedEndpoint;
  requestsPerPoll: number;
  /** Absent until the poll at start-up. */
  nextPollAtSec?: number;
  /** The last second of a pause that `Retry-After` asked for. */
  pausedUntilSec: number;
  /** The polls that have failed since the last successful one. */
  failureCount: number;
  /** Absent unless the latest poll failed. */
  fault?: PollFault;
}

export function getExpectedPageCount({ paging }: FeedEndpoint): number {
  return paging?.expectedPageCount ?? 1;
}

export function createPollTarget(feed: LiveFeed, endpoint: FeedEndpoint): PollTarget {
  return {
    feed,
    endpoint,
    requestsPerPoll: getExpectedPageCount(endpoint),
    pausedUntilSec: 0,
    failureCount: 0,
  };
}
