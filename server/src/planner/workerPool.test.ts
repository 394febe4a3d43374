import { describe, expect, it, onTestFinished, vi } from 'vitest';
import type { FaultyInput } from '../../test/planner/faultyWorker';
import { buildQueryContext } from '../../test/realtime/buildQueryContext';
import { OverloadError } from '../timetable/queryErrors';
import { WorkerPool } from './workerPool';

const context = buildQueryContext({ timetable: 'trip A B \n T1 10:00 10:10' });

function createPool(onWorkerError = vi.fn()) {
  const workerUrl = new URL('../../test/planner/faultyWorker.ts', import.meta.url);
  const options = { workerCount: 1, maxPendingTaskCount: 2, timeoutMs: 50_000, onWorkerError };
  const pool = new WorkerPool<FaultyInput>(workerUrl, undefined, options);
  onTestFinished(() => pool.close());
  return pool;
}

function runTaskUntilTimeout(pool: WorkerPool<FaultyInput>) {
  const timeout = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal);
  const blockedTask = pool.runTask(context, 'block');
  timeout.abort();
  return blockedTask;
}

describe('WorkerPool', () => {
  it('refuses a task beyond the queue limit', async () => {
    const pool = createPool();
    void pool.runTask(context, 'reply');
    void pool.runTask(context, 'reply');

    await expect(pool.runTask(context, 'reply')).rejects.toEqual(
      new OverloadError('The planner queue is at its limit of 2 requests'),
    );
  });

  it('ends a task at the time limit', async () => {
    await expect(runTaskUntilTimeout(createPool())).rejects.toEqual(
      new OverloadError('The planner exceeded its time limit of 50000 ms'),
    );
  });

  it('replaces a worker that exceeds the time limit', async () => {
    const pool = createPool();

    await Promise.allSettled([runTaskUntilTimeout(pool)]);

    expect(await pool.runTask(context, 'reply')).toBe('done');
  });

  it('rejects the task of a worker that crashes', async () => {
    await expect(createPool().runTask(context, 'exit')).rejects.toThrow('worker exited with code: 1');
  });

  it('replaces a worker that crashes', async () => {
    const pool = createPool();

    await Promise.allSettled([pool.runTask(context, 'exit')]);

    expect(await pool.runTask(context, 'reply')).toBe('done');
  });

  it('reports the failure of a task on an idle worker', async () => {
    const onWorkerError = vi.fn();
    const pool = createPool(onWorkerError);

    pool.runOnIdleWorkers(context, 'exit');
    await pool.close();

    expect(onWorkerError).toHaveBeenCalledWith(new Error('worker exited with code: 1'));
  });

  it('gives a busy worker no task for idle ones', async () => {
    const onWorkerError = vi.fn();
    const pool = createPool(onWorkerError);
    void pool.runTask(context, 'reply');

    pool.runOnIdleWorkers(context, 'exit');
    await pool.close();

    expect(onWorkerError).not.toHaveBeenCalled();
  });

  it('completes waiting tasks before it closes', async () => {
    const pool = createPool();
    const tasks = [pool.runTask(context, 'reply'), pool.runTask(context, 'reply')];

    await pool.close();

    expect(await Promise.all(tasks)).toEqual(['done', 'done']);
  });
});
