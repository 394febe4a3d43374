import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export const TILE_SOURCE_ID = 'basemap';

export type ZoomStops = [zoom: number, value: number][];

export function selectSourceLayer(sourceLayer: string): { source: string; 'source-layer': string } {
  return { source: TILE_SOURCE_ID, 'source-layer': sourceLayer };
}

export function matchClass(...classNames: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classNames, true, false];
}

export function interpolateByZoom(stops: ZoomStops): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...stops.flat()];
}
