import type { FeedApi } from '../liveFeed';
import type { RealtimeService } from '../service/realtimeService';
import { getCurrentIntervalSec, type PollBudget } from './currentInterval';
import { PollError, type PollFault } from './pollError';
import { createPollTarget, getExpectedPageCount, type PollTarget } from './pollTarget';
import { RequestQuota, type RequestCountStore } from './requestQuota';
import { parseRetryAfter } from './retryAfter';

/** The share of the quota that pays for polls outside the intervals: retries, and those after a restart. */
const RESERVE_SHARE = 0.02;

const FIRST_RETRY_DELAY_SEC = 20;
const TRANSIENT_FAULTS: readonly PollFault[] = ['timeout', 'networkError', 'httpError', 'invalidBody'];

export type CountStoreFactory = (api: FeedApi, quotaName: 'total' | 'reserve') => RequestCountStore;

function roundDownToMultiple(timeSec: number, intervalSec: number): number {
  return timeSec - (timeSec % intervalSec);
}

/**
 * Decides when each endpoint of one API is polled. It sends no requests. Polls fall on multiples of their interval,
 * called slots, so that replicas poll at the same instants and a caching proxy sends one request for all of them.
 */
export class PollSchedule {
  readonly targets: readonly PollTarget[];
  readonly quota: RequestQuota;
  private readonly reserve: RequestQuota;
  private readonly budget: PollBudget;
  private readonly isRestart: boolean;

  constructor(
    readonly api: FeedApi,
    startSec: number,
    createCountStore?: CountStoreFactory,
  ) {
    const reserveCount = Math.floor(api.dailyQuota * RESERVE_SHARE);
    this.targets = api.feeds.flatMap((feed) =>
      feed.endpoints.map((endpoint) => createPollTarget(feed, endpoint)),
    );
    this.quota = new RequestQuota(api.dailyQuota, createCountStore?.(api, 'total'));
    this.reserve = new RequestQuota(reserveCount, createCountStore?.(api, 'reserve'));
    this.budget = { targets: this.targets, dailyRequestCount: api.dailyQuota - reserveCount };
    this.isRestart = this.quota.countUsed(startSec) > 0;
  }

  /** Schedules the target's next poll. Returns the slot of the poll to send now, or nothing to omit that poll. */
  advanceTarget(target: PollTarget, service: RealtimeService, nowSec: number): number | undefined {
    const dueSec = target.nextPollAtSec;
    const intervalSec = getCurrentIntervalSec(target, this.budget, service, nowSec);
    const regularSlotSec = roundDownToMultiple(nowSec, intervalSec);
    target.nextPollAtSec = regularSlotSec + intervalSec;

    if (dueSec === undefined) return this.allowStartUpPoll(target, nowSec) ? regularSlotSec : undefined;
    if (this.isPaused(target, nowSec)) return undefined;
    // A retry has a slot of its own, because the proxy has cached the failure under the regular one.
    return dueSec > regularSlotSec ? Math.min(dueSec, nowSec) : regularSlotSec;
  }

  consumeQuota(nowSec: number): void {
    if (!this.quota.tryConsume(nowSec)) {
      throw new PollError('quotaExhausted', `${this.api.dailyQuota} requests were sent in the last 24 hours`);
    }
  }

  recordSuccess(target: PollTarget, pageCount: number): void {
    target.fault = undefined;
    target.failureCount = 0;
    target.requestsPerPoll = Math.max(pageCount, getExpectedPageCount(target.endpoint));
  }

  recordFailure(target: PollTarget, { fault, retryAfter }: PollError, nowSec: number): void {
    target.fault = fault;
    target.failureCount++;
    const pauseSec = retryAfter === undefined ? undefined : parseRetryAfter(retryAfter, nowSec);
    if (pauseSec !== undefined) target.pausedUntilSec = nowSec + pauseSec;
    else if (TRANSIENT_FAULTS.includes(fault)) this.scheduleRetry(target, nowSec);
  }

  /** Once a crash loop has spent the reserve, each new process waits for the regular slots. */
  private allowStartUpPoll(target: PollTarget, nowSec: number): boolean {
    return !this.isRestart || this.reserve.tryConsume(nowSec, target.requestsPerPoll);
  }

  /** A pause for one feed leaves the others running. Status 429 for two operators shows that the key is limited. */
  private isPaused(target: PollTarget, nowSec: number): boolean {
    const pausedTargets = this.targets.filter(({ pausedUntilSec }) => pausedUntilSec >= nowSec);
    const limitedOperatorIds = pausedTargets
      .filter(({ fault }) => fault === 'rateLimited')
      .map(({ feed }) => feed.operatorId);
    return pausedTargets.includes(target) || new Set(limitedOperatorIds).size > 1;
  }

  /** The delay doubles with each failure, until the regular poll comes first. */
  private scheduleRetry(target: PollTarget, nowSec: number): void {
    const delaySec = FIRST_RETRY_DELAY_SEC * 2 ** (target.failureCount - 1);
    const retryAtSec = roundDownToMultiple(nowSec, FIRST_RETRY_DELAY_SEC) + FIRST_RETRY_DELAY_SEC + delaySec;
    const isBeforeNextPoll = retryAtSec < (target.nextPollAtSec ?? 0);
    if (isBeforeNextPoll && this.reserve.tryConsume(nowSec, target.requestsPerPoll))
      target.nextPollAtSec = retryAtSec;
  }
}
