import type { DeparturesResponse, Route, Stop, TransitMode } from '@transit/core';
import { listDistinctLines } from '../../../ui';

export interface FilterOptions {
  modes: TransitMode[];
  /** One route per line, by mode and then by number. */
  lines: Route[];
  /** In the order of their first line. Rail platforms are left out, because a train can change its platform. */
  memberStops: Stop[];
}

function listLines({ departures, routes }: Pick<DeparturesResponse, 'departures' | 'routes'>): Route[] {
  const routeIds = new Set(departures.map(({ routeId }) => routeId));
  return listDistinctLines(routes.filter(({ id }) => routeIds.has(id)));
}

export function listFilterOptions({
  departures,
  routes,
  stops,
}: Pick<DeparturesResponse, 'departures' | 'routes' | 'stops'>): FilterOptions {
  const lines = listLines({ departures, routes });
  const memberStops = stops.map((stop) => ({
    stop,
    lines: listLines({ departures: departures.filter(({ stopId }) => stopId === stop.id), routes }),
  }));
  const getLineIndex = (route: Route | undefined): number =>
    lines.findIndex(({ mode, shortName }) => mode === route?.mode && shortName === route.shortName);
  return {
    modes: [...new Set(lines.map(({ mode }) => mode))],
    lines,
    memberStops: memberStops
      .filter((memberStop) => memberStop.lines.some(({ mode }) => mode !== 'rail'))
      .sort((first, second) => getLineIndex(first.lines[0]) - getLineIndex(second.lines[0]))
      .map(({ stop }) => stop),
  };
}

export function hasFilterChoices({ lines, memberStops }: FilterOptions): boolean {
  return lines.length > 1 || memberStops.length > 1;
}
