import { getNightEndSec, HOUR_SEC } from '@transit/core';
import { FORWARD } from '../../raptor/query';
import type { Journey } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import type { DirectWalk } from './directWalk';
import { findJourneys } from './findJourneys';
import { hasOvernightWait, isStartingTonight } from './night';
import { SEARCH_DURATION_SEC } from './routerInput';

/** The walk to the first vehicle of the morning can start before the night ends. */
const MAX_ACCESS_SEC = HOUR_SEC;

/** Returns the first journey after the night of `timeSec`, or else one that waits through that night. */
export function findFirstMorningJourney(
  context: JourneyContext,
  timeSec: number,
  directWalk: DirectWalk,
): Journey | undefined {
  const nightEndSec = getNightEndSec(timeSec);
  const findFirstJourney = (startSec: number, isMatch: (journey: Journey) => boolean): Journey | undefined =>
    findJourneys(context, {
      range: { startSec, endSec: nightEndSec + SEARCH_DURATION_SEC },
      direction: FORWARD,
      journeyCount: 1,
      minSlackSec: 0,
      isAcceptable: (journey) => isMatch(journey) && directWalk.isSlowerThan(journey),
      isRequested: () => true,
    }).journeys.at(0);

  const morningStartSec = Math.max(timeSec, nightEndSec - MAX_ACCESS_SEC);
  return (
    findFirstJourney(morningStartSec, (journey) => !isStartingTonight(journey, timeSec)) ??
    findFirstJourney(timeSec, hasOvernightWait)
  );
}
