/** Every position in a request passes through these functions, which remove its precision. */
import { roundCoordinate, widenBoundsToGrid, type BoundingBox, type PlanEndpoint } from '@transit/core';

/** A view up to this wide uses the finest grid. Each doubling of the width doubles the grid. */
const FINEST_GRID_MAX_WIDTH_DEGREES = 0.1;

/** The result stays the same while the map moves within a grid cell, so it also serves as a cache key. */
export function formatBoundsParameter(bounds: BoundingBox): string {
  const doublingCount = Math.ceil(Math.log2((bounds.east - bounds.west) / FINEST_GRID_MAX_WIDTH_DEGREES));
  const { west, south, east, north } = widenBoundsToGrid(bounds, 2 ** Math.max(0, doublingCount));
  return [Math.max(west, -180), Math.max(south, -90), Math.min(east, 180), Math.min(north, 90)].join();
}

export function formatEndpointParameter(endpoint: PlanEndpoint): string {
  if ('stopId' in endpoint) return endpoint.stopId;
  const { lat, lon } = roundCoordinate(endpoint);
  return `${lat},${lon}`;
}
