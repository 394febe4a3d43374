import type { Coordinate, LonLat } from '@transit/core';
import CheapRuler from 'cheap-ruler';

/** A shape that comes this close to a coordinate passes it. */
const PASSING_DISTANCE_METERS = 50;

export interface SplitShape {
  behind: LonLat[];
  ahead: LonLat[];
}

/** Returns the index of the segment, from `startIndex`, on which `shape` first passes `coordinate`. */
function findSegmentIndex(shape: LonLat[], { lat, lon }: Coordinate, startIndex: number): number {
  const ruler = new CheapRuler(lat, 'meters');
  let nearest = { index: startIndex, distanceMeters: Infinity };
  for (let index = startIndex; index < shape.length - 1; index++) {
    const { point } = ruler.pointOnLine(shape.slice(index, index + 2), [lon, lat]);
    const distanceMeters = ruler.distance(point, [lon, lat]);
    if (distanceMeters < nearest.distanceMeters) nearest = { index, distanceMeters };
    if (nearest.distanceMeters < PASSING_DISTANCE_METERS && distanceMeters > PASSING_DISTANCE_METERS) break;
  }
  return nearest.index;
}

/**
 * Splits `shape` at the last of `passedCoordinates`. The earlier ones are required because a loop route
 * passes one coordinate twice.
 */
export function splitShape(shape: LonLat[], passedCoordinates: readonly Coordinate[]): SplitShape {
  const position = passedCoordinates.at(-1);
  if (position === undefined || shape.length < 2) return { behind: [], ahead: shape };

  const index = passedCoordinates.reduce(
    (startIndex, coordinate) => findSegmentIndex(shape, coordinate, startIndex),
    0,
  );
  const ruler = new CheapRuler(position.lat, 'meters');
  const { point } = ruler.pointOnLine(shape.slice(index, index + 2), [position.lon, position.lat]);
  return { behind: [...shape.slice(0, index + 1), point], ahead: [point, ...shape.slice(index + 1)] };
}
