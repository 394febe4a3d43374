import type { TripResponse } from '@transit/core';
import { useLanguage } from '../../storage/storageHooks';
import { useApi } from '../apiContext';
import type { TripRequest } from '../client/apiClient';
import type { QueryOptions, QueryState } from '../queryState';
import { usePolledQuery } from './usePolledQuery';

export function useTrip(trip: TripRequest | null, options?: QueryOptions): QueryState<TripResponse> {
  const { client } = useApi();
  const language = useLanguage();
  return usePolledQuery({
    ...options,
    queryKey: ['trip', trip?.tripId, trip?.serviceDate, language],
    fetchResponse: trip && ((signal) => client.getTrip(trip, language, signal)),
  });
}
