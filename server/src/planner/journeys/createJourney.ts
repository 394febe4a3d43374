import type { LiveStopTime } from '../../realtime/liveTrips/liveTrip';
import { StraightLineNetwork } from '../../streets/walkNetwork';
import { getRoutingStopIndex } from '../network/routingStop';
import { getWalkSec } from '../network/walkLength';
import { createTransfer } from './createTransfer';
import type { Endpoint } from './endpoint';
import { getAlighting, getBoarding, type EndpointWalk, type Journey, type Ride } from './journey';
import type { JourneyContext } from './journeyContext';

/** A platform change or a new timetable can move a planned stop out of reach; that walk is estimated. */
function getEndpointWalk(context: JourneyContext, endpoint: Endpoint, stopTime: LiveStopTime): EndpointWalk {
  const { timetable, request } = context;
  const walk = endpoint.walksByStop.get(getRoutingStopIndex(timetable, stopTime));
  if (walk) return walk;

  const { location } = endpoint;
  const distanceMeters = new StraightLineNetwork(timetable.stops).getDistanceMeters(
    location,
    stopTime.stopIndex,
  );
  return {
    endpoint: location,
    distanceMeters,
    durationSec: getWalkSec(distanceMeters, request.walkSpeedMps),
  };
}

export function createJourney(context: JourneyContext, rides: Ride[]): Journey {
  const boarding = getBoarding(rides[0]);
  const alighting = getAlighting(rides[rides.length - 1]);
  const access = getEndpointWalk(context, context.origin, boarding);
  const egress = getEndpointWalk(context, context.destination, alighting);
  return {
    departureSec: boarding.departureSec - access.durationSec,
    arrivalSec: alighting.arrivalSec + egress.durationSec,
    access,
    rides,
    transfers: rides.flatMap((ride, index) =>
      index === 0 || ride.isInSeatTransfer ? [] : createTransfer(context, rides[index - 1], ride),
    ),
    egress,
  };
}
