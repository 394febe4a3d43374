import { getEpochSec, type Clock } from '@transit/core';
import type { BaseLogger } from 'pino';
import type { FeedApi } from '../liveFeed';
import type { RealtimeService } from '../service/realtimeService';
import { DEFAULT_FETCH_LIMITS, PageFetcher, type FetchLimits } from './pageFetcher';
import { getErrorCode, PollError } from './pollError';
import { PollSchedule, type CountStoreFactory } from './pollSchedule';
import { PollStatistics, type RequestCount } from './pollStatistics';
import type { PollTarget } from './pollTarget';

const TICK_INTERVAL_MS = 1000;

interface FeedPollerOptions {
  apis: readonly FeedApi[];
  clock: Clock;
  logger: Pick<BaseLogger, 'info' | 'warn'>;
  limits?: Partial<FetchLimits>;
  /** Absent: the request counts end with the poller. */
  createCountStore?: CountStoreFactory;
}

interface PollCounters {
  /** Since start-up. */
  requests: RequestCount[];
  /** `usedCount` covers the last 24 hours. */
  quotas: { apiId: string; usedCount: number; dailyQuota: number }[];
}

/** Fetches the live feeds for the attached service. It outlives snapshots, and so do its quota and pauses. */
export class FeedPoller {
  private readonly schedules: PollSchedule[];
  private readonly statistics: PollStatistics;
  private readonly runningPolls = new Map<PollTarget, Promise<void>>();
  private readonly activeFetchers = new Set<PageFetcher>();
  private service: RealtimeService | undefined;
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly options: FeedPollerOptions) {
    this.schedules = options.apis
      .filter(({ key }) => key !== undefined)
      .map((api) => new PollSchedule(api, this.getNowSec(), options.createCountStore));
    this.statistics = new PollStatistics(options.logger);
  }

  /** Resolves once `service` has the live data of the previously attached service. It sends no request. */
  async attachService(service: RealtimeService): Promise<void> {
    const previousService = this.service;
    this.service = service;
    if (!previousService) return;
    await service.rebuildFrom(previousService, (feed, error) =>
      this.options.logger.warn(
        { feedId: feed.id, reason: getErrorCode(error) },
        'Live feed could not be applied to the new snapshot',
      ),
    );
  }

  /** Polls every feed at once, then each on its interval. */
  start(): void {
    this.timer = setInterval(() => void this.pollDueTargets(), TICK_INTERVAL_MS);
    void this.pollDueTargets();
  }

  /** Does not wait for a feed that is slow to answer. */
  async stop(): Promise<void> {
    clearInterval(this.timer);
    for (const fetcher of this.activeFetchers)
      fetcher.abortRequests(new PollError('aborted', 'Polling was stopped'));
    await Promise.all(this.runningPolls.values());
  }

  pollDueTargets(): Promise<void> {
    return this.pollTargetsDueBy(this.getNowSec());
  }

  /** Polls regardless of the intervals, but within the quota and any `Retry-After`. */
  async pollAllTargets(): Promise<void> {
    await Promise.all(this.runningPolls.values());
    await this.pollTargetsDueBy(Infinity);
    await Promise.all(this.runningPolls.values());
  }

  getCounters(): PollCounters {
    return {
      requests: this.statistics.getRequestCounts(),
      quotas: this.schedules.map(({ api, quota }) => ({
        apiId: api.id,
        usedCount: quota.countUsed(this.getNowSec()),
        dailyQuota: api.dailyQuota,
      })),
    };
  }

  private async pollTargetsDueBy(dueSec: number): Promise<void> {
    const { service } = this;
    const nowSec = this.getNowSec();
    const polls: Promise<void>[] = [];
    for (const schedule of this.schedules) {
      for (const target of schedule.targets) {
        if ((target.nextPollAtSec ?? 0) > dueSec || this.runningPolls.has(target)) continue;
        if (!service?.hasOperator(target.feed.operatorId)) continue;
        const slotSec = schedule.advanceTarget(target, service, nowSec);
        if (slotSec === undefined) continue;
        const poll = this.pollTarget(schedule, target, slotSec).finally(() =>
          this.runningPolls.delete(target),
        );
        this.runningPolls.set(target, poll);
        polls.push(poll);
      }
    }
    await Promise.all(polls);
  }

  private async pollTarget(schedule: PollSchedule, target: PollTarget, slotSec: number): Promise<void> {
    const { feed, endpoint } = target;
    const limits = { ...DEFAULT_FETCH_LIMITS, ...this.options.limits };
    const fetcher = new PageFetcher(schedule.api, limits, () => schedule.consumeQuota(this.getNowSec()));
    this.activeFetchers.add(fetcher);
    try {
      const pages = await fetcher.fetchPages(endpoint, slotSec);
      // The service is read after the fetch, during which a snapshot switch can have replaced it.
      const outcome = await this.service?.applyBody(feed, endpoint, pages);
      schedule.recordSuccess(target, pages.length);
      if (outcome) this.statistics.recordSuccess(endpoint.id, outcome, fetcher.requestCount);
    } catch (error) {
      const pollError =
        error instanceof PollError
          ? error
          : new PollError('invalidBody', `Decoding failed with ${getErrorCode(error)}`);
      schedule.recordFailure(target, pollError, this.getNowSec());
      this.statistics.recordFailure(endpoint.id, pollError, fetcher.requestCount);
    } finally {
      this.activeFetchers.delete(fetcher);
    }
  }

  private getNowSec(): number {
    return getEpochSec(this.options.clock);
  }
}
