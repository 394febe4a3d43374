/** A worker for tests of the pool, which fails on request. */
import type { WorkerReply, WorkerTask } from '../../src/planner/workerTask';

export type FaultyInput = 'reply' | 'exit' | 'block';

export default function runTask({ input }: WorkerTask<FaultyInput>): WorkerReply<string> {
  if (input === 'exit') process.exit(1);
  if (input === 'block') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  return { output: 'done' };
}
