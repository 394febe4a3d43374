import type { AlertData } from '../realtime/alerts/alertData';
import type { TripFilter } from '../realtime/alerts/feedAlert';
import type { RouteIndex, StopIndex } from '../timetable/indexes';

/** Identifies an alert without parsing its record. */
export interface AlertLocator {
  table: AlertData;
  alertIndex: number;
}

export type AlertPredicate = (table: AlertData, alertIndex: number) => boolean;

/** Either index is `NO_INDEX` when the selector does not restrict it. */
export type SelectorPredicate = (
  routeIndex: RouteIndex,
  stopIndex: StopIndex,
  tripFilter?: TripFilter,
) => boolean;

export function isOperatorWide(table: AlertData, alertIndex: number): boolean {
  return alertIndex < table.operatorWideCount;
}

/** An operator-wide alert with selectors concerns only the routes of a route type or of one agency. */
export function appliesToAllRoutes(table: AlertData, alertIndex: number): boolean {
  const { starts } = table.selectorRouteIndexes;
  return isOperatorWide(table, alertIndex) && starts[alertIndex] === starts[alertIndex + 1];
}

export function hasSelector(table: AlertData, alertIndex: number, isMatch: SelectorPredicate): boolean {
  const { starts, values: routeIndexes } = table.selectorRouteIndexes;
  for (let index = starts[alertIndex]; index < starts[alertIndex + 1]; index++) {
    if (isMatch(routeIndexes[index], table.selectorStopIndexes[index], table.selectorTripFilters.get(index)))
      return true;
  }
  return false;
}

/** Returns the first alerts of each table that have not ended at `timeSec` and satisfy `isMatch`. */
export function filterAlerts(
  tables: readonly AlertData[],
  timeSec: number,
  isMatch: AlertPredicate,
  maxCountPerTable: number = Infinity,
): AlertLocator[] {
  return tables.flatMap((table) => {
    const locators: AlertLocator[] = [];
    for (let alertIndex = 0; alertIndex < table.endTimesSec.length; alertIndex++) {
      if (table.endTimesSec[alertIndex] <= timeSec || !isMatch(table, alertIndex)) continue;
      locators.push({ table, alertIndex });
      if (locators.length === maxCountPerTable) break;
    }
    return locators;
  });
}
