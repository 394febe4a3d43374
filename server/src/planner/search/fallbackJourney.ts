import { createJourney } from '../journeys/createJourney';
import type { Journey, Transfer } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import { findLaterJourney } from './laterJourney';
import { findPermittedJourney } from './permittedJourney';

export type FallbackJourney = Pick<Journey, 'rides' | 'arrivalSec'>;

/** Returns the next journey for a rider who misses `transfer`, or undefined when there is none tonight. */
export function findFallbackJourney(
  context: JourneyContext,
  journey: Journey,
  transfer: Transfer,
): FallbackJourney | undefined {
  const laterJourney = findLaterJourney(context, journey, transfer);
  if (!laterJourney) return undefined;
  // The rules depend on the ride that the rider arrives on.
  const continuedJourney = createJourney(context, [transfer.fromRide, ...laterJourney.rides]);
  const permittedJourney = findPermittedJourney(context, continuedJourney, 0, Infinity);
  return (
    permittedJourney && { rides: permittedJourney.rides.slice(1), arrivalSec: permittedJourney.arrivalSec }
  );
}
