import { getNightEndSec, HOUR_SEC } from '@transit/core';
import { createJourney } from '../journeys/createJourney';
import { hasForbiddenTransfer, type Journey, type Transfer } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import { MAX_RIDE_COUNT } from '../journeys/plannerResources';
import { MIN_TRANSFER_SAVING_SEC } from './journeyComparison';
import { MissedTransfer } from './missedTransfer';
import { hasOvernightWait, isOvernightWait } from './night';
import { createRouterInput, SEARCH_DURATION_SEC } from './routerInput';

/** A journey that arrives after the end of the night can be this much later than the plan. */
const MAX_MORNING_LATENESS_SEC = 3 * HOUR_SEC;

function getCostSec({ arrivalSec, transfers }: Journey): number {
  return arrivalSec + transfers.length * MIN_TRANSFER_SAVING_SEC;
}

function findNextJourney(
  missedTransfer: MissedTransfer,
  endSec: number,
  maxRideCount: number,
): Journey | undefined {
  const { context, startSec } = missedTransfer;
  const { query, readRides } = createRouterInput(
    context,
    { startSec, endSec },
    { maxRideCount, minSlackSec: 0 },
  );
  return context.router
    .findEarliestArrivals({ ...query, accessWalks: missedTransfer.getAccessWalks() })
    .map((path) => readRides(path.rides))
    .map((rides) => createJourney(context, rides.with(0, missedTransfer.boardAtNearestStop(rides[0]))))
    .filter((journey) => !hasForbiddenTransfer(journey))
    .filter(
      (journey) =>
        !hasOvernightWait(journey) && !isOvernightWait(journey.departureSec - startSec, journey.departureSec),
    )
    .sort((first, second) => getCostSec(first) - getCostSec(second))
    .at(0);
}

/** Returns the next journey for a rider who misses `transfer`, or undefined when there is none tonight. */
export function findFallbackJourney(
  context: JourneyContext,
  journey: Journey,
  transfer: Transfer,
): Journey | undefined {
  const missedTransfer = new MissedTransfer(context, transfer);
  const { startSec } = missedTransfer;
  const lastArrivalSec = Math.max(getNightEndSec(startSec), journey.arrivalSec + MAX_MORNING_LATENESS_SEC);
  const endSec = Math.min(startSec + SEARCH_DURATION_SEC, lastArrivalSec);
  // One ride more than planned nearly always suffices, and that search is much smaller.
  const plannedRideCount = journey.transfers.length - journey.transfers.indexOf(transfer);
  return (
    findNextJourney(missedTransfer, endSec, Math.min(plannedRideCount + 1, MAX_RIDE_COUNT)) ??
    findNextJourney(missedTransfer, endSec, MAX_RIDE_COUNT)
  );
}
