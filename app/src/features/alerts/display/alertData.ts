import {
  getStopName,
  type Alert,
  type AlertsResponse,
  type Language,
  type Route,
  type Stop,
} from '@transit/core';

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

/** Feeds list each member stop, so a stop that is closed in both directions occurs twice in `stops`. */
export function listStopGroups(stops: readonly Stop[], language: Language): { id: string; name: string }[] {
  const namesByGroupId = new Map(
    stops.map((stop) => [stop.parentStationId ?? stop.id, getStopName(stop, language)]),
  );
  return [...namesByGroupId].map(([id, name]) => ({ id, name }));
}
