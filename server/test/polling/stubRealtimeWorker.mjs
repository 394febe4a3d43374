/**
 * Has the exports of the realtime worker, and starts in milliseconds because it loads no TypeScript. It blocks for
 * `WORKER_START_DELAY_MS` while starting. A task without bodies ends its thread, and any other returns its state.
 */
import process from 'node:process';

const startDelayMs = Number(process.env.WORKER_START_DELAY_MS ?? 0);
Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, startDelayMs);

export function confirmStarted() {
  return true;
}

export default function runFeedTask({ bodies, previousState }) {
  if (bodies.size === 0) process.exit(1);
  return { adapterState: previousState };
}
