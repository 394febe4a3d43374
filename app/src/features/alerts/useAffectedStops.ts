import type { Stop } from '@transit/core';
import { useRouteStops } from '../../api/hooks/useRouteStops';
import type { QueryState } from '../../api/queryState';
import type { AlertData } from './display/alertData';

const NO_STOPS: Stop[] = [];

export interface AffectedStops {
  stops: Stop[];
  /** Null when the alert names its own stops. */
  routeStopsQuery: QueryState<unknown> | null;
}

/** Gives the stops that an alert names, or else all stops of its routes. */
export function useAffectedStops(data: AlertData | null): AffectedStops {
  const routeIds = data?.stops.length === 0 ? data.routes.map(({ id }) => id) : null;
  const routeStopsQuery = useRouteStops(routeIds);
  if (routeIds === null) return { stops: data?.stops ?? NO_STOPS, routeStopsQuery: null };
  return { stops: routeStopsQuery.data?.stops ?? NO_STOPS, routeStopsQuery };
}
