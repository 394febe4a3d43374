import type { RouteStopsQuery, StopsResponse } from '@transit/core';
import { listIndexes } from '../arrays/listIndexes';
import type { Timetable } from '../timetable/timetable';

/**
 * Lists stop groups in the order of travel, from the longest trip pattern to the shortest.
 * An unknown id is ignored, because a saved alert can be older than the timetable.
 */
export function getRouteStops(timetable: Timetable, { routeIds }: RouteStopsQuery): StopsResponse {
  const { patterns, routes, stops } = timetable;
  const routeIndexes = new Set(routeIds.map((routeId) => routes.findIndex(routeId)));
  const stopIndexes = listIndexes(patterns.count)
    .filter((patternIndex) => routeIndexes.has(patterns.getRouteIndex(patternIndex)))
    .map((patternIndex) => patterns.getServedStopIndexes(patternIndex))
    .sort((first, second) => second.length - first.length)
    .flat()
    .map((stopIndex) => stops.getGroupIndex(stopIndex));
  return { stops: stops.getStops(stopIndexes) };
}
