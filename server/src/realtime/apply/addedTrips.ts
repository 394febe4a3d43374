/** Trips that the timetable does not have. */
import { getBelgianDate } from '@transit/core';
import { parseGtfsTime } from '../../timetable/gtfsTime';
import { createHeadsigns } from '../../timetable/headsigns';
import type { RouteIndex, StopIndex } from '../../timetable/indexes';
import { getOperatorId } from '../../timetable/publicId';
import type { Timetable } from '../../timetable/timetable';
import type { TripDescriptor, TripUpdate } from '../feedContent';
import { getTripStatus, type LiveStopTime, type LiveTrip } from '../liveTrips/liveTrip';
import { clampTimes } from './clampTimes';
import { findRailShape } from './findRailShape';
import { matchTripIndex } from './matchTrip';
import { findTripOverrides } from './tripOverrides';
import { createUnscheduledStopTime } from './unscheduledStops';
import { updateTrip, type UpdateContext } from './updateTrip';

function getRouteIndexesAtGroup({ stops, patterns }: Timetable, stopIndex: StopIndex): Set<RouteIndex> {
  return patterns.getRouteIndexesAtStops(stops.getMemberIndexes(stops.getGroupIndex(stopIndex)));
}

/** Without a known `routeId`, takes the operator's route that serves most of the trip's stops. */
function findRouteIndex(
  timetable: Timetable,
  tripId: string,
  routeId: string | undefined,
  stopTimes: readonly LiveStopTime[],
): RouteIndex | undefined {
  const statedRouteIndex = routeId === undefined ? undefined : timetable.routes.findIndex(routeId);
  if (statedRouteIndex !== undefined) return statedRouteIndex;

  const stopCountsByRoute = new Map<RouteIndex, number>();
  for (const { stopIndex } of stopTimes) {
    for (const routeIndex of getRouteIndexesAtGroup(timetable, stopIndex)) {
      stopCountsByRoute.set(routeIndex, (stopCountsByRoute.get(routeIndex) ?? 0) + 1);
    }
  }
  return [...stopCountsByRoute]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([routeIndex]) => routeIndex)
    .find((routeIndex) => timetable.routes.getRoute(routeIndex).operatorId === getOperatorId(tripId));
}

function createAddedStopTimes({ stops }: Timetable, update: TripUpdate, tripTimeSec: number): LiveStopTime[] {
  const stopTimes = update.stopTimeUpdates.flatMap((stopTimeUpdate, index) => {
    const stopTime = createUnscheduledStopTime(stops, stopTimeUpdate, tripTimeSec);
    return stopTime ? [{ ...stopTime, stopSequence: stopTimeUpdate.stopSequence ?? index + 1 }] : [];
  });
  clampTimes(stopTimes);
  return stopTimes;
}

export function createAddedTrip(
  { timetable, feedTimestampSec }: UpdateContext,
  update: TripUpdate,
): LiveTrip | undefined {
  const { tripId, routeId, directionId, serviceDate } = update.trip;
  const statedDay = serviceDate === undefined ? undefined : timetable.calendar.findDay(serviceDate);
  const stopTimes = createAddedStopTimes(timetable, update, statedDay?.startSec ?? feedTimestampSec);
  if (tripId === undefined || stopTimes.length < 2) return undefined;
  const serviceDay = timetable.calendar.findDay(
    serviceDate ?? getBelgianDate(stopTimes[0].scheduledDepartureSec),
  );
  const routeIndex = findRouteIndex(timetable, tripId, routeId, stopTimes);
  if (!serviceDay || routeIndex === undefined) return undefined;

  const lastStopIndex = stopTimes[stopTimes.length - 1].stopIndex;
  const headsigns = update.headsigns ?? createHeadsigns(timetable.stops.getNames(lastStopIndex));
  const isTrain = timetable.routes.getRoute(routeIndex).mode === 'rail';
  const shape = update.shape ?? (isTrain ? findRailShape(timetable, stopTimes) : undefined);
  return {
    tripIndex: null,
    serviceDay,
    routeIndex,
    status: getTripStatus(stopTimes),
    isDeleted: false,
    overrides: { ...findTripOverrides(update), addedTripId: tripId, directionId, headsigns, shape },
    feedTimestampSec,
    stopTimes,
  };
}

/** A producer that predates DUPLICATED sends a copy as ADDED, with the original's id and its own start time. */
export function isCopyOfScheduledTrip(timetable: Timetable, descriptor: TripDescriptor): boolean {
  const tripIndex = matchTripIndex(timetable, descriptor);
  const startTimeSec = parseGtfsTime(descriptor.startTime ?? '');
  if (tripIndex === undefined || startTimeSec === undefined) return false;
  return startTimeSec !== timetable.trips.getDepartureTimeSec(tripIndex, 0);
}

export function createDuplicatedTrip(context: UpdateContext, update: TripUpdate): LiveTrip | undefined {
  const { timetable, feedTimestampSec } = context;
  const { duplicate } = update;
  const tripIndex = matchTripIndex(timetable, update.trip);
  const startTimeSec = parseGtfsTime(duplicate?.startTime ?? '');
  const serviceDay = timetable.calendar.findDay(duplicate?.serviceDate ?? getBelgianDate(feedTimestampSec));
  if (!duplicate || tripIndex === undefined || startTimeSec === undefined || !serviceDay) return undefined;

  const shiftSec = startTimeSec - timetable.trips.getDepartureTimeSec(tripIndex, 0);
  const shiftedDay = { ...serviceDay, startSec: serviceDay.startSec + shiftSec };
  const trip = updateTrip(context, { tripIndex, serviceDay: shiftedDay }, update);
  return { ...trip, serviceDay, overrides: { ...trip.overrides, addedTripId: duplicate.tripId } };
}
