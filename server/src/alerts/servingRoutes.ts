import type { RouteIndex, StopIndex } from '../timetable/indexes';
import type { Timetable } from '../timetable/timetable';

export function getServingRouteIndexes(
  { patterns }: Timetable,
  stopIndexes: Iterable<StopIndex>,
): Set<RouteIndex> {
  const routeIndexes = new Set<RouteIndex>();
  for (const stopIndex of stopIndexes) {
    for (const patternIndex of patterns.getIndexesAtStop(stopIndex)) {
      routeIndexes.add(patterns.getRouteIndex(patternIndex));
    }
  }
  return routeIndexes;
}
