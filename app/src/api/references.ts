/** A response names routes and stops by id, and lists each of them once. */
import type { Route, Stop } from '@transit/core';

export function getRoute({ routes }: { routes: readonly Route[] }, routeId: string): Route {
  const route = routes.find(({ id }) => id === routeId);
  if (!route) throw new Error(`routeId ${routeId} is not in the routes of the response`);
  return route;
}

export function getStop({ stops }: { stops: readonly Stop[] }, stopId: string): Stop {
  const stop = stops.find(({ id }) => id === stopId);
  if (!stop) throw new Error(`stopId ${stopId} is not in the stops of the response`);
  return stop;
}
