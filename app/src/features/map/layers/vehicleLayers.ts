import { MAP_ANCHOR_LAYER } from '@transit/core';
import type { DataDrivenPropertyValueSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapLayer } from '../../../services/map';
import { ALL_STOPS_ZOOM, STREET_ZOOM } from '../camera/zoomLevels';
import { FADED_OPACITY, getIconSize, MAP_FONTS, setVisibility } from './layerTokens';

type Size = DataDrivenPropertyValueSpecification<number>;

export const MARKER_DIAMETER_POINTS = 24;
const SELECTED_MARKER_DIAMETER_POINTS = 30;

// Buses, trams and metros start much smaller than trains, because a city has a thousand of them.
// prettier-ignore
const CIRCLE_RADIUS: Size = [
  'interpolate', ['linear'], ['zoom'],
  6, 2.3,
  ALL_STOPS_ZOOM, ['match', ['get', 'mode'], 'rail', 3.6, 1.2],
  STREET_ZOOM, 4,
  16, 6,
];
// prettier-ignore
const CIRCLE_OUTLINE_WIDTH: Size = [
  'interpolate', ['linear'], ['zoom'],
  ALL_STOPS_ZOOM, ['match', ['get', 'mode'], 'rail', 1, 0.5],
  STREET_ZOOM, 1,
];

export const PRESSABLE_VEHICLE_LAYER_IDS = ['vehicle-circles', 'vehicle-markers'];

function buildCircleLayer(id: string, radius: Size, opacity: number): MapLayer {
  return {
    id,
    type: 'circle',
    paint: {
      'circle-radius': radius,
      'circle-color': ['get', 'circleColor'],
      'circle-stroke-width': CIRCLE_OUTLINE_WIDTH,
      'circle-stroke-color': ['get', 'outlineColor'],
      'circle-opacity': opacity,
      'circle-stroke-opacity': opacity,
    },
  };
}

/** A marker covers its circle. Where its line number has no room, or without glyphs, only the circle shows. */
function buildMarkerLayer(id: string, diameterPoints: number): MapLayer {
  return {
    id,
    type: 'symbol',
    layout: {
      'icon-image': ['get', 'image'],
      'icon-size': getIconSize(diameterPoints),
      'icon-rotate': ['get', 'bearing'],
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
      'text-field': ['get', 'label'],
      'text-font': MAP_FONTS.bold,
      'text-size': ['*', ['get', 'labelScale'], diameterPoints],
      'text-padding': 6,
    },
    paint: {
      'icon-color': ['get', 'fillColor'],
      'icon-halo-color': ['get', 'outlineColor'],
      'icon-halo-width': ['get', 'outlineWidth'],
      'text-color': ['get', 'textColor'],
    },
  };
}

export function buildVehicleLayers(isFaded: boolean): MapLayer[] {
  return [
    {
      ...buildCircleLayer('vehicle-circles', CIRCLE_RADIUS, isFaded ? FADED_OPACITY : 1),
      beforeId: MAP_ANCHOR_LAYER.id,
    },
    setVisibility(
      { ...buildMarkerLayer('vehicle-markers', MARKER_DIAMETER_POINTS), minzoom: STREET_ZOOM },
      !isFaded,
    ),
  ];
}

export const SELECTED_VEHICLE_LAYERS: MapLayer[] = [
  {
    id: 'selected-vehicle-halo',
    type: 'circle',
    paint: { 'circle-radius': 28, 'circle-color': ['get', 'lineColor'], 'circle-opacity': 0.2 },
  },
  buildCircleLayer('selected-vehicle-circle', 9, 1),
  buildMarkerLayer('selected-vehicle-marker', SELECTED_MARKER_DIAMETER_POINTS),
];
