import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapImageName, MapLayer } from '../../../services/map';
import type { Theme } from '../../../ui';
import { ALL_STOPS_ZOOM, MEMBER_STOP_ZOOM, STOP_NAME_ZOOM } from '../camera/zoomLevels';
import { buildLabelObstacle, buildNameLabel, getIconSize, MAP_FONTS } from './layerTokens';

/** The member stops of the selected stop group. */
export function buildMemberStopLayers({ colors }: Theme): MapLayer[] {
  return [
    {
      id: 'member-stop-discs',
      type: 'circle',
      minzoom: MEMBER_STOP_ZOOM,
      paint: {
        'circle-radius': 4.5,
        'circle-color': colors.secondary,
        'circle-stroke-width': 1.5,
        'circle-stroke-color': colors.card,
      },
    },
    {
      id: 'member-stop-platforms',
      type: 'symbol',
      minzoom: MEMBER_STOP_ZOOM,
      filter: ['!=', ['get', 'platformCode'], ''],
      // Disc and code are one symbol, so a platform that has no room keeps only its circle.
      layout: {
        'icon-image': 'roundMarker' satisfies MapImageName,
        'icon-size': getIconSize(18),
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
        'text-field': ['get', 'platformCode'],
        'text-font': MAP_FONTS.bold,
        'text-size': 10,
        'text-padding': 5,
      },
      paint: {
        'icon-color': colors.secondary,
        'icon-halo-color': colors.card,
        'icon-halo-width': 1.2,
        'text-color': colors.card,
      },
    },
  ];
}

/** The selected stop, member stop or address. */
export function buildSelectionLayers({ colors }: Theme): MapLayer[] {
  return [
    {
      id: 'selection-halo',
      type: 'circle',
      paint: { 'circle-radius': 20, 'circle-color': colors.text, 'circle-opacity': 0.14 },
    },
    {
      id: 'selection-disc',
      type: 'circle',
      paint: {
        'circle-radius': 5,
        'circle-color': colors.card,
        'circle-stroke-width': 5,
        'circle-stroke-color': colors.text,
      },
    },
  ];
}

/** Shrinks a size at low zoom, where the stops of a whole route lie close together. */
function scaleByZoom(sizePoints: number): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ALL_STOPS_ZOOM, 0.6 * sizePoints, STOP_NAME_ZOOM, sizePoints];
}

/** The stops that an alert affects. */
export function buildHighlightedStopLayers(theme: Theme): MapLayer[] {
  const { card, danger } = theme.colors;
  return [
    {
      id: 'highlighted-stop-halos',
      type: 'circle',
      paint: { 'circle-radius': scaleByZoom(16), 'circle-color': danger, 'circle-opacity': 0.16 },
    },
    {
      id: 'highlighted-stop-discs',
      type: 'circle',
      paint: {
        'circle-radius': scaleByZoom(4),
        'circle-color': card,
        'circle-stroke-width': scaleByZoom(4),
        'circle-stroke-color': danger,
      },
    },
    { id: 'highlighted-stop-names', ...buildNameLabel(theme, MAP_FONTS.semibold, 1.5) },
    { id: 'highlighted-stop-label-obstacles', ...buildLabelObstacle('point', 10) },
  ];
}
