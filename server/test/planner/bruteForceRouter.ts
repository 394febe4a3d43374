/** Tries every ride from every reachable state. It shares no search code or data layout with the router. */
import type { JourneyContext } from '../../src/planner/journeys/journeyContext';
import { getTransferLength, listStopsInReach } from '../../src/planner/network/transferLength';
import type { RouterQuery } from '../../src/raptor/query';
import { isServed, type LiveStopTime } from '../../src/realtime/liveTrips/liveTrip';
import { getLiveTrip } from '../../src/realtime/liveTrips/tripLookup';
import { ArrivalRules } from '../../src/timetable/arrivalRules';
import { getContinuations } from '../../src/timetable/continuations';
import { FORBIDDEN_TRANSFER_SEC } from '../../src/timetable/timetableData';
import type { TripInstance } from '../../src/timetable/tripTable';
import type { TripAtStop } from '../../src/timetable/tripTransferRuleTable';

export interface PathSummary {
  departureSec: number;
  arrivalSec: number;
  rideCount: number;
}

interface StopEvent extends TripAtStop {
  timeSec: number;
}

interface PossibleRide {
  boarding: StopEvent;
  alighting: StopEvent;
}

function getTripIds({ timetable: { trips, patterns } }: JourneyContext, { tripIndex }: TripInstance) {
  return { tripId: trips.getId(tripIndex), routeId: patterns.getRoute(trips.getPatternIndex(tripIndex)).id };
}

/** Returns where a rider who is aboard after `boardIndex` can alight, on this trip and those that continue it. */
function listAlightings(
  context: JourneyContext,
  instance: TripInstance,
  boardIndex: number,
  extraDelaySec = 0,
): StopEvent[] {
  const { stopTimes } = getLiveTrip(context, instance);
  const lastStopTime = stopTimes[stopTimes.length - 1];
  const laterAlightings = getContinuations(context.timetable, instance).flatMap((nextInstance) => {
    const [firstStopTime] = getLiveTrip(context, nextInstance).stopTimes;
    if (!isServed(lastStopTime) || !isServed(firstStopTime)) return [];
    const nextDelaySec = Math.max(0, lastStopTime.arrivalSec + extraDelaySec - firstStopTime.departureSec);
    return listAlightings(context, nextInstance, 0, nextDelaySec);
  });
  return stopTimes
    .slice(boardIndex + 1)
    .filter((stopTime) => stopTime.canAlight && isServed(stopTime))
    .map(({ stopIndex, arrivalSec }) => ({
      ...getTripIds(context, instance),
      stopIndex,
      timeSec: arrivalSec + extraDelaySec,
    }))
    .concat(laterAlightings);
}

function listRidesFrom(
  context: JourneyContext,
  instance: TripInstance,
  stopTime: LiveStopTime,
  boardIndex: number,
): PossibleRide[] {
  if (!stopTime.canBoard || !isServed(stopTime)) return [];
  const boarding = {
    ...getTripIds(context, instance),
    stopIndex: stopTime.stopIndex,
    timeSec: stopTime.departureSec,
  };
  return listAlightings(context, instance, boardIndex).map((alighting) => ({ boarding, alighting }));
}

function listRides(context: JourneyContext): PossibleRide[] {
  const { calendar, trips } = context.timetable;
  return calendar.days
    .flatMap((serviceDay) =>
      Array.from({ length: trips.count }, (_, tripIndex) => ({ tripIndex, serviceDay })),
    )
    .filter(({ tripIndex, serviceDay }) => trips.isActive(tripIndex, serviceDay))
    .flatMap((instance) =>
      getLiveTrip(context, instance)
        .stopTimes.slice(0, -1)
        .flatMap((stopTime, boardIndex) => listRidesFrom(context, instance, stopTime, boardIndex)),
    );
}

function canTransfer(context: JourneyContext, from: StopEvent, to: StopEvent, minSlackSec: number): boolean {
  if (to.timeSec < from.timeSec || !listStopsInReach(context, from.stopIndex).includes(to.stopIndex))
    return false;
  const minTransferSec = new ArrivalRules(context.timetable, from).findMinTransferSec(to);
  if (minTransferSec === FORBIDDEN_TRANSFER_SEC) return false;

  const rule = { from: from.stopIndex, to: to.stopIndex, minTransferSec };
  const { durationSec } = getTransferLength(context, rule, context.request.walkSpeedMps);
  const slackSec = to.timeSec - from.timeSec - durationSec;
  return slackSec >= minSlackSec && (slackSec >= 0 || to.timeSec > from.timeSec);
}

function listArrivals(
  query: RouterQuery,
  firstRide: PossibleRide,
  getNextRides: (ride: PossibleRide) => PossibleRide[],
) {
  const arrivals: Omit<PathSummary, 'departureSec'>[] = [];
  let lastRides = [firstRide];
  for (let rideCount = 1; rideCount <= query.maxRideCount; rideCount++) {
    for (const { alighting } of lastRides) {
      const egress = query.egressWalks.find(({ stopIndex }) => stopIndex === alighting.stopIndex);
      if (!egress || alighting.timeSec + egress.durationSec > query.latestArrivalSec) continue;
      arrivals.push({ arrivalSec: alighting.timeSec + egress.durationSec + egress.penaltySec, rideCount });
    }
    lastRides = [...new Set(lastRides.flatMap(getNextRides))];
  }
  return arrivals;
}

/** Returns the times and ride count of every path that `query` allows. It does not read `query.network`. */
export function listAllPaths(context: JourneyContext, query: RouterQuery): PathSummary[] {
  const rides = listRides(context);
  const nextRides = new Map(
    rides.map((ride) => [
      ride,
      rides.filter(({ boarding }) => canTransfer(context, ride.alighting, boarding, query.minSlackSec)),
    ]),
  );
  return rides.flatMap((firstRide) => {
    const { stopIndex, timeSec } = firstRide.boarding;
    const access = query.accessWalks.find((walk) => walk.stopIndex === stopIndex);
    if (!access || timeSec - access.durationSec < query.earliestDepartureSec) return [];
    const departureSec = timeSec - access.durationSec - access.penaltySec;
    return listArrivals(query, firstRide, (ride) => nextRides.get(ride) ?? []).map((arrival) => ({
      departureSec,
      ...arrival,
    }));
  });
}

export function sortPaths(paths: readonly PathSummary[]): PathSummary[] {
  return paths.toSorted(
    (first, second) =>
      second.departureSec - first.departureSec ||
      first.arrivalSec - second.arrivalSec ||
      first.rideCount - second.rideCount,
  );
}

export function getParetoSet(paths: readonly PathSummary[]): PathSummary[] {
  const paretoSet: PathSummary[] = [];
  for (const path of sortPaths(paths)) {
    const isDominated = paretoSet.some(
      (other) => other.arrivalSec <= path.arrivalSec && other.rideCount <= path.rideCount,
    );
    if (!isDominated) paretoSet.push(path);
  }
  return paretoSet;
}
