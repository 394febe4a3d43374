/** The entry point of a planner worker thread. */
import { workerData } from 'piscina';
import { findItinerary } from './itineraries/findItinerary';
import type { ItineraryReference } from './itineraries/itineraryId';
import { planItineraries } from './itineraries/planItineraries';
import { createPlannerResources, type PlannerData } from './journeys/plannerResources';
import { SCHEDULED_STATE } from './network/layerCache';
import type { PlanRequest } from './search/createPlan';
import type { WorkerReply, WorkerTask } from './workerTask';

export type PlannerInput = { request: PlanRequest } | { reference: ItineraryReference };

const resources = createPlannerResources(workerData as PlannerData);
let realtime = SCHEDULED_STATE;

export default function runTask(task: WorkerTask<PlannerInput>): WorkerReply<unknown> {
  const { input, nowSec, realtimeVersion, tripTables } = task;
  if (tripTables) realtime = { version: realtimeVersion, tripTables };
  if (realtime.version !== realtimeVersion) return 'needsTripTables';

  const context = { ...resources, realtime, nowSec };
  return {
    output:
      'request' in input ? planItineraries(context, input.request) : findItinerary(context, input.reference),
  };
}
