import { getNightEndSec, HOUR_SEC } from '@transit/core';
import { BACKWARD, FORWARD } from '../../raptor/query';
import { isAtRisk, type Journey } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import { DEFAULT_MAX_RIDE_COUNT } from '../journeys/plannerResources';
import { findCandidates } from './candidates';
import { DirectWalk } from './directWalk';
import { findJourneysWithRideLimit } from './findJourneys';
import { findFirstMorningJourney } from './firstMorningJourney';
import { removeOutperformed } from './journeyComparison';
import { isConnectionTonight, NIGHT_DURATION_SEC } from './night';
import { createPage, findFeasibleAlternative, MAX_ITINERARY_COUNT, type PageSearch } from './page';
import type { Plan } from './plan';
import { sortInSearchOrder } from './searchOrder';

/** How long after the end of the night a connection that started in it can still arrive. */
const MAX_NIGHT_OVERRUN_SEC = 6 * HOUR_SEC;

function mergeJourneys(journeys: Journey[], otherJourneys: Journey[]): Journey[] {
  return sortInSearchOrder(removeOutperformed([...journeys, ...otherJourneys], BACKWARD), BACKWARD);
}

/** Returns the journeys on night trips that leave after `journeys`. The first morning journey overtakes them. */
function findOvertakenJourneys(context: JourneyContext, search: PageSearch, journeys: Journey[]): Journey[] {
  const nightEndSec = getNightEndSec(search.range.startSec);
  const startSec = Math.max(
    search.range.startSec,
    nightEndSec - NIGHT_DURATION_SEC,
    ...journeys.map(({ departureSec }) => departureSec + 1),
  );
  const nightSearch = {
    ...search,
    range: { startSec, endSec: nightEndSec + MAX_NIGHT_OVERRUN_SEC },
    minSlackSec: 0,
    isRequested: ({ arrivalSec }: Journey): boolean => arrivalSec > search.range.endSec,
  };
  return findJourneysWithRideLimit(
    { ...context, tripStartLimitSec: nightEndSec },
    nightSearch,
    DEFAULT_MAX_RIDE_COUNT,
  ).journeys;
}

/** A rider who misses a transfer of the last connection is stranded, so the last safe departure matters too. */
function addLastFeasibleJourney(context: JourneyContext, search: PageSearch, journeys: Journey[]): Journey[] {
  const lastViableJourneys = journeys.filter((journey) => !isAtRisk(journey)).slice(0, 1);
  const feasibleJourney = findFeasibleAlternative(context, search, lastViableJourneys);
  return feasibleJourney ? mergeJourneys(journeys, [feasibleJourney]) : journeys;
}

/** Searches backwards from the arrival of the first morning journey. */
export function planLastConnections(context: JourneyContext, timeSec: number): Plan {
  const directWalk = new DirectWalk(context);
  const firstMorningJourney = findFirstMorningJourney(context, timeSec, directWalk);
  const endSec = Math.min(
    firstMorningJourney?.arrivalSec ?? Infinity,
    getNightEndSec(timeSec) + MAX_NIGHT_OVERRUN_SEC,
  );
  const search: PageSearch = {
    range: { startSec: timeSec, endSec: endSec - 1 },
    direction: BACKWARD,
    journeyCount: MAX_ITINERARY_COUNT,
    isAcceptable: (journey) => isConnectionTonight(journey, timeSec) && directWalk.isSlowerThan(journey),
    isRequested: () => true,
  };

  const { journeys: foundJourneys, rejectedJourneys } = findCandidates(context, search);
  const candidates = mergeJourneys(foundJourneys, findOvertakenJourneys(context, search, foundJourneys));
  if (candidates.length === 0) {
    const walkLength = directWalk.findFasterThan(
      rejectedJourneys.filter((journey) => isConnectionTonight(journey, timeSec)),
    );
    return walkLength
      ? { journeys: [], firstMorningJourney, walk: { ...walkLength, departureSec: timeSec } }
      : { journeys: [], firstMorningJourney, emptyReason: 'no_connection_tonight' };
  }

  const { journeys } = createPage(context, search, addLastFeasibleJourney(context, search, candidates));
  const lastConnection = sortInSearchOrder(journeys, FORWARD).findLast((journey) => !isAtRisk(journey));
  return { journeys, lastConnection, firstMorningJourney };
}
