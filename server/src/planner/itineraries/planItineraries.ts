import {
  getBelgianDate,
  getDistanceMeters,
  parseIsoTime,
  type EmptyReason,
  type Itinerary,
  type PlanQuery,
  type PlanResponse,
} from '@transit/core';
import { BACKWARD, FORWARD } from '../../raptor/query';
import { getEndpointCoordinate } from '../../streets/walkNetwork';
import {
  createJourneyContext,
  type Endpoint,
  type JourneyContext,
  type PlannerContext,
} from '../journeys/journeyContext';
import type { Cursor } from '../search/paging';
import type { Plan } from '../search/plan';
import { planFirstPage, planFurtherPage } from '../search/planAroundTime';
import { planLastConnections } from '../search/planLastConnections';
import { createItinerary, createWalkItinerary } from './createItinerary';
import { encodeCursor } from './cursor';

export type PlanRequest = Omit<PlanQuery, 'cursor'> & { cursor: Cursor | undefined };

export type PlanResult = Pick<
  PlanResponse,
  'itineraries' | 'earlierCursor' | 'laterCursor' | 'emptyReason' | 'firstMorningItinerary'
>;

function isSameLocation({ timetable: { stops }, origin, destination }: JourneyContext): boolean {
  const from = origin.location;
  const to = destination.location;
  return typeof from === 'number' && typeof to === 'number'
    ? stops.getGroupIndex(from) === stops.getGroupIndex(to)
    : getDistanceMeters(getEndpointCoordinate(stops, from), getEndpointCoordinate(stops, to)) === 0;
}

function createPlan(context: JourneyContext, request: PlanRequest, timeSec: number): Plan {
  if (isSameLocation(context)) return { journeys: [], emptyReason: 'same_origin_and_destination' };
  if (request.cursor) return planFurtherPage(context, request.cursor);
  if (request.lastConnections) return planLastConnections(context, timeSec);
  return planFirstPage(context, { direction: request.arriveBy ? BACKWARD : FORWARD, timeSec });
}

function hasServedStop({ timetable, request }: JourneyContext, { walksByStop }: Endpoint): boolean {
  return [...walksByStop.keys()].some((stopIndex) => timetable.stops.isServed(stopIndex, request.modes));
}

/** Names the cause of an empty search where the query itself explains it. */
function getEmptyReason(
  context: JourneyContext,
  { emptyReason, firstMorningJourney }: Plan,
  timeSec: number,
): EmptyReason | null {
  if (emptyReason === undefined) return null;
  if (emptyReason === 'same_origin_and_destination' || firstMorningJourney) return emptyReason;
  if (!context.timetable.calendar.findDay(getBelgianDate(timeSec))) return 'outside_timetable';
  if (!hasServedStop(context, context.origin)) return 'no_stop_near_origin';
  return hasServedStop(context, context.destination) ? emptyReason : 'no_stop_near_destination';
}

function compareItineraries(first: Itinerary, second: Itinerary): number {
  return (
    parseIsoTime(first.departAt) - parseIsoTime(second.departAt) ||
    parseIsoTime(first.arriveAt) - parseIsoTime(second.arriveAt)
  );
}

export function planItineraries(plannerContext: PlannerContext, request: PlanRequest): PlanResult {
  const context = { ...createJourneyContext(plannerContext, request), hasDetails: false };
  const timeSec = request.cursor?.timeSec ?? request.time ?? context.nowSec;
  const plan = createPlan(context, request, timeSec);
  const { walk, firstMorningJourney, earlierCursor, laterCursor } = plan;

  const itineraries = plan.journeys.map((journey) =>
    createItinerary(context, journey, journey === plan.lastConnection),
  );
  if (walk) itineraries.push(createWalkItinerary(context, walk, walk.departureSec));
  return {
    itineraries: itineraries.sort(compareItineraries),
    earlierCursor: earlierCursor ? encodeCursor(earlierCursor) : null,
    laterCursor: laterCursor ? encodeCursor(laterCursor) : null,
    emptyReason: getEmptyReason(context, plan, timeSec),
    firstMorningItinerary: firstMorningJourney ? createItinerary(context, firstMorningJourney, false) : null,
  };
}
