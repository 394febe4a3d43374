import { getNightEndSec } from '@transit/core';
import { BACKWARD, FORWARD } from '../../raptor/query';
import type { Journey } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import { findBestWalk } from './bestWalk';
import { findCandidates } from './candidates';
import { DirectWalk } from './directWalk';
import type { SearchResult } from './findJourneys';
import { findFirstMorningJourney } from './firstMorningJourney';
import { hasOvernightWait, isStartingTonight } from './night';
import { createPage, MAX_ITINERARY_COUNT, type PageSearch } from './page';
import { createPageSearch, getNextCursor, getOverlapSec, type Cursor } from './paging';
import type { Plan } from './plan';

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
