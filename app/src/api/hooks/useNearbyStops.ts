import { getBoundsAround, type Coordinate, type Stop } from '@transit/core';
import { NEARBY_RADIUS_METERS } from '../../storage/cache/stopCache';
import { useStopCacheQuery } from './useStopCacheQuery';

/** Nearest first. `center` does not leave the phone. */
export function useNearbyStops(center: Coordinate | null, limit: number): Stop[] | undefined {
  return useStopCacheQuery(
    center && {
      scope: getBoundsAround(center, NEARBY_RADIUS_METERS),
      key: ['nearby', limit],
      readStops: (stops) => stops.findNearby(center, limit),
    },
  );
}
