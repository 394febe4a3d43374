import { MIN_FEASIBLE_SLACK_SEC } from '@transit/core';
import { getWorstTransferStatus, isAtRisk, type Journey } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import { findJourneys, type JourneySearch } from './findJourneys';
import { isOutperformed } from './journeyComparison';

export const MAX_ITINERARY_COUNT = 5;

export type PageSearch = Omit<JourneySearch, 'minSlackSec'>;

export interface Page {
  journeys: Journey[];
  /** `journeys` in the order of the search, without a feasible alternative, which can lie far beyond them. */
  consecutiveJourneys: Journey[];
}

/** Returns the first feasible journey of the search, unless `journeys` holds one already. */
export function findFeasibleAlternative(
  context: JourneyContext,
  search: PageSearch,
  journeys: Journey[],
): Journey | undefined {
  if (journeys.every(isAtRisk) || journeys.map(getWorstTransferStatus).includes('feasible')) return undefined;
  const feasibleSearch = { ...search, journeyCount: 1, minSlackSec: MIN_FEASIBLE_SLACK_SEC };
  return findJourneys(context, feasibleSearch).journeys.at(0);
}

/** Returns the first `journeyCount` candidates. When none is feasible, a feasible journey is among the count. */
export function createPage(context: JourneyContext, search: PageSearch, candidates: Journey[]): Page {
  const journeys = candidates.slice(0, search.journeyCount);
  const feasibleAlternative = findFeasibleAlternative(context, search, journeys);
  if (!feasibleAlternative) return { journeys, consecutiveJourneys: journeys };

  const consecutiveJourneys = journeys
    .filter((journey) => !isOutperformed(journey, feasibleAlternative, search.direction))
    .slice(0, search.journeyCount - 1);
  return { journeys: [...consecutiveJourneys, feasibleAlternative], consecutiveJourneys };
}
