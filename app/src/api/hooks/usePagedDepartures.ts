import { useInfiniteQuery } from '@tanstack/react-query';
import { DEPARTURE_WINDOW_SEC, getExpectedDepartureSec, type DeparturesResponse } from '@transit/core';
import { useMemo, useState } from 'react';
import { useLanguage } from '../../storage/storageHooks';
import { useApi } from '../apiContext';
import { LIVE_REFRESH_INTERVAL_MS } from '../queryClient';
import { useIsQueryEnabled, type QueryState } from '../queryState';
import { useNowSec } from '../useNowSec';
import { appendDepartures } from './appendDepartures';
import { useDepartures } from './useDepartures';

interface DeparturePage {
  response: DeparturesResponse;
  endSec: number;
}

export interface PagedDepartures extends QueryState<DeparturesResponse> {
  /** The end of the last page that `loadMore` has added. */
  endSec: number | undefined;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** Gives the current departure window, to which each call of `loadMore` appends the next. */
export function usePagedDepartures(stopId: string): PagedDepartures {
  const { client, stopIds } = useApi();
  const language = useLanguage();
  const nowSec = useNowSec();
  const currentQuery = useDepartures(stopId);
  const [laterStartSec, setLaterStartSec] = useState<number | null>(null);

  /** Skips a period without service, such as the night. */
  async function requestPage(timeSec: number, signal: AbortSignal): Promise<DeparturePage> {
    const response = await client.getDepartures(
      { stopId: stopIds.getCurrentId(stopId), timeSec },
      language,
      signal,
    );
    const endSec = timeSec + DEPARTURE_WINDOW_SEC;
    if (response.departures.length > 0 || response.nextDeparture === null) return { response, endSec };
    return requestPage(Math.max(endSec, getExpectedDepartureSec(response.nextDeparture)), signal);
  }

  const initialPageParam = laterStartSec ?? nowSec + DEPARTURE_WINDOW_SEC;
  const laterQuery = useInfiniteQuery({
    queryKey: ['laterDepartures', stopId, laterStartSec, language],
    queryFn: ({ pageParam, signal }) => requestPage(pageParam, signal),
    initialPageParam,
    getNextPageParam: (page) => page.endSec,
    enabled: useIsQueryEnabled({ isEnabled: laterStartSec !== null }),
    refetchInterval: LIVE_REFRESH_INTERVAL_MS,
  });

  const pages = laterQuery.data?.pages;
  const data = useMemo(
    () =>
      currentQuery.data && appendDepartures(currentQuery.data, pages?.map(({ response }) => response) ?? []),
    [currentQuery.data, pages],
  );

  function loadMore(): void {
    if (laterStartSec === null) setLaterStartSec(initialPageParam);
    else void laterQuery.fetchNextPage();
  }

  return {
    ...currentQuery,
    data,
    endSec: pages?.at(-1)?.endSec,
    isLoadingMore: laterQuery.isLoading || laterQuery.isFetchingNextPage,
    loadMore,
  };
}
