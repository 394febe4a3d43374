/** An equidistant conic projection centred on Belgium, where its distances are within 0.02% of true ones. */
import { getDistanceMeters, type Coordinate, type LonLat } from '@transit/core';

/** Metres east and north of `ORIGIN`. */
export interface PlanarPoint {
  x: number;
  y: number;
}

const ORIGIN: Coordinate = { lat: 50.5, lon: 4.5 };
const METERS_PER_LAT_DEGREE = getDistanceMeters(ORIGIN, { ...ORIGIN, lat: ORIGIN.lat + 1 });
const METERS_PER_LON_DEGREE = getDistanceMeters(ORIGIN, { ...ORIGIN, lon: ORIGIN.lon + 1 });
const CONE_RADIANS_PER_LON_DEGREE = (Math.sin((ORIGIN.lat * Math.PI) / 180) * Math.PI) / 180;
const APEX_Y_METERS = METERS_PER_LON_DEGREE / CONE_RADIANS_PER_LON_DEGREE;

export function projectCoordinate({ lat, lon }: Coordinate): PlanarPoint {
  const radiusMeters = APEX_Y_METERS - (lat - ORIGIN.lat) * METERS_PER_LAT_DEGREE;
  const angle = (lon - ORIGIN.lon) * CONE_RADIANS_PER_LON_DEGREE;
  return { x: radiusMeters * Math.sin(angle), y: APEX_Y_METERS - radiusMeters * Math.cos(angle) };
}

export function unprojectPoint({ x, y }: PlanarPoint): LonLat {
  const radiusMeters = getVectorLength(x, APEX_Y_METERS - y);
  return [
    ORIGIN.lon + Math.atan2(x, APEX_Y_METERS - y) / CONE_RADIANS_PER_LON_DEGREE,
    ORIGIN.lat + (APEX_Y_METERS - radiusMeters) / METERS_PER_LAT_DEGREE,
  ];
}

/** Equals `Math.hypot`, which V8 does not inline in search loops. */
export function getVectorLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}
