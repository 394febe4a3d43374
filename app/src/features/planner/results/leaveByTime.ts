import { MINUTE_SEC, type Itinerary } from '@transit/core';
import { getDepartureDisplay, getDisplayedTimes } from '../itinerary/displayedTimes';
import { getTransitLegs } from '../itinerary/itineraryData';

/** Excludes the delay of the first vehicle, which can shrink, as long as the rider can still leave without it. */
export function getLeaveBySec(itinerary: Itinerary, nowSec: number): number {
  const { departSec } = getDisplayedTimes(itinerary);
  const [firstLeg] = getTransitLegs(itinerary);
  const delaySec = firstLeg ? getDepartureDisplay(firstLeg).delayMin * MINUTE_SEC : 0;
  return Math.min(departSec, Math.max(nowSec, departSec - delaySec));
}
