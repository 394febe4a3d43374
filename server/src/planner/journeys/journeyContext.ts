import type { PlanEndpoint, PlanQuery } from '@transit/core';
import type { TripState } from '../../realtime/liveTrips/tripLookup';
import { getEndpointCoordinate, type WalkEndpoint } from '../../streets/walkNetwork';
import type { StopIndex } from '../../timetable/indexes';
import { UnknownIdError } from '../../timetable/queryErrors';
import type { Timetable } from '../../timetable/timetable';
import { getWalkSec } from '../network/transferTable';
import type { EndpointWalk } from './journey';
import type { PlannerResources } from './plannerResources';

/** The part of a query that holds at any time of day. */
export type JourneyRequest = Pick<PlanQuery, 'from' | 'to' | 'modes' | 'walkSpeedMps'>;

export interface PlannerContext extends PlannerResources {
  realtime: TripState;
  nowSec: number;
}

export interface Endpoint {
  location: WalkEndpoint;
  walksByStop: Map<StopIndex, EndpointWalk>;
}

export interface JourneyContext extends PlannerContext {
  request: JourneyRequest;
  origin: Endpoint;
  destination: Endpoint;
  /** Searches ignore the trips that start at or after this epoch second. */
  tripStartLimitSec?: number;
}

interface NearbyStop extends Omit<EndpointWalk, 'durationSec'> {
  stopIndex: StopIndex;
}

export function getLocation(timetable: Timetable, planEndpoint: PlanEndpoint): WalkEndpoint {
  if (!('stopId' in planEndpoint)) return planEndpoint;
  const stopIndex = timetable.stops.findIndex(planEndpoint.stopId);
  if (stopIndex === undefined) throw new UnknownIdError('stop', planEndpoint.stopId);
  return stopIndex;
}

/** Returns the members of a stop at 0 m, and the stops that their footpaths reach. */
function findStopsAroundStop({ timetable, footpaths }: PlannerContext, stopIndex: StopIndex): NearbyStop[] {
  const { starts, values } = footpaths.toStopIndexes;
  const memberIndexes = timetable.stops.getMemberIndexes(stopIndex);
  const nearbyStops = memberIndexes.map((index) => ({
    endpoint: index,
    stopIndex: index,
    distanceMeters: 0,
  }));
  for (const endpoint of memberIndexes) {
    for (let index = starts[endpoint]; index < starts[endpoint + 1]; index++) {
      nearbyStops.push({
        endpoint,
        stopIndex: values[index],
        distanceMeters: footpaths.distancesMeters[index],
      });
    }
  }
  return nearbyStops;
}

/** A stop with no service in `modes` around it is treated as a coordinate. */
function findNearbyStops(
  context: PlannerContext,
  location: WalkEndpoint,
  { modes }: JourneyRequest,
): NearbyStop[] {
  const { stops } = context.timetable;
  const nearbyStops = typeof location === 'number' ? findStopsAroundStop(context, location) : [];
  if (nearbyStops.some(({ stopIndex }) => stops.isServed(stopIndex, modes))) return nearbyStops;

  const reachableStops = context.walkRouter.findReachableStops(getEndpointCoordinate(stops, location), modes);
  return [...nearbyStops, ...reachableStops.map((stop) => ({ endpoint: location, ...stop }))];
}

function createEndpoint(
  context: PlannerContext,
  planEndpoint: PlanEndpoint,
  request: JourneyRequest,
): Endpoint {
  const location = getLocation(context.timetable, planEndpoint);
  const walksByStop = new Map<StopIndex, EndpointWalk>();
  for (const { stopIndex, endpoint, distanceMeters } of findNearbyStops(context, location, request)) {
    if (distanceMeters >= (walksByStop.get(stopIndex)?.distanceMeters ?? Infinity)) continue;
    const durationSec = getWalkSec(distanceMeters, request.walkSpeedMps);
    walksByStop.set(stopIndex, { endpoint, distanceMeters, durationSec });
  }
  return { location, walksByStop };
}

export function createJourneyContext(
  context: PlannerContext,
  { from, to, modes, walkSpeedMps }: JourneyRequest,
): JourneyContext {
  const request = { from, to, modes, walkSpeedMps };
  return {
    ...context,
    request,
    origin: createEndpoint(context, from, request),
    destination: createEndpoint(context, to, request),
  };
}
