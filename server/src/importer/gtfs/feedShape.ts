import type { LonLat } from '@transit/core';
import type { FeedShape } from './gtfsFeed';

export function createFeedShape(positions: readonly LonLat[]): FeedShape {
  return {
    lats: new Float32Array(positions.map(([, lat]) => lat)),
    lons: new Float32Array(positions.map(([lon]) => lon)),
  };
}
