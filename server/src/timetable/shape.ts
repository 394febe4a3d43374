import type { Coordinate, LonLat } from '@transit/core';
import CheapRuler from 'cheap-ruler';
import { findLowerBound } from '../arrays/binarySearch';
import type { ShapeData } from './timetableData';

/** The points of one shape; it has at least two. */
export type Shape = Omit<ShapeData, 'pointStarts'>;

export interface ShapeLocation extends Coordinate {
  /** Degrees clockwise from north. */
  bearing: number;
}

export function getShape(shapes: ShapeData, shapeIndex: number): Shape {
  const start = shapes.pointStarts[shapeIndex];
  const end = shapes.pointStarts[shapeIndex + 1];
  return {
    lats: shapes.lats.subarray(start, end),
    lons: shapes.lons.subarray(start, end),
    distancesMeters: shapes.distancesMeters.subarray(start, end),
  };
}

/** Returns each point's metres from the first. */
export function measureShape({ lats, lons }: Pick<Shape, 'lats' | 'lons'>): number[] {
  const ruler = new CheapRuler(lats[lats.length >> 1], 'meters');
  const distancesMeters = [0];
  for (let point = 1; point < lats.length; point++) {
    const segmentMeters = ruler.distance([lons[point - 1], lats[point - 1]], [lons[point], lats[point]]);
    distancesMeters.push(distancesMeters[point - 1] + segmentMeters);
  }
  return distancesMeters;
}

function getPoint({ lons, lats }: Shape, pointIndex: number): LonLat {
  return [lons[pointIndex], lats[pointIndex]];
}

/** Returns the index of the point that ends the segment containing `distanceMeters`. */
function getSegmentEndIndex({ distancesMeters }: Shape, distanceMeters: number): number {
  return findLowerBound(distancesMeters, distanceMeters, 1, distancesMeters.length - 1);
}

/** `distanceMeters` is clamped to the length of the shape. */
export function getShapeLocation(shape: Shape, distanceMeters: number): ShapeLocation {
  const endIndex = getSegmentEndIndex(shape, distanceMeters);
  const start = getPoint(shape, endIndex - 1);
  const end = getPoint(shape, endIndex);
  const ruler = new CheapRuler(start[1], 'meters');
  const [lon, lat] = ruler.along([start, end], distanceMeters - shape.distancesMeters[endIndex - 1]);
  return { lat, lon, bearing: (ruler.bearing(start, end) + 360) % 360 };
}

export function sliceShape(shape: Shape, fromMeters: number, toMeters: number): LonLat[] {
  const from = getShapeLocation(shape, fromMeters);
  const to = getShapeLocation(shape, toMeters);
  const endIndex = getSegmentEndIndex(shape, toMeters);
  const positions: LonLat[] = [[from.lon, from.lat]];
  for (let pointIndex = getSegmentEndIndex(shape, fromMeters); pointIndex < endIndex; pointIndex++) {
    positions.push(getPoint(shape, pointIndex));
  }
  return [...positions, [to.lon, to.lat]];
}
