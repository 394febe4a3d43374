import { getNightEndSec, HOUR_SEC, type Itinerary } from '@transit/core';
import { getDisplayedTimes } from '../itinerary/displayedTimes';
import { isWalkOnly } from '../itinerary/itineraryData';

const MIN_GAP_SEC = HOUR_SEC;

/** Returns the first departure with a vehicle, if a rider who is ready at `startSec` must wait until the morning. */
export function findMorningDepartureSec(
  itineraries: readonly Itinerary[],
  startSec: number,
): number | undefined {
  const firstItinerary = itineraries.find((itinerary) => !isWalkOnly(itinerary));
  if (!firstItinerary) return undefined;
  const { departSec } = getDisplayedTimes(firstItinerary);
  return departSec >= Math.max(getNightEndSec(startSec), startSec + MIN_GAP_SEC) ? departSec : undefined;
}
