import { getNightEndSec, HOUR_SEC, type Itinerary } from '@transit/core';
import { getDisplayedTimes } from '../itinerary/displayedTimes';

const MIN_GAP_SEC = HOUR_SEC;

/** Returns the first departure of `itineraries` if a rider who is ready at `startSec` must wait until the morning. */
export function findMorningDepartureSec(
  [firstItinerary]: readonly Itinerary[],
  startSec: number,
): number | undefined {
  if (!firstItinerary) return undefined;
  const { departSec } = getDisplayedTimes(firstItinerary);
  return departSec >= Math.max(getNightEndSec(startSec), startSec + MIN_GAP_SEC) ? departSec : undefined;
}
