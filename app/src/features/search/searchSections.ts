import type { Place, PlacesResponse, Stop } from '@transit/core';
import { getEndpointKey } from '../../storage/endpoints';
import type { FavouriteStop, PlaceEndpoint } from '../../storage/records';
import { matchesSearchText } from './textMatching';

export interface SearchResult {
  endpoint: PlaceEndpoint;
  favouriteLabel?: string;
  /** Undefined for a recent search, and for a favourite. */
  place?: Place;
}

interface SearchSection {
  name: 'favourites' | 'recent' | 'stops' | 'addresses';
  results: SearchResult[];
}

type Favourite = Pick<FavouriteStop, 'stop' | 'label'>;

function convertPlaceToResult(place: Place, stops: readonly Stop[]): SearchResult {
  const stop = stops.find(({ id }) => id === place.stopId);
  const { name, municipality, lat, lon } = place;
  return {
    place,
    endpoint: stop ? { type: 'stop', stop } : { type: 'address', name, municipality, lat, lon },
  };
}

/** Keeps the results whose endpoint passes `predicate`, and the sections that still have one. */
export function filterSections(
  sections: readonly SearchSection[],
  predicate: (endpoint: PlaceEndpoint) => boolean,
): SearchSection[] {
  return sections
    .map(({ name, results }) => ({ name, results: results.filter(({ endpoint }) => predicate(endpoint)) }))
    .filter(({ results }) => results.length > 0);
}

/** Puts `favourites` first and removes them from the other sections. */
function prependFavourites(
  favourites: readonly Favourite[],
  sections: readonly SearchSection[],
): SearchSection[] {
  const favouriteStopIds = new Set(favourites.map(({ stop }) => stop.id));
  const favouriteSection: SearchSection = {
    name: 'favourites',
    results: favourites.map(({ stop, label }) => ({
      endpoint: { type: 'stop', stop },
      favouriteLabel: label,
    })),
  };
  const otherSections = filterSections(
    sections,
    (endpoint) => !favouriteStopIds.has(getEndpointKey(endpoint)),
  );
  return favourites.length > 0 ? [favouriteSection, ...otherSections] : otherSections;
}

export function buildSuggestionSections(
  favourites: readonly Favourite[],
  recentSearches: readonly PlaceEndpoint[],
): SearchSection[] {
  return prependFavourites(favourites, [
    { name: 'recent', results: recentSearches.map((endpoint) => ({ endpoint })) },
  ]);
}

/** After the favourites comes the section that holds the best result. */
export function buildResultSections(
  searchText: string,
  favourites: readonly Favourite[],
  { places, stops }: PlacesResponse,
): SearchSection[] {
  const matchingFavourites = favourites.filter(
    ({ stop, label }) =>
      places.some(({ stopId }) => stopId === stop.id) ||
      matchesSearchText(`${label} ${stop.localName}`, searchText),
  );
  const results = places.map((place) => convertPlaceToResult(place, stops));
  const sections: SearchSection[] = [
    { name: 'stops', results: results.filter(({ endpoint }) => endpoint.type === 'stop') },
    { name: 'addresses', results: results.filter(({ endpoint }) => endpoint.type === 'address') },
  ];
  return prependFavourites(
    matchingFavourites,
    results[0]?.endpoint.type === 'address' ? sections.reverse() : sections,
  );
}
