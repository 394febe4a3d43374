import { formatIsoTime, type AlertsQuery, type AlertsResponse } from '@transit/core';
import type { QueryContext } from '../realtime/queryContext';
import type { RealtimeState } from '../realtime/realtimeState';
import type { Timetable } from '../timetable/timetable';
import { readAlertPage } from './alertPage';
import { getAlertReferences } from './alertReferences';
import { appliesToAllRoutes, hasSelector, type SelectorPredicate } from './filterAlerts';
import { createBoundsFilter, createStopIdFilter } from './locationFilters';

/** With both `bbox` and `stopIds`, either can match. */
function createLocationFilter(
  timetable: Timetable,
  { bbox, stopIds }: AlertsQuery,
): SelectorPredicate | undefined {
  const boundsFilter = bbox && createBoundsFilter(timetable, bbox);
  const stopIdFilter = stopIds && createStopIdFilter(timetable, stopIds);
  if (!boundsFilter || !stopIdFilter) return boundsFilter ?? stopIdFilter;
  return (routeIndex, stopIndex) =>
    boundsFilter(routeIndex, stopIndex) || stopIdFilter(routeIndex, stopIndex);
}

/** Includes feeds without a key: a list that lacks an operator's alerts must not read as "no disruptions". */
function getOperatorIdsWithoutAlertFeed({ feedStatuses }: RealtimeState): string[] {
  return feedStatuses
    .filter(({ kind, status }) => kind === 'alerts' && status !== 'up')
    .map(({ operatorId }) => operatorId);
}

/** Lists current and planned alerts. Those on all routes of an operator pass the `bbox` and `stopIds` filters. */
export function getAlerts({ timetable, realtime, nowSec }: QueryContext, query: AlertsQuery): AlertsResponse {
  const locationFilter = createLocationFilter(timetable, query);
  const isRequestedOperator = (operatorId: string): boolean =>
    query.operatorId === undefined || operatorId === query.operatorId;
  const page = readAlertPage(realtime.alertTables, nowSec, query, (table, alertIndex) => {
    if (!isRequestedOperator(table.operatorIds[alertIndex])) return false;
    return (
      !locationFilter ||
      appliesToAllRoutes(table, alertIndex) ||
      hasSelector(table, alertIndex, locationFilter)
    );
  });

  const { routeIndexes, stopIndexes } = getAlertReferences(timetable, page.alerts);
  return {
    serverTime: formatIsoTime(nowSec),
    unavailableOperatorIds: getOperatorIdsWithoutAlertFeed(realtime).filter(isRequestedOperator),
    ...page,
    routes: timetable.routes.getRoutes(routeIndexes),
    stops: timetable.stops.getStops(stopIndexes),
  };
}
