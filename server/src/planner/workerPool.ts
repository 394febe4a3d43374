import { Piscina } from 'piscina';
import { getLoaderOptions } from '../files/entryFile';
import type { QueryContext } from '../realtime/queryContext';
import { OverloadError } from '../timetable/queryErrors';
import type { WorkerReply, WorkerTask } from './workerTask';

/** With fewer cores than threads, the main thread's short requests go first. */
const WORKER_NICE_INCREMENT = 10;
/** Longer than the time limit of a request, because a background task can include the worker's start-up. */
const BACKGROUND_TIMEOUT_MS = 60_000;

export interface WorkerPoolOptions {
  workerCount: number;
  /** Running and waiting tasks together. */
  maxPendingTaskCount: number;
  /** Includes the time in the queue. A worker that exceeds it is replaced. */
  timeoutMs: number;
  /** Receives the error of a background task or an idle worker. Piscina replaces a worker that has exited. */
  onWorkerError: (error: Error) => void;
}

/** Worker threads with a bounded queue and a time limit, which receive each realtime state on demand. */
export class WorkerPool<Input> {
  private readonly piscina: Piscina;
  private readonly pendingTasks = new Set<Promise<unknown>>();

  constructor(
    workerUrl: URL,
    workerData: unknown,
    private readonly options: WorkerPoolOptions,
  ) {
    this.piscina = new Piscina({
      filename: workerUrl.href,
      execArgv: getLoaderOptions(workerUrl),
      workerData,
      minThreads: options.workerCount,
      maxThreads: options.workerCount,
      stricterFIFO: true,
      niceIncrement: WORKER_NICE_INCREMENT,
    });
    this.piscina.on('error', options.onWorkerError);
  }

  async runTask<Output>(
    context: QueryContext,
    input: Input,
    timeoutMs: number = this.options.timeoutMs,
  ): Promise<Output> {
    const { maxPendingTaskCount } = this.options;
    // Piscina's own maxQueue does not count tasks that have an abort signal.
    if (this.pendingTasks.size >= maxPendingTaskCount) {
      throw new OverloadError(`The planner queue is at its limit of ${maxPendingTaskCount} requests`);
    }
    const signal = AbortSignal.timeout(timeoutMs);
    const pendingTask = this.runWithRealtime<Output>(context, input, signal);
    this.pendingTasks.add(pendingTask);
    try {
      return await pendingTask;
    } catch (error) {
      throw signal.aborted
        ? new OverloadError(`The planner exceeded its time limit of ${timeoutMs} ms`)
        : error;
    } finally {
      this.pendingTasks.delete(pendingTask);
    }
  }

  /** Piscina gives simultaneous tasks to different workers. A failure goes to `onWorkerError`. */
  runOnIdleWorkers(context: QueryContext, input: Input): void {
    const idleWorkerCount = this.options.workerCount - this.pendingTasks.size;
    for (let taskCount = 0; taskCount < idleWorkerCount; taskCount++) {
      this.runTask(context, input, BACKGROUND_TIMEOUT_MS).catch(this.options.onWorkerError);
    }
  }

  async close(): Promise<void> {
    while (this.pendingTasks.size > 0) await Promise.allSettled(this.pendingTasks);
    await this.piscina.destroy();
  }

  private async runWithRealtime<Output>(
    { timetable, realtime, nowSec }: QueryContext,
    input: Input,
    signal: AbortSignal,
  ): Promise<Output> {
    const task: WorkerTask<Input> = { input, nowSec, realtimeVersion: realtime.version };
    for (;;) {
      const reply = (await this.piscina.run(task, { signal })) as WorkerReply<Output>;
      if (reply !== 'needsLiveData') return reply.output;
      task.liveData = { tripTables: realtime.tripTables, liveStops: timetable.stops.liveStops };
    }
  }
}
