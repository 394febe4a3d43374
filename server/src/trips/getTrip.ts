import {
  encodePolyline,
  type Trip,
  type TripDetails,
  type TripQuery,
  type TripResponse,
} from '@transit/core';
import { getAlertReferences } from '../alerts/alertReferences';
import { findAlerts } from '../alerts/findAlerts';
import { createLiveResponse } from '../realtime/liveResponse';
import { describeTrip, getWheelchairAccess } from '../realtime/liveTrips/describeTrip';
import { formatStopTime } from '../realtime/liveTrips/formatStopTime';
import type { LiveTrip } from '../realtime/liveTrips/liveTrip';
import { findLiveTrip } from '../realtime/liveTrips/tripLookup';
import type { QueryContext } from '../realtime/queryContext';
import type { StopIndex } from '../timetable/indexes';
import { UnknownIdError } from '../timetable/queryErrors';
import { sliceShape } from '../timetable/shape';
import type { Timetable } from '../timetable/timetable';
import { formatVehicle } from '../vehicles/formatVehicle';
import { locateVehicle } from '../vehicles/locateVehicle';
import { findTripPath } from '../vehicles/tripPath';
import { getTripProgress, type TripProgress } from '../vehicles/tripProgress';
import { listContinuations } from './continuations';

function formatTrip(timetable: Timetable, trip: LiveTrip, { report }: TripProgress): Trip {
  const { tripId, ...description } = describeTrip(timetable, trip);
  return {
    id: tripId,
    ...description,
    status: trip.status,
    wheelchairAccessible:
      report?.wheelchairAccess === undefined ? getWheelchairAccess(timetable, trip) : report.wheelchairAccess,
  };
}

/** A shape can continue to the depot, so it is cut to the trip's first and last stop. */
function encodeShape(timetable: Timetable, trip: LiveTrip): string | null {
  const path = findTripPath(timetable, trip, trip.stopTimes);
  if (!path) return null;
  const distancesMeters = path.distancesMeters.filter((meters) => meters !== undefined);
  return encodePolyline(
    sliceShape(path.shape, distancesMeters.at(0) ?? 0, distancesMeters.at(-1) ?? Infinity),
  );
}

/** Returns the newest timestamp among the current feeds that mention the trip. */
function getRealtimeTimestampSec({ feedTimestampSec }: LiveTrip, { report }: TripProgress): number | null {
  return report ? Math.max(report.timestampSec, feedTimestampSec ?? 0) : feedTimestampSec;
}

function formatTripDetails(context: QueryContext, trip: LiveTrip): TripDetails {
  const { timetable } = context;
  const progress = getTripProgress(context, trip);
  const location = locateVehicle(context, trip, progress);
  return {
    trip: formatTrip(timetable, trip, progress),
    stopTimes: trip.stopTimes.map((stopTime) => formatStopTime(timetable, stopTime)),
    shape: encodeShape(timetable, trip),
    vehicle: location ? formatVehicle(timetable, trip, location) : null,
    realtimeTimestamp: getRealtimeTimestampSec(trip, progress),
    lastDepartedStopSequence: progress.servedStopTimes[progress.departedCount - 1]?.stopSequence ?? null,
    progressSource: progress.source,
  };
}

function listStopIndexes({ stopTimes }: LiveTrip): StopIndex[] {
  return stopTimes.map(({ stopIndex }) => stopIndex);
}

export function getTrip(context: QueryContext, tripId: string, query: TripQuery = {}): TripResponse {
  const { timetable, nowSec } = context;
  const trip = findLiveTrip(context, tripId, query.serviceDate);
  if (!trip) throw new UnknownIdError('trip', tripId);

  const { stopTimes, routeIndex } = trip;
  const stopIndexes = listStopIndexes(trip);
  const fromSec = stopTimes.at(0)?.scheduledDepartureSec ?? nowSec;
  const toSec = stopTimes.at(-1)?.arrivalSec ?? nowSec;
  const alerts = findAlerts(context, { stopIndexes, trip, fromSec, toSec }, query.lang);
  const alertReferences = getAlertReferences(timetable, alerts);
  const continuations = listContinuations(context, trip);
  const trips = [trip, ...continuations];
  return {
    ...createLiveResponse(context, [timetable.routes.getRoute(routeIndex).operatorId]),
    ...formatTripDetails(context, trip),
    continuations: continuations.map((continuation) => formatTripDetails(context, continuation)),
    alerts,
    routes: timetable.routes.getRoutes([
      ...trips.map(({ routeIndex }) => routeIndex),
      ...alertReferences.routeIndexes,
    ]),
    stops: timetable.stops.getStops([...trips.flatMap(listStopIndexes), ...alertReferences.stopIndexes]),
  };
}
