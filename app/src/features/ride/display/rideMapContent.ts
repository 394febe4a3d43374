import type { Stop, TripResponse } from '@transit/core';
import { getAlightingStop, getBoardingStop } from '../model/legStops';
import { getLeg, startsAboard, type RideSnapshot } from '../model/ride';

export interface RideMapContent {
  trip: TripResponse;
  /** The boarding stop until the vehicle has departed it, then the alighting stop. */
  riderStopSequence: number;
  /** Set once the rider has arrived, and the vehicle no longer matters. */
  arrivalStop: Stop | null;
}

export function getRideMapContent({ state, ride }: RideSnapshot): RideMapContent {
  const leg = getLeg(ride);
  const isAboard = startsAboard(leg) || getBoardingStop(leg).isDeparted;
  return {
    trip: leg.response,
    riderStopSequence: isAboard ? leg.alightStopSequence : leg.boardStopSequence,
    arrivalStop: state === 'arrived' ? getAlightingStop(leg).stop : null,
  };
}
