/** Trips as the timetable has them, before any trip update. */
import type { StopPosition, TripIndex } from '../../timetable/indexes';
import type { ServiceDay } from '../../timetable/serviceCalendar';
import type { Timetable } from '../../timetable/timetable';
import type { TripInstance } from '../../timetable/tripTable';
import { getTripStatus, type LiveStopTime, type LiveTrip, type TripSummary } from './liveTrip';

/** Epoch seconds; both ends are inclusive. */
export interface TimeRange {
  startSec: number;
  endSec: number;
}

export function isPassengerStop({ canBoard, canAlight }: LiveStopTime): boolean {
  return canBoard || canAlight;
}

export function getScheduledTripSummary(
  { trips, patterns }: Timetable,
  { tripIndex, serviceDay }: TripInstance,
): TripSummary {
  return {
    tripIndex,
    serviceDay,
    routeIndex: patterns.getRouteIndex(trips.getPatternIndex(tripIndex)),
    status: 'scheduled',
    isDeleted: false,
    overrides: undefined,
    feedTimestampSec: null,
  };
}

/** Returns the trip instance with the given stop times, and the status that follows from them. */
export function createLiveTrip(
  timetable: Timetable,
  instance: TripInstance,
  stopTimes: LiveStopTime[],
): LiveTrip {
  return Object.assign(getScheduledTripSummary(timetable, instance), {
    status: getTripStatus(stopTimes),
    stopTimes,
  });
}

export function getScheduledStopTime(
  { trips, patterns }: Timetable,
  { tripIndex, serviceDay }: TripInstance,
  position: StopPosition,
): LiveStopTime {
  const patternIndex = trips.getPatternIndex(tripIndex);
  const stopIndex = patterns.getStopIndex(patternIndex, position);
  const arrivalSec = serviceDay.startSec + trips.getArrivalTimeSec(tripIndex, position);
  const departureSec = serviceDay.startSec + trips.getDepartureTimeSec(tripIndex, position);
  return {
    stopIndex,
    scheduledStopIndex: stopIndex,
    position,
    stopSequence: patterns.getStopSequence(patternIndex, position),
    canBoard: patterns.canBoard(patternIndex, position),
    canAlight: patterns.canAlight(patternIndex, position),
    status: 'scheduled',
    scheduledArrivalSec: arrivalSec,
    scheduledDepartureSec: departureSec,
    arrivalDelaySec: null,
    departureDelaySec: null,
    arrivalSec,
    departureSec,
    unlistedPlatformCode: null,
  };
}

/** Returns new objects, indexed by StopPosition: passing points are included. */
export function getScheduledStopTimes(timetable: Timetable, instance: TripInstance): LiveStopTime[] {
  const stopCount = timetable.patterns.getStopCount(timetable.trips.getPatternIndex(instance.tripIndex));
  const stopTimes: LiveStopTime[] = [];
  for (let position = 0; position < stopCount; position++) {
    stopTimes.push(getScheduledStopTime(timetable, instance, position));
  }
  return stopTimes;
}

/** Returns the time from the first departure to the last arrival. */
export function getScheduledTimeRange(
  { trips, patterns }: Timetable,
  { tripIndex, serviceDay }: TripInstance,
): TimeRange {
  const lastPosition = patterns.getStopCount(trips.getPatternIndex(tripIndex)) - 1;
  return {
    startSec: serviceDay.startSec + trips.getDepartureTimeSec(tripIndex, 0),
    endSec: serviceDay.startSec + trips.getArrivalTimeSec(tripIndex, lastPosition),
  };
}

function findNearestServiceDay(
  timetable: Timetable,
  tripIndex: TripIndex,
  nowSec: number,
): ServiceDay | undefined {
  let nearestDay: ServiceDay | undefined;
  let minDistanceSec = Infinity;
  for (const serviceDay of timetable.calendar.days) {
    if (!timetable.trips.isActive(tripIndex, serviceDay)) continue;
    const { startSec, endSec } = getScheduledTimeRange(timetable, { tripIndex, serviceDay });
    const distanceSec = Math.max(startSec - nowSec, nowSec - endSec);
    if (distanceSec >= minDistanceSec) break;
    nearestDay = serviceDay;
    minDistanceSec = distanceSec;
  }
  return nearestDay;
}

/** Without `serviceDate`, returns the trip instance nearest to `nowSec`. */
export function findTripInstance(
  timetable: Timetable,
  tripIndex: TripIndex,
  serviceDate: string | undefined,
  nowSec: number,
): TripInstance | undefined {
  const serviceDay =
    serviceDate === undefined
      ? findNearestServiceDay(timetable, tripIndex, nowSec)
      : timetable.calendar.findDay(serviceDate);
  return serviceDay && timetable.trips.isActive(tripIndex, serviceDay)
    ? { tripIndex, serviceDay }
    : undefined;
}
