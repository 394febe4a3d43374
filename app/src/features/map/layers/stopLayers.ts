import { MAP_ANCHOR_LAYER } from '@transit/core';
import type { MapLayer } from '../../../services/map';
import type { Theme } from '../../../ui';
import { ALL_STOPS_ZOOM, STOP_NAME_ZOOM, STREET_ZOOM } from '../camera/zoomLevels';
import { buildNameLabel, FADED_OPACITY, MAP_FONTS, setVisibility } from './layerTokens';

export const STOP_CLUSTERING = { maxZoom: STREET_ZOOM - 1, radiusPoints: 14 };
export const PRESSABLE_STOP_LAYER_IDS = [
  'station-discs',
  'station-names',
  'stop-clusters',
  'stop-discs',
  'stop-names',
  'member-stop-discs',
];

export function buildStationLayers(theme: Theme, isFaded: boolean): MapLayer[] {
  const opacity = isFaded ? FADED_OPACITY : 1;
  const { card, secondary, text } = theme.colors;
  return [
    {
      id: 'station-discs',
      beforeId: MAP_ANCHOR_LAYER.id,
      type: 'circle',
      paint: {
        'circle-radius': ['interpolate', ['linear'], ['zoom'], 6, 1, 9, 2.2, 12, 4, 14, 5.5],
        'circle-color': card,
        'circle-stroke-width': ['interpolate', ['linear'], ['zoom'], 6, 0.7, 9, 1.2, 12, 2, 14, 3],
        'circle-stroke-color': ['step', ['zoom'], secondary, ALL_STOPS_ZOOM, text],
        'circle-opacity': opacity,
        'circle-stroke-opacity': opacity,
      },
    },
    setVisibility(
      { id: 'station-names', minzoom: STREET_ZOOM, ...buildNameLabel(theme, MAP_FONTS.semibold, 1.1) },
      !isFaded,
    ),
  ];
}

export function buildStopLayers(theme: Theme, isFaded: boolean): MapLayer[] {
  const opacity = isFaded ? FADED_OPACITY : 1;
  const { card, secondary, text } = theme.colors;
  return [
    {
      id: 'stop-clusters',
      beforeId: MAP_ANCHOR_LAYER.id,
      type: 'circle',
      minzoom: ALL_STOPS_ZOOM,
      maxzoom: STREET_ZOOM,
      paint: {
        'circle-radius': ['case', ['has', 'point_count'], 2, 1.5],
        'circle-color': secondary,
        'circle-opacity': 0.35 * opacity,
      },
    },
    {
      id: 'stop-discs',
      type: 'circle',
      minzoom: STREET_ZOOM,
      paint: {
        'circle-radius': ['interpolate', ['linear'], ['zoom'], STREET_ZOOM, 2.6, 16, 4.5],
        'circle-color': card,
        'circle-stroke-width': ['interpolate', ['linear'], ['zoom'], STREET_ZOOM, 1.4, 16, 2.2],
        'circle-stroke-color': text,
        'circle-opacity': opacity,
        'circle-stroke-opacity': 0.85 * opacity,
      },
    },
    setVisibility(
      { id: 'stop-names', minzoom: STOP_NAME_ZOOM, ...buildNameLabel(theme, MAP_FONTS.regular) },
      !isFaded,
    ),
  ];
}
