import type { Itinerary } from '@transit/core';
import { createJourney } from '../journeys/createJourney';
import { createJourneyContext, type PlannerContext } from '../journeys/journeyContext';
import { findRides } from '../journeys/rideReference';
import { DirectWalk } from '../search/directWalk';
import { createItinerary, createWalkItinerary } from './createItinerary';
import type { ItineraryReference } from './itineraryId';

/** Returns the itinerary on current live times, with geometry and intermediate stops. */
export function findItinerary(
  plannerContext: PlannerContext,
  reference: ItineraryReference,
): Itinerary | undefined {
  const context = { ...createJourneyContext(plannerContext, reference), hasDetails: true };
  if ('rides' in reference) {
    const rides = findRides(context, reference.rides);
    return rides && createItinerary(context, createJourney(context, rides), reference.isLastConnection);
  }
  const walkLength = new DirectWalk(context).findWithin(Infinity);
  return walkLength && createWalkItinerary(context, walkLength, reference.walkDepartureSec);
}
