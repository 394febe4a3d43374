import type { BoundingBox } from '@transit/core';
import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import type { StopPortion } from '../../storage/cache/stopPortionRepository';

/** The stops that a query on the stop cache reads. */
export type StopCacheScope = 'all' | 'stations' | BoundingBox;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { stopCacheScope?: StopCacheScope };
  }
}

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
  const filters: QueryFilters = {
    predicate: ({ meta }) =>
      meta?.stopCacheScope !== undefined && isAffected(meta.stopCacheScope, changedPortion),
  };
  // Invalidation alone does not restart a first read that is still pending.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
