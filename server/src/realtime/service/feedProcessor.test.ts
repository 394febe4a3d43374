import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { encodeDelay } from '../../../test/realtime/encodeFeedMessage';
import { parseTestTime } from '../../../test/testTime';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { TEC_TRIP_FEED } from '../../operators/tec/tripFeeds';
import { createWorkerFeedProcessor, processFeed } from './feedProcessor';

const nowSec = parseTestTime('10:00');
const timetable = buildTimetable(`
  trip  A      B      operator=tec
  T1    10:00  10:10`);
const workerUrl = new URL('../../../test/polling/crashingRealtimeWorker.ts', import.meta.url);
const processor = createWorkerFeedProcessor(workerUrl, timetable);

function createTask(pages: Uint8Array[]) {
  return { bodies: new Map([[TEC_TRIP_FEED.id, { pages, changedAtSec: nowSec }]]), previousState: undefined };
}

const delayTask = createTask([encodeDelay(nowSec, 'T1', 60)]);

afterAll(() => processor.close());

it('gives the same result in the worker as on the calling thread', async () => {
  expect(await processor.processFeed(TEC_TRIP_FEED, delayTask)).toEqual(
    processFeed(timetable, TEC_TRIP_FEED, delayTask),
  );
});

it('processes the next body after the worker has crashed', async () => {
  await expect(processor.processFeed(TEC_TRIP_FEED, createTask([]))).rejects.toThrow('worker exited');

  const { applied } = await processor.processFeed(TEC_TRIP_FEED, delayTask);

  expect(applied.matchCounts.matchedCount).toBe(1);
});

it('does not time out while the worker is starting', async () => {
  const slowWorkerUrl = new URL('../../../test/polling/slowRealtimeWorker.ts', import.meta.url);
  const slowProcessor = createWorkerFeedProcessor(slowWorkerUrl, timetable, 2000);
  onTestFinished(() => slowProcessor.close());

  const { applied } = await slowProcessor.processFeed(TEC_TRIP_FEED, delayTask);

  expect(applied.matchCounts.matchedCount).toBe(1);
});

it('replaces a worker that hangs while starting', async () => {
  vi.stubEnv('WORKER_HANGS', 'true');
  const hangingWorkerUrl = new URL('../../../test/polling/hangingRealtimeWorker.ts', import.meta.url);
  const hangingProcessor = createWorkerFeedProcessor(hangingWorkerUrl, timetable);
  onTestFinished(() => hangingProcessor.close());
  const shortTimeoutSignal = AbortSignal.timeout(100);
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(shortTimeoutSignal);
  await expect(hangingProcessor.processFeed(TEC_TRIP_FEED, delayTask)).rejects.toThrow('aborted');
  vi.unstubAllEnvs();

  const { applied } = await hangingProcessor.processFeed(TEC_TRIP_FEED, delayTask);

  expect(applied.matchCounts.matchedCount).toBe(1);
});
