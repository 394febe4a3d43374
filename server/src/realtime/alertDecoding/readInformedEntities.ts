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

type RouteFilter = (routeIndex: RouteIndex) => boolean;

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

/** Returns nothing unless `route_type`, or one of an operator's several agencies, limits the selector's routes. */
function findRouteFilter(
  selector: transit_realtime.IEntitySelector,
  { timetable: { routes }, operatorId, getPublicId }: SelectorSource,
): RouteFilter | undefined {
  const routeType = findNumber(selector, 'routeType');
  const agencyId = findPublicId(selector.agencyId, getPublicId);
  const isAgencyLimited = agencyId !== undefined && routes.hasAgency(agencyId);
  if (routeType === undefined && !isAgencyLimited) return undefined;
  return (routeIndex) =>
    routes.getRoute(routeIndex).operatorId === operatorId &&
    (routeType === undefined || routes.getRoute(routeIndex).mode === findRouteTypeMode(routeType)) &&
    (!isAgencyLimited || routes.getAgencyId(routeIndex) === agencyId);
}

function selectRoutes({ routes }: Timetable, isSelected: RouteFilter): InformedEntity[] {
  return routes
    .getRoutes(listIndexes(routes.count).filter(isSelected))
    .map(({ id }) => ({ routeId: id, isImplicit: true }));
}

/** Selects member stops, so that an alert on the trains of a station omits its bus platforms. */
function selectRoutesAtStop(
  { patterns, routes, stops }: Timetable,
  isSelected: RouteFilter,
  stopId: string,
): InformedEntity[] {
  return stops
    .findStopOrPlatformIndexes(stopId)
    .flatMap((stopIndex) => stops.getMemberIndexes(stopIndex))
    .flatMap((memberIndex) =>
      routes
        .getRoutes([...patterns.getRouteIndexesAtStops([memberIndex])].filter(isSelected))
        .map(({ id }) => ({ routeId: id, stopId: stops.getId(memberIndex) })),
    );
}

/** Returns nothing for an operator-wide selector. */
export function readInformedEntities(
  selector: transit_realtime.IEntitySelector,
  hasPeriods: boolean,
  source: SelectorSource,
): InformedEntity[] {
  const { timetable, getPublicId } = source;
  const stopId = findPublicId(selector.stopId, getPublicId);
  if (selector.routeId || selector.trip) {
    const tripFilter = findTripFilter(selector, hasPeriods, source);
    return [{ routeId: findSelectorRouteId(selector, source), stopId, tripFilter }];
  }
  const routeFilter = findRouteFilter(selector, source);
  if (routeFilter) {
    const entities = stopId
      ? selectRoutesAtStop(timetable, routeFilter, stopId)
      : selectRoutes(timetable, routeFilter);
    return entities.length > 0 ? entities : [UNMATCHED_ENTITY];
  }
  if (stopId) return [{ stopId }];
  return findNumber(selector, 'directionId') === undefined ? [] : [UNMATCHED_ENTITY];
}
