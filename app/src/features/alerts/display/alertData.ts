import {
  getStopName,
  type Alert,
  type AlertsResponse,
  type Language,
  type Route,
  type Stop,
} from '@transit/core';

/** The stops of more routes would cover the map. */
const MAX_MAPPED_ROUTE_COUNT = 50;

/** An alert with the routes and stops to which it refers. */
export interface AlertData {
  alert: Alert;
  routes: Route[];
  stops: Stop[];
}

export function getAlertData(
  alert: Alert,
  { routes, stops }: Pick<AlertsResponse, 'routes' | 'stops'>,
): AlertData {
  const routeIds = new Set(alert.routeIds);
  const stopIds = new Set(alert.stopIds);
  return {
    alert,
    routes: routes.filter(({ id }) => routeIds.has(id)),
    stops: stops.filter(({ id }) => stopIds.has(id)),
  };
}

/** An alert without stops is shown by the stops of its routes. */
export function canShowOnMap({ routes, stops }: AlertData): boolean {
  return stops.length > 0 || (routes.length > 0 && routes.length <= MAX_MAPPED_ROUTE_COUNT);
}

/** Feeds list each member stop, so a stop that is closed in both directions occurs twice in `stops`. */
export function listStopGroups(stops: readonly Stop[], language: Language): { id: string; name: string }[] {
  const namesByGroupId = new Map(
    stops.map((stop) => [stop.parentStationId ?? stop.id, getStopName(stop, language)]),
  );
  return [...namesByGroupId].map(([id, name]) => ({ id, name }));
}
