import { getNightEndSec, HOUR_SEC, MINUTE_SEC } from '@transit/core';
import type { StopIndex } from '../../timetable/indexes';
import type { TimeRange } from '../../timetable/timeRange';
import { createJourney } from '../journeys/createJourney';
import type { Endpoint } from '../journeys/endpoint';
import { getBoarding, type EndpointWalk, type Journey, type Ride, type Transfer } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import { MAX_RIDE_COUNT } from '../journeys/plannerResources';
import { canBoardAt, getRoutingStopIndex } from '../network/routingStop';
import { MIN_TRANSFER_SAVING_SEC } from './journeyComparison';
import { hasOvernightWait, isOvernightWait } from './night';
import { createRouterInput, SEARCH_DURATION_SEC } from './routerInput';

/** A journey that arrives after the end of the night can be this much later than the plan. */
const MAX_MORNING_LATENESS_SEC = 3 * HOUR_SEC;

/** Starts at the boarding stop at `startSec`. Walks are lengthened so that none reaches the missed trip in time. */
function createMissedStopOrigin(context: JourneyContext, missedRide: Ride, startSec: number): Endpoint {
  const { timetable, transferTable, request } = context;
  const endpoint = getRoutingStopIndex(timetable, getBoarding(missedRide));
  const walksByStop = new Map<StopIndex, EndpointWalk>();
  for (const stopIndex of transferTable.getDepartureStopIndexes(endpoint)) {
    walksByStop.set(stopIndex, {
      endpoint,
      ...transferTable.getWalkLength(endpoint, stopIndex, request.walkSpeedMps),
    });
  }
  walksByStop.set(endpoint, { endpoint, distanceMeters: 0, durationSec: 0 });
  for (const stopTime of missedRide.trip.stopTimes) {
    const walk = walksByStop.get(getRoutingStopIndex(timetable, stopTime));
    if (walk) walk.durationSec = Math.max(walk.durationSec, stopTime.departureSec + 1 - startSec);
  }
  return { location: endpoint, walksByStop };
}

/** The router boards at the first stop along a trip that it can reach, which need not be the nearest. */
function boardAtNearestStop({ timetable, origin }: JourneyContext, ride: Ride, startSec: number): Ride {
  let nearest = { boardIndex: ride.boardIndex, distanceMeters: Infinity };
  for (let boardIndex = ride.boardIndex; boardIndex < ride.alightIndex; boardIndex++) {
    const stopTime = ride.trip.stopTimes[boardIndex];
    const walk = origin.walksByStop.get(getRoutingStopIndex(timetable, stopTime));
    if (!walk || !canBoardAt(stopTime) || startSec + walk.durationSec > stopTime.departureSec) continue;
    if (walk.distanceMeters < nearest.distanceMeters)
      nearest = { boardIndex, distanceMeters: walk.distanceMeters };
  }
  return { ...ride, boardIndex: nearest.boardIndex };
}

function getCostSec({ arrivalSec, transfers }: Journey): number {
  return arrivalSec + transfers.length * MIN_TRANSFER_SAVING_SEC;
}

function findNextJourney(
  context: JourneyContext,
  range: TimeRange,
  maxRideCount: number,
): Journey | undefined {
  const { startSec } = range;
  const { query, readRides } = createRouterInput(context, range, { maxRideCount, minSlackSec: 0 });
  return context.router
    .findEarliestArrivals(query)
    .map((path) => readRides(path.rides))
    .map((rides) => createJourney(context, rides.with(0, boardAtNearestStop(context, rides[0], startSec))))
    .filter(
      (journey) =>
        !hasOvernightWait(journey) && !isOvernightWait(journey.departureSec - startSec, journey.departureSec),
    )
    .sort((first, second) => getCostSec(first) - getCostSec(second))
    .at(0);
}

/** Returns the router's next journey from the stop at which `transfer` ends. */
export function findLaterJourney(
  context: JourneyContext,
  journey: Journey,
  transfer: Transfer,
): Journey | undefined {
  const missedSec = getBoarding(transfer.toRide).departureSec;
  // A departure within the minute of the missed one would be shown with the same time.
  const nextMinuteSec = (Math.floor(missedSec / MINUTE_SEC) + 1) * MINUTE_SEC;
  const startSec = Math.max(nextMinuteSec, missedSec - transfer.slackSec);
  const lastArrivalSec = Math.max(getNightEndSec(startSec), journey.arrivalSec + MAX_MORNING_LATENESS_SEC);
  const range = { startSec, endSec: Math.min(startSec + SEARCH_DURATION_SEC, lastArrivalSec) };
  const missedStopContext = {
    ...context,
    origin: createMissedStopOrigin(context, transfer.toRide, startSec),
  };
  // One ride more than planned nearly always suffices, and that search is much smaller.
  const plannedRideCount = journey.transfers.length - journey.transfers.indexOf(transfer);
  return (
    findNextJourney(missedStopContext, range, Math.min(plannedRideCount + 1, MAX_RIDE_COUNT)) ??
    findNextJourney(missedStopContext, range, MAX_RIDE_COUNT)
  );
}
