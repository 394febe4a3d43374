import { FORWARD, reverseDirection, type Direction } from '../../raptor/query';
import { getMaxPenaltySec } from '../../raptor/searchLimits';
import type { Journey } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import type { DirectWalk } from './directWalk';
import { MIN_TRANSFER_SAVING_SEC } from './journeyComparison';
import { hasOvernightWait } from './night';
import { MAX_ITINERARY_COUNT, type Page, type PageSearch } from './page';
import { getStopWalks, SEARCH_DURATION_SEC } from './routerInput';
import { getSearchOrderSec } from './searchOrder';

/** Selects the journeys that depart from `timeSec` on or, backwards, those that arrive by it. */
export interface Cursor {
  direction: Direction;
  timeSec: number;
  /** The `timeSec` of the pages in the other direction. The journeys that it selects belong to those. */
  boundarySec?: number;
}

function isFromTime(journey: Journey, direction: Direction, timeSec: number): boolean {
  return getSearchOrderSec(journey, direction) >= direction * timeSec;
}

function isSelected(journey: Journey, { direction, timeSec, boundarySec }: Cursor): boolean {
  if (boundarySec !== undefined && isFromTime(journey, reverseDirection(direction), boundarySec))
    return false;
  return isFromTime(journey, direction, timeSec);
}

/** A further page searches from this long before its cursor, to omit what the previous page outperforms. */
export function getOverlapSec(context: JourneyContext, { direction }: Cursor): number {
  const endpoint = direction === FORWARD ? context.origin : context.destination;
  return MIN_TRANSFER_SAVING_SEC + getMaxPenaltySec(getStopWalks(context, endpoint));
}

export function createPageSearch(cursor: Cursor, overlapSec: number, directWalk: DirectWalk): PageSearch {
  const { direction, timeSec } = cursor;
  return {
    range:
      direction === FORWARD
        ? { startSec: timeSec - overlapSec, endSec: timeSec + SEARCH_DURATION_SEC }
        : { startSec: timeSec - SEARCH_DURATION_SEC, endSec: timeSec + overlapSec },
    direction,
    journeyCount: MAX_ITINERARY_COUNT,
    isAcceptable: (journey) => !hasOvernightWait(journey) && directWalk.isSlowerThan(journey),
    isRequested: (journey) => isSelected(journey, cursor),
  };
}

/** Returns the cursor that continues in `direction` from `page`, which `cursor` selected. */
export function getNextCursor(cursor: Cursor, page: Page, direction: Direction): Cursor {
  const journeys = page.consecutiveJourneys.length > 0 ? page.consecutiveJourneys : page.journeys;
  const lastOrderSec = Math.max(...journeys.map((journey) => getSearchOrderSec(journey, direction)));
  const boundarySec = direction === cursor.direction ? cursor.boundarySec : cursor.timeSec;
  return { direction, timeSec: direction * (lastOrderSec + 1), boundarySec };
}
