import type { MapLayer } from '../../../services/map';
import type { Theme } from '../../../ui';
import { MAX_ZOOM } from '../camera/zoomLevels';
import { setVisibility } from './layerTokens';

/** The ground distance of one point at zoom 0, at Belgium's latitude. Each zoom level halves it. */
const METERS_PER_POINT = 49_700;
const EXACT_HALO_RADIUS_POINTS = 20;

/** An approximate position is an area of `accuracyMeters` and has no dot, which would claim precision. */
export function buildPositionLayers(
  { colors }: Theme,
  isApproximate: boolean,
  accuracyMeters: number,
): MapLayer[] {
  const radiusPoints = accuracyMeters / METERS_PER_POINT;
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
            radiusPoints,
            MAX_ZOOM,
            radiusPoints * 2 ** MAX_ZOOM,
          ]
        : EXACT_HALO_RADIUS_POINTS,
      'circle-color': colors.action,
      'circle-opacity': 0.15,
    },
  };
  const dot: MapLayer = {
    id: 'position-dot',
    type: 'circle',
    paint: {
      'circle-radius': 7,
      'circle-color': colors.action,
      'circle-stroke-width': 3,
      'circle-stroke-color': '#FFFFFF',
    },
  };
  return [halo, setVisibility(dot, !isApproximate)];
}
