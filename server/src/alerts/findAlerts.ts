import type { Alert, Language } from '@transit/core';
import { NO_INDEX } from '../arrays/indexLists';
import type { TripSummary } from '../realtime/liveTrips/liveTrip';
import type { QueryContext } from '../realtime/queryContext';
import type { StopIndex } from '../timetable/indexes';
import { appliesToAllRoutes, filterAlerts, hasSelector, type SelectorPredicate } from './filterAlerts';
import { readAlert } from './readAlert';
import { createTripMatcher, hasDirection, isDirectionServed } from './tripFilters';

export interface AlertScope {
  /** Member stops. */
  stopIndexes: Iterable<StopIndex>;
  /** The trip that serves the stops. Absent: the scope is the stops themselves, with every route. */
  trip?: TripSummary;
  /** Without `trip`: the trips that leave from the stops in the time range. */
  departingTrips?: readonly TripSummary[];
  fromSec: number;
  toSec: number;
}

/** Returns the alerts of a stop, trip or leg that are active in the scope's time range, operator-wide ones first. */
export function findAlerts(
  { timetable, realtime }: QueryContext,
  scope: AlertScope,
  lang?: Language,
): Alert[] {
  const { trip, departingTrips = [] } = scope;
  const stopIndexes = new Set(scope.stopIndexes);
  const trips = trip ? [trip] : departingTrips;
  // An added or diverted trip can bring its route to a stop where the timetable lacks it.
  const routeIndexes = new Set([
    ...trips.map(({ routeIndex }) => routeIndex),
    ...(trip ? [] : timetable.patterns.getRouteIndexesAtStops(stopIndexes)),
  ]);
  const operatorIds = new Set(timetable.routes.getRoutes(routeIndexes).map((route) => route.operatorId));
  const isNamedTrip = createTripMatcher(timetable, trips);

  const isAtRouteAndStop: SelectorPredicate = (routeIndex, stopIndex) => {
    if (stopIndex === NO_INDEX) return routeIndex === NO_INDEX || routeIndexes.has(routeIndex);
    if (!stopIndexes.has(stopIndex)) return false;
    // A stop keeps the alert of a diverted route, even when the timetable no longer lists that route there.
    return !trip || routeIndex === NO_INDEX || routeIndexes.has(routeIndex);
  };
  const isInScope: SelectorPredicate = (routeIndex, stopIndex, tripFilter) => {
    if (!isAtRouteAndStop(routeIndex, stopIndex)) return false;
    if (!tripFilter) return true;
    const { directionId } = tripFilter;
    if (directionId === undefined) return isNamedTrip(tripFilter);
    if (trip) return hasDirection(timetable, trip, directionId);
    return (
      stopIndex !== NO_INDEX ||
      isDirectionServed(timetable, stopIndexes, routeIndex, directionId) ||
      trips.some(
        (departing) => departing.routeIndex === routeIndex && hasDirection(timetable, departing, directionId),
      )
    );
  };

  return filterAlerts(realtime.alertTables, scope.fromSec, (table, alertIndex) =>
    appliesToAllRoutes(table, alertIndex)
      ? operatorIds.has(table.operatorIds[alertIndex])
      : hasSelector(table, alertIndex, isInScope),
  )
    .sort(
      (first, second) => first.table.sortKeys[first.alertIndex] - second.table.sortKeys[second.alertIndex],
    )
    .map((locator) => readAlert(locator, scope.fromSec, lang))
    .filter(({ activeFrom }) => activeFrom === null || activeFrom <= scope.toSec);
}
