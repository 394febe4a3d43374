import type { JourneyContext } from '../journeys/journeyContext';
import { findAtRiskJourney } from './atRiskJourney';
import { findJourneys, type SearchResult } from './findJourneys';
import type { PageSearch } from './page';
import { sortInSearchOrder } from './searchOrder';

const MIN_RELAXED_SLACK_SEC = -300;

/** Returns the viable journeys and one that a delay has put at risk. Without either, it allows negative slack. */
export function findCandidates(context: JourneyContext, pageSearch: PageSearch): SearchResult {
  const search = { ...pageSearch, minSlackSec: 0 };
  const result = findJourneys(context, search);
  if (result.journeys.length === 0 && !result.isExhaustive) return result;

  const atRiskJourney = findAtRiskJourney(context, search, result.journeys);
  const journeys = sortInSearchOrder(result.journeys.concat(atRiskJourney ?? []), search.direction);
  if (journeys.length > 0) return { ...result, journeys };

  const relaxedResult = findJourneys(context, { ...search, minSlackSec: MIN_RELAXED_SLACK_SEC });
  return { ...result, journeys: relaxedResult.journeys };
}
