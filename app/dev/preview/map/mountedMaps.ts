import type { Map } from 'maplibre-gl';

/** The maps on the page. Screenshots wait for them, and browser flows read what they draw. */
export const mountedMaps = new Set<Map>();

export function areMapsIdle(): boolean {
  return [...mountedMaps].every((map) => map.loaded() && !map.isMoving());
}
