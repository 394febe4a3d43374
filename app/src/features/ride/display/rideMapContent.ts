import { decodePolyline, encodePolyline, type Stop, type TripResponse } from '@transit/core';
import { getAlightingStop, getBoardingStop } from '../model/legStops';
import {
  getAlightingLegIndex,
  getLeg,
  startsWithInSeatTransfer,
  type RideLeg,
  type RideSnapshot,
} from '../model/ride';

export interface RideMapContent {
  /** The current trip, extended by the trips for which the rider stays aboard. */
  trip: TripResponse;
  /** The boarding stop until the vehicle has departed it, then the alighting stop. */
  riderStopSequence: number;
  /** Set once the rider has arrived, and the vehicle no longer matters. */
  arrivalStop: Stop | null;
}

function joinShapes(shape: string | null, nextShape: string | null): string | null {
  if (shape === null || nextShape === null) return shape;
  return encodePolyline([...decodePolyline(shape), ...decodePolyline(nextShape)]);
}

/** Renumbers the stops of `nextLeg`, so that its first stop is the alighting stop of `leg`. */
function joinLegs(leg: RideLeg, nextLeg: RideLeg): RideLeg {
  const sequenceOffset = leg.alightStopSequence - nextLeg.boardStopSequence;
  const nextStopTimes = nextLeg.response.stopTimes
    .filter(({ stopSequence }) => stopSequence > nextLeg.boardStopSequence)
    .map((stopTime) => ({ ...stopTime, stopSequence: stopTime.stopSequence + sequenceOffset }));
  const response = {
    ...leg.response,
    stopTimes: [...leg.response.stopTimes, ...nextStopTimes],
    stops: [...leg.response.stops, ...nextLeg.response.stops],
    shape: joinShapes(leg.response.shape, nextLeg.response.shape),
  };
  return { ...leg, response, alightStopSequence: nextLeg.alightStopSequence + sequenceOffset };
}

export function getRideMapContent({ state, ride }: RideSnapshot): RideMapContent {
  const continuationLegs = ride.legs.slice(ride.legIndex + 1, getAlightingLegIndex(ride) + 1);
  const leg = continuationLegs.reduce(joinLegs, getLeg(ride));
  const isAboard = startsWithInSeatTransfer(leg) || getBoardingStop(leg).isDeparted;
  return {
    trip: leg.response,
    riderStopSequence: isAboard ? leg.alightStopSequence : leg.boardStopSequence,
    arrivalStop: state === 'arrived' ? getAlightingStop(leg).stop : null,
  };
}
