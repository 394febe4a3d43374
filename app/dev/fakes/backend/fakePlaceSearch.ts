import { convertStopToPlace, isNameMatch } from '../../../src/api/client/stopPlace';
import type { PlaceSearch } from '../../../src/services/appServices';
import type { BackendData } from '../../fixtures/backendData';

/** Searches the stop groups and addresses of `data`. */
export function createFakePlaceSearch(data: BackendData): PlaceSearch {
  return {
    searchPlaces(text, language) {
      const groups = data.stops.filter(({ parentStationId }) => parentStationId === null);
      const candidates = [
        ...groups.map((stop) => convertStopToPlace(stop, text, language)),
        ...data.addresses,
      ];
      const places = candidates.filter(({ name, matchedAlias }) => isNameMatch(matchedAlias ?? name, text));
      const stops = groups.filter(({ id }) => places.some(({ stopId }) => stopId === id));
      return Promise.resolve({ places, stops });
    },
  };
}
