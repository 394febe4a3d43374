import { convertStopToPlace, isNameMatch } from '../../../src/api/client/stopPlace';
import type { PlaceSearch } from '../../../src/services/appServices';
import type { BackendData } from '../../fixtures/backendData';

function listRouteIds({ trips }: BackendData, groupId: string): string[] {
  const servingTrips = trips.filter(({ stops }) =>
    stops.some(({ parentStationId }) => parentStationId === groupId),
  );
  return [...new Set(servingTrips.map(({ trip }) => trip.routeId))];
}

/** Searches the stop groups and addresses of `data`. */
export function createFakePlaceSearch(data: BackendData): PlaceSearch {
  return {
    searchPlaces(text, language) {
      const groups = data.stops.filter(({ parentStationId }) => parentStationId === null);
      const candidates = [
        ...groups.map((stop) => ({
          ...convertStopToPlace(stop, text, language),
          routeIds: listRouteIds(data, stop.id),
        })),
        ...data.addresses,
      ];
      const places = candidates.filter(({ name, matchedAlias }) => isNameMatch(matchedAlias ?? name, text));
      const stops = groups.filter(({ id }) => places.some(({ stopId }) => stopId === id));
      return Promise.resolve({ places, routes: data.routes, stops });
    },
  };
}
