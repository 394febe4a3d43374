import type {
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { MAP_ATTRIBUTION, type MapStyleQuery } from '@transit/core';
import type { Polygon } from 'geojson';
import { readFileSync } from 'node:fs';
import { BELGIUM_OUTLINE_PATH } from './mapAssets';
import { interpolateByZoom, TILE_SOURCE_ID } from './style/expressions';
import { createLabelLayers } from './style/labelLayers';
import { createLandLayers, createSeaAndBorderLayers } from './style/landLayers';
import { MAP_PALETTES, type MapPalette } from './style/palette';
import { createTransportationLayers, MIN_TRACK_ZOOM } from './style/transportationLayers';
import type { ZoomRange } from './tileArchive';

const BELGIUM_OUTLINE = JSON.parse(readFileSync(BELGIUM_OUTLINE_PATH, 'utf8')) as Polygon;
const WORLD_RING = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];
const OUTSIDE_BELGIUM: Polygon = {
  type: 'Polygon',
  coordinates: [WORLD_RING, BELGIUM_OUTLINE.coordinates[0]],
};

/** Fades out as the map zooms in, because the outline is accurate to about a kilometre. */
function createForeignMaskLayer(palette: MapPalette): LayerSpecification {
  return {
    id: 'outside-belgium',
    type: 'fill',
    source: 'outside-belgium',
    maxzoom: 9,
    paint: {
      'fill-color': palette.foreignLand,
      'fill-opacity': interpolateByZoom([
        [7, 0.75],
        [9, 0],
      ]),
    },
  };
}

function createRailwayLayer(palette: MapPalette): LayerSpecification {
  return {
    id: 'railway',
    type: 'line',
    source: 'railways',
    maxzoom: MIN_TRACK_ZOOM,
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': palette.rail,
      'line-width': interpolateByZoom([
        [6, 0.7],
        [10, 1.2],
      ]),
    },
  };
}

function createTileSource(origin: string, { minZoom, maxZoom }: ZoomRange): SourceSpecification {
  return {
    type: 'vector',
    tiles: [`${origin}/map/tiles/{z}/{x}/{y}.pbf`],
    minzoom: minZoom,
    maxzoom: maxZoom,
    attribution: MAP_ATTRIBUTION,
  };
}

/** Without `tileZoomRange` the snapshot has no base map, and the style draws only Belgium and its railways. */
export function createMapStyle(
  origin: string,
  tileZoomRange: ZoomRange | null,
  { theme, lang }: MapStyleQuery,
): StyleSpecification {
  const palette = MAP_PALETTES[theme];
  const layers: LayerSpecification[] = [
    { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
    ...createLandLayers(palette),
    ...createTransportationLayers(palette),
    createForeignMaskLayer(palette),
    ...createSeaAndBorderLayers(palette),
    createRailwayLayer(palette),
    ...createLabelLayers(palette, lang, BELGIUM_OUTLINE),
  ];
  return {
    version: 8,
    name: `Belgian Public Transport ${theme}`,
    glyphs: `${origin}/map/fonts/{fontstack}/{range}.pbf`,
    sources: {
      ...(tileZoomRange && { [TILE_SOURCE_ID]: createTileSource(origin, tileZoomRange) }),
      railways: { type: 'geojson', data: `${origin}/map/railways.json` },
      'outside-belgium': { type: 'geojson', data: OUTSIDE_BELGIUM },
    },
    layers: tileZoomRange ? layers : layers.filter((layer) => !('source-layer' in layer)),
  };
}
