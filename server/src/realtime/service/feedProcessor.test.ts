import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { encodeDelay } from '../../../test/realtime/encodeFeedMessage';
import { parseTestTime } from '../../../test/testTime';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { TEC_TRIP_FEED } from '../../operators/tec/tripFeeds';
import { createWorkerFeedProcessor, processFeed } from './feedProcessor';

const nowSec = parseTestTime('10:00');
const timetable = buildTimetable(`
  trip  A      B      operator=tec
  T1    10:00  10:10`);
const body = { pages: [encodeDelay(nowSec, 'T1', 60)], changedAtSec: nowSec };
const task = { bodies: new Map([[TEC_TRIP_FEED.id, body]]), previousState: 'state' };

const REAL_WORKER_URL = new URL('../../commands/realtimeWorker.ts', import.meta.url);
const STUB_WORKER_URL = new URL('../../../test/polling/stubRealtimeWorker.mjs', import.meta.url);

function startProcessor(workerUrl: URL, timeoutMs?: number) {
  const processor = createWorkerFeedProcessor(workerUrl, timetable, timeoutMs);
  onTestFinished(() => processor.close());
  return processor;
}

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

it('gives the same result in the worker as on the calling thread', async () => {
  const result = await startProcessor(REAL_WORKER_URL).processFeed(TEC_TRIP_FEED, task);

  expect(result).toEqual(processFeed(timetable, TEC_TRIP_FEED, task));
});

it('processes the next body after the worker has crashed', async () => {
  const processor = startProcessor(STUB_WORKER_URL);
  await expect(processor.processFeed(TEC_TRIP_FEED, { ...task, bodies: new Map() })).rejects.toThrow(
    'worker exited',
  );

  expect(await processor.processFeed(TEC_TRIP_FEED, task)).toEqual({ adapterState: 'state' });
});

it('does not time out while the worker is starting', async () => {
  vi.stubEnv('WORKER_START_DELAY_MS', '1000');
  const processor = startProcessor(STUB_WORKER_URL, 1000);

  expect(await processor.processFeed(TEC_TRIP_FEED, task)).toEqual({ adapterState: 'state' });
});

it('replaces a worker that hangs while starting', async () => {
  vi.stubEnv('WORKER_START_DELAY_MS', 'Infinity');
  const processor = startProcessor(STUB_WORKER_URL);
  const startTimeoutSignal = AbortSignal.timeout(100);
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(startTimeoutSignal);
  await expect(processor.processFeed(TEC_TRIP_FEED, task)).rejects.toThrow('aborted');
  vi.unstubAllEnvs();

  expect(await processor.processFeed(TEC_TRIP_FEED, task)).toEqual({ adapterState: 'state' });
});
