import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { StopCache } from '../../storage/cache/stopCache';
import { useStorage } from '../../storage/storageContext';
import { useApi } from '../apiContext';
import type { StopCacheScope } from '../offline/stopCacheQueries';
import { LOCAL_QUERY_OPTIONS } from '../queryClient';

interface StopCacheQuery<Result> {
  scope: StopCacheScope;
  /** Distinguishes queries of one scope. */
  key: unknown[];
  readStops: (stops: StopCache) => Promise<Result>;
}

/** Has the area that the rider looks at downloaded next. */
function useDownloadPriority(scope: StopCacheScope | undefined): void {
  const { stopDownloader } = useApi();
  useEffect(() => {
    if (typeof scope !== 'object') return;
    stopDownloader.viewCenter = { lat: (scope.south + scope.north) / 2, lon: (scope.west + scope.east) / 2 };
  }, [scope, stopDownloader]);
}

/** Reads again when a download changes stops in `scope`, and keeps the previous result meanwhile. */
export function useStopCacheQuery<Result>(query: StopCacheQuery<Result> | null): Result | undefined {
  const { stops } = useStorage();
  useDownloadPriority(query?.scope);
  const { data } = useQuery<Result>({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: query ? ['stopCache', query.scope, ...query.key] : [],
    meta: { stopCacheScope: query?.scope },
    queryFn: query ? () => query.readStops(stops) : skipToken,
    placeholderData: keepPreviousData,
  });
  return query ? data : undefined;
}
