import { getDistanceMeters, type BoundingBox, type Coordinate } from '@transit/core';
import type { StopPortion } from '../../storage/cache/stopPortionRepository';

/** Includes the foreign stations that NMBS serves. */
export const STATIONS_PORTION: StopPortion = {
  id: 'stations',
  bounds: { west: 2, south: 48.8, east: 7.2, north: 52.6 },
  isStationsOnly: true,
};

// A cell of about 28 × 22 km has a response small enough to parse within a frame. The outer cells reach abroad.
const CELL_LONGITUDES = [2, 2.8, 3.2, 3.6, 4, 4.36, 4.8, 5.2, 5.6, 6, 7.2];
const CELL_LATITUDES = [48.8, 50, 50.2, 50.4, 50.6, 50.84, 51, 51.2, 52.6];

function getIntervals(edges: number[]): [start: number, end: number][] {
  return edges.slice(1).map((end, index) => [edges[index] ?? end, end]);
}

export const CELL_PORTIONS: readonly StopPortion[] = getIntervals(CELL_LATITUDES).flatMap(([south, north]) =>
  getIntervals(CELL_LONGITUDES).map(([west, east]) => ({
    id: [west, south, east, north].join(),
    bounds: { west, south, east, north },
    isStationsOnly: false,
  })),
);

function getDistanceToBoundsMeters(
  coordinate: Coordinate,
  { west, south, east, north }: BoundingBox,
): number {
  const lat = Math.min(Math.max(coordinate.lat, south), north);
  const lon = Math.min(Math.max(coordinate.lon, west), east);
  return getDistanceMeters(coordinate, { lat, lon });
}

/** Orders the stations first, then the cells by their distance from `viewCenter`. */
export function sortPortionsByPriority(portions: StopPortion[], viewCenter: Coordinate): StopPortion[] {
  const getPriority = ({ isStationsOnly, bounds }: StopPortion): number =>
    isStationsOnly ? -1 : getDistanceToBoundsMeters(viewCenter, bounds);
  return portions.sort((first, second) => getPriority(first) - getPriority(second));
}
