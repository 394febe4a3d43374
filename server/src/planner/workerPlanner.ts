import { getEntryUrl } from '../files/entryFile';
import type { PlannerData } from './journeys/plannerResources';
import { Planner } from './planner';
import type { PlannerInput } from './plannerWorker';
import { WorkerPool, type WorkerPoolOptions } from './workerPool';

const MAX_PENDING_TASK_COUNT_PER_WORKER = 24;
/** Below the app's timeout of 8 s, so that a rider gets the refusal. */
const DEFAULT_TIMEOUT_MS = 7000;

export function createWorkerPlanner(
  { timetable, streets, footpaths, routing }: PlannerData,
  options: Pick<WorkerPoolOptions, 'workerCount' | 'onWorkerError'> & { timeoutMs?: number },
): Planner {
  const pool = new WorkerPool<PlannerInput>(
    getEntryUrl('plannerWorker', import.meta.url),
    { timetable, streets, footpaths, routing } satisfies PlannerData,
    {
      ...options,
      maxPendingTaskCount: options.workerCount * MAX_PENDING_TASK_COUNT_PER_WORKER,
      timeoutMs: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    },
  );
  return new Planner({
    planItineraries: (context, request) => pool.runTask(context, { request }),
    findItinerary: (context, reference) => pool.runTask(context, { reference }),
    prepareLayers: (context) => pool.runOnIdleWorkers(context, 'prepareLayers'),
    close: () => pool.close(),
  });
}
