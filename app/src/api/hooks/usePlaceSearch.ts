import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MAX_SEARCH_TEXT_LENGTH, type PlacesResponse } from '@transit/core';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../services/servicesContext';
import { useLanguage } from '../../storage/storageHooks';
import { useApi } from '../apiContext';
import { convertStopToPlace } from '../client/stopPlace';
import { isConnectionFailure, useQueryState, type QueryState } from '../queryState';
import { useStopCacheQuery } from './useStopCacheQuery';

export const MIN_SEARCH_TEXT_LENGTH = 2;
const DEBOUNCE_DELAY_MS = 150;

function normalizeSearchText(text: string): string {
  // encodeURIComponent throws on the half of an emoji that slice can leave.
  return text
    .trim()
    .slice(0, MAX_SEARCH_TEXT_LENGTH)
    .replace(/[\ud800-\udbff]$/, '');
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);
  return debouncedText;
}

/** Keeps the previous results until new ones arrive. Without a connection it searches the cached stops. */
export function usePlaceSearch(typedText: string): QueryState<PlacesResponse> {
  const { placeSearch } = useServices();
  const { stopDownloader } = useApi();
  const language = useLanguage();
  const text = useDebouncedText(normalizeSearchText(typedText));
  const isSearchable = text.length >= MIN_SEARCH_TEXT_LENGTH;

  const state = useQueryState(
    useQuery({
      queryKey: ['places', text, language],
      queryFn: ({ signal }) => placeSearch.searchPlaces(text, language, signal),
      enabled: isSearchable,
      staleTime: Infinity,
      placeholderData: keepPreviousData,
    }),
  );

  const isLocalSearch = isSearchable && isConnectionFailure(state.status);
  const stops = useStopCacheQuery(
    isLocalSearch
      ? {
          scope: 'all',
          key: ['search', text],
          readStops: (cache) => cache.searchStops(text, stopDownloader.viewCenter),
        }
      : null,
  );
  const localResults = useMemo(
    () =>
      stops && { stops, routes: [], places: stops.map((stop) => convertStopToPlace(stop, text, language)) },
    [stops, text, language],
  );

  if (!isSearchable) return { ...state, data: undefined };
  return { ...state, data: localResults ?? state.data };
}
