import type { ItineraryResponse } from '@transit/core';
import { useLanguage } from '../../storage/storageHooks';
import { useApi } from '../apiContext';
import type { QueryOptions, QueryState } from '../queryState';
import { usePolledQuery } from './usePolledQuery';

export function useItinerary(id: string | null, options?: QueryOptions): QueryState<ItineraryResponse> {
  const { client } = useApi();
  const language = useLanguage();
  return usePolledQuery({
    ...options,
    queryKey: ['itinerary', id, language],
    fetchResponse: id === null ? null : (signal) => client.getItinerary(id, language, signal),
  });
}
