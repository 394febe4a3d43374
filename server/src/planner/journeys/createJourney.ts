import type { LiveStopTime } from '../../realtime/liveTrips/liveTrip';
import { StraightLineNetwork } from '../../streets/walkNetwork';
import { FORBIDDEN_TRANSFER_SEC } from '../../timetable/timetableData';
import { getMinDurationSec } from '../network/routingData';
import { getRoutingStopIndex } from '../network/routingStop';
import { getWalkSec } from '../network/walkLength';
import type { Endpoint } from './endpoint';
import {
  getAlighting,
  getBoarding,
  type EndpointWalk,
  type Journey,
  type Ride,
  type Transfer,
} from './journey';
import type { JourneyContext } from './journeyContext';
import { findTripMinTransferSec } from './transferRule';

/** A new timetable or a platform change can forbid a planned transfer, which must then be at risk. */
const MAX_FORBIDDEN_SLACK_SEC = -1;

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

export function createTransfer(context: JourneyContext, fromRide: Ride, toRide: Ride): Transfer {
  const { timetable, transferTable, request } = context;
  const alighting = getAlighting(fromRide);
  const boarding = getBoarding(toRide);
  const from = getRoutingStopIndex(timetable, alighting);
  const to = getRoutingStopIndex(timetable, boarding);
  const walk = transferTable.getWalkLength(from, to, request.walkSpeedMps);
  const minTransferSec =
    findTripMinTransferSec(timetable, fromRide, toRide) ?? timetable.findMinTransferSec(from, to) ?? 0;
  const durationSec = Math.max(walk.durationSec, getMinDurationSec(minTransferSec));
  const slackSec = boarding.departureSec - (alighting.arrivalSec + durationSec);
  const transfer = { fromRide, toRide, distanceMeters: walk.distanceMeters, durationSec, slackSec };
  if (minTransferSec === FORBIDDEN_TRANSFER_SEC) {
    return { ...transfer, slackSec: Math.min(slackSec, MAX_FORBIDDEN_SLACK_SEC), restriction: 'forbidden' };
  }
  return durationSec > walk.durationSec ? { ...transfer, restriction: 'minTransferTime' } : transfer;
}

export function isTransferPossible({ restriction, slackSec }: Transfer, minSlackSec: number): boolean {
  return restriction !== 'forbidden' && slackSec >= minSlackSec;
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
