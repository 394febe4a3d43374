import { skipToken, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { parseIsoTime, type Language, type PlanEndpoint, type PlanResponse } from '@transit/core';
import { useLanguage } from '../../storage/storageHooks';
import { useApi } from '../apiContext';
import { getPlanParameters, type PlanRequest } from '../client/apiClient';
import type { Api } from '../createApi';
import { FIRST_PAGE_CURSOR, MINUTE_MS } from '../queryClient';
import { useIsQueryEnabled, useQueryState, type QueryOptions, type QueryState } from '../queryState';
import { mergeById } from './mergeById';

/** A rider who returns to older results gets a new search. Until then only `/itinerary` refreshes them. */
const MAX_PLAN_AGE_MS = 5 * MINUTE_MS;

type PlanPages = InfiniteData<PlanResponse, string | undefined>;

export interface PlanState extends QueryState<PlanResponse> {
  /** True once the results are older than `MAX_PLAN_AGE_MS`. */
  isStale: boolean;
  loadEarlier: () => void;
  loadLater: () => void;
  isLoadingEarlier: boolean;
  isLoadingLater: boolean;
}

function requestPlan(
  { client, stopIds }: Api,
  request: PlanRequest,
  language: Language,
  signal: AbortSignal,
): Promise<PlanResponse> {
  const { from, to } = request;
  const resolveEndpoint = (endpoint: PlanEndpoint): PlanEndpoint =>
    'stopId' in endpoint ? { stopId: stopIds.getCurrentId(endpoint.stopId) } : endpoint;

  return stopIds.requestWithCurrentIds(
    [from, to].flatMap((endpoint) => ('stopId' in endpoint ? [endpoint.stopId] : [])),
    () =>
      client.getPlan({ ...request, from: resolveEndpoint(from), to: resolveEndpoint(to) }, language, signal),
  );
}

function mergePages({ pages }: PlanPages): PlanResponse {
  return pages.reduce((earlier, later) => ({
    ...earlier,
    laterCursor: later.laterCursor,
    emptyReason: earlier.emptyReason && later.emptyReason,
    firstMorningItinerary: later.firstMorningItinerary ?? earlier.firstMorningItinerary,
    itineraries: mergeById([earlier.itineraries, later.itineraries]).sort(
      (first, second) => parseIsoTime(first.departAt) - parseIsoTime(second.departAt),
    ),
    alerts: mergeById([earlier.alerts, later.alerts]),
    routes: mergeById([earlier.routes, later.routes]),
    stops: mergeById([earlier.stops, later.stops]),
  }));
}

/** A refetch starts from the first page's cursor, which after "Earlier" lies in the past. */
function keepInitialPage({ pages, pageParams }: PlanPages): PlanPages {
  const index = pageParams.indexOf(FIRST_PAGE_CURSOR);
  return { pages: pages.slice(index, index + 1), pageParams: [FIRST_PAGE_CURSOR] };
}

export function usePlan(request: PlanRequest | null, options?: QueryOptions): PlanState {
  const api = useApi();
  const language = useLanguage();
  const queryKey = ['plan', request && getPlanParameters(request), language];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: request
      ? ({ pageParam, signal }) => requestPlan(api, { ...request, cursor: pageParam }, language, signal)
      : skipToken,
    initialPageParam: FIRST_PAGE_CURSOR,
    getPreviousPageParam: (page) => page.earlierCursor,
    getNextPageParam: (page) => page.laterCursor,
    select: mergePages,
    enabled: useIsQueryEnabled(options),
    staleTime: MAX_PLAN_AGE_MS,
    gcTime: 0,
  });
  const state = useQueryState(query);

  return {
    ...state,
    refreshData() {
      api.queryClient.setQueryData<PlanPages>(queryKey, (pages) => pages && keepInitialPage(pages));
      state.refreshData();
    },
    isStale: query.isStale,
    loadEarlier: () => void query.fetchPreviousPage({ cancelRefetch: false }),
    loadLater: () => void query.fetchNextPage({ cancelRefetch: false }),
    isLoadingEarlier: query.isFetchingPreviousPage,
    isLoadingLater: query.isFetchingNextPage,
  };
}
