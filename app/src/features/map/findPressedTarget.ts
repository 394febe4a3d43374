import { getDistanceMeters, type LonLat } from '@transit/core';
import type { MapPress } from '../../services/map';
import { getMetersPerPoint } from './camera/viewport';
import { MARKER_DIAMETER_POINTS } from './layers/vehicleLayers';
import type { MapTarget } from './overlays/features';

/** A vehicle farther from a stop is not standing at it, however close both are on the screen. */
const MAX_STOP_BIAS_METERS = 150;

/** Returns the drawn point nearest to the press. A stop has priority over a vehicle whose marker covers it. */
export function findPressedTarget(
  { coordinate, features }: MapPress,
  zoom: number,
): MapTarget | { type: 'cluster' } | undefined {
  const stopBiasMeters = Math.min(
    (MARKER_DIAMETER_POINTS / 2) * getMetersPerPoint(zoom),
    MAX_STOP_BIAS_METERS,
  );
  const candidates = features.flatMap(({ geometry, properties }) => {
    if (geometry.type !== 'Point' || properties === null) return [];
    const [lon, lat] = geometry.coordinates as LonLat;
    const biasMeters = properties.type === 'stop' ? stopBiasMeters : 0;
    return { properties, distanceMeters: getDistanceMeters(coordinate, { lat, lon }) - biasMeters };
  });
  const nearest = candidates.sort((first, second) => first.distanceMeters - second.distanceMeters)[0];
  if (nearest === undefined) return undefined;
  return 'point_count' in nearest.properties ? { type: 'cluster' } : (nearest.properties as MapTarget);
}
