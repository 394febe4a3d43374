import type { StopsResponse } from '@transit/core';
import { useApi } from '../apiContext';
import { STATIC_REFRESH_INTERVAL_MS } from '../queryClient';
import type { QueryState } from '../queryState';
import { usePolledQuery } from './usePolledQuery';

export function useRouteStops(routeIds: readonly string[] | null): QueryState<StopsResponse> {
  const { client } = useApi();
  return usePolledQuery({
    queryKey: ['routeStops', routeIds],
    fetchResponse: routeIds && ((signal) => client.getRouteStops(routeIds, signal)),
    pollIntervalMs: STATIC_REFRESH_INTERVAL_MS,
  });
}
