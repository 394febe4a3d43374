import { DAY_SEC, MINUTE_SEC } from '@transit/core';
import type { FeedApi, FeedEndpoint, LiveFeed } from '../liveFeed';
import type { RealtimeService } from '../service/realtimeService';
import { PollError, type PollFault } from './pollError';
import { getPollInterval, type PollDemand } from './pollIntervals';
import { RequestQuota } from './requestQuota';
import { parseRetryAfter } from './retryAfter';

/** Covers the predictions before an operator's first trip and the delay of its last one. */
const SERVICE_MARGIN_SEC = 30 * MINUTE_SEC;

const MIN_RETRY_DELAY_SEC = 20;
const RETRY_QUOTA_SHARE = 0.02;
const TRANSIENT_FAULTS: readonly PollFault[] = ['timeout', 'networkError', 'httpError', 'invalidBody'];

export interface PollTarget {
  feed: LiveFeed;
  endpoint: FeedEndpoint;
  requestsPerPoll: number;
  /** The instant for which the latest poll was scheduled, which is the same on every replica. */
  slotSec: number;
  nextPollAtSec: number;
  /** The last second of a pause that `Retry-After` asked for. */
  pausedUntilSec: number;
  /** Absent unless the latest poll failed. */
  fault?: PollFault;
}

/** Replicas that poll at the same instants share one upstream request through a caching proxy. */
function getNextMultipleSec(afterSec: number, intervalSec: number): number {
  return (Math.floor(afterSec / intervalSec) + 1) * intervalSec;
}

/** Decides when each endpoint of one API is polled. It sends no requests. */
export class PollSchedule {
  readonly targets: readonly PollTarget[];
  readonly quota: RequestQuota;
  private readonly retryQuota: RequestQuota;
  private readonly plannedRequestCount: number;

  constructor(readonly api: FeedApi) {
    const retryCount = Math.floor(api.dailyQuota * RETRY_QUOTA_SHARE);
    this.quota = new RequestQuota(api.dailyQuota);
    this.retryQuota = new RequestQuota(retryCount);
    this.plannedRequestCount = api.dailyQuota - retryCount;
    this.targets = api.feeds.flatMap((feed) =>
      feed.endpoints.map((endpoint) => ({
        feed,
        endpoint,
        requestsPerPoll: endpoint.paging?.expectedPageCount ?? 1,
        slotSec: 0,
        nextPollAtSec: 0,
        pausedUntilSec: 0,
      })),
    );
  }

  /** A pause for one feed leaves the others running. Status 429 for two operators shows that the key is limited. */
  isPaused(target: PollTarget, nowSec: number): boolean {
    const pausedTargets = this.targets.filter(({ pausedUntilSec }) => pausedUntilSec >= nowSec);
    const limitedOperatorIds = pausedTargets
      .filter(({ fault }) => fault === 'rateLimited')
      .map(({ feed }) => feed.operatorId);
    return pausedTargets.includes(target) || new Set(limitedOperatorIds).size > 1;
  }

  consumeQuota(nowSec: number): void {
    if (!this.quota.tryConsume(nowSec)) {
      throw new PollError('quotaExhausted', `${this.api.dailyQuota} requests were sent in the last 24 hours`);
    }
  }

  scheduleNextPoll(target: PollTarget, service: RealtimeService, nowSec: number): void {
    const interval = getPollInterval(
      target.endpoint,
      this.getDemands(service, nowSec),
      this.plannedRequestCount,
    );
    const isRunning = service.serviceHours.isRunning(target.feed.operatorId, nowSec, SERVICE_MARGIN_SEC);
    const intervalSec = isRunning ? interval.runningIntervalSec : interval.idleIntervalSec;
    const nextPollAtSec = getNextMultipleSec(nowSec, intervalSec);
    // The first poll joins the slot in progress, whereas a retry has a slot of its own.
    target.slotSec = Math.max(nextPollAtSec - intervalSec, Math.min(target.nextPollAtSec, nowSec));
    target.nextPollAtSec = nextPollAtSec;
  }

  recordSuccess(target: PollTarget, pageCount: number): void {
    target.fault = undefined;
    target.requestsPerPoll = Math.max(pageCount, target.endpoint.paging?.expectedPageCount ?? 1);
  }

  /** The first of a run of transient faults is retried early: two long intervals would leave the feed stale. */
  recordFailure(target: PollTarget, { fault, retryAfter }: PollError, nowSec: number): void {
    const retryAfterSec = retryAfter === undefined ? undefined : parseRetryAfter(retryAfter, nowSec);
    const retryAtSec = getNextMultipleSec(nowSec + MIN_RETRY_DELAY_SEC, MIN_RETRY_DELAY_SEC);
    const isRetryUseful =
      !target.fault && TRANSIENT_FAULTS.includes(fault) && retryAtSec < target.nextPollAtSec;
    target.fault = fault;
    if (retryAfterSec !== undefined) target.pausedUntilSec = nowSec + retryAfterSec;
    else if (isRetryUseful && this.retryQuota.tryConsume(nowSec, target.requestsPerPoll))
      target.nextPollAtSec = retryAtSec;
  }

  /** Takes the busiest of three days, because the quota also holds for 24 hours that span two of them. */
  private getDemands(service: RealtimeService, nowSec: number): PollDemand[] {
    const dayStartSec = Math.floor(nowSec / DAY_SEC) * DAY_SEC;
    const windows = [dayStartSec - DAY_SEC, dayStartSec, dayStartSec + DAY_SEC].map((startSec) => ({
      startSec,
      endSec: startSec + DAY_SEC,
    }));
    return this.targets
      .filter(({ feed }) => service.hasOperator(feed.operatorId))
      .map(({ feed, endpoint, requestsPerPoll }) => ({
        endpoint,
        requestsPerPoll,
        runningSec: Math.max(
          ...windows.map((window) =>
            service.serviceHours.getRunningSec(feed.operatorId, window, SERVICE_MARGIN_SEC),
          ),
        ),
      }));
  }
}
