import { encodePolyline, type LonLat, type StopTimeStatus, type TransitLeg } from '@transit/core';
import { describeTrip } from '../../realtime/liveTrips/describeTrip';
import { formatStopTime } from '../../realtime/liveTrips/formatStopTime';
import { isServed } from '../../realtime/liveTrips/liveTrip';
import { getPlatformCodes } from '../../realtime/liveTrips/platformCodes';
import { isPassengerStop } from '../../realtime/liveTrips/scheduledTrip';
import { sliceShape } from '../../timetable/shape';
import type { Timetable } from '../../timetable/timetable';
import { findTripPath } from '../../vehicles/tripPath';
import { getAlighting, getBoarding, getRideStopTimes, type Ride } from '../journeys/journey';
import { formatLegTimes, getArrivalTime, getDepartureTime } from './legTimes';

function getStatus(ride: Ride): StopTimeStatus {
  if (ride.trip.status === 'cancelled') return 'cancelled';
  const stopTimes = [getBoarding(ride), getAlighting(ride)];
  if (!stopTimes.every(isServed)) return 'skipped';
  return stopTimes.some(({ status }) => status === 'live') ? 'live' : 'scheduled';
}

function findShapeGeometry(timetable: Timetable, ride: Ride): LonLat[] | undefined {
  const path = findTripPath(timetable, ride.trip, [getBoarding(ride), getAlighting(ride)]);
  const [fromMeters, toMeters] = path?.distancesMeters ?? [];
  if (!path || fromMeters === undefined || toMeters === undefined) return undefined;
  return sliceShape(path.shape, fromMeters, toMeters);
}

function getStopGeometry({ stops }: Timetable, ride: Ride): LonLat[] {
  return getRideStopTimes(ride)
    .map(({ stopIndex }) => stops.getCoordinate(stopIndex))
    .map(({ lon, lat }) => [lon, lat]);
}

function getDetails(
  timetable: Timetable,
  ride: Ride,
): Pick<TransitLeg, 'geometry' | 'intermediateStopTimes'> {
  return {
    geometry: encodePolyline(findShapeGeometry(timetable, ride) ?? getStopGeometry(timetable, ride)),
    intermediateStopTimes: getRideStopTimes(ride)
      .slice(1, -1)
      .filter(isPassengerStop)
      .map((stopTime) => formatStopTime(timetable, stopTime)),
  };
}

/** Leaves `alertIds` empty: planner workers do not receive alerts. */
export function createTransitLeg(timetable: Timetable, ride: Ride, hasDetails: boolean): TransitLeg {
  const { stops, routes } = timetable;
  const boarding = getBoarding(ride);
  const alighting = getAlighting(ride);
  const fromPlatforms = getPlatformCodes(timetable, boarding);
  const toPlatforms = getPlatformCodes(timetable, alighting);
  return {
    mode: routes.getRoute(ride.trip.routeIndex).mode,
    fromStopId: stops.getId(boarding.stopIndex),
    toStopId: stops.getId(alighting.stopIndex),
    from: stops.getCoordinate(boarding.stopIndex),
    to: stops.getCoordinate(alighting.stopIndex),
    fromStopSequence: boarding.stopSequence,
    toStopSequence: alighting.stopSequence,
    status: getStatus(ride),
    isInSeatTransfer: ride.isInSeatTransfer,
    departureDelaySec: boarding.departureDelaySec,
    arrivalDelaySec: alighting.arrivalDelaySec,
    fromPlatformCode: fromPlatforms.platformCode,
    toPlatformCode: toPlatforms.platformCode,
    scheduledFromPlatformCode: fromPlatforms.scheduledPlatformCode,
    scheduledToPlatformCode: toPlatforms.scheduledPlatformCode,
    geometry: null,
    intermediateStopTimes: null,
    alertIds: [],
    walkMeters: null,
    walkSec: null,
    transferStatus: null,
    slackSec: null,
    fallbackDeparture: null,
    ...describeTrip(timetable, ride.trip, boarding),
    ...formatLegTimes(getDepartureTime(ride), getArrivalTime(ride)),
    ...(hasDetails && getDetails(timetable, ride)),
  };
}
