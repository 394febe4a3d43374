import { findItinerary } from '../../src/planner/itineraries/findItinerary';
import { planItineraries } from '../../src/planner/itineraries/planItineraries';
import { createPlannerResources, type PlannerData } from '../../src/planner/journeys/plannerResources';
import { Planner } from '../../src/planner/planner';
import type { QueryContext } from '../../src/realtime/queryContext';

/** Starts at once, but blocks the event loop during a search. */
export function createSameThreadPlanner(data: PlannerData): Planner {
  const resources = createPlannerResources(data);
  function createContext({ timetable, realtime, nowSec }: QueryContext) {
    resources.timetable.stops.liveStops = timetable.stops.liveStops;
    return { ...resources, realtime, nowSec };
  }

  return new Planner({
    planItineraries: (context, request) => Promise.resolve(planItineraries(createContext(context), request)),
    findItinerary: (context, reference) => Promise.resolve(findItinerary(createContext(context), reference)),
    close: () => Promise.resolve(),
  });
}
