import { getEpochSec, type Clock } from '@transit/core';
import type { Timetable } from '../../timetable/timetable';
import type { RunAssignments } from '../apply/headwayRuns';
import { isStale } from '../feedAge';
import type { MatchCounts } from '../feedContent';
import type { FeedApi, FeedBodies, FeedBody, FeedEndpoint, LiveFeed } from '../liveFeed';
import type { QueryContext } from '../queryContext';
import { createRealtimeState } from '../realtimeState';
import { createFeedRecord, hasSamePages, isOutdated, type AcceptedFeed } from './acceptedFeed';
import type { FeedProcessor } from './feedProcessor';
import { ServiceHours } from './serviceHours';

interface RealtimeServiceOptions {
  timetable: Timetable;
  apis: readonly FeedApi[];
  clock: Clock;
  /** Closed with the service. */
  processor: FeedProcessor;
  /** Called when a feed has changed the trips of the realtime state. */
  onTripsChange?: (context: QueryContext) => void;
}

export type BodyOutcome = 'applied' | 'unchanged' | 'outdated';

interface TripUpdateCounts extends MatchCounts {
  operatorId: string;
}

/** Turns feed bodies into the realtime state of one snapshot. */
export class RealtimeService {
  readonly serviceHours: ServiceHours;
  private readonly acceptedFeeds = new Map<LiveFeed, AcceptedFeed>();
  /** Shared by all feeds, so that an operator's trip updates and positions agree. */
  private runAssignments: RunAssignments = new Map();
  private context: QueryContext;
  /** Tasks run one at a time, because each builds on the bodies and adapter state of the one before. */
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: RealtimeServiceOptions) {
    this.serviceHours = new ServiceHours(options.timetable);
    this.context = this.createContext();
  }

  /** Feeds also age between polls, so a new second gives a new state. */
  getContext(): QueryContext {
    if (this.context.nowSec !== getEpochSec(this.options.clock))
      this.context = this.createContext(this.context);
    return this.context;
  }

  hasOperator(operatorId: string): boolean {
    return this.options.timetable.datasets.some((dataset) => dataset.operatorId === operatorId);
  }

  /** Returns the counts of each operator's latest trip update feed. */
  getTripUpdateCounts(): TripUpdateCounts[] {
    return [...this.acceptedFeeds]
      .filter(([feed]) => feed.endpoints.some(({ kinds }) => kinds.includes('tripUpdates')))
      .map(([{ operatorId }, { applied }]) => ({ operatorId, ...applied.matchCounts }));
  }

  /** Rejects when the body cannot be decoded, and then keeps the feed's previous content. */
  applyBody(feed: LiveFeed, endpoint: FeedEndpoint, pages: Uint8Array[]): Promise<BodyOutcome> {
    const nowSec = getEpochSec(this.options.clock);
    return this.enqueueTask(async () => {
      const accepted = this.acceptedFeeds.get(feed);
      const body = accepted?.bodies.get(endpoint.id);
      if (body && hasSamePages(body, pages) && this.isChangeExpected(feed, endpoint, body, nowSec))
        return 'unchanged';

      const bodies = new Map(accepted?.bodies).set(endpoint.id, { pages, changedAtSec: nowSec });
      const candidate = await this.processBodies(feed, bodies, accepted?.adapterState);
      if (accepted && isOutdated(candidate.applied, accepted.applied, nowSec)) return 'outdated';
      this.acceptFeed(feed, candidate);
      return 'applied';
    });
  }

  /** Applies the bodies of `previous` to this snapshot. A feed that fails on it stays down until its next poll. */
  rebuildFrom(
    previous: RealtimeService,
    onFeedError: (feed: LiveFeed, error: unknown) => void,
  ): Promise<void> {
    return this.enqueueTask(async () => {
      await previous.lastTask;
      // One at a time, because the processor's timeout includes the wait for its worker.
      for (const [feed, { bodies }] of previous.acceptedFeeds) {
        if (!this.hasOperator(feed.operatorId)) continue;
        try {
          this.acceptFeed(feed, await this.processBodies(feed, bodies));
        } catch (error) {
          onFeedError(feed, error);
        }
      }
    });
  }

  async close(): Promise<void> {
    await this.lastTask;
    await this.options.processor.close();
  }

  /**
   * An equal body keeps its age only where a change is expected. A feed that froze with trips in it stays frozen
   * overnight, or it would be applied to the next day's trips.
   */
  private isChangeExpected(feed: LiveFeed, endpoint: FeedEndpoint, body: FeedBody, nowSec: number): boolean {
    if (endpoint.kinds.includes('alerts')) return false;
    if (this.serviceHours.isRunning(feed.operatorId, nowSec)) return true;
    return (
      isStale(body.changedAtSec, nowSec) && this.acceptedFeeds.get(feed)?.applied.tripTable !== undefined
    );
  }

  private async processBodies(
    feed: LiveFeed,
    bodies: FeedBodies,
    previousState?: unknown,
  ): Promise<AcceptedFeed> {
    const { liveStops } = this.options.timetable.stops;
    const task = { bodies, previousState, runAssignments: this.runAssignments, liveStops };
    return { bodies, ...(await this.options.processor.processFeed(feed, task)) };
  }

  private acceptFeed(feed: LiveFeed, accepted: AcceptedFeed): void {
    this.acceptedFeeds.set(feed, accepted);
    this.runAssignments = accepted.runAssignments;
    this.options.timetable.stops.liveStops = accepted.liveStops;
    const previousVersion = this.context.realtime.version;
    this.context = this.createContext(this.context);
    if (this.context.realtime.version !== previousVersion) this.options.onTripsChange?.(this.context);
  }

  private createContext(previous?: QueryContext): QueryContext {
    const { timetable, apis, clock } = this.options;
    const nowSec = getEpochSec(clock);
    const records = apis.flatMap((api) =>
      api.feeds
        .filter((feed) => this.hasOperator(feed.operatorId))
        .map((feed) => createFeedRecord(feed, api.key !== undefined, this.acceptedFeeds.get(feed))),
    );
    return { timetable, realtime: createRealtimeState(records, nowSec, previous?.realtime), nowSec };
  }

  private enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = this.lastTask.then(runTask);
    this.lastTask = Promise.allSettled([task]);
    return task;
  }
}
