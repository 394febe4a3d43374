/**
 * The entry point of this directory. A plan is one page of journeys, built in three steps:
 * 1. `findJourneys` runs the router, and removes the journeys that others outperform.
 * 2. `findCandidates` adds a journey that a delay has put at risk.
 * 3. `createPage` takes the first candidates, and adds a feasible journey when they include none.
 */
import { getBelgianDate, getDistanceMeters, type EmptyReason, type PlanQuery } from '@transit/core';
import { BACKWARD, FORWARD } from '../../raptor/query';
import { getEndpointCoordinate } from '../../streets/walkNetwork';
import type { Endpoint } from '../journeys/endpoint';
import type { JourneyContext } from '../journeys/journeyContext';
import type { Cursor } from './paging';
import type { Plan } from './plan';
import { planFirstPage, planCursorPage } from './planAroundTime';
import { planLastConnections } from './planLastConnections';

export type PlanRequest = Omit<PlanQuery, 'cursor'> & { cursor: Cursor | undefined };

function isSameLocation({ timetable: { stops }, origin, destination }: JourneyContext): boolean {
  const from = origin.location;
  const to = destination.location;
  return typeof from === 'number' && typeof to === 'number'
    ? stops.getGroupIndex(from) === stops.getGroupIndex(to)
    : getDistanceMeters(getEndpointCoordinate(stops, from), getEndpointCoordinate(stops, to)) === 0;
}

function searchPlan(context: JourneyContext, request: PlanRequest, timeSec: number): Plan {
  if (request.cursor) return planCursorPage(context, request.cursor);
  if (request.lastConnections) return planLastConnections(context, timeSec);
  return planFirstPage(context, { direction: request.arriveBy ? BACKWARD : FORWARD, timeSec });
}

function hasServedStop({ timetable, request }: JourneyContext, { walksByStop }: Endpoint): boolean {
  return [...walksByStop.keys()].some((stopIndex) => timetable.stops.isServed(stopIndex, request.modes));
}

/** Returns the cause of a plan without rides, where the query itself explains it. */
function findQueryReason(context: JourneyContext, plan: Plan, timeSec: number): EmptyReason | undefined {
  if (plan.journeys.length > 0 || plan.firstMorningJourney) return undefined;
  if (!context.timetable.calendar.findDay(getBelgianDate(timeSec))) return 'outside_timetable';
  if (plan.walk) return undefined;
  if (!hasServedStop(context, context.origin)) return 'no_stop_near_origin';
  return hasServedStop(context, context.destination) ? undefined : 'no_stop_near_destination';
}

export function createPlan(context: JourneyContext, request: PlanRequest): Plan {
  if (isSameLocation(context)) return { journeys: [], emptyReason: 'same_origin_and_destination' };
  const timeSec = request.cursor?.timeSec ?? request.time ?? context.nowSec;
  const plan = searchPlan(context, request, timeSec);
  const emptyReason = findQueryReason(context, plan, timeSec);
  return emptyReason ? { journeys: [], emptyReason } : plan;
}
