import type { BoundingBox } from './geography';
import type { Coordinate } from './schemas/primitives';

const MIN_GRID_DEGREES = 0.02;

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(3));
}

/** Rounds to 3 decimals (about 100 m), the finest position that may leave the phone. */
export function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}

/** Widens `bounds` to a grid of `gridMultiple` × 0.02°, so that its centre is not the rider's position. */
export function widenBoundsToGrid(bounds: BoundingBox, gridMultiple: number = 1): BoundingBox {
  const gridDegrees = MIN_GRID_DEGREES * gridMultiple;
  return {
    west: roundDegrees(Math.floor(bounds.west / gridDegrees) * gridDegrees),
    south: roundDegrees(Math.floor(bounds.south / gridDegrees) * gridDegrees),
    east: roundDegrees(Math.ceil(bounds.east / gridDegrees) * gridDegrees),
    north: roundDegrees(Math.ceil(bounds.north / gridDegrees) * gridDegrees),
  };
}
