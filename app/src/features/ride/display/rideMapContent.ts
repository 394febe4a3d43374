import type { TripResponse } from '@transit/core';
import { getBoardingStop } from '../model/legStops';
import { getLeg, type RideSnapshot } from '../model/ride';

export interface RideMapContent {
  trip: TripResponse;
  /** The boarding stop until the vehicle has departed it, then the alighting stop. */
  riderStopSequence: number;
}

export function getRideMapContent({ ride }: RideSnapshot): RideMapContent {
  const leg = getLeg(ride);
  const isAboard = leg.isInSeatTransfer || getBoardingStop(leg).isDeparted;
  return { trip: leg.response, riderStopSequence: isAboard ? leg.alightStopSequence : leg.boardStopSequence };
}
