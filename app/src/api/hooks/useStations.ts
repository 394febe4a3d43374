import type { Stop } from '@transit/core';
import { useStopCacheQuery } from './useStopCacheQuery';

export function useStations(): Stop[] | undefined {
  return useStopCacheQuery({ scope: 'stations', key: [], readStops: (stops) => stops.findStations() });
}
