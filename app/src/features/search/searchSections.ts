import type { Place, PlacesResponse, Route } from '@transit/core';
import { isNameMatch } from '../../api/client/stopPlace';
import { getEndpointKey } from '../../storage/endpoints';
import type { FavouriteStop, PlaceEndpoint } from '../../storage/records';

export interface SearchResult {
  endpoint: PlaceEndpoint;
  favouriteLabel?: string;
  /** Undefined for a recent search, and for a favourite. */
  place?: Place;
  /** The lines of `place`, busiest first. */
  routes?: Route[];
}

interface SearchSection {
  name: 'favourites' | 'recent' | 'stops' | 'addresses' | 'more';
  results: SearchResult[];
}

const MAX_LEADING_RANK = 5;
const SECTION_NAMES = { stop: 'stops', address: 'addresses' } as const;

type Favourite = Pick<FavouriteStop, 'stop' | 'label'>;

function convertPlaceToResult(place: Place, { routes, stops }: PlacesResponse): SearchResult {
  const stop = stops.find(({ id }) => id === place.stopId);
  const { name, municipality, lat, lon } = place;
  return {
    place,
    routes: place.routeIds.flatMap((routeId) => routes.filter(({ id }) => id === routeId)),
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

/** The type of the best result leads. Its low-ranked results come last, so they do not bury the other type. */
function groupRankedResults(results: readonly SearchResult[]): SearchSection[] {
  const leadingType = results[0]?.endpoint.type ?? 'stop';
  const otherType = leadingType === 'stop' ? 'address' : 'stop';
  const hasLeadingType = ({ endpoint }: SearchResult): boolean => endpoint.type === leadingType;
  if (results.every(hasLeadingType)) return [{ name: SECTION_NAMES[leadingType], results: [...results] }];
  return [
    { name: SECTION_NAMES[leadingType], results: results.slice(0, MAX_LEADING_RANK).filter(hasLeadingType) },
    { name: SECTION_NAMES[otherType], results: results.filter((result) => !hasLeadingType(result)) },
    { name: 'more', results: results.slice(MAX_LEADING_RANK).filter(hasLeadingType) },
  ];
}

export function buildResultSections(
  searchText: string,
  favourites: readonly Favourite[],
  response: PlacesResponse,
): SearchSection[] {
  const { places } = response;
  const matchingFavourites = favourites.filter(
    ({ stop, label }) =>
      places.some(({ stopId }) => stopId === stop.id) ||
      isNameMatch(`${label} ${stop.localName}`, searchText),
  );
  const results = places.map((place) => convertPlaceToResult(place, response));
  return prependFavourites(matchingFavourites, groupRankedResults(results));
}
