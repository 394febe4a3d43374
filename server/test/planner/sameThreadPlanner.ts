import { findItinerary } from '../../src/planner/itineraries/findItinerary';
import { planItineraries } from '../../src/planner/itineraries/planItineraries';
import { createPlannerResources, type PlannerData } from '../../src/planner/journeys/plannerResources';
import { Planner } from '../../src/planner/planner';

/** Starts at once, but blocks the event loop during a search. */
export function createSameThreadPlanner(data: PlannerData): Planner {
  const resources = createPlannerResources(data);
  return new Planner({
    planItineraries: ({ realtime, nowSec }, request) =>
      Promise.resolve(planItineraries({ ...resources, realtime, nowSec }, request)),
    findItinerary: ({ realtime, nowSec }, reference) =>
      Promise.resolve(findItinerary({ ...resources, realtime, nowSec }, reference)),
    close: () => Promise.resolve(),
  });
}
