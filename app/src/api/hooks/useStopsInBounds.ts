import { widenBoundsToGrid, type BoundingBox, type Stop } from '@transit/core';
import { useStopCacheQuery } from './useStopCacheQuery';

/** Also gives stops just outside `bounds`, so that a small pan keeps the same array. */
export function useStopsInBounds(bounds: BoundingBox | null): Stop[] | undefined {
  const scope = bounds && widenBoundsToGrid(bounds);
  return useStopCacheQuery(scope && { scope, key: [], readStops: (stops) => stops.findInBounds(scope) });
}
