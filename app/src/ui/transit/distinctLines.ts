import { TRANSIT_MODES, type Route } from '@transit/core';

/** Comparing lengths first sorts line 7 before line 71. */
function compareLines(first: Route, second: Route): number {
  return (
    TRANSIT_MODES.indexOf(first.mode) - TRANSIT_MODES.indexOf(second.mode) ||
    first.shortName.length - second.shortName.length ||
    first.shortName.localeCompare(second.shortName)
  );
}

/** Returns one route per line, by mode and then by number. De Lijn and NMBS have several routes per line. */
export function listDistinctLines(routes: readonly Route[]): Route[] {
  const routesByLine = new Map(routes.map((route) => [`${route.operatorId} ${route.shortName}`, route]));
  return [...routesByLine.values()].sort(compareLines);
}
