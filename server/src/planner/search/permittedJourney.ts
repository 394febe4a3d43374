import { createJourney } from '../journeys/createJourney';
import { isTransferPossible } from '../journeys/createTransfer';
import type { Journey } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import { findLaterJourney } from './laterJourney';

/** Bounds the searches for one journey when a rule forbids every departure of a route. */
const MAX_REPLACEMENT_COUNT = 6;

/**
 * The router knows only the transfer rules between stops. Where one for trips or routes rules out a transfer,
 * this continues on later rides. Returns undefined when those do not arrive by `latestArrivalSec`.
 */
export function findPermittedJourney(
  context: JourneyContext,
  routerJourney: Journey,
  minSlackSec: number,
  latestArrivalSec: number,
): Journey | undefined {
  if (routerJourney.transfers.every(({ restriction }) => !restriction)) return routerJourney;

  let journey = routerJourney;
  for (let replacementCount = 0; replacementCount <= MAX_REPLACEMENT_COUNT; replacementCount++) {
    const transfer = journey.transfers.find((candidate) => !isTransferPossible(candidate, minSlackSec));
    if (!transfer) return journey;
    const laterJourney = findLaterJourney(context, journey, transfer);
    if (!laterJourney || laterJourney.arrivalSec > latestArrivalSec) return undefined;
    const earlierRides = journey.rides.slice(0, journey.rides.indexOf(transfer.toRide));
    journey = createJourney(context, [...earlierRides, ...laterJourney.rides]);
  }
  return undefined;
}
