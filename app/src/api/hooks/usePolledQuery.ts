import { keepPreviousData, skipToken, useQuery, type QueryKey } from '@tanstack/react-query';
import { isNotFoundError } from '../client/apiError';
import { LIVE_REFRESH_INTERVAL_MS } from '../queryClient';
import { useIsQueryEnabled, useQueryState, type QueryOptions, type QueryState } from '../queryState';

interface PolledQuery<Body> extends QueryOptions {
  queryKey: QueryKey;
  /** null disables the query. */
  fetchResponse: ((signal: AbortSignal) => Promise<Body>) | null;
  pollIntervalMs?: number;
  /** Keeps the response of the previous `queryKey` until the new one arrives. */
  keepsPreviousData?: boolean;
}

export function usePolledQuery<Body>({
  queryKey,
  fetchResponse,
  pollIntervalMs = LIVE_REFRESH_INTERVAL_MS,
  keepsPreviousData = false,
  ...options
}: PolledQuery<Body>): QueryState<Body> {
  return useQueryState<Body>(
    useQuery<Body>({
      queryKey,
      queryFn: fetchResponse ? ({ signal }) => fetchResponse(signal) : skipToken,
      enabled: useIsQueryEnabled(options),
      refetchInterval: (query) => (isNotFoundError(query.state.error) ? false : pollIntervalMs),
      placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    }),
  );
}
