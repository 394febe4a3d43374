import type { MapLayer } from '../../../services/map';
import { ALL_STOPS_ZOOM, MIN_ZOOM, STREET_ZOOM } from '../camera/zoomLevels';
import { FADED_OPACITY, MAP_FONTS } from './labels';

/** The diameter of the disc in the marker images. */
const IMAGE_DIAMETER_PIXELS = 48;
const MARKER_DIAMETER_POINTS = 24;
const SELECTED_MARKER_DIAMETER_POINTS = 30;

export const PRESSABLE_VEHICLE_LAYER_IDS = ['vehicle-dots', 'vehicle-markers'];

interface MarkerOptions {
  idPrefix: string;
  minzoom: number;
  diameterPoints: number;
  opacity: number;
}

/** The line number has its own layer, so that the marker also shows without glyphs. */
function buildMarkerLayers({ idPrefix, minzoom, diameterPoints, opacity }: MarkerOptions): MapLayer[] {
  return [
    {
      id: `${idPrefix}-markers`,
      type: 'symbol',
      minzoom,
      layout: {
        'icon-image': ['get', 'image'],
        'icon-size': diameterPoints / IMAGE_DIAMETER_PIXELS,
        'icon-rotate': ['get', 'bearing'],
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
        'symbol-sort-key': ['get', 'stackIndex'],
      },
      paint: {
        'icon-color': ['get', 'fillColor'],
        'icon-halo-color': ['get', 'outlineColor'],
        'icon-halo-width': ['get', 'outlineWidth'],
        'icon-opacity': opacity,
      },
    },
    {
      id: `${idPrefix}-labels`,
      type: 'symbol',
      minzoom,
      layout: {
        'text-field': ['get', 'label'],
        'text-font': MAP_FONTS.bold,
        'text-size': ['*', ['get', 'labelScale'], diameterPoints],
        'text-padding': 3,
        // The lowest key wins a collision, so of two overlapping markers the upper one keeps its label.
        'symbol-sort-key': ['*', ['get', 'stackIndex'], -1],
      },
      paint: { 'text-color': ['get', 'textColor'], 'text-opacity': opacity },
    },
  ];
}

export function buildVehicleLayers(isFaded: boolean): MapLayer[] {
  const opacity = isFaded ? FADED_OPACITY : 1;
  return [
    {
      id: 'vehicle-dots',
      type: 'circle',
      maxzoom: STREET_ZOOM,
      paint: {
        'circle-radius': [
          'interpolate',
          ['linear'],
          ['zoom'],
          6,
          2.3,
          9,
          3.4,
          ALL_STOPS_ZOOM,
          2.6,
          STREET_ZOOM,
          5,
        ],
        'circle-color': ['get', 'dotColor'],
        'circle-stroke-width': 1,
        'circle-stroke-color': ['get', 'outlineColor'],
        'circle-opacity': opacity,
        'circle-stroke-opacity': opacity,
      },
    },
    ...buildMarkerLayers({
      idPrefix: 'vehicle',
      minzoom: STREET_ZOOM,
      diameterPoints: MARKER_DIAMETER_POINTS,
      opacity,
    }),
  ];
}

export const SELECTED_VEHICLE_LAYERS: MapLayer[] = [
  {
    id: 'selected-vehicle-halo',
    type: 'circle',
    paint: { 'circle-radius': 28, 'circle-color': ['get', 'lineColor'], 'circle-opacity': 0.2 },
  },
  ...buildMarkerLayers({
    idPrefix: 'selected-vehicle',
    minzoom: MIN_ZOOM,
    diameterPoints: SELECTED_MARKER_DIAMETER_POINTS,
    opacity: 1,
  }),
];
