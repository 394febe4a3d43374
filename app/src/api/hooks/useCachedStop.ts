import type { Stop } from '@transit/core';
import { useStopCacheQuery } from './useStopCacheQuery';

export function useCachedStop(stopId: string | null): Stop | undefined {
  const stop = useStopCacheQuery(
    stopId === null ? null : { scope: 'all', key: ['id', stopId], read: (stops) => stops.findById(stopId) },
  );
  // The previous stop is kept while the next one is read.
  return stop?.id === stopId ? stop : undefined;
}
