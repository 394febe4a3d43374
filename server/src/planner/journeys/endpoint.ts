import { getDistanceMeters, type PlanEndpoint, type PlanQuery, type TransitMode } from '@transit/core';
import type { TripContext } from '../../realtime/liveTrips/tripLookup';
import type { FootpathData } from '../../streets/footpaths';
import { getEndpointCoordinate, type WalkEndpoint } from '../../streets/walkNetwork';
import { SHORT_ACCESS_METERS } from '../../streets/walkRouter';
import type { StopIndex } from '../../timetable/indexes';
import type { Timetable } from '../../timetable/timetable';
import { listLiveOnlyStops } from '../network/liveOnlyStops';
import { getWalkSec } from '../network/walkLength';
import type { EndpointWalk } from './journey';
import type { PlannerResources } from './plannerResources';

/** The origin or the destination of a query. */
export interface Endpoint {
  location: WalkEndpoint;
  walksByStop: Map<StopIndex, EndpointWalk>;
}

interface NearbyStop extends Omit<EndpointWalk, 'durationSec'> {
  stopIndex: StopIndex;
}

export function resolveEndpoint({ stops }: Timetable, planEndpoint: PlanEndpoint): WalkEndpoint {
  return 'stopId' in planEndpoint ? stops.getIndex(planEndpoint.stopId) : planEndpoint;
}

function followFootpaths(
  footpaths: FootpathData,
  from: NearbyStop,
  isIncluded: (stopIndex: StopIndex) => boolean,
): NearbyStop[] {
  const { starts, values } = footpaths.toStopIndexes;
  const nearbyStops: NearbyStop[] = [];
  for (let index = starts[from.stopIndex]; index < starts[from.stopIndex + 1]; index++) {
    if (!isIncluded(values[index])) continue;
    const distanceMeters = from.distanceMeters + footpaths.distancesMeters[index];
    nearbyStops.push({ endpoint: from.endpoint, stopIndex: values[index], distanceMeters });
  }
  return nearbyStops;
}

/** Returns the members of a stop at 0 m, and the stops that their footpaths reach. */
function findStopsAroundStop({ timetable, footpaths }: PlannerResources, stopIndex: StopIndex): NearbyStop[] {
  const memberIndexes = timetable.stops.getMemberIndexes(stopIndex);
  return memberIndexes
    .map((memberIndex) => ({ endpoint: memberIndex, stopIndex: memberIndex, distanceMeters: 0 }))
    .flatMap((member) => [
      member,
      ...followFootpaths(footpaths, member, (index) => !memberIndexes.includes(index)),
    ]);
}

/** A stop with no service in `modes` around it is treated as a coordinate. */
function findNearbyStops(
  resources: PlannerResources,
  location: WalkEndpoint,
  modes?: TransitMode[],
): NearbyStop[] {
  const { stops } = resources.timetable;
  const nearbyStops = typeof location === 'number' ? findStopsAroundStop(resources, location) : [];
  if (nearbyStops.some(({ stopIndex }) => stops.isServed(stopIndex, modes))) return nearbyStops;

  const reachableStops = resources.walkRouter.findReachableStops(
    getEndpointCoordinate(stops, location),
    modes,
  );
  return [...nearbyStops, ...reachableStops.map((stop) => ({ endpoint: location, ...stop }))];
}

/** With only one side of a road in walking range, the router would ride past the stop and come back. */
function findMissingMembers(
  { timetable: { stops }, footpaths }: PlannerResources,
  nearbyStops: NearbyStop[],
): NearbyStop[] {
  const nearbyIndexes = new Set(nearbyStops.map(({ stopIndex }) => stopIndex));
  return nearbyStops.flatMap((stop) => {
    const groupIndex = stops.getGroupIndex(stop.stopIndex);
    return followFootpaths(
      footpaths,
      stop,
      (index) => stops.getGroupIndex(index) === groupIndex && !nearbyIndexes.has(index),
    );
  });
}

function findLiveOnlyStops(context: PlannerResources & TripContext, location: WalkEndpoint): NearbyStop[] {
  const { stops } = context.timetable;
  const coordinate = getEndpointCoordinate(stops, location);
  return listLiveOnlyStops(context)
    .filter(
      (stopIndex) => getDistanceMeters(coordinate, stops.getCoordinate(stopIndex)) <= SHORT_ACCESS_METERS,
    )
    .flatMap((stopIndex) => {
      const walk = context.walkRouter.findWalk(location, stopIndex, SHORT_ACCESS_METERS);
      return walk ? { endpoint: location, stopIndex, distanceMeters: walk.distanceMeters } : [];
    });
}

export function createEndpoint(
  resources: PlannerResources & TripContext,
  planEndpoint: PlanEndpoint,
  { modes, walkSpeedMps }: Pick<PlanQuery, 'modes' | 'walkSpeedMps'>,
): Endpoint {
  const location = resolveEndpoint(resources.timetable, planEndpoint);
  const nearbyStops = findNearbyStops(resources, location, modes);
  nearbyStops.push(...findMissingMembers(resources, nearbyStops), ...findLiveOnlyStops(resources, location));

  const walksByStop = new Map<StopIndex, EndpointWalk>();
  for (const { stopIndex, endpoint, distanceMeters } of nearbyStops) {
    if (distanceMeters >= (walksByStop.get(stopIndex)?.distanceMeters ?? Infinity)) continue;
    walksByStop.set(stopIndex, {
      endpoint,
      distanceMeters,
      durationSec: getWalkSec(distanceMeters, walkSpeedMps),
    });
  }
  return { location, walksByStop };
}
