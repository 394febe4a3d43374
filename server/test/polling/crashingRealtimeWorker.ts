/** The real realtime worker, except that an empty body ends its thread. */
import runFeedTask from '../../src/commands/realtimeWorker';
import type { ProcessedFeed, WorkerFeedTask } from '../../src/realtime/service/feedProcessor';

export { confirmStarted } from '../../src/commands/realtimeWorker';

export default function runCrashingFeedTask(task: WorkerFeedTask): ProcessedFeed {
  const [body] = task.bodies.values();
  if (body.pages.length === 0) process.exit(1);
  return runFeedTask(task);
}
