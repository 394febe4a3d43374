import { getNightEndSec, HOUR_SEC, MINUTE_SEC } from '@transit/core';
import { getBoarding, type Journey } from '../journeys/journey';

const MAX_NIGHT_WAIT_SEC = 90 * MINUTE_SEC;
/** From midnight to the end of the night. */
export const NIGHT_DURATION_SEC = 4 * HOUR_SEC;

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
