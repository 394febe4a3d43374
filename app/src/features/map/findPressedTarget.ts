import { getDistanceMeters, type LonLat } from '@transit/core';
import type { MapPress } from '../../services/map';
import type { MapTarget } from './overlays/features';

/** Returns the drawn point nearest to the finger. */
export function findPressedTarget({
  coordinate,
  features,
}: MapPress): MapTarget | { type: 'cluster' } | undefined {
  const candidates = features.flatMap(({ geometry, properties }) => {
    if (geometry.type !== 'Point' || properties === null) return [];
    const [lon, lat] = geometry.coordinates as LonLat;
    return { properties, distanceMeters: getDistanceMeters(coordinate, { lat, lon }) };
  });
  const nearest = candidates.sort((first, second) => first.distanceMeters - second.distanceMeters)[0];
  if (nearest === undefined) return undefined;
  return 'point_count' in nearest.properties ? { type: 'cluster' } : (nearest.properties as MapTarget);
}
