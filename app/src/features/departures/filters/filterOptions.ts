import type { DeparturesResponse, Route, Stop, TransitMode } from '@transit/core';
import { listDistinctLines } from '../../../ui';

export interface FilterOptions {
  modes: TransitMode[];
  /** One route per line, by mode and then by number. */
  lines: Route[];
  /** By platform code. Rail platforms are left out, because a train can change its platform. */
  memberStops: Stop[];
}

/** Comparing lengths first sorts platform 2 before platform 11. */
function comparePlatforms(first: Stop, second: Stop): number {
  const [firstCode, secondCode] = [first.platformCode ?? '', second.platformCode ?? ''];
  return (
    firstCode.length - secondCode.length ||
    firstCode.localeCompare(secondCode) ||
    first.id.localeCompare(second.id)
  );
}

export function listFilterOptions({
  departures,
  routes,
  stops,
}: Pick<DeparturesResponse, 'departures' | 'routes' | 'stops'>): FilterOptions {
  const routeIds = new Set(departures.map(({ routeId }) => routeId));
  const railRouteIds = new Set(routes.filter(({ mode }) => mode === 'rail').map(({ id }) => id));
  const stopIds = new Set(
    departures.filter(({ routeId }) => !railRouteIds.has(routeId)).map(({ stopId }) => stopId),
  );
  const lines = listDistinctLines(routes.filter(({ id }) => routeIds.has(id)));
  return {
    modes: [...new Set(lines.map(({ mode }) => mode))],
    lines,
    memberStops: stops.filter(({ id }) => stopIds.has(id)).sort(comparePlatforms),
  };
}

export function hasFilterChoices({ lines, memberStops }: FilterOptions): boolean {
  return lines.length > 1 || memberStops.length > 1;
}
