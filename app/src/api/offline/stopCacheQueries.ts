import type { BoundingBox } from '@transit/core';
import type { QueryClient } from '@tanstack/react-query';
import type { StopPortion } from '../../storage/cache/stopPortionRepository';

export const STOP_CACHE_QUERY_KEY = 'stopCache';

/** The stops that a query on the stop cache reads. It is the second element of the query key. */
export type StopCacheScope = 'all' | 'stations' | BoundingBox;

function isAffected(scope: StopCacheScope, { bounds, isStationsOnly }: StopPortion): boolean {
  if (scope === 'all') return true;
  if (scope === 'stations') return isStationsOnly;
  return (
    scope.west <= bounds.east &&
    scope.east >= bounds.west &&
    scope.south <= bounds.north &&
    scope.north >= bounds.south
  );
}

export async function refreshStopCacheQueries(
  queryClient: QueryClient,
  changedPortion: StopPortion,
): Promise<void> {
  const filters = {
    queryKey: [STOP_CACHE_QUERY_KEY],
    predicate: ({ queryKey }: { queryKey: readonly unknown[] }) =>
      isAffected(queryKey[1] as StopCacheScope, changedPortion),
  };
  // Invalidation alone does not restart a first read that is still pending.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
