import { formatIsoTime, type AlertsQuery, type AlertsResponse } from '@transit/core';
import type { QueryContext } from '../realtime/queryContext';
import type { RealtimeState } from '../realtime/realtimeState';
import type { Timetable } from '../timetable/timetable';
import { readAlertPage } from './alertPage';
import { getAlertReferences } from './alertReferences';
import { filterAlerts, hasSelector, isOperatorWide, type SelectorPredicate } from './filterAlerts';

/** `bbox` and `stopIds` add up. An unknown id is ignored, so that one outdated favourite does not fail the list. */
function createStopFilter(
  timetable: Timetable,
  { bbox, stopIds }: AlertsQuery,
): SelectorPredicate | undefined {
  if (!bbox && !stopIds) return undefined;
  const { stops } = timetable;
  const listedStopIndexes = (stopIds ?? [])
    .flatMap((stopId) => stops.findIndex(stopId) ?? [])
    .flatMap((stopIndex) => stops.getMemberIndexes(stopIndex));
  const stopIndexes = new Set([...listedStopIndexes, ...(bbox ? stops.findIndexesInBounds(bbox) : [])]);
  const routeIndexes = timetable.patterns.getRouteIndexesAtStops(stopIndexes);
  return (routeIndex, stopIndex) => routeIndexes.has(routeIndex) || stopIndexes.has(stopIndex);
}

/** Includes feeds without a key: a list that lacks an operator's alerts must not read as "no disruptions". */
function getOperatorIdsWithoutAlertFeed({ feedStatuses }: RealtimeState): string[] {
  return feedStatuses
    .filter(({ kind, status }) => kind === 'alerts' && status !== 'up')
    .map(({ operatorId }) => operatorId);
}

/** Lists current and planned alerts. Operator-wide ones pass the `bbox` and `stopIds` filters. */
export function getAlerts({ timetable, realtime, nowSec }: QueryContext, query: AlertsQuery): AlertsResponse {
  const stopFilter = createStopFilter(timetable, query);
  const isRequestedOperator = (operatorId: string): boolean =>
    operatorId === (query.operatorId ?? operatorId);
  const locators = filterAlerts(realtime.alertTables, nowSec, (table, alertIndex) => {
    if (!isRequestedOperator(table.operatorIds[alertIndex])) return false;
    return !stopFilter || isOperatorWide(table, alertIndex) || hasSelector(table, alertIndex, stopFilter);
  });

  const page = readAlertPage(locators, nowSec, query);
  const { routeIndexes, stopIndexes } = getAlertReferences(timetable, page.alerts);
  return {
    serverTime: formatIsoTime(nowSec),
    unavailableOperatorIds: getOperatorIdsWithoutAlertFeed(realtime).filter(isRequestedOperator),
    ...page,
    routes: timetable.routes.getRoutes(routeIndexes),
    stops: timetable.stops.getStops(stopIndexes),
  };
}
