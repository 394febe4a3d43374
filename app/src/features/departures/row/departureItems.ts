import {
  getHeadsign,
  type Departure,
  type DeparturesResponse,
  type Language,
  type Route,
} from '@transit/core';
import { getDepartureKey } from '../../../api/hooks/appendDepartures';
import type { DepartureFilter } from '../../../storage/records';
import { getDepartureDisplay, type DepartureDisplay } from './departureDisplay';
import { findShortNextStopName } from './nextStopName';

/** Holds only what a row shows, so that two equal items need no second render. */
export interface DepartureItem extends Pick<
  Departure,
  'tripId' | 'serviceDate' | 'stopSequence' | 'platformCode' | 'scheduledPlatformCode'
> {
  key: string;
  route: Route;
  headsign: string;
  /** Tells the side of the road, for a bus or tram without a platform code. */
  nextStopName: string | null;
  display: Exclude<DepartureDisplay, { state: 'departed' }>;
}

interface DepartureItemOptions {
  filter: DepartureFilter | null;
  nowSec: number;
  isOutdated: boolean;
  language: Language;
}

function matchesFilter(departure: Departure, route: Route, filter: DepartureFilter | null): boolean {
  switch (filter?.type) {
    case undefined:
      return true;
    case 'mode':
      return route.mode === filter.mode;
    case 'route':
      return route.operatorId === filter.operatorId && route.shortName === filter.shortName;
    case 'memberStop':
      return departure.stopId === filter.stopId;
  }
}

function getDisplayedSec({ display: { state, time } }: DepartureItem): number {
  return state === 'outdated' ? time.scheduledSec : time.liveSec;
}

export function buildDepartureItems(
  { departures, routes, stops }: Pick<DeparturesResponse, 'departures' | 'routes' | 'stops'>,
  { filter, nowSec, isOutdated, language }: DepartureItemOptions,
): DepartureItem[] {
  const routesById = new Map(routes.map((route) => [route.id, route]));
  const stopsById = new Map(stops.map((stop) => [stop.id, stop]));

  const items = departures.flatMap((departure) => {
    const route = routesById.get(departure.routeId);
    const display = getDepartureDisplay(departure, nowSec, isOutdated);
    if (!route || display.state === 'departed' || !matchesFilter(departure, route, filter)) return [];

    const { tripId, serviceDate, stopSequence, platformCode, scheduledPlatformCode } = departure;
    const stop = stopsById.get(departure.stopId);
    const needsRoadSide = platformCode === null && (route.mode === 'bus' || route.mode === 'tram');
    return {
      key: getDepartureKey(departure),
      tripId,
      serviceDate,
      stopSequence,
      platformCode,
      scheduledPlatformCode,
      route,
      headsign: getHeadsign(departure, language),
      nextStopName: needsRoadSide && stop ? findShortNextStopName(stop, language) : null,
      display,
    };
  });
  // A delay is displayed in whole minutes, so the server's order by seconds holds only within one minute.
  return items.sort((first, second) => getDisplayedSec(first) - getDisplayedSec(second));
}
