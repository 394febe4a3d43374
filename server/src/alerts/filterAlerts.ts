import type { AlertData } from '../realtime/alerts/alertData';
import type { RouteIndex, StopIndex } from '../timetable/indexes';

/** Identifies an alert without parsing its record. */
export interface AlertLocator {
  table: AlertData;
  alertIndex: number;
}

/** Either index is `NO_INDEX` when the selector does not restrict it. */
export type SelectorPredicate = (routeIndex: RouteIndex, stopIndex: StopIndex) => boolean;

export function isOperatorWide(table: AlertData, alertIndex: number): boolean {
  return alertIndex < table.operatorWideCount;
}

export function hasSelector(table: AlertData, alertIndex: number, isMatch: SelectorPredicate): boolean {
  const { starts, values: routeIndexes } = table.selectorRouteIndexes;
  for (let index = starts[alertIndex]; index < starts[alertIndex + 1]; index++) {
    if (isMatch(routeIndexes[index], table.selectorStopIndexes[index])) return true;
  }
  return false;
}

/** Returns the alerts that have not ended at `timeSec` and satisfy `isMatch`. */
export function filterAlerts(
  tables: readonly AlertData[],
  timeSec: number,
  isMatch: (table: AlertData, alertIndex: number) => boolean,
): AlertLocator[] {
  const locators: AlertLocator[] = [];
  for (const table of tables) {
    for (let alertIndex = 0; alertIndex < table.endTimesSec.length; alertIndex++) {
      if (table.endTimesSec[alertIndex] > timeSec && isMatch(table, alertIndex))
        locators.push({ table, alertIndex });
    }
  }
  return locators;
}
