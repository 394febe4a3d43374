import { findLowerBound } from '../arrays/binarySearch';
import { getIndexList } from '../arrays/indexLists';
import type { LiveStopTime, TripSummary } from '../realtime/liveTrips/liveTrip';
import { readStopTime, readTripSummary, type LiveTripTable } from '../realtime/liveTrips/liveTripTable';
import { getScheduledStopTime, getScheduledTripSummary } from '../realtime/liveTrips/scheduledTrip';
import { hasTripUpdate, type TripContext } from '../realtime/liveTrips/tripLookup';
import type { PatternIndex, StopIndex, StopPosition } from '../timetable/indexes';
import type { ServiceDay } from '../timetable/serviceCalendar';
import type { TimeRange } from '../timetable/timeRange';
import type { Timetable } from '../timetable/timetable';
import { findListedStopTime } from './listedStopTime';

export interface LiveDeparture {
  trip: TripSummary;
  stopTime: LiveStopTime;
}

interface PatternStop {
  patternIndex: PatternIndex;
  position: StopPosition;
}

function isInRange(timeSec: number, { startSec, endSec }: TimeRange): boolean {
  return timeSec >= startSec && timeSec <= endSec;
}

function getPatternStops({ patterns }: Timetable, memberIndex: StopIndex): PatternStop[] {
  const patternStops: PatternStop[] = [];
  for (const patternIndex of patterns.getIndexesAtStop(memberIndex)) {
    for (let position = 0; position < patterns.getStopCount(patternIndex); position++) {
      if (patterns.getStopIndex(patternIndex, position) === memberIndex)
        patternStops.push({ patternIndex, position });
    }
  }
  return patternStops;
}

/** Returns the departures of the trips that no feed updates. */
function findScheduledDepartures(
  context: TripContext,
  { patternIndex, position }: PatternStop,
  serviceDay: ServiceDay,
  range: TimeRange,
): LiveDeparture[] {
  const { timetable } = context;
  const { trips, patterns } = timetable;
  const { start, end } = patterns.getTripRange(patternIndex);
  const departures: LiveDeparture[] = [];
  for (let tripIndex = start; tripIndex < end; tripIndex++) {
    if (!isInRange(serviceDay.startSec + trips.getDepartureTimeSec(tripIndex, position), range)) continue;
    const instance = { tripIndex, serviceDay };
    if (!trips.isActive(tripIndex, serviceDay) || hasTripUpdate(context, instance)) continue;
    const stopTime = findListedStopTime(
      (index) => getScheduledStopTime(timetable, instance, index),
      position,
      patterns.getStopCount(patternIndex),
    );
    if (stopTime) departures.push({ trip: getScheduledTripSummary(timetable, instance), stopTime });
  }
  return departures;
}

/** A trip that changes platform is listed at both platforms, so that a rider on the scheduled one sees the change. */
function findUpdatedDepartures(
  timetable: Timetable,
  table: LiveTripTable,
  stopIndex: StopIndex,
  range: TimeRange,
): LiveDeparture[] {
  const { stopTimeStarts } = table.trips;
  const isGroup = timetable.stops.isGroup(stopIndex);
  const departures: LiveDeparture[] = [];
  for (const row of getIndexList(table.stopTimeRowsByGroup, timetable.stops.getGroupIndex(stopIndex))) {
    const tripRow = findLowerBound(stopTimeStarts, row + 1) - 1;
    const stopTime = findListedStopTime(
      (index) => readStopTime(table, index),
      row,
      stopTimeStarts[tripRow + 1],
    );
    if (!stopTime || !isInRange(stopTime.departureSec, range)) continue;
    if (!isGroup && stopTime.stopIndex !== stopIndex && stopTime.scheduledStopIndex !== stopIndex) continue;
    const trip = readTripSummary(timetable, table, tripRow);
    if (!trip.isDeleted) departures.push({ trip, stopTime });
  }
  return departures;
}

/** Equal times are ordered by route and stop, so that rows keep their order from poll to poll. */
function compareDepartures(first: LiveDeparture, second: LiveDeparture): number {
  return (
    first.stopTime.departureSec - second.stopTime.departureSec ||
    first.trip.routeIndex - second.trip.routeIndex ||
    first.stopTime.scheduledStopIndex - second.stopTime.scheduledStopIndex
  );
}

/** Returns the departures from a stop group or member stop, ordered by live time. */
export function findDepartures(
  context: TripContext,
  stopIndex: StopIndex,
  range: TimeRange,
): LiveDeparture[] {
  const { timetable, realtime } = context;
  const patternStops = timetable.stops
    .getMemberIndexes(stopIndex)
    .flatMap((memberIndex) => getPatternStops(timetable, memberIndex));
  const scheduledDepartures = timetable.calendar
    .getDaysInRange(range.startSec, range.endSec)
    .flatMap((day) =>
      patternStops.flatMap((patternStop) => findScheduledDepartures(context, patternStop, day, range)),
    );
  const updatedDepartures = realtime.tripTables.flatMap((table) =>
    findUpdatedDepartures(timetable, table, stopIndex, range),
  );
  return [...scheduledDepartures, ...updatedDepartures].sort(compareDepartures);
}
