import type { Coordinate, LonLat } from '@transit/core';
import type { Feature } from 'geojson';
import { needsOutline, type Theme } from '../../../ui';
import { LAND_COLORS } from '../layers/layerTokens';
import type { PathPart } from '../layers/pathLayers';
import { buildPointFeature } from '../overlays/features';

interface PathStopStyle {
  color: string;
  /** Empty for no label. */
  name: string;
  isEmphasized: boolean;
  isEastOfCenter: boolean;
}

/** Returns no feature for fewer than two positions, which GeoJSON does not allow. */
function buildLineFeatures(coordinates: LonLat[], part: PathPart, style: object = {}): Feature[] {
  if (coordinates.length < 2) return [];
  return [{ type: 'Feature', geometry: { type: 'LineString', coordinates }, properties: { part, ...style } }];
}

function isCloseToLandColor(color: string, theme: Theme): boolean {
  return needsOutline(color, LAND_COLORS[theme.name]);
}

export function buildTransitLineFeatures(positions: LonLat[], color: string, theme: Theme): Feature[] {
  const casingColor = isCloseToLandColor(color, theme) ? theme.colors.secondary : theme.colors.card;
  return buildLineFeatures(positions, 'transit', { color, casingColor });
}

export function buildWalkLineFeatures(positions: LonLat[]): Feature[] {
  return buildLineFeatures(positions, 'walk');
}

export function buildPathStopFeature(coordinate: Coordinate, style: PathStopStyle, theme: Theme): Feature {
  const color = isCloseToLandColor(style.color, theme) ? theme.colors.secondary : style.color;
  return buildPointFeature(coordinate, { ...style, color, part: 'stop' satisfies PathPart });
}
