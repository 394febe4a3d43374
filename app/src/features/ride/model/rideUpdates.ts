import { parseIsoTime, type ItineraryResponse, type TripResponse } from '@transit/core';
import { getAlightingLegIndex, getLeg, type Ride, type RideLeg } from './ride';
import { createContinuationLegs, createItineraryLegs, listVehicleLegs } from './ridePlans';

/** A response is absent if its request failed. */
export interface PollResult {
  trip?: TripResponse;
  itinerary?: ItineraryResponse;
  nowSec: number;
}

export interface StopChoice {
  /** An index in `listLegsToLastStop`. */
  legIndex: number;
  stopSequence: number;
}

function isUsableResponse(leg: RideLeg, { trip, stopTimes, serverTime }: TripResponse): boolean {
  const stopSequences = stopTimes.map(({ stopSequence }) => stopSequence);
  return (
    trip.id === leg.response.trip.id &&
    parseIsoTime(serverTime) >= leg.respondedAtSec &&
    stopSequences.includes(leg.boardStopSequence) &&
    stopSequences.includes(leg.alightStopSequence)
  );
}

function updateLeg(leg: RideLeg, response: TripResponse): RideLeg {
  if (!isUsableResponse(leg, response)) return leg;
  const { realtimeTimestamp: timestampSec, trip } = response;
  const respondedAtSec = parseIsoTime(response.serverTime);

  // Returning to the timetable would move a late vehicle past its alighting stop, without a notification.
  const hasLostLiveData = leg.feedUpdate !== null && timestampSec === null && trip.status !== 'cancelled';
  if (hasLostLiveData) {
    return { ...leg, respondedAtSec, response: { ...leg.response, vehicle: null } };
  }

  const isFeedNewer = timestampSec !== null && timestampSec > (leg.feedUpdate?.timestampSec ?? -Infinity);
  const feedUpdate = isFeedNewer ? { timestampSec, receivedAtSec: respondedAtSec } : leg.feedUpdate;
  return { ...leg, response, respondedAtSec, feedUpdate };
}

/** The itinerary gives the transfers and the legs after the current one. */
function updateItinerary(ride: Ride, response: ItineraryResponse): Ride {
  const { itineraryResponse: previous, legIndex } = ride;
  if (!previous || parseIsoTime(response.serverTime) < parseIsoTime(previous.serverTime)) return ride;
  const laterLegs = createItineraryLegs(response).slice(legIndex + 1);
  const legs = [...ride.legs.slice(0, legIndex + 1), ...laterLegs];
  return { ...ride, legs, itineraryResponse: response };
}

/** Without an itinerary, the later legs are continuations of the current trip, whose response includes them. */
function updateContinuations(ride: Ride): Ride {
  const continuationLegs = createContinuationLegs(getLeg(ride).response);
  const legs = ride.legs.map((leg) => {
    const updatedLeg = continuationLegs.find(({ response }) => isUsableResponse(leg, response));
    return updatedLeg ? { ...updatedLeg, alightStopSequence: leg.alightStopSequence } : leg;
  });
  return { ...ride, legs };
}

export function applyPollResult(ride: Ride, { trip, itinerary, nowSec }: PollResult): Ride {
  const legs = ride.legs.map((leg, index) => (trip && index === ride.legIndex ? updateLeg(leg, trip) : leg));
  const polledRide = { ...ride, legs, polledAtSec: nowSec };
  if (ride.itineraryResponse === null) return updateContinuations(polledRide);
  return itinerary ? updateItinerary(polledRide, itinerary) : polledRide;
}

/** Returns the ride's legs as they would be if the rider stayed in the current vehicle to its last stop. */
export function listLegsToLastStop(ride: Ride): RideLeg[] {
  const alightingLegIndex = getAlightingLegIndex(ride);
  return [...ride.legs.slice(0, alightingLegIndex), ...listVehicleLegs(getLeg(ride, alightingLegIndex))];
}

/** Leaves the itinerary, because its later legs and its last walk do not start at the new stop. */
export function changeAlightingStop(ride: Ride, { legIndex, stopSequence }: StopChoice): Ride {
  const isCurrentChoice =
    legIndex === getAlightingLegIndex(ride) && stopSequence === getLeg(ride, legIndex).alightStopSequence;
  if (isCurrentChoice) return ride;
  const legs = listLegsToLastStop(ride)
    .slice(0, legIndex + 1)
    .map((leg, index) => (index === legIndex ? { ...leg, alightStopSequence: stopSequence } : leg));
  return { ...ride, legs, itineraryResponse: null };
}
