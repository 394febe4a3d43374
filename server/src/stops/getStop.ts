import { TRANSIT_MODES, type Route, type StopResponse } from '@transit/core';
import type { Timetable } from '../timetable/timetable';

const shortNameCollator = new Intl.Collator('en', { numeric: true });

function compareRoutes(first: Route, second: Route): number {
  const modeOrder = TRANSIT_MODES.indexOf(first.mode) - TRANSIT_MODES.indexOf(second.mode);
  return modeOrder || shortNameCollator.compare(first.shortName, second.shortName);
}

/** `members` holds the served members of the stop's group; `routes` holds the routes at the stop itself. */
export function getStop({ stops, patterns, routes }: Timetable, stopId: string): StopResponse {
  const stopIndex = stops.getIndex(stopId);

  const routeIndexes = patterns.getRouteIndexesAtStops(stops.getMemberIndexes(stopIndex));
  const memberIndexes = stops.getMemberIndexes(stops.getGroupIndex(stopIndex));
  return {
    stop: stops.getStop(stopIndex),
    members: stops.getStops(memberIndexes.filter((memberIndex) => stops.isServed(memberIndex))),
    routes: routes.getRoutes(routeIndexes).sort(compareRoutes),
  };
}
