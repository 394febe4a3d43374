import type { Alert, Language } from '@transit/core';
import { NO_INDEX } from '../arrays/indexLists';
import type { QueryContext } from '../realtime/queryContext';
import type { RouteIndex, StopIndex } from '../timetable/indexes';
import { filterAlerts, hasSelector, isOperatorWide, type SelectorPredicate } from './filterAlerts';
import { readAlert } from './readAlert';

export interface AlertScope {
  /** Member stops. */
  stopIndexes: Iterable<StopIndex>;
  /** The route of a trip or leg. Absent: the scope is the stops themselves, with every route. */
  routeIndexes?: Iterable<RouteIndex>;
  fromSec: number;
  toSec: number;
}

/** Returns the alerts of a stop, trip or leg that are active in the scope's time range, operator-wide ones first. */
export function findAlerts(
  { timetable, realtime }: QueryContext,
  scope: AlertScope,
  lang?: Language,
): Alert[] {
  const stopIndexes = new Set(scope.stopIndexes);
  const routeIndexes = new Set(scope.routeIndexes ?? timetable.patterns.getRouteIndexesAtStops(stopIndexes));
  const operatorIds = new Set(timetable.routes.getRoutes(routeIndexes).map((route) => route.operatorId));

  const isInScope: SelectorPredicate = (routeIndex, stopIndex) => {
    if (stopIndex === NO_INDEX) return routeIndexes.has(routeIndex);
    if (!stopIndexes.has(stopIndex)) return false;
    // A stop keeps the alert of a diverted route, even when the timetable no longer lists that route there.
    return scope.routeIndexes === undefined || routeIndex === NO_INDEX || routeIndexes.has(routeIndex);
  };

  return filterAlerts(realtime.alertTables, scope.fromSec, (table, alertIndex) =>
    isOperatorWide(table, alertIndex)
      ? operatorIds.has(table.operatorIds[alertIndex])
      : hasSelector(table, alertIndex, isInScope),
  )
    .sort(
      (first, second) => first.table.sortKeys[first.alertIndex] - second.table.sortKeys[second.alertIndex],
    )
    .map((locator) => readAlert(locator, scope.fromSec, lang))
    .filter(({ activeFrom }) => activeFrom === null || activeFrom <= scope.toSec);
}
