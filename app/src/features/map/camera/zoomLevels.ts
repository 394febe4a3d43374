import { widenBoundsToGrid, type BoundingBox } from '@transit/core';
import type { MapViewport } from './viewport';

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 19;
/** Below this zoom the map has only stations and trains. */
export const ALL_STOPS_ZOOM = 10;
const NEARBY_ZOOM = 12.5;
/** From this zoom stops are discs, and vehicles have a line number and a heading. */
export const STREET_ZOOM = 13;
export const STOP_NAME_ZOOM = 14;
export const MEMBER_STOP_ZOOM = 15;

/**
 * Returns the area whose stops and vehicles to load, or null at country zoom.
 * Its grid grows with the viewport, so that a small pan loads nothing new.
 */
export function findLoadingBounds({ bounds, zoom }: MapViewport): BoundingBox | null {
  if (zoom < ALL_STOPS_ZOOM) return null;
  return widenBoundsToGrid(bounds, 2 ** Math.max(0, STREET_ZOOM - Math.ceil(zoom)));
}

/** True while the map shows too large an area for anything to be nearby. */
export function isOverview(viewport: MapViewport | null): boolean {
  return viewport === null || viewport.zoom < NEARBY_ZOOM;
}
