/** The entry point of a planner worker thread. */
import { workerData } from 'piscina';
import { findItinerary } from './itineraries/findItinerary';
import type { ItineraryReference } from './itineraries/itineraryId';
import { planItineraries } from './itineraries/planItineraries';
import type { PlannerContext } from './journeys/journeyContext';
import { createPlannerResources, type PlannerData } from './journeys/plannerResources';
import { SCHEDULED_STATE } from './network/layerCache';
import type { PlanRequest } from './search/createPlan';
import { prepareLayers } from './search/routerInput';
import type { WorkerReply, WorkerTask } from './workerTask';

export type PlannerInput = { request: PlanRequest } | { reference: ItineraryReference } | 'prepareLayers';

const resources = createPlannerResources(workerData as PlannerData);
let realtime = SCHEDULED_STATE;

function handleInput(context: PlannerContext, input: PlannerInput): unknown {
  if (input === 'prepareLayers') return prepareLayers(context);
  return 'request' in input
    ? planItineraries(context, input.request)
    : findItinerary(context, input.reference);
}

export default function runTask(task: WorkerTask<PlannerInput>): WorkerReply<unknown> {
  const { input, nowSec, realtimeVersion, liveData } = task;
  if (liveData) {
    realtime = { version: realtimeVersion, tripTables: liveData.tripTables };
    resources.timetable.stops.liveStops = liveData.liveStops;
  }
  if (realtime.version !== realtimeVersion) return 'needsLiveData';

  return { output: handleInput({ ...resources, realtime, nowSec }, input) };
}
