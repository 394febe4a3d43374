import { MIN_FEASIBLE_SLACK_SEC } from '@transit/core';
import { getWorstTransferStatus, isAtRisk, type Journey } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import { findAtRiskJourney } from './brokenJourney';
import { findJourneys, type JourneySearch, type SearchResult } from './findJourneys';
import { isOutperformed } from './journeyComparison';
import { sortInSearchOrder } from './searchOrder';

export const MAX_ITINERARY_COUNT = 5;

const MIN_RELAXED_SLACK_SEC = -300;

export type PageSearch = Omit<JourneySearch, 'minSlackSec'>;

export interface Page {
  journeys: Journey[];
  /** `journeys` in the order of the search, without a feasible alternative, which can lie far beyond them. */
  consecutiveJourneys: Journey[];
}

/** Returns working journeys beside one that a delay has broken or, when there are none, ones with negative slack. */
export function findCandidates(context: JourneyContext, pageSearch: PageSearch): SearchResult {
  const search = { ...pageSearch, minSlackSec: 0 };
  const result = findJourneys(context, search);
  if (result.journeys.length === 0 && !result.isExhaustive) return result;

  const brokenJourney = findAtRiskJourney(context, search, result.journeys);
  const journeys = sortInSearchOrder(result.journeys.concat(brokenJourney ?? []), search.direction);
  if (journeys.length > 0) return { ...result, journeys };

  const relaxedResult = findJourneys(context, { ...search, minSlackSec: MIN_RELAXED_SLACK_SEC });
  return { ...result, journeys: relaxedResult.journeys };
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
