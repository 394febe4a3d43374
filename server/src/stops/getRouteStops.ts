import type { RouteStopsQuery, StopsResponse } from '@transit/core';
import { listIndexes } from '../arrays/listIndexes';
import type { PatternIndex, StopIndex } from '../timetable/indexes';
import type { Timetable } from '../timetable/timetable';

/** Omits passing points. */
function listServedGroupIndexes({ patterns, stops }: Timetable, patternIndex: PatternIndex): StopIndex[] {
  return listIndexes(patterns.getStopCount(patternIndex))
    .filter(
      (position) => patterns.canBoard(patternIndex, position) || patterns.canAlight(patternIndex, position),
    )
    .map((position) => stops.getGroupIndex(patterns.getStopIndex(patternIndex, position)));
}

/**
 * Lists stop groups in the order of travel, from the longest trip pattern to the shortest.
 * An unknown id is ignored, because a saved alert can be older than the timetable.
 */
export function getRouteStops(timetable: Timetable, { routeIds }: RouteStopsQuery): StopsResponse {
  const { patterns, routes, stops } = timetable;
  const routeIndexes = new Set(routeIds.map((routeId) => routes.findIndex(routeId)));
  const stopIndexes = listIndexes(patterns.count)
    .filter((patternIndex) => routeIndexes.has(patterns.getRouteIndex(patternIndex)))
    .map((patternIndex) => listServedGroupIndexes(timetable, patternIndex))
    .sort((first, second) => second.length - first.length)
    .flat();
  return { stops: stops.getStops(stopIndexes) };
}
