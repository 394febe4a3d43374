/** Trips as the timetable has them, before any trip update. */
import type { StopPosition } from '../../timetable/indexes';
import type { TimeRange } from '../../timetable/timeRange';
import type { Timetable } from '../../timetable/timetable';
import type { TripInstance } from '../../timetable/tripTable';
import { getTripStatus, type LiveStopTime, type LiveTrip, type TripSummary } from './liveTrip';

export function isPassengerStop({ canBoard, canAlight }: LiveStopTime): boolean {
  return canBoard || canAlight;
}

/** Modifies a stop time that has no live times yet. */
export function setScheduledTimes(stopTime: LiveStopTime, arrivalSec: number, departureSec: number): void {
  stopTime.scheduledArrivalSec = arrivalSec;
  stopTime.scheduledDepartureSec = departureSec;
  stopTime.arrivalSec = arrivalSec;
  stopTime.departureSec = departureSec;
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
    liveHeadsign: null,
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
