import type { Stop } from '@transit/core';
import { listIndexes } from '../../src/arrays/listIndexes';
import { getContinuations } from '../../src/timetable/continuations';
import { formatGtfsTime } from '../../src/timetable/gtfsTime';
import { UnknownIdError } from '../../src/timetable/queryErrors';
import type { Timetable } from '../../src/timetable/timetable';

export function getStopById(timetable: Timetable, stopId: string): Stop {
  return timetable.stops.getStop(timetable.stops.getIndex(stopId));
}

export function getStopGroup(timetable: Timetable, memberId: string): Stop {
  return timetable.stops.getStop(timetable.stops.getGroupIndex(timetable.stops.getIndex(memberId)));
}

export function inspectTrip(timetable: Timetable, tripId: string) {
  const { trips, patterns, calendar } = timetable;
  const tripIndex = trips.findIndex(tripId);
  if (tripIndex === undefined) throw new UnknownIdError('trip', tripId);
  const patternIndex = trips.getPatternIndex(tripIndex);
  const positions = listIndexes(patterns.getStopCount(patternIndex));
  const serviceDays = calendar.days.filter((serviceDay) => trips.isActive(tripIndex, serviceDay));
  return {
    ...trips.getHeadsigns(tripIndex),
    shortName: trips.getShortName(tripIndex),
    wheelchairAccess: trips.getWheelchairAccess(tripIndex),
    serviceDates: serviceDays.map(({ serviceDate }) => serviceDate),
    departureTimes: positions.map((position) =>
      formatGtfsTime(trips.getDepartureTimeSec(tripIndex, position)),
    ),
    stopHeadsigns: positions.map((position) => trips.getHeadsigns(tripIndex, position).headsign),
    canBoard: positions.map((position) => patterns.canBoard(patternIndex, position)),
    canAlight: positions.map((position) => patterns.canAlight(patternIndex, position)),
    shape: patterns.findShape(patternIndex),
    shapeDistancesMeters: positions.map((position) =>
      Math.round(patterns.getShapeDistanceMeters(patternIndex, position)),
    ),
    continuationIds: getContinuations(timetable, { tripIndex, serviceDay: serviceDays[0] }).map(
      (continuation) => trips.getId(continuation.tripIndex),
    ),
  };
}
