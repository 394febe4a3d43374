import {
  formatIsoTime,
  getTransferStatus,
  type FallbackDeparture,
  type Itinerary,
  type Leg,
  type WalkLeg,
} from '@transit/core';
import { getTripId } from '../../realtime/liveTrips/liveTrip';
import type { Timetable } from '../../timetable/timetable';
import {
  getAlighting,
  getBoarding,
  type EndpointWalk,
  type Journey,
  type Ride,
  type Transfer,
} from '../journeys/journey';
import { getRideReference } from '../journeys/rideReference';
import type { WalkLength } from '../network/walkLength';
import { findFallbackJourney } from '../search/fallbackJourney';
import { encodeItineraryId } from './itineraryId';
import { addSeconds, getArrivalTime, getDepartureTime } from './legTimes';
import { createTransitLeg } from './transitLeg';
import { createWalkLeg, type ItineraryContext } from './walkLeg';

function formatFallbackDeparture(timetable: Timetable, { rides, arrivalSec }: Journey): FallbackDeparture {
  const [ride] = rides;
  return {
    tripId: getTripId(timetable, ride.trip),
    routeId: timetable.routes.getRoute(ride.trip.routeIndex).id,
    stopId: timetable.stops.getId(getBoarding(ride).stopIndex),
    depart: formatIsoTime(getBoarding(ride).departureSec),
    arriveAt: formatIsoTime(arrivalSec),
  };
}

function createTransferLeg(context: ItineraryContext, journey: Journey, transfer: Transfer): WalkLeg {
  const from = getAlighting(transfer.fromRide).stopIndex;
  const to = getBoarding(transfer.toRide).stopIndex;
  const fallbackJourney = findFallbackJourney(context, journey, transfer);
  return {
    ...createWalkLeg(context, { from, to, length: transfer, departure: getArrivalTime(transfer.fromRide) }),
    transferStatus: getTransferStatus(transfer.slackSec),
    slackSec: transfer.slackSec,
    fallbackDeparture: fallbackJourney ? formatFallbackDeparture(context.timetable, fallbackJourney) : null,
  };
}

function isAtRequestedStop({ endpoint, distanceMeters }: EndpointWalk): boolean {
  return typeof endpoint === 'number' && distanceMeters === 0;
}

function createAccessLeg(context: ItineraryContext, { access, rides }: Journey): WalkLeg {
  const departure = addSeconds(getDepartureTime(rides[0]), -access.durationSec);
  const to = getBoarding(rides[0]).stopIndex;
  return createWalkLeg(context, { from: access.endpoint, to, length: access, departure });
}

function createEgressLeg(context: ItineraryContext, { egress, rides }: Journey): WalkLeg {
  const lastRide = rides[rides.length - 1];
  const from = getAlighting(lastRide).stopIndex;
  return createWalkLeg(context, {
    from,
    to: egress.endpoint,
    length: egress,
    departure: getArrivalTime(lastRide),
  });
}

function createRideLegs(context: ItineraryContext, journey: Journey, ride: Ride): Leg[] {
  const transfer = journey.transfers.find(({ toRide }) => toRide === ride);
  const transitLeg = createTransitLeg(context.timetable, ride, context.hasDetails);
  return transfer ? [createTransferLeg(context, journey, transfer), transitLeg] : [transitLeg];
}

export function createItinerary(
  context: ItineraryContext,
  journey: Journey,
  isLastConnection: boolean,
): Itinerary {
  const rides = journey.rides.map((ride) => getRideReference(context.timetable, ride));
  return {
    id: encodeItineraryId({ ...context.request, rides, isLastConnection }),
    legs: [
      ...(isAtRequestedStop(journey.access) ? [] : [createAccessLeg(context, journey)]),
      ...journey.rides.flatMap((ride) => createRideLegs(context, journey, ride)),
      ...(isAtRequestedStop(journey.egress) ? [] : [createEgressLeg(context, journey)]),
    ],
    departAt: formatIsoTime(journey.departureSec),
    arriveAt: formatIsoTime(journey.arrivalSec),
    transfers: journey.transfers.length,
    isLastConnection,
  };
}

export function createWalkItinerary(
  context: ItineraryContext,
  length: WalkLength,
  departureSec: number,
): Itinerary {
  const leg = createWalkLeg(context, {
    from: context.origin.location,
    to: context.destination.location,
    length,
    departure: { scheduledSec: departureSec, liveSec: departureSec },
  });
  return {
    id: encodeItineraryId({ ...context.request, walkDepartureSec: departureSec }),
    legs: [leg],
    departAt: leg.depart,
    arriveAt: leg.arrive,
    transfers: 0,
    isLastConnection: false,
  };
}
