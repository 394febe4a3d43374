import { skipToken, useQuery } from '@tanstack/react-query';
import type { OfflineResource } from '../offline/offlineResources';
import { LIVE_REFRESH_INTERVAL_MS, LOCAL_QUERY_OPTIONS, STATIC_REFRESH_INTERVAL_MS } from '../queryClient';
import { isConnectionFailure, type QueryOptions, type QueryState } from '../queryState';
import { usePolledQuery } from './usePolledQuery';

/**
 * Gives the resource's saved copy while there is no response:
 * at once for a `static` resource, and only after the connection has failed for a `live` one.
 */
export function useOfflineResource<Body>(
  resource: OfflineResource<Body> | null,
  kind: 'live' | 'static',
  options?: QueryOptions,
): QueryState<Body> {
  const state = usePolledQuery({
    ...options,
    queryKey: resource?.queryKey ?? [],
    fetchResponse: resource?.fetchResponse ?? null,
    pollIntervalMs: kind === 'live' ? LIVE_REFRESH_INTERVAL_MS : STATIC_REFRESH_INTERVAL_MS,
  });

  const acceptsSavedCopy =
    isConnectionFailure(state.status) || (kind === 'static' && state.status === 'loading');
  const needsSavedCopy = acceptsSavedCopy && state.data === undefined;
  const savedCopy = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['savedResponse', resource?.queryKey],
    queryFn: resource?.findSavedResponse ?? skipToken,
    enabled: needsSavedCopy,
  });

  if (!needsSavedCopy) return state;
  // Otherwise the "offline, nothing saved" state would show for a frame before the saved copy.
  if (savedCopy.isLoading) return { ...state, status: 'loading' };
  return { ...state, data: savedCopy.data ?? undefined };
}
