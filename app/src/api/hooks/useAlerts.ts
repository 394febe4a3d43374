import { skipToken, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import type { AlertsResponse } from '@transit/core';
import { useLanguage } from '../../storage/storageHooks';
import { useApi } from '../apiContext';
import { getAlertsParameters, type AlertsRequest } from '../client/apiClient';
import { FIRST_PAGE_CURSOR, MINUTE_MS } from '../queryClient';
import { useIsQueryEnabled, useQueryState, type QueryOptions, type QueryState } from '../queryState';
import { mergeById } from './mergeById';

const ALERTS_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export interface AlertsState extends QueryState<AlertsResponse> {
  hasMore: boolean;
  loadMore: () => void;
}

function mergePages({ pages }: InfiniteData<AlertsResponse>): AlertsResponse {
  return pages.reduce((merged, page) => ({
    ...merged,
    nextCursor: page.nextCursor,
    alerts: mergeById([merged.alerts, page.alerts]),
    routes: mergeById([merged.routes, page.routes]),
    stops: mergeById([merged.stops, page.stops]),
  }));
}

export function useAlerts(filter: AlertsRequest | null, options?: QueryOptions): AlertsState {
  const { client } = useApi();
  const language = useLanguage();
  const query = useInfiniteQuery({
    queryKey: ['alerts', filter && getAlertsParameters(filter), language],
    queryFn: filter
      ? ({ pageParam, signal }) => client.getAlerts({ ...filter, cursor: pageParam }, language, signal)
      : skipToken,
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    enabled: useIsQueryEnabled(options),
    refetchInterval: ALERTS_REFRESH_INTERVAL_MS,
  });

  return {
    ...useQueryState(query),
    hasMore: query.hasNextPage,
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}
