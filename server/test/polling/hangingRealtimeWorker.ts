/** The real realtime worker, except that it never finishes starting if `WORKER_HANGS` is set. */
export { confirmStarted, default } from '../../src/commands/realtimeWorker';

if (process.env.WORKER_HANGS) Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
