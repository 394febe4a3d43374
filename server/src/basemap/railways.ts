import type { LonLat } from '@transit/core';
import type { MultiLineString } from 'geojson';
import { getShapeLocation, type Shape } from '../timetable/shape';
import type { Timetable } from '../timetable/timetable';

const POINT_INTERVAL_METERS = 700;

function sampleShape(shape: Shape, fromMeters: number, toMeters: number): LonLat[] {
  const stepCount = Math.max(1, Math.ceil((toMeters - fromMeters) / POINT_INTERVAL_METERS));
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const { lon, lat } = getShapeLocation(shape, fromMeters + ((toMeters - fromMeters) * step) / stepCount);
    return [Number(lon.toFixed(3)), Number(lat.toFixed(3))];
  });
}

/** Returns one coarse line per pair of consecutive stations. Stock tiles lack railways at country zoom. */
export function buildRailways({ patterns, stops }: Timetable): MultiLineString {
  const lineByStationPair = new Map<string, LonLat[]>();
  for (let patternIndex = 0; patternIndex < patterns.count; patternIndex++) {
    if (patterns.getRoute(patternIndex).mode !== 'rail') continue;
    const shape = patterns.findShape(patternIndex);
    if (!shape) continue;

    for (let position = 1; position < patterns.getStopCount(patternIndex); position++) {
      const positions = [position - 1, position];
      const stationPair = positions
        .map((end) => stops.getGroupIndex(patterns.getStopIndex(patternIndex, end)))
        .sort()
        .join();
      if (lineByStationPair.has(stationPair)) continue;
      const [fromMeters, toMeters] = positions.map((end) =>
        patterns.findShapeDistanceMeters(patternIndex, end),
      );
      if (fromMeters === undefined || toMeters === undefined) continue;
      lineByStationPair.set(stationPair, sampleShape(shape, fromMeters, toMeters));
    }
  }
  return { type: 'MultiLineString', coordinates: [...lineByStationPair.values()] };
}
