/** The filters of `/alerts`. Each matches stops, and the routes that serve those stops. */
import { isInBounds, type BoundingBox } from '@transit/core';
import { getOrInsert } from '../arrays/getOrInsert';
import type { RouteIndex, StopIndex } from '../timetable/indexes';
import type { Timetable } from '../timetable/timetable';
import type { SelectorPredicate } from './filterAlerts';

const routeStopsByTimetable = new WeakMap<Timetable, StopIndex[][]>();

/** Returns RouteIndex → the member stops that the route serves. */
function listRouteStops({ patterns, routes, stops }: Timetable): StopIndex[][] {
  const routeStops = Array.from({ length: routes.count }, (): StopIndex[] => []);
  for (let stopIndex = 0; stopIndex < stops.count; stopIndex++) {
    for (const routeIndex of patterns.getRouteIndexesAtStops([stopIndex]))
      routeStops[routeIndex].push(stopIndex);
  }
  return routeStops;
}

/** Starts from each alert's routes, not from the stops in `bounds`, so that a large area is as fast as a small one. */
export function createBoundsFilter(timetable: Timetable, bounds: BoundingBox): SelectorPredicate {
  const routeStops = getOrInsert(routeStopsByTimetable, timetable, () => listRouteStops(timetable));
  const resultByRoute = new Array<boolean | undefined>(timetable.routes.count);
  const isStopInBounds = (stopIndex: StopIndex): boolean =>
    stopIndex >= 0 && isInBounds(timetable.stops.getCoordinate(stopIndex), bounds);
  const isRouteInBounds = (routeIndex: RouteIndex): boolean =>
    routeIndex >= 0 && (resultByRoute[routeIndex] ??= routeStops[routeIndex].some(isStopInBounds));
  return (routeIndex, stopIndex) => isRouteInBounds(routeIndex) || isStopInBounds(stopIndex);
}

/** An unknown id is ignored, so that one outdated favourite does not fail the list. */
export function createStopIdFilter(
  { patterns, stops }: Timetable,
  stopIds: readonly string[],
): SelectorPredicate {
  const stopIndexes = new Set(
    stopIds
      .flatMap((stopId) => stops.findIndex(stopId) ?? [])
      .flatMap((stopIndex) => stops.getMemberIndexes(stopIndex)),
  );
  const routeIndexes = patterns.getRouteIndexesAtStops(stopIndexes);
  return (routeIndex, stopIndex) => routeIndexes.has(routeIndex) || stopIndexes.has(stopIndex);
}
