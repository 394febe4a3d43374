import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom, matchClass, selectSourceLayer, type ZoomStops } from './expressions';
import type { MapPalette } from './palette';

/** The zoom at which the tiles' tracks replace the railways derived from the timetable. */
export const MIN_TRACK_ZOOM = 10;

interface RoadCategory {
  id: string;
  classNames: string[];
  minZoom: number;
  widths: ZoomStops;
}

const ROAD_CATEGORIES: RoadCategory[] = [
  {
    id: 'path',
    classNames: ['path', 'track', 'service'],
    minZoom: 14,
    widths: [
      [14, 0.6],
      [18, 5],
    ],
  },
  {
    id: 'minor-road',
    classNames: ['minor', 'busway'],
    minZoom: 12,
    widths: [
      [12, 0.5],
      [14, 2.2],
      [18, 16],
    ],
  },
  {
    id: 'secondary-road',
    classNames: ['secondary', 'tertiary'],
    minZoom: 10,
    widths: [
      [10, 0.6],
      [14, 3.6],
      [18, 22],
    ],
  },
  {
    id: 'primary-road',
    classNames: ['primary', 'trunk'],
    minZoom: 8,
    widths: [
      [8, 0.6],
      [14, 4.6],
      [18, 26],
    ],
  },
  {
    id: 'motorway',
    classNames: ['motorway'],
    minZoom: 7,
    widths: [
      [7, 0.8],
      [14, 5],
      [18, 28],
    ],
  },
];

const ROAD_EDGE_WIDTH = 0.6;
const ROAD_EDGE_ZOOM_OFFSET = 2;

const IS_SURFACE_LINE: ExpressionSpecification = [
  'all',
  ['==', ['geometry-type'], 'LineString'],
  ['!=', ['get', 'brunnel'], 'tunnel'],
];

function createRoadLayer(
  { id, classNames, minZoom, widths }: RoadCategory,
  color: string,
): LayerSpecification {
  return {
    id,
    type: 'line',
    ...selectSourceLayer('transportation'),
    minzoom: minZoom,
    filter: ['all', IS_SURFACE_LINE, matchClass(...classNames)],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': interpolateByZoom(widths) },
  };
}

function createRoadEdgeLayer(
  { id, classNames, minZoom, widths }: RoadCategory,
  color: string,
): LayerSpecification {
  const edgeWidths: ZoomStops = widths.map(([zoom, width]) => [zoom, width + 2 * ROAD_EDGE_WIDTH]);
  return createRoadLayer(
    { id: `${id}-edge`, classNames, minZoom: minZoom + ROAD_EDGE_ZOOM_OFFSET, widths: edgeWidths },
    color,
  );
}

export function createTransportationLayers(palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'pedestrian-area',
      type: 'fill',
      ...selectSourceLayer('transportation'),
      minzoom: 14,
      filter: ['all', ['==', ['geometry-type'], 'Polygon'], matchClass('path')],
      paint: { 'fill-color': palette.road, 'fill-opacity': 0.6 },
    },
    ...ROAD_CATEGORIES.map((category) => createRoadEdgeLayer(category, palette.roadEdge)),
    ...ROAD_CATEGORIES.map((category) => createRoadLayer(category, palette.road)),
    {
      id: 'track',
      type: 'line',
      ...selectSourceLayer('transportation'),
      minzoom: MIN_TRACK_ZOOM,
      filter: ['all', matchClass('rail'), ['!', ['has', 'service']]],
      paint: {
        'line-color': palette.rail,
        'line-width': interpolateByZoom([
          [10, 0.7],
          [18, 1.6],
        ]),
        'line-opacity': ['case', IS_SURFACE_LINE, 0.7, 0.2],
      },
    },
  ];
}
