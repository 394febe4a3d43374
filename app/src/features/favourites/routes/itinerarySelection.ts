import { findWorstTransfer, type Itinerary, type PlanResponse } from '@transit/core';
import { getDisplayedTimes } from '../../planner';

export function hasDeparted(itinerary: Itinerary, timeSec: number): boolean {
  return getDisplayedTimes(itinerary).departSec < timeSec;
}

function isAtRisk(itinerary: Itinerary): boolean {
  return findWorstTransfer(itinerary)?.transferStatus === 'at_risk';
}

/** Returns the first itinerary from `timeSec` on, preferring one that is not at risk. If all have departed, the last. */
export function selectItinerary(
  { itineraries, firstMorningItinerary }: Pick<PlanResponse, 'itineraries' | 'firstMorningItinerary'>,
  timeSec: number,
): Itinerary {
  const upcoming = itineraries.filter((itinerary) => !hasDeparted(itinerary, timeSec));
  const selected =
    upcoming.find((itinerary) => !isAtRisk(itinerary)) ??
    upcoming[0] ??
    firstMorningItinerary ??
    itineraries.at(-1);
  if (!selected) throw new Error('itineraries is empty and firstMorningItinerary is null');
  return selected;
}
