import type { ActivePeriod, Alert } from '@transit/core';
import { createIndexLists, NO_INDEX, type IndexLists } from '../../arrays/indexLists';
import { createStringTable, type StringTable } from '../../arrays/stringTable';
import type { RouteIndex, StopIndex } from '../../timetable/indexes';
import { getOperatorId } from '../../timetable/publicId';
import type { Timetable } from '../../timetable/timetable';
import { getAlertSortKey } from './alertOrder';
import { isOperatorWideAlert, type FeedAlert, type InformedEntity, type TripFilter } from './feedAlert';

/** A stop or route that the timetable lacks. It selects none, whereas `NO_INDEX` selects all. */
const UNKNOWN_INDEX = -2;

/** Every response with an alert includes the routes that it lists, so an alert on all buses lists none. */
const MAX_LISTED_IMPLICIT_ROUTE_COUNT = 100;

/** The part of an alert that depends on neither the time nor the language of a request. */
export type AlertRecord = Omit<Alert, 'activeFrom' | 'activeTo'>;

/** The key of every array is an alert index. Alerts are ordered by sort key. */
export interface AlertData {
  /** `AlertRecord`s as JSON. */
  records: StringTable;
  sortKeys: Float64Array;
  operatorIds: string[];
  /** Alerts with a lower index are operator-wide. */
  operatorWideCount: number;
  /** The start of the first active period, or -Infinity. */
  startTimesSec: Float64Array;
  /** The end of the last active period, or Infinity. */
  endTimesSec: Float64Array;
  /** The RouteIndex of each selector; `NO_INDEX` selects every route. */
  selectorRouteIndexes: IndexLists;
  /** Parallel to `selectorRouteIndexes.values`: a member stop; `NO_INDEX` selects every stop. */
  selectorStopIndexes: Int32Array;
  /** Index in `selectorStopIndexes` → the filter of a selector that names a trip or a direction. */
  selectorTripFilters: Map<number, TripFilter>;
}

interface Selector extends Omit<InformedEntity, 'routeId' | 'stopId'> {
  routeIndex: RouteIndex;
  stopIndex: StopIndex;
}

interface ResolvedAlert {
  record: AlertRecord;
  sortKey: number;
  selectors: Selector[];
}

function resolveStopId({ stops }: Timetable, stopId: string | undefined): StopIndex[] {
  if (stopId === undefined) return [NO_INDEX];
  const stopIndexes = stops.findStopOrPlatformIndexes(stopId);
  return stopIndexes.length > 0 ? stopIndexes : [UNKNOWN_INDEX];
}

function resolveEntity(timetable: Timetable, { routeId, stopId, ...options }: InformedEntity): Selector[] {
  const routeIndex =
    routeId === undefined ? NO_INDEX : (timetable.routes.findIndex(routeId) ?? UNKNOWN_INDEX);
  return resolveStopId(timetable, stopId).map((stopIndex) => ({ ...options, routeIndex, stopIndex }));
}

/** A direction does not count: without a route, it would select half the trips of every operator. */
function hasRouteOrTrip({ routeIndex, tripFilter }: Selector): boolean {
  return routeIndex !== NO_INDEX || tripFilter?.tripId !== undefined;
}

/** An alert on a station applies to its platforms, and not to other operators' stops in the same group. */
function expandStopGroup({ stops }: Timetable, selector: Selector, operatorId: string): Selector[] {
  if (selector.stopIndex < 0) return hasRouteOrTrip(selector) ? [selector] : [];
  return stops
    .getMemberIndexes(selector.stopIndex)
    .filter((stopIndex) => stops.getOperatorId(stopIndex) === operatorId)
    .map((stopIndex) => ({ ...selector, stopIndex }));
}

function getKnownIndexes(indexes: number[]): number[] {
  return [...new Set(indexes)].filter((index) => index >= 0);
}

function getListedSelectors(selectors: Selector[]): Selector[] {
  const namedSelectors = selectors.filter(({ isImplicit }) => !isImplicit);
  return selectors.length - namedSelectors.length > MAX_LISTED_IMPLICIT_ROUTE_COUNT
    ? namedSelectors
    : selectors;
}

function resolveAlert(timetable: Timetable, alert: FeedAlert): ResolvedAlert {
  const { informedEntities, activePeriods, ...content } = alert;
  const operatorId = getOperatorId(alert.id);
  const selectors = informedEntities.flatMap((entity) => resolveEntity(timetable, entity));
  const listedSelectors = getListedSelectors(selectors);
  const routes = timetable.routes.getRoutes(
    getKnownIndexes(listedSelectors.map(({ routeIndex }) => routeIndex)),
  );
  const stopIndexes = getKnownIndexes(listedSelectors.map(({ stopIndex }) => stopIndex));
  return {
    record: {
      ...content,
      operatorIds: [operatorId],
      routeIds: routes.map((route) => route.id),
      stopIds: stopIndexes.map((stopIndex) => timetable.stops.getId(stopIndex)),
      isOperatorWide: isOperatorWideAlert(alert),
      activePeriods: activePeriods.toSorted(
        (first, second) => (first.activeFrom ?? 0) - (second.activeFrom ?? 0),
      ),
    },
    sortKey: getAlertSortKey(alert, routes.at(0)),
    selectors: selectors.flatMap((selector) => expandStopGroup(timetable, selector, operatorId)),
  };
}

function getEndTimeSec(activePeriods: ActivePeriod[]): number {
  if (activePeriods.length === 0) return Infinity;
  return Math.max(...activePeriods.map(({ activeTo }) => activeTo ?? Infinity));
}

/** Ids that the timetable lacks are omitted from an alert, which does not make it operator-wide. */
export function buildAlertData(timetable: Timetable, feedAlerts: readonly FeedAlert[]): AlertData {
  const alerts = feedAlerts
    .map((alert) => resolveAlert(timetable, alert))
    .sort((first, second) => first.sortKey - second.sortKey);
  const records = alerts.map(({ record }) => record);
  const selectorLists = alerts.map(({ selectors }) => selectors);
  return {
    records: createStringTable(records.map((record) => JSON.stringify(record))),
    sortKeys: Float64Array.from(alerts, ({ sortKey }) => sortKey),
    operatorIds: records.map(({ id }) => getOperatorId(id)),
    operatorWideCount: records.filter(({ isOperatorWide }) => isOperatorWide).length,
    startTimesSec: Float64Array.from(
      records,
      ({ activePeriods }) => activePeriods.at(0)?.activeFrom ?? -Infinity,
    ),
    endTimesSec: Float64Array.from(records, ({ activePeriods }) => getEndTimeSec(activePeriods)),
    selectorRouteIndexes: createIndexLists(
      selectorLists.map((list) => list.map(({ routeIndex }) => routeIndex)),
    ),
    selectorStopIndexes: Int32Array.from(selectorLists.flat(), ({ stopIndex }) => stopIndex),
    selectorTripFilters: new Map(
      selectorLists.flat().flatMap(({ tripFilter }, index) => (tripFilter ? [[index, tripFilter]] : [])),
    ),
  };
}
