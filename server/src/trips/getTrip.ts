import { encodePolyline, type Trip, type TripQuery, type TripResponse } from '@transit/core';
import { getAlertReferences } from '../alerts/alertReferences';
import { findAlerts } from '../alerts/findAlerts';
import { createLiveResponse } from '../realtime/liveResponse';
import { describeTrip, getWheelchairAccess } from '../realtime/liveTrips/describeTrip';
import { formatStopTime } from '../realtime/liveTrips/formatStopTime';
import type { LiveTrip } from '../realtime/liveTrips/liveTrip';
import { findLiveTrip } from '../realtime/liveTrips/tripLookup';
import type { QueryContext } from '../realtime/queryContext';
import { UnknownIdError } from '../timetable/queryErrors';
import { sliceShape } from '../timetable/shape';
import type { Timetable } from '../timetable/timetable';
import { formatVehicle } from '../vehicles/formatVehicle';
import { locateVehicle } from '../vehicles/locateVehicle';
import { findTripPath } from '../vehicles/tripPath';
import { getTripProgress, type TripProgress } from '../vehicles/tripProgress';

function formatTrip(timetable: Timetable, trip: LiveTrip): Trip {
  const { tripId, ...description } = describeTrip(timetable, trip);
  return {
    id: tripId,
    ...description,
    status: trip.status,
    wheelchairAccessible: getWheelchairAccess(timetable, trip),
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

export function getTrip(context: QueryContext, tripId: string, query: TripQuery = {}): TripResponse {
  const { timetable, nowSec } = context;
  const trip = findLiveTrip(context, tripId, query.serviceDate);
  if (!trip) throw new UnknownIdError('trip', tripId);

  const { stopTimes, routeIndex } = trip;
  const progress = getTripProgress(context, trip);
  const location = locateVehicle(context, trip, progress);
  const stopIndexes = stopTimes.map(({ stopIndex }) => stopIndex);
  const fromSec = stopTimes.at(0)?.scheduledDepartureSec ?? nowSec;
  const toSec = stopTimes.at(-1)?.arrivalSec ?? nowSec;
  const alerts = findAlerts(context, { stopIndexes, routeIndexes: [routeIndex], fromSec, toSec }, query.lang);
  const alertReferences = getAlertReferences(timetable, alerts);
  return {
    ...createLiveResponse(context, [timetable.routes.getRoute(routeIndex).operatorId]),
    trip: formatTrip(timetable, trip),
    stopTimes: stopTimes.map((stopTime) => formatStopTime(timetable, stopTime)),
    shape: encodeShape(timetable, trip),
    vehicle: location ? formatVehicle(timetable, trip, location) : null,
    realtimeTimestamp: getRealtimeTimestampSec(trip, progress),
    lastDepartedStopSequence: progress.servedStopTimes[progress.departedCount - 1]?.stopSequence ?? null,
    progressSource: progress.source,
    alerts,
    routes: timetable.routes.getRoutes([routeIndex, ...alertReferences.routeIndexes]),
    stops: timetable.stops.getStops([...stopIndexes, ...alertReferences.stopIndexes]),
  };
}
