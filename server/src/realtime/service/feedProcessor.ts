/** Decodes a feed's bodies and applies them to the timetable: the expensive step of a poll. */
import { Piscina } from 'piscina';
import { getLoaderOptions } from '../../files/entryFile';
import type { Timetable } from '../../timetable/timetable';
import { applyFeedContent, type AppliedFeed } from '../apply/applyFeedContent';
import { isStale } from '../feedAge';
import type { FeedBodies, LiveFeed } from '../liveFeed';

const WORKER_TIMEOUT_MS = 30_000;
const WORKER_MAX_HEAP_MB = 512;

interface FeedTask {
  bodies: FeedBodies;
  previousState: unknown;
}

export interface WorkerFeedTask extends FeedTask {
  feedId: string;
}

export interface ProcessedFeed {
  applied: AppliedFeed;
  adapterState: unknown;
}

export interface FeedProcessor {
  processFeed(feed: LiveFeed, task: FeedTask): Promise<ProcessedFeed>;
  close(): Promise<void>;
}

export function processFeed(timetable: Timetable, feed: LiveFeed, task: FeedTask): ProcessedFeed {
  const nowSec = Math.max(...[...task.bodies.values()].map(({ changedAtSec }) => changedAtSec));
  const bodies = new Map([...task.bodies].filter(([, body]) => !isStale(body.changedAtSec, nowSec)));
  const { content, state } = feed.decodeBodies({
    bodies,
    timetable,
    nowSec,
    previousState: task.previousState,
  });
  return { applied: applyFeedContent(timetable, content, nowSec), adapterState: state };
}

/** The worker holds no state, so nothing is lost when Piscina replaces one that crashed or timed out. */
export function createWorkerFeedProcessor(
  workerUrl: URL,
  timetable: Timetable,
  timeoutMs: number = WORKER_TIMEOUT_MS,
): FeedProcessor {
  const pool = new Piscina<WorkerFeedTask | undefined, ProcessedFeed>({
    filename: workerUrl.href,
    execArgv: getLoaderOptions(workerUrl),
    workerData: timetable.data,
    minThreads: 1,
    maxThreads: 1,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_MAX_HEAP_MB },
  });
  return {
    async processFeed(feed, task) {
      // The timeout excludes start-up. On a loaded machine it would otherwise end each worker before its first task.
      await pool.run(undefined, { name: 'confirmStarted' });
      return pool.run({ ...task, feedId: feed.id }, { signal: AbortSignal.timeout(timeoutMs) });
    },
    close: () => pool.destroy(),
  };
}
