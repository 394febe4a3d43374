/** The real realtime worker, except that it takes over 2 s to start. */
export { confirmStarted, default } from '../../src/commands/realtimeWorker';

Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 2000);
