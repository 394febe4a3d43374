import type { transit_realtime } from 'gtfs-realtime-bindings';
import { listIndexes } from '../../arrays/listIndexes';
import type { RouteIndex } from '../../timetable/indexes';
import { findRouteTypeMode } from '../../timetable/routeType';
import type { Timetable } from '../../timetable/timetable';
import { UNMATCHED_ENTITY, type InformedEntity, type TripFilter } from '../alerts/feedAlert';
import { matchTripOrNearestRun } from '../apply/nearestRun';
import { findNumber } from '../gtfs/feedMessage';
import { findPublicId, readTripDescriptor, type IdMapper } from '../gtfs/readTripDescriptor';
import { findTripInstance } from '../liveTrips/findTripInstance';

export interface SelectorSource {
  timetable: Timetable;
  operatorId: string;
  nowSec: number;
  /** Converts any id of the feed. */
  getPublicId: IdMapper;
}

/** Returns the route that a selector names, or that of its trip. */
export function findSelectorRouteId(
  { routeId, trip }: transit_realtime.IEntitySelector,
  { timetable, getPublicId }: SelectorSource,
): string | undefined {
  const { patterns, trips } = timetable;
  const tripIndex = trip
    ? matchTripOrNearestRun(timetable, readTripDescriptor(trip, getPublicId))
    : undefined;
  if (tripIndex !== undefined) return patterns.getRoute(trips.getPatternIndex(tripIndex)).id;
  return findPublicId(routeId || trip?.routeId, getPublicId);
}

/** Without a service date, the alert's periods select the trip instances. Without those too, it is the nearest one. */
function findTripFilter(
  selector: transit_realtime.IEntitySelector,
  hasPeriods: boolean,
  { timetable, nowSec, getPublicId }: SelectorSource,
): TripFilter | undefined {
  const descriptor = readTripDescriptor(selector.trip ?? {}, getPublicId);
  if (descriptor.tripId === undefined && descriptor.startTime === undefined) {
    const directionId = findNumber(selector, 'directionId') ?? descriptor.directionId;
    return directionId === undefined ? undefined : { directionId };
  }

  const { serviceDate } = descriptor;
  const tripIndex = matchTripOrNearestRun(timetable, descriptor);
  if (tripIndex === undefined) return { tripId: descriptor.tripId ?? null, serviceDate };
  const tripId = timetable.trips.getId(tripIndex);
  if (serviceDate !== undefined || hasPeriods) return { tripId, serviceDate };
  const nearestInstance = findTripInstance(timetable, tripIndex, undefined, nowSec);
  return { tripId, serviceDate: nearestInstance?.serviceDay.serviceDate };
}

function filterRouteIdsByType(
  routeIndexes: Iterable<RouteIndex>,
  routeType: number,
  { timetable, operatorId }: SelectorSource,
): string[] {
  const mode = findRouteTypeMode(routeType);
  return timetable.routes
    .getRoutes(routeIndexes)
    .filter((route) => route.operatorId === operatorId && route.mode === mode)
    .map(({ id }) => id);
}

function selectRoutesOfType(routeType: number, source: SelectorSource): InformedEntity[] {
  const routeIds = filterRouteIdsByType(listIndexes(source.timetable.routes.count), routeType, source);
  if (routeIds.length === 0) return [UNMATCHED_ENTITY];
  return routeIds.map((routeId) => ({ routeId, isOfRouteType: true }));
}

/** Selects member stops, so that an alert on the trains of a station omits its bus platforms. */
function selectRoutesOfTypeAtStop(
  routeType: number,
  stopId: string,
  source: SelectorSource,
): InformedEntity[] {
  const { patterns, stops } = source.timetable;
  const memberIndexes = stops
    .findStopOrPlatformIndexes(stopId)
    .flatMap((stopIndex) => stops.getMemberIndexes(stopIndex));
  const entities = memberIndexes.flatMap((memberIndex) =>
    filterRouteIdsByType(patterns.getRouteIndexesAtStops([memberIndex]), routeType, source).map(
      (routeId) => ({
        routeId,
        stopId: stops.getId(memberIndex),
      }),
    ),
  );
  return entities.length > 0 ? entities : [UNMATCHED_ENTITY];
}

/** Returns nothing for an operator-wide selector. */
export function readInformedEntities(
  selector: transit_realtime.IEntitySelector,
  hasPeriods: boolean,
  source: SelectorSource,
): InformedEntity[] {
  const stopId = findPublicId(selector.stopId, source.getPublicId);
  if (selector.routeId || selector.trip) {
    const tripFilter = findTripFilter(selector, hasPeriods, source);
    return [{ routeId: findSelectorRouteId(selector, source), stopId, tripFilter }];
  }
  const routeType = findNumber(selector, 'routeType');
  if (routeType !== undefined)
    return stopId
      ? selectRoutesOfTypeAtStop(routeType, stopId, source)
      : selectRoutesOfType(routeType, source);
  if (stopId) return [{ stopId }];
  return findNumber(selector, 'directionId') === undefined ? [] : [UNMATCHED_ENTITY];
}
