import type { PlanQuery } from '@transit/core';
import type { TripState } from '../../realtime/liveTrips/tripLookup';
import { createEndpoint, type Endpoint } from './endpoint';
import type { PlannerResources } from './plannerResources';

/** The part of a query that holds at any time of day. */
export type JourneyRequest = Pick<PlanQuery, 'from' | 'to' | 'modes' | 'walkSpeedMps'>;

export interface PlannerContext extends PlannerResources {
  realtime: TripState;
  nowSec: number;
}

export interface JourneyContext extends PlannerContext {
  request: JourneyRequest;
  origin: Endpoint;
  destination: Endpoint;
  /** Searches ignore the trips that start at or after this epoch second. */
  tripStartLimitSec?: number;
}

export function createJourneyContext(
  context: PlannerContext,
  { from, to, modes, walkSpeedMps }: JourneyRequest,
): JourneyContext {
  // An itinerary id encodes the request, so it must not grow with a query that repeats a mode.
  const request = { from, to, modes: modes && [...new Set(modes)], walkSpeedMps };
  return {
    ...context,
    request,
    origin: createEndpoint(context, from, request),
    destination: createEndpoint(context, to, request),
  };
}
