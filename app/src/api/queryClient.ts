import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { AppServices } from '../services/appServices';
import { isRetryableError } from './client/apiError';

export const MINUTE_MS = 60_000;
export const LIVE_REFRESH_INTERVAL_MS = 20_000;
export const STATIC_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export const MAX_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 2000;

/** For a query that reads SQLite instead of the network. */
export const LOCAL_QUERY_OPTIONS = { networkMode: 'always', staleTime: Infinity, gcTime: 0 } as const;

/** The first page is requested without a cursor. The type is that of every page's cursor. */
export const FIRST_PAGE_CURSOR: string | undefined = undefined;

/** Gives 2, 4 and 8 s. `failureCount` is 0 before the first retry. */
export function getRetryDelayMs(failureCount: number): number {
  return FIRST_RETRY_DELAY_MS * 2 ** failureCount;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryableError(error),
        retryDelay: getRetryDelayMs,
      },
    },
  });
}

/** Pauses queries offline and in the background, and refreshes them on return. Returns the undo function. */
export function connectQueryClient(queryClient: QueryClient, services: AppServices): () => void {
  const unsubscribeOnline = services.connectivity.isOnline.subscribe((isOnline) =>
    onlineManager.setOnline(isOnline),
  );
  const unsubscribeFocus = services.isInForeground.subscribe((isFocused) =>
    focusManager.setFocused(isFocused),
  );
  queryClient.mount();

  return () => {
    unsubscribeOnline();
    unsubscribeFocus();
    queryClient.unmount();
    queryClient.clear();
  };
}
