import type { MapLayer } from '../../../services/map';
import type { Theme } from '../../../ui';
import { getMetersPerPoint } from '../camera/viewport';
import { MAX_ZOOM } from '../camera/zoomLevels';
import { setVisibility } from './layerTokens';

const EXACT_HALO_RADIUS_POINTS = 20;

/** An approximate position is an area of `accuracyMeters` and has no marker, which would claim precision. */
export function buildPositionLayers(
  { colors }: Theme,
  isApproximate: boolean,
  accuracyMeters: number,
): MapLayer[] {
  const halo: MapLayer = {
    id: 'position-halo',
    type: 'circle',
    paint: {
      'circle-radius': isApproximate
        ? [
            'interpolate',
            ['exponential', 2],
            ['zoom'],
            0,
            accuracyMeters / getMetersPerPoint(0),
            MAX_ZOOM,
            accuracyMeters / getMetersPerPoint(MAX_ZOOM),
          ]
        : EXACT_HALO_RADIUS_POINTS,
      'circle-color': colors.action,
      'circle-opacity': 0.15,
    },
  };
  const marker: MapLayer = {
    id: 'position-marker',
    type: 'circle',
    paint: {
      'circle-radius': 7,
      'circle-color': colors.action,
      'circle-stroke-width': 3,
      'circle-stroke-color': '#FFFFFF',
    },
  };
  return [halo, setVisibility(marker, !isApproximate)];
}
