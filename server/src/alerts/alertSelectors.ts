import type { AlertData } from '../realtime/alerts/alertData';
import type { RouteIndex, StopIndex } from '../timetable/indexes';
import type { Timetable } from '../timetable/timetable';

/** Either index is `NO_INDEX` when the selector does not restrict it. */
export type SelectorPredicate = (routeIndex: RouteIndex, stopIndex: StopIndex) => boolean;

export function hasSelector(data: AlertData, alertIndex: number, isMatch: SelectorPredicate): boolean {
  const { starts, values: routeIndexes } = data.selectorRouteIndexes;
  for (let index = starts[alertIndex]; index < starts[alertIndex + 1]; index++) {
    if (isMatch(routeIndexes[index], data.selectorStopIndexes[index])) return true;
  }
  return false;
}

/** Returns the alerts that have not ended at `timeSec` and satisfy `isMatch`, in sort key order. */
export function filterAlertIndexes(
  data: AlertData,
  timeSec: number,
  isMatch: (alertIndex: number) => boolean,
): number[] {
  const alertIndexes: number[] = [];
  for (let alertIndex = 0; alertIndex < data.endTimesSec.length; alertIndex++) {
    if (data.endTimesSec[alertIndex] > timeSec && isMatch(alertIndex)) alertIndexes.push(alertIndex);
  }
  return alertIndexes;
}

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
