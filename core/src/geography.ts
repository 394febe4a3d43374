import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';
import type { Coordinate } from './schemas/primitives';

export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** A GeoJSON position. */
export type LonLat = [lon: number, lat: number];

export const MICRODEGREES_PER_DEGREE = 1e6;

export const BELGIUM_BOUNDS: BoundingBox = { west: 2.5, south: 49.48, east: 6.42, north: 51.52 };

/** The median ratio of street distance to straight-line distance, measured in Brussels. */
export const STREET_DETOUR_FACTOR = 1.35;

export function getDistanceMeters(from: Coordinate, to: Coordinate): number {
  return new CheapRuler((from.lat + to.lat) / 2, 'meters').distance([from.lon, from.lat], [to.lon, to.lat]);
}

export function getBoundsAround({ lat, lon }: Coordinate, radiusMeters: number): BoundingBox {
  const [west, south, east, north] = new CheapRuler(lat, 'meters').bufferPoint([lon, lat], radiusMeters);
  return { west, south, east, north };
}

export function isInBounds({ lat, lon }: Coordinate, bounds: BoundingBox): boolean {
  return lon >= bounds.west && lon <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}

/** Encodes with Google's polyline algorithm at 5 decimals. */
export function encodePolyline(positions: readonly LonLat[]): string {
  return polyline.encode(positions.map(([lon, lat]) => [lat, lon]));
}

export function decodePolyline(encodedPolyline: string): LonLat[] {
  return polyline.decode(encodedPolyline).map(([lat, lon]) => [lon, lat]);
}
