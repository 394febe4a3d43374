import { getNightEndSec } from '@transit/core';
import { BACKWARD, FORWARD } from '../../raptor/query';
import { getMaxPenaltySec } from '../../raptor/searchLimits';
import { getDurationSec, type Journey } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import { DirectWalk } from './directWalk';
import { getSearchOrderSec, type SearchResult } from './findJourneys';
import { findFirstMorningJourney, hasOvernightWait, isStartingTonight, SEARCH_DURATION_SEC } from './night';
import { createPage, findCandidates, MAX_ITINERARY_COUNT, type Page, type PageSearch } from './page';
import type { Cursor, Plan, TimedWalk } from './plan';
import { getStopWalks, WALK_PENALTY_FACTOR } from './routerInput';

/** A longer walk is offered only in place of a slower ride, and with the walk penalty. */
const MAX_SHORT_WALK_METERS = 3000;

/**
 * A further page starts its search before its cursor, by the largest walk penalty. Otherwise the last
 * journey of the previous page would return, boarded a little later after a longer walk.
 */
function getOverlapSec({ origin, destination }: JourneyContext, { direction }: Cursor): number {
  return getMaxPenaltySec(getStopWalks(direction === FORWARD ? origin : destination));
}

function createSearch(
  { direction, timeSec }: Cursor,
  overlapSec: number,
  directWalk: DirectWalk,
): PageSearch {
  return {
    range:
      direction === FORWARD
        ? { startSec: timeSec - overlapSec, endSec: timeSec + SEARCH_DURATION_SEC }
        : { startSec: timeSec - SEARCH_DURATION_SEC, endSec: timeSec + overlapSec },
    direction,
    journeyCount: MAX_ITINERARY_COUNT,
    isAcceptable: (journey) =>
      getSearchOrderSec(journey, direction) >= direction * timeSec &&
      !hasOvernightWait(journey) &&
      directWalk.isSlowerThan(journey),
  };
}

/** Returns the walk when it arrives before every journey or, for an arrival time, leaves after every one. */
function findBestWalk(
  { request }: JourneyContext,
  { direction, timeSec }: Cursor,
  directWalk: DirectWalk,
  { journeys, rejectedJourneys }: SearchResult,
): TimedWalk | undefined {
  const bestJourneySec = Math.min(
    ...journeys.map(({ departureSec, arrivalSec }) =>
      direction === FORWARD ? arrivalSec - timeSec : timeSec - departureSec,
    ),
  );
  const slowestRideSec = Math.max(
    ...rejectedJourneys.filter((journey) => !hasOvernightWait(journey)).map(getDurationSec),
  );
  const maxShortWalkSec = Math.min(bestJourneySec, MAX_SHORT_WALK_METERS / request.walkSpeedMps);
  const maxLongWalkSec = Math.min(bestJourneySec / (1 + WALK_PENALTY_FACTOR), slowestRideSec);
  const walkLength = directWalk.findWithin(Math.max(maxShortWalkSec, maxLongWalkSec));
  if (!walkLength) return undefined;
  return { ...walkLength, departureSec: direction === FORWARD ? timeSec : timeSec - walkLength.durationSec };
}

/** Tests whether a rider could still set out tonight, but only to wait for the morning on the way. */
function isStrandedTonight({ journeys, rejectedJourneys }: SearchResult, timeSec: number): boolean {
  return (
    rejectedJourneys.some(hasOvernightWait) &&
    !journeys.some((journey) => isStartingTonight(journey, timeSec))
  );
}

function planNextMorning(context: JourneyContext, timeSec: number, directWalk: DirectWalk): Plan {
  const firstMorningJourney = findFirstMorningJourney(context, timeSec, directWalk);
  if (!firstMorningJourney) return { journeys: [], emptyReason: 'no_route' };
  const laterCursor: Cursor = { direction: FORWARD, timeSec: firstMorningJourney.departureSec };
  return { journeys: [], emptyReason: 'no_connection_tonight', firstMorningJourney, laterCursor };
}

function getCursors({ journeys, consecutiveJourneys }: Page): Pick<Plan, 'earlierCursor' | 'laterCursor'> {
  const boundaryJourneys = consecutiveJourneys.length > 0 ? consecutiveJourneys : journeys;
  const firstArrivalSec = Math.min(...boundaryJourneys.map(({ arrivalSec }) => arrivalSec));
  const lastDepartureSec = Math.max(...boundaryJourneys.map(({ departureSec }) => departureSec));
  return {
    earlierCursor: { direction: BACKWARD, timeSec: firstArrivalSec - 1 },
    laterCursor: { direction: FORWARD, timeSec: lastDepartureSec + 1 },
  };
}

function planPage(context: JourneyContext, search: PageSearch, candidates: Journey[]): Plan {
  if (candidates.length === 0) return { journeys: [], emptyReason: 'no_route' };
  const page = createPage(context, search, candidates);
  return { journeys: page.journeys, ...getCursors(page) };
}

/** Answers a query for a departure or an arrival time. */
export function planFirstPage(context: JourneyContext, cursor: Cursor): Plan {
  const { direction, timeSec } = cursor;
  const directWalk = new DirectWalk(context);
  const search = createSearch(cursor, 0, directWalk);
  const candidates = findCandidates(context, search);

  const walk = findBestWalk(context, cursor, directWalk, candidates);
  if (walk) {
    const plan = planPage(context, { ...search, journeyCount: MAX_ITINERARY_COUNT - 1 }, candidates.journeys);
    return { ...plan, walk, emptyReason: undefined };
  }
  const isNightEmpty = candidates.journeys.length === 0 && search.range.endSec >= getNightEndSec(timeSec);
  if (direction === FORWARD && (isNightEmpty || isStrandedTonight(candidates, timeSec))) {
    return planNextMorning(context, timeSec, directWalk);
  }
  return planPage(context, search, candidates.journeys);
}

/** Answers "Earlier" or "Later". */
export function planFurtherPage(context: JourneyContext, cursor: Cursor): Plan {
  const search = createSearch(cursor, getOverlapSec(context, cursor), new DirectWalk(context));
  return planPage(context, search, findCandidates(context, search).journeys);
}
