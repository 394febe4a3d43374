import { getNightEndSec, HOUR_SEC, MINUTE_SEC } from '@transit/core';
import { FORWARD } from '../../raptor/query';
import { getBoarding, type Journey } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import type { DirectWalk } from './directWalk';
import { findJourneys, SEARCH_DURATION_SEC } from './findJourneys';

const MAX_NIGHT_WAIT_SEC = 90 * MINUTE_SEC;
/** From midnight to the end of the night. */
export const NIGHT_DURATION_SEC = 4 * HOUR_SEC;
/** The walk to the first vehicle of the morning can start before the night ends. */
const MAX_ACCESS_SEC = HOUR_SEC;

/** A long wait in the daytime is normal where buses run every two hours. One that ends after midnight is not. */
export function isOvernightWait(waitSec: number, departureSec: number): boolean {
  return (
    waitSec > MAX_NIGHT_WAIT_SEC && departureSec > getNightEndSec(departureSec - waitSec) - NIGHT_DURATION_SEC
  );
}

export function hasOvernightWait({ transfers }: Journey): boolean {
  return transfers.some(({ slackSec, toRide }) =>
    isOvernightWait(slackSec, getBoarding(toRide).departureSec),
  );
}

export function isStartingTonight({ rides }: Journey, timeSec: number): boolean {
  return getBoarding(rides[0]).departureSec < getNightEndSec(timeSec);
}

export function isConnectionTonight(journey: Journey, timeSec: number): boolean {
  return (
    isStartingTonight(journey, timeSec) &&
    journey.transfers.every(({ slackSec }) => slackSec <= MAX_NIGHT_WAIT_SEC)
  );
}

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
