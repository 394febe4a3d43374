import { getNightEndSec, HOUR_SEC } from '@transit/core';
import { BACKWARD, FORWARD } from '../../raptor/query';
import { isAtRisk, type Journey } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import { DirectWalk } from './directWalk';
import { sortInSearchOrder } from './findJourneys';
import { removeOutperformed } from './journeyComparison';
import { findFirstMorningJourney, isConnectionTonight } from './night';
import {
  createPage,
  findCandidates,
  findFeasibleAlternative,
  MAX_ITINERARY_COUNT,
  type PageSearch,
} from './page';
import type { Plan } from './plan';

/** How long after the end of the night a connection that started in it can still arrive. */
const MAX_NIGHT_OVERRUN_SEC = 6 * HOUR_SEC;

/** A rider who misses a transfer of the last connection is stranded, so the last safe departure matters too. */
function addLastFeasibleJourney(context: JourneyContext, search: PageSearch, journeys: Journey[]): Journey[] {
  const lastWorkingJourneys = journeys.filter((journey) => !isAtRisk(journey)).slice(0, 1);
  const feasibleJourney = findFeasibleAlternative(context, search, lastWorkingJourneys);
  return feasibleJourney
    ? sortInSearchOrder(removeOutperformed([...journeys, feasibleJourney]), BACKWARD)
    : journeys;
}

/** Searches backwards from the arrival of the first morning journey, which any connection tonight must beat. */
export function planLastConnections(context: JourneyContext, timeSec: number): Plan {
  const directWalk = new DirectWalk(context);
  const firstMorningJourney = findFirstMorningJourney(context, timeSec, directWalk);
  const endSec = Math.min(
    firstMorningJourney?.arrivalSec ?? Infinity,
    getNightEndSec(timeSec) + MAX_NIGHT_OVERRUN_SEC,
  );
  const search: PageSearch = {
    range: { startSec: timeSec, endSec },
    direction: BACKWARD,
    journeyCount: MAX_ITINERARY_COUNT,
    isAcceptable: (journey) => isConnectionTonight(journey, timeSec) && directWalk.isSlowerThan(journey),
  };

  const candidates = findCandidates(context, search);
  if (candidates.journeys.length === 0) {
    const walkLength = directWalk.findQuickerThan(
      candidates.rejectedJourneys.filter((journey) => isConnectionTonight(journey, timeSec)),
    );
    return walkLength
      ? { journeys: [], firstMorningJourney, walk: { ...walkLength, departureSec: timeSec } }
      : { journeys: [], firstMorningJourney, emptyReason: 'no_connection_tonight' };
  }

  const { journeys } = createPage(
    context,
    search,
    addLastFeasibleJourney(context, search, candidates.journeys),
  );
  const lastConnection = sortInSearchOrder(journeys, FORWARD).findLast((journey) => !isAtRisk(journey));
  return { journeys, lastConnection, firstMorningJourney };
}
