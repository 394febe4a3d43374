import { getBoundsAround, type Coordinate } from '@transit/core';
import Flatbush from 'flatbush';

export function createPointIndex(coordinates: readonly Coordinate[]): Flatbush {
  const pointIndex = new Flatbush(coordinates.length);
  for (const { lat, lon } of coordinates) pointIndex.add(lon, lat);
  pointIndex.finish();
  return pointIndex;
}

/** Returns the points in the square that encloses the circle of `radiusMeters`. */
export function findPointsAround(pointIndex: Flatbush, center: Coordinate, radiusMeters: number): number[] {
  const { west, south, east, north } = getBoundsAround(center, radiusMeters);
  return pointIndex.search(west, south, east, north);
}
