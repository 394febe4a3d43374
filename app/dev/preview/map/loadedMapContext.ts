import type { Map } from 'maplibre-gl';
import { createContext, use } from 'react';

export const LoadedMapContext = createContext<Map | null>(null);

export function useLoadedMap(): Map {
  const map = use(LoadedMapContext);
  if (map === null) throw new Error('BrowserMapSource must be a child of BrowserMapView');
  return map;
}
