import { getNightEndSec } from '@transit/core';
import { BACKWARD, FORWARD } from '../../raptor/query';
import { getDurationSec, type Journey } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import { DirectWalk } from './directWalk';
import type { SearchResult } from './findJourneys';
import { findFirstMorningJourney } from './firstMorningJourney';
import { hasOvernightWait, isOvernightWait, isStartingTonight } from './night';
import { createPage, findCandidates, MAX_ITINERARY_COUNT, type PageSearch } from './page';
import { createPageSearch, getNextCursor, getOverlapSec, type Cursor } from './paging';
import type { Plan, TimedWalk } from './plan';
import { WALK_PENALTY_FACTOR } from './routerInput';

/** A longer walk is offered only in place of a slower ride, and with the walk penalty. */
const MAX_SHORT_WALK_METERS = 3000;
/** Applies instead when the first ride is an overnight wait away. */
const MAX_NIGHT_WALK_METERS = 6000;

function getMaxWalkMeters({ direction, timeSec }: Cursor, journeys: readonly Journey[]): number {
  const departureSec = direction === FORWARD ? journeys.at(0)?.departureSec : undefined;
  const isNight = departureSec !== undefined && isOvernightWait(departureSec - timeSec, departureSec);
  return isNight ? MAX_NIGHT_WALK_METERS : MAX_SHORT_WALK_METERS;
}

/** Returns the walk when it arrives before every journey or, for an arrival time, leaves after every one. */
function findBestWalk(
  { request }: JourneyContext,
  cursor: Cursor,
  directWalk: DirectWalk,
  { journeys, rejectedJourneys }: SearchResult,
): TimedWalk | undefined {
  const { direction, timeSec } = cursor;
  const bestJourneySec = Math.min(
    ...journeys.map(({ departureSec, arrivalSec }) =>
      direction === FORWARD ? arrivalSec - timeSec : timeSec - departureSec,
    ),
  );
  const slowestRideSec = Math.max(
    ...rejectedJourneys.filter((journey) => !hasOvernightWait(journey)).map(getDurationSec),
  );
  const maxShortWalkSec = Math.min(bestJourneySec, getMaxWalkMeters(cursor, journeys) / request.walkSpeedMps);
  const maxLongWalkSec = Math.min(bestJourneySec / (1 + WALK_PENALTY_FACTOR), slowestRideSec);
  const walkLength = directWalk.findWithin(Math.max(maxShortWalkSec, maxLongWalkSec));
  if (!walkLength) return undefined;
  return { ...walkLength, departureSec: direction === FORWARD ? timeSec : timeSec - walkLength.durationSec };
}

/** Tests whether a rider could still set out tonight, but only to wait for the morning on the way. */
function hasOnlyOvernightJourneys({ journeys, rejectedJourneys }: SearchResult, timeSec: number): boolean {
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

function planPage(context: JourneyContext, cursor: Cursor, search: PageSearch, candidates: Journey[]): Plan {
  if (candidates.length === 0) return { journeys: [], emptyReason: 'no_route' };
  const page = createPage(context, search, candidates);
  return {
    journeys: page.journeys,
    earlierCursor: getNextCursor(cursor, page, BACKWARD),
    laterCursor: getNextCursor(cursor, page, FORWARD),
  };
}

/** Answers a query for a departure or an arrival time. */
export function planFirstPage(context: JourneyContext, cursor: Cursor): Plan {
  const { direction, timeSec } = cursor;
  const directWalk = new DirectWalk(context);
  const search = createPageSearch(cursor, 0, directWalk);
  const candidates = findCandidates(context, search);

  const walk = findBestWalk(context, cursor, directWalk, candidates);
  if (walk) {
    const plan = planPage(
      context,
      cursor,
      { ...search, journeyCount: MAX_ITINERARY_COUNT - 1 },
      candidates.journeys,
    );
    return { ...plan, walk, emptyReason: undefined };
  }
  const isNightEmpty = candidates.journeys.length === 0 && search.range.endSec >= getNightEndSec(timeSec);
  if (direction === FORWARD && (isNightEmpty || hasOnlyOvernightJourneys(candidates, timeSec))) {
    return planNextMorning(context, timeSec, directWalk);
  }
  return planPage(context, cursor, search, candidates.journeys);
}

/** Answers "Earlier" or "Later". */
export function planCursorPage(context: JourneyContext, cursor: Cursor): Plan {
  const search = createPageSearch(cursor, getOverlapSec(context, cursor), new DirectWalk(context));
  return planPage(context, cursor, search, findCandidates(context, search).journeys);
}
