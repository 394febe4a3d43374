/** Derives the poll intervals of one API from its daily quota. */
import { DAY_SEC, MINUTE_SEC } from '@transit/core';
import type { FeedEndpoint } from '../liveFeed';

/** The app refreshes every 20 s, so riders gain nothing from a shorter interval. */
const MIN_INTERVAL_SEC = 20;
const MAX_INTERVAL_SEC = 3 * MINUTE_SEC;
const MAX_ALERT_INTERVAL_SEC = 15 * MINUTE_SEC;

/** Short enough that a healthy feed does not count as stale between two polls. */
const IDLE_INTERVAL_SEC = 4 * MINUTE_SEC;

const MIN_SCALE = 1 / 3;
const MAX_SCALE = MAX_INTERVAL_SEC / MIN_INTERVAL_SEC;
const SCALE_STEP = 0.01;

export interface PollDemand {
  endpoint: FeedEndpoint;
  requestsPerPoll: number;
  /** How long the operator has trips running in a day. */
  runningSec: number;
}

interface PollInterval {
  runningIntervalSec: number;
  idleIntervalSec: number;
}

function scaleInterval(
  { kinds, preferredIntervalSec }: FeedEndpoint,
  scale: number,
  quotaExcessFactor: number = 1,
): PollInterval {
  const maxIntervalSec = kinds.includes('alerts') ? MAX_ALERT_INTERVAL_SEC : MAX_INTERVAL_SEC;
  const intervalSec = Math.min(Math.max(preferredIntervalSec * scale, MIN_INTERVAL_SEC), maxIntervalSec);
  return {
    runningIntervalSec: Math.ceil(intervalSec * quotaExcessFactor),
    idleIntervalSec: Math.ceil(Math.max(intervalSec, IDLE_INTERVAL_SEC) * quotaExcessFactor),
  };
}

function countDailyRequests(demands: readonly PollDemand[], scale: number): number {
  return demands.reduce((requestCount, { endpoint, requestsPerPoll, runningSec }) => {
    const { runningIntervalSec, idleIntervalSec } = scaleInterval(endpoint, scale);
    const pollCount = runningSec / runningIntervalSec + (DAY_SEC - runningSec) / idleIntervalSec;
    return requestCount + pollCount * requestsPerPoll;
  }, 0);
}

/**
 * Scales all preferred intervals by the smallest factor that fits `dailyRequestCount`, so they keep their
 * proportions. A quota too small even for the longest intervals stretches those.
 */
export function getPollInterval(
  endpoint: FeedEndpoint,
  demands: readonly PollDemand[],
  dailyRequestCount: number,
): PollInterval {
  let scale = MIN_SCALE;
  while (scale < MAX_SCALE && countDailyRequests(demands, scale) > dailyRequestCount) scale += SCALE_STEP;
  return scaleInterval(endpoint, scale, Math.max(1, countDailyRequests(demands, scale) / dailyRequestCount));
}
