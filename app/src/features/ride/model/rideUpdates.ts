import { parseIsoTime, type ItineraryResponse, type TripResponse } from '@transit/core';
import { getAlightingLegIndex, getLeg, type Ride, type RideLeg } from './ride';
import { createItineraryLegs } from './ridePlans';

/** A response is absent if its request failed. */
export interface PollResult {
  trip?: TripResponse;
  itinerary?: ItineraryResponse;
  nowSec: number;
}

export interface StopChoice {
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

export function applyPollResult(ride: Ride, { trip, itinerary, nowSec }: PollResult): Ride {
  const legs = ride.legs.map((leg, index) => (trip && index === ride.legIndex ? updateLeg(leg, trip) : leg));
  const polledRide = { ...ride, legs, polledAtSec: nowSec };
  return itinerary ? updateItinerary(polledRide, itinerary) : polledRide;
}

/** Leaves the itinerary, because its later legs and its last walk do not start at the new stop. */
export function changeAlightingStop(ride: Ride, { legIndex, stopSequence }: StopChoice): Ride {
  const leg = getLeg(ride, legIndex);
  if (legIndex === getAlightingLegIndex(ride) && stopSequence === leg.alightStopSequence) return ride;
  const legs = [...ride.legs.slice(0, legIndex), { ...leg, alightStopSequence: stopSequence }];
  return { ...ride, legs, itineraryResponse: null };
}
