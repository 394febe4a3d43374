import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom, matchClass, selectSourceLayer } from './expressions';
import type { MapPalette } from './palette';

export function createLandLayers(palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'built-up',
      type: 'fill',
      ...selectSourceLayer('landuse'),
      filter: matchClass(
        'residential',
        'commercial',
        'retail',
        'industrial',
        'railway',
        'hospital',
        'university',
      ),
      paint: {
        'fill-color': palette.builtUp,
        'fill-opacity': interpolateByZoom([
          [13, 1],
          [16, 0.6],
        ]),
      },
    },
    {
      id: 'grass',
      type: 'fill',
      ...selectSourceLayer('landcover'),
      minzoom: 10,
      filter: matchClass('grass'),
      paint: { 'fill-color': palette.wood, 'fill-opacity': 0.6 },
    },
    {
      id: 'wood',
      type: 'fill',
      ...selectSourceLayer('landcover'),
      filter: matchClass('wood'),
      paint: { 'fill-color': palette.wood },
    },
    {
      id: 'waterway',
      type: 'line',
      ...selectSourceLayer('waterway'),
      filter: ['all', matchClass('river', 'canal', 'stream'), ['!=', ['get', 'brunnel'], 'tunnel']],
      paint: {
        'line-color': palette.water,
        'line-width': interpolateByZoom([
          [6, 0.4],
          [12, 1],
          [18, 4],
        ]),
      },
    },
    { id: 'water', type: 'fill', ...selectSourceLayer('water'), paint: { 'fill-color': palette.water } },
    {
      id: 'runway',
      type: 'line',
      ...selectSourceLayer('aeroway'),
      minzoom: 10,
      filter: matchClass('runway'),
      paint: {
        'line-color': palette.buildingEdge,
        'line-width': interpolateByZoom([
          [10, 1.5],
          [16, 30],
        ]),
      },
    },
    {
      id: 'building',
      type: 'fill',
      ...selectSourceLayer('building'),
      minzoom: 13.5,
      paint: {
        'fill-color': palette.building,
        'fill-outline-color': palette.buildingEdge,
        'fill-opacity': interpolateByZoom([
          [13.5, 0],
          [15, 0.9],
        ]),
      },
    },
  ];
}

/** Drawn above the mask over other countries, which must not tint the sea or the borders. */
export function createSeaAndBorderLayers(palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'sea',
      type: 'fill',
      ...selectSourceLayer('water'),
      maxzoom: 10,
      filter: matchClass('ocean'),
      paint: { 'fill-color': palette.water },
    },
    {
      id: 'country-border',
      type: 'line',
      ...selectSourceLayer('boundary'),
      filter: ['all', ['==', ['get', 'admin_level'], 2], ['!=', ['get', 'maritime'], 1]],
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.border,
        'line-width': interpolateByZoom([
          [5, 0.7],
          [12, 1.6],
        ]),
      },
    },
  ];
}
