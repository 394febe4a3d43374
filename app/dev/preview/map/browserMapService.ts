import { setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import 'maplibre-gl/dist/maplibre-gl.css';
import type { MapService } from '../../../src/services/map';
import { BrowserMapSource } from './BrowserMapSource';
import { BrowserMapView } from './BrowserMapView';

setWorkerUrl(workerUrl);

export const browserMapService: MapService = {
  MapView: BrowserMapView,
  MapSource: BrowserMapSource,
  // maplibre-gl has no cache of its own, and a page cannot clear the browser's.
  clearCache: () => Promise.resolve(),
};
