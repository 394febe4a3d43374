import { getOrInsert } from '../../arrays/getOrInsert';
import { groupBy } from '../../arrays/groupBy';
import { listIndexes } from '../../arrays/listIndexes';
import { parseGtfsTime } from '../../timetable/gtfsTime';
import type { PatternIndex, RouteIndex, TripIndex } from '../../timetable/indexes';
import type { Timetable } from '../../timetable/timetable';
import type { TripDescriptor } from '../feedContent';
import { findRunningTrips } from '../runningTrips';

const routePatternsByTimetable = new WeakMap<Timetable, Map<RouteIndex, PatternIndex[]>>();

function getRoutePatterns(timetable: Timetable, routeIndex: RouteIndex): PatternIndex[] {
  const { patterns } = timetable;
  const patternsByRoute = getOrInsert(routePatternsByTimetable, timetable, () =>
    groupBy(listIndexes(patterns.count), (patternIndex) => patterns.getRouteIndex(patternIndex)),
  );
  return patternsByRoute.get(routeIndex) ?? [];
}

/** Resolves a descriptor without `tripId`. Returns nothing unless exactly one trip fits. */
export function findTripByStartTime(
  timetable: Timetable,
  { routeId = '', directionId, startTime = '', serviceDate }: TripDescriptor,
): TripIndex | undefined {
  const { routes, calendar, trips } = timetable;
  const routeIndex = routes.findIndex(routeId);
  const startTimeSec = parseGtfsTime(startTime);
  const serviceDay = serviceDate === undefined ? undefined : calendar.findDay(serviceDate);
  if (routeIndex === undefined || startTimeSec === undefined || !serviceDay) return undefined;

  const startSec = serviceDay.startSec + startTimeSec;
  const tripIndexes = findRunningTrips(timetable, getRoutePatterns(timetable, routeIndex), startSec, startSec)
    .filter((instance) => instance.serviceDay === serviceDay)
    .map(({ tripIndex }) => tripIndex)
    .filter((tripIndex) => trips.getDepartureTimeSec(tripIndex, 0) === startTimeSec)
    .filter((tripIndex) => trips.hasDirection(tripIndex, directionId));
  return tripIndexes.length === 1 ? tripIndexes[0] : undefined;
}
