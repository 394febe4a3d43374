import {
  TRANSIT_MODES,
  type DeparturesResponse,
  type Route,
  type Stop,
  type TransitMode,
} from '@transit/core';

export interface FilterOptions {
  modes: TransitMode[];
  /** One route per line, by mode and then by number. */
  lines: Route[];
  /** Rail platforms are left out, because a train can change its platform. */
  memberStops: { stop: Stop; lines: Route[] }[];
}

/** Comparing lengths first sorts line 7 before line 71. */
function compareLines(first: Route, second: Route): number {
  return (
    TRANSIT_MODES.indexOf(first.mode) - TRANSIT_MODES.indexOf(second.mode) ||
    first.shortName.length - second.shortName.length ||
    first.shortName.localeCompare(second.shortName)
  );
}

function listLines({ departures, routes }: Pick<DeparturesResponse, 'departures' | 'routes'>): Route[] {
  const routeIds = new Set(departures.map(({ routeId }) => routeId));
  const routesByLine = new Map(
    routes
      .filter(({ id }) => routeIds.has(id))
      .map((route) => [`${route.operatorId} ${route.shortName}`, route]),
  );
  return [...routesByLine.values()].sort(compareLines);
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
  return {
    modes: [...new Set(lines.map(({ mode }) => mode))],
    lines,
    memberStops: memberStops.filter((memberStop) => memberStop.lines.some(({ mode }) => mode !== 'rail')),
  };
}
