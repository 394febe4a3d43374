import { parseIsoTime, type Itinerary, type PlanResponse } from '@transit/core';
import { createJourneyContext, type PlannerContext } from '../journeys/journeyContext';
import { createPlan, type PlanRequest } from '../search/createPlan';
import { createItinerary, createWalkItinerary } from './createItinerary';
import { encodeCursor } from './cursor';

export type PlanResult = Pick<
  PlanResponse,
  'itineraries' | 'earlierCursor' | 'laterCursor' | 'emptyReason' | 'firstMorningItinerary'
>;

function compareItineraries(first: Itinerary, second: Itinerary): number {
  return (
    parseIsoTime(first.departAt) - parseIsoTime(second.departAt) ||
    parseIsoTime(first.arriveAt) - parseIsoTime(second.arriveAt)
  );
}

export function planItineraries(plannerContext: PlannerContext, request: PlanRequest): PlanResult {
  const context = { ...createJourneyContext(plannerContext, request), hasDetails: false };
  const plan = createPlan(context, request);
  const { walk, firstMorningJourney, earlierCursor, laterCursor } = plan;

  const itineraries = plan.journeys.map((journey) =>
    createItinerary(context, journey, journey === plan.lastConnection),
  );
  if (walk) itineraries.push(createWalkItinerary(context, walk, walk.departureSec));
  return {
    itineraries: itineraries.sort(compareItineraries),
    earlierCursor: earlierCursor ? encodeCursor(earlierCursor) : null,
    laterCursor: laterCursor ? encodeCursor(laterCursor) : null,
    emptyReason: plan.emptyReason ?? null,
    firstMorningItinerary: firstMorningJourney ? createItinerary(context, firstMorningJourney, false) : null,
  };
}
