/** Decodes a feed's bodies and applies them to the timetable: the expensive step of a poll. */
import { Piscina } from 'piscina';
import { getLoaderOptions } from '../../files/entryFile';
import type { LiveStop } from '../../timetable/liveStopTable';
import type { Timetable } from '../../timetable/timetable';
import { applyFeedContent, type AppliedFeed } from '../apply/applyFeedContent';
import { removeEndedRuns, type RunAssignments } from '../apply/headwayRuns';
import { isStale } from '../feedAge';
import type { FeedBodies, LiveFeed } from '../liveFeed';

const WORKER_TIMEOUT_MS = 30_000;
const WORKER_START_TIMEOUT_MS = 120_000;
const WORKER_MAX_HEAP_MB = 512;

interface FeedTask {
  bodies: FeedBodies;
  previousState: unknown;
  runAssignments?: RunAssignments;
  liveStops?: readonly LiveStop[];
}

export interface WorkerFeedTask extends FeedTask {
  feedId: string;
}

export interface ProcessedFeed {
  applied: AppliedFeed;
  adapterState: unknown;
  /** Those of the task that have not ended, and those that this feed added. */
  runAssignments: RunAssignments;
  /** Those of the task, and those that this feed added. */
  liveStops: readonly LiveStop[];
}

export interface FeedProcessor {
  processFeed(feed: LiveFeed, task: FeedTask): Promise<ProcessedFeed>;
  close(): Promise<void>;
}

type WorkerPool = Piscina<WorkerFeedTask | undefined, ProcessedFeed>;

export function processFeed(timetable: Timetable, feed: LiveFeed, task: FeedTask): ProcessedFeed {
  const nowSec = Math.max(...[...task.bodies.values()].map(({ changedAtSec }) => changedAtSec));
  const bodies = new Map([...task.bodies].filter(([, body]) => !isStale(body.changedAtSec, nowSec)));
  timetable.stops.liveStops = task.liveStops ?? [];
  const { content, state } = feed.decodeBodies({
    bodies,
    timetable,
    nowSec,
    previousState: task.previousState,
  });
  const runAssignments = removeEndedRuns(task.runAssignments, nowSec);
  const applied = applyFeedContent(timetable, content, nowSec, runAssignments);
  return { applied, adapterState: state, runAssignments, liveStops: timetable.stops.liveStops };
}

function createWorkerPool(workerUrl: URL, timetable: Timetable): WorkerPool {
  return new Piscina({
    filename: workerUrl.href,
    execArgv: getLoaderOptions(workerUrl),
    workerData: timetable.data,
    minThreads: 1,
    maxThreads: 1,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_MAX_HEAP_MB },
  });
}

/** The worker holds no state, so nothing is lost when one that crashed or timed out is replaced. */
export function createWorkerFeedProcessor(
  workerUrl: URL,
  timetable: Timetable,
  timeoutMs: number = WORKER_TIMEOUT_MS,
): FeedProcessor {
  let pool: WorkerPool | undefined = createWorkerPool(workerUrl, timetable);

  async function destroyPool(): Promise<void> {
    await pool?.destroy();
    pool = undefined;
  }

  async function getStartedPool(): Promise<WorkerPool> {
    pool ??= createWorkerPool(workerUrl, timetable);
    try {
      const signal = AbortSignal.timeout(WORKER_START_TIMEOUT_MS);
      await pool.run(undefined, { name: 'confirmStarted', signal });
      return pool;
    } catch (error) {
      // Piscina ends only a worker that runs the aborted task, and a replacement gets no task until it has started.
      await destroyPool();
      throw error;
    }
  }

  return {
    async processFeed(feed, task) {
      // `timeoutMs` excludes start-up. On a loaded machine it would otherwise end each worker before its first task.
      const startedPool = await getStartedPool();
      return startedPool.run({ ...task, feedId: feed.id }, { signal: AbortSignal.timeout(timeoutMs) });
    },
    close: destroyPool,
  };
}
