import { decodePolyline } from '@transit/core';
import type { transit_realtime } from 'gtfs-realtime-bindings';
import { measureShape, type Shape } from '../../timetable/shape';

/** The shapes that one feed message defines, by the feed's `shape_id`. */
export type ShapesById = ReadonlyMap<string, Shape>;

/** Omits a shape without an id or with fewer than two points. */
export function readShapes(shapes: readonly transit_realtime.IShape[]): ShapesById {
  const shapesById = new Map<string, Shape>();
  for (const { shapeId, encodedPolyline } of shapes) {
    const positions = decodePolyline(encodedPolyline ?? '');
    if (!shapeId || positions.length < 2) continue;
    const lats = Float32Array.from(positions, ([, lat]) => lat);
    const lons = Float32Array.from(positions, ([lon]) => lon);
    shapesById.set(shapeId, { lats, lons, distancesMeters: Float32Array.from(measureShape({ lats, lons })) });
  }
  return shapesById;
}
