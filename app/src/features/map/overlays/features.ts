import {
  getStopName,
  splitBilingualName,
  type Coordinate,
  type Language,
  type StopNames,
} from '@transit/core';
import type { Feature, Point } from 'geojson';

/** The properties of a feature that the rider can press. */
export type MapTarget =
  | { type: 'stop'; id: string }
  | { type: 'memberStop'; id: string }
  | { type: 'vehicle'; id: string; tripId: string; serviceDate: string };

export type MapStop = StopNames & Coordinate & { id: string };

export function buildPointFeature<Properties extends object>(
  { lat, lon }: Coordinate,
  properties: Properties,
): Feature<Point, Properties> {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

/** A bilingual name takes one line per language. */
export function formatStackedStopName(stop: StopNames, language: Language): string {
  return splitBilingualName(getStopName(stop, language)).join('\n');
}

export function buildStopFeatures(stops: readonly MapStop[], language: Language): Feature[] {
  return stops.map((stop) =>
    buildPointFeature<MapTarget & { name: string }>(stop, {
      type: 'stop',
      id: stop.id,
      name: formatStackedStopName(stop, language),
    }),
  );
}
