import type { BoundingBox, Coordinate } from '@transit/core';
import type { MapCamera } from '../../../services/map';

const TILE_SIZE_POINTS = 512;
/** At Belgium's latitude. */
const METERS_PER_POINT_AT_ZOOM_0 = 49_700;
const MIN_UNCOVERED_HEIGHT_POINTS = 48;
const DEFAULT_MAX_ZOOM = 16;
const DEFAULT_MARGIN_POINTS = 48;

/** The size of the map view, and how much of it the bars above and the sheet below cover, in points. */
export interface MapFrame {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
}

export interface MapViewport {
  bounds: BoundingBox;
  /** The centre of the uncovered part of the map. */
  center: Coordinate;
  zoom: number;
}

export interface MapFocus {
  /** A new key always moves the camera. Under one key it follows `coordinates` until the rider pans. */
  key: string;
  coordinates: readonly Coordinate[];
  minZoom?: number;
  maxZoom?: number;
  marginPoints?: number;
}

/** Web Mercator, with the world from 0 to 1 on both axes and y increasing southwards. */
function projectCoordinate({ lat, lon }: Coordinate): { x: number; y: number } {
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI) };
}

function unprojectPoint(x: number, y: number): Coordinate {
  return { lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI, lon: (x - 0.5) * 360 };
}

function getOffsetCoordinate(
  { center, zoom }: MapCamera,
  rightPoints: number,
  downPoints: number,
): Coordinate {
  const worldSizePoints = TILE_SIZE_POINTS * 2 ** zoom;
  const { x, y } = projectCoordinate(center);
  return unprojectPoint(x + rightPoints / worldSizePoints, y + downPoints / worldSizePoints);
}

export function getMetersPerPoint(zoom: number): number {
  return METERS_PER_POINT_AT_ZOOM_0 / 2 ** zoom;
}

export function getViewport(camera: MapCamera, frame: MapFrame): MapViewport {
  const northWest = getOffsetCoordinate(camera, -frame.width / 2, -frame.height / 2);
  const southEast = getOffsetCoordinate(camera, frame.width / 2, frame.height / 2);
  return {
    bounds: { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat },
    center: getOffsetCoordinate(camera, 0, (frame.topInset - frame.bottomInset) / 2),
    zoom: camera.zoom,
  };
}

/** Returns the closest camera that shows every coordinate of `focus` in the uncovered part of `frame`. */
export function getFocusCamera(focus: MapFocus, frame: MapFrame): MapCamera {
  const { minZoom = 0, maxZoom = DEFAULT_MAX_ZOOM, marginPoints = DEFAULT_MARGIN_POINTS } = focus;
  const points = focus.coordinates.map(projectCoordinate);
  const left = Math.min(...points.map(({ x }) => x));
  const right = Math.max(...points.map(({ x }) => x));
  const top = Math.min(...points.map(({ y }) => y));
  const bottom = Math.max(...points.map(({ y }) => y));

  const uncoveredHeight = frame.height - frame.topInset - frame.bottomInset;
  const availableHeight = Math.max(uncoveredHeight - 2 * marginPoints, MIN_UNCOVERED_HEIGHT_POINTS);
  const availableWidth = frame.width - 2 * marginPoints;
  const worldSizePoints = Math.min(availableWidth / (right - left), availableHeight / (bottom - top));
  const zoom = Math.max(minZoom, Math.min(Math.log2(worldSizePoints / TILE_SIZE_POINTS), maxZoom));

  const centeredCamera = { center: unprojectPoint((left + right) / 2, (top + bottom) / 2), zoom };
  return { center: getOffsetCoordinate(centeredCamera, 0, (frame.bottomInset - frame.topInset) / 2), zoom };
}
