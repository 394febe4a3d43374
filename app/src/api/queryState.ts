import { useIsFocused } from '@react-navigation/native';
import type { QueryObserverBaseResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useServices } from '../services/servicesContext';
import { useIsOnline } from '../services/useIsOnline';
import { isNotFoundError } from './client/apiError';

/** `reconnecting` lasts during the retries, and `unavailable` from the last retry to the next success. */
export type QueryStatus = 'loading' | 'live' | 'reconnecting' | 'unavailable' | 'offline' | 'notFound';

export interface QueryState<Data> {
  /** The latest response, which stays under every status. */
  data: Data | undefined;
  status: QueryStatus;
  refreshData: () => void;
  /** True from a call of `refreshData` to its first response or failure. Polls do not set it. */
  isRefreshing: boolean;
}

export interface QueryOptions {
  /** False for a row or sheet that is not visible. Default: true. */
  isEnabled?: boolean;
}

type QueryResult = Pick<
  QueryObserverBaseResult,
  'error' | 'errorUpdateCount' | 'dataUpdatedAt' | 'failureCount' | 'fetchStatus'
> & { refetch: () => Promise<unknown> };

function getQueryStatus(query: QueryResult, isOnline: boolean): QueryStatus {
  const hasResponse = query.dataUpdatedAt > 0;
  if (isNotFoundError(query.error)) return 'notFound';
  if (!isOnline) return 'offline';
  // A query without a response clears its error at each new poll.
  if (query.error || (!hasResponse && query.errorUpdateCount > 0)) return 'unavailable';
  if (query.failureCount > 0) return 'reconnecting';
  return hasResponse ? 'live' : 'loading';
}

export function isConnectionFailure(status: QueryStatus): boolean {
  return status === 'offline' || status === 'reconnecting' || status === 'unavailable';
}

/** A query runs only while its screen is focused. */
export function useIsQueryEnabled({ isEnabled = true }: QueryOptions = {}): boolean {
  return useIsFocused() && isEnabled;
}

export function useQueryState<Data>(query: QueryResult & { data: Data | undefined }): QueryState<Data> {
  const { connectivity } = useServices();
  const isOnline = useIsOnline();
  const [isRefreshRequested, setIsRefreshRequested] = useState(false);
  const { refetch } = query;

  const refreshData = useCallback(() => {
    setIsRefreshRequested(true);
    void connectivity.refreshStatus();
    void refetch().then(() => setIsRefreshRequested(false));
  }, [connectivity, refetch]);

  return {
    data: query.data,
    status: getQueryStatus(query, isOnline),
    refreshData,
    isRefreshing: isRefreshRequested && query.fetchStatus === 'fetching' && query.failureCount === 0,
  };
}
