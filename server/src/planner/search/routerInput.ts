import { HOUR_SEC, TRANSIT_MODES } from '@transit/core';
import type { PathRide, RouterQuery, StopWalk } from '../../raptor/query';
import { getModeMask } from '../../timetable/stopTable';
import type { TimeRange } from '../../timetable/timeRange';
import type { Endpoint } from '../journeys/endpoint';
import type { Ride } from '../journeys/journey';
import type { JourneyContext, PlannerContext } from '../journeys/journeyContext';
import { SCHEDULED_STATE } from '../network/layerCache';
import { excludeLaterTrips, type TripLayer } from '../network/tripLayer';

export const SEARCH_DURATION_SEC = 12 * HOUR_SEC;

/** A longer walk at either end must gain this fraction of its extra duration to be preferred. */
export const WALK_PENALTY_FACTOR = 0.5;

interface RouterInput {
  query: RouterQuery;
  readRides: (pathRides: readonly PathRide[]) => Ride[];
}

export function getStopWalks({ routerStops }: JourneyContext, { walksByStop }: Endpoint): StopWalk[] {
  return [...walksByStop].flatMap(([memberIndex, { durationSec }]) => {
    const penaltySec = Math.round(durationSec * WALK_PENALTY_FACTOR);
    return routerStops.getIndexesAt(memberIndex).map((stopIndex) => ({ stopIndex, durationSec, penaltySec }));
  });
}

/** A ride on a through trip becomes one ride for each of its trips. */
function readPathRide(tripLayers: readonly TripLayer[], pathRide: PathRide): Ride[] {
  const rides: Ride[] = [];
  let startPosition = 0;
  for (const trip of tripLayers[pathRide.layerIndex].readTrips(pathRide.tripIndex)) {
    const boardIndex = Math.max(pathRide.boardPosition - startPosition, 0);
    const alightIndex = Math.min(pathRide.alightPosition - startPosition, trip.stopTimes.length - 1);
    rides.push({ trip, boardIndex, alightIndex, isInSeatTransfer: rides.length > 0 });
    startPosition += trip.stopTimes.length;
  }
  return rides;
}

/** Fills the cache with the layers that a search from now on reads. */
export function prepareLayers({ layerCache, realtime, nowSec }: PlannerContext): void {
  const range = { startSec: nowSec, endSec: nowSec + SEARCH_DURATION_SEC };
  for (const state of [SCHEDULED_STATE, realtime]) layerCache.getLayers(state, range);
}

export function createRouterInput(
  context: JourneyContext,
  range: TimeRange,
  { maxRideCount, minSlackSec }: Pick<RouterQuery, 'maxRideCount' | 'minSlackSec'>,
): RouterInput {
  const { layerCache, transferTable, request, tripStartLimitSec } = context;
  const tripLayers = layerCache.getLayers(context.realtime, range);
  const query = {
    network: {
      layers: tripLayers.map(({ layer }) =>
        tripStartLimitSec === undefined ? layer : excludeLaterTrips(layer, tripStartLimitSec),
      ),
      ...transferTable.getRouterTransfers(context.realtime, request.walkSpeedMps),
    },
    accessWalks: getStopWalks(context, context.origin),
    egressWalks: getStopWalks(context, context.destination),
    earliestDepartureSec: range.startSec,
    latestArrivalSec: range.endSec,
    maxRideCount,
    modeMask: getModeMask(request.modes ?? TRANSIT_MODES),
    minSlackSec,
  };
  return { query, readRides: (pathRides) => pathRides.flatMap((ride) => readPathRide(tripLayers, ride)) };
}
