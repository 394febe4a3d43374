import { MIN_FEASIBLE_SLACK_SEC } from '@transit/core';
import { getWorstTransferStatus, isAtRisk, type Journey } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import { findBrokenJourneys } from './brokenJourneys';
import { findJourneys, sortInSearchOrder, type JourneySearch, type SearchResult } from './findJourneys';
import { removeOutperformed } from './journeyComparison';

export const MAX_ITINERARY_COUNT = 5;

/** Keeps most of a page for journeys that work. */
const MAX_BROKEN_JOURNEY_COUNT = 2;
const MIN_LAST_RESORT_SLACK_SEC = -300;

export type PageSearch = Omit<JourneySearch, 'minSlackSec'>;

export interface Page {
  journeys: Journey[];
  /** `journeys` in the order of the search, without a feasible alternative, which can lie far beyond them. */
  consecutiveJourneys: Journey[];
}

function addBrokenJourneys(
  context: JourneyContext,
  search: JourneySearch,
  workingJourneys: Journey[],
): Journey[] {
  const brokenJourneys = findBrokenJourneys(context, search, workingJourneys);
  const journeys = sortInSearchOrder(
    removeOutperformed([...workingJourneys, ...brokenJourneys]),
    search.direction,
  );
  const surplusJourneys = journeys.filter(isAtRisk).slice(MAX_BROKEN_JOURNEY_COUNT);
  return journeys.filter((journey) => !surplusJourneys.includes(journey));
}

/** Returns working journeys beside those that a delay has broken or, when there are none, near misses. */
export function findCandidates(context: JourneyContext, pageSearch: PageSearch): SearchResult {
  const search = { ...pageSearch, minSlackSec: 0 };
  const { journeys: workingJourneys, rejectedJourneys } = findJourneys(context, search);
  const journeys = addBrokenJourneys(context, search, workingJourneys);
  if (journeys.length > 0) return { journeys, rejectedJourneys };

  const lastResort = findJourneys(context, { ...search, minSlackSec: MIN_LAST_RESORT_SLACK_SEC });
  return { journeys: lastResort.journeys, rejectedJourneys };
}

function findFeasibleAlternative(
  context: JourneyContext,
  search: PageSearch,
  journeys: Journey[],
): Journey | undefined {
  if (journeys.every(isAtRisk) || journeys.map(getWorstTransferStatus).includes('feasible')) return undefined;
  return findJourneys(context, {
    ...search,
    journeyCount: 1,
    minSlackSec: MIN_FEASIBLE_SLACK_SEC,
  }).journeys.at(0);
}

/** Returns the first `journeyCount` candidates. When none is feasible, a feasible journey is among the count. */
export function createPage(context: JourneyContext, search: PageSearch, candidates: Journey[]): Page {
  const journeys = candidates.slice(0, search.journeyCount);
  const feasibleAlternative = findFeasibleAlternative(context, search, journeys);
  if (!feasibleAlternative) return { journeys, consecutiveJourneys: journeys };

  const consecutiveJourneys = removeOutperformed([...journeys, feasibleAlternative])
    .filter((journey) => journey !== feasibleAlternative)
    .slice(0, search.journeyCount - 1);
  return { journeys: [...consecutiveJourneys, feasibleAlternative], consecutiveJourneys };
}
