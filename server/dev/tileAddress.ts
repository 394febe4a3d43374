import type { Coordinate } from '@transit/core';

/** Returns the Web Mercator tile that contains a coordinate. */
export function getTileAddress({ lat, lon }: Coordinate, zoom: number): { x: number; y: number } {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {
    x: Math.floor(((lon + 180) / 360) * 2 ** zoom),
    y: Math.floor(((1 - mercatorY / Math.PI) / 2) * 2 ** zoom),
  };
}
