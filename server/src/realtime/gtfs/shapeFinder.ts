import { BELGIUM_BOUNDS, decodePolyline, isInBounds, type BoundingBox } from '@transit/core';
import type { transit_realtime } from 'gtfs-realtime-bindings';
import { getOrInsert } from '../../arrays/getOrInsert';
import { measureShape, type Shape } from '../../timetable/shape';
import type { Timetable } from '../../timetable/timetable';
import type { IdMapper } from './readTripDescriptor';

/** About 15,000 points. The main thread projects the stops of each trip onto its shape. */
const MAX_POLYLINE_LENGTH = 64_000;
const WORLD_BOUNDS: BoundingBox = { west: -180, south: -90, east: 180, north: 90 };

/** Resolves a `shape_id` of the feed. */
export type ShapeFinder = (shapeId: string | null | undefined) => Shape | undefined;

/** Returns nothing for a polyline that is too long, is no valid line, or has no point in Belgium. */
function decodeShape(encodedPolyline: string): Shape | undefined {
  if (encodedPolyline.length > MAX_POLYLINE_LENGTH) return undefined;
  const points = decodePolyline(encodedPolyline).map(([lon, lat]) => ({ lat, lon }));
  const isValidLine = points.length >= 2 && points.every((point) => isInBounds(point, WORLD_BOUNDS));
  if (!isValidLine || !points.some((point) => isInBounds(point, BELGIUM_BOUNDS))) return undefined;

  const lats = Float32Array.from(points, ({ lat }) => lat);
  const lons = Float32Array.from(points, ({ lon }) => lon);
  return { lats, lons, distancesMeters: Float32Array.from(measureShape({ lats, lons })) };
}

/** An id names a `Shape` entity of the message, else a shape of `shapes.txt`. Trips with one id share one object. */
export function createShapeFinder(
  timetable: Timetable,
  shapeEntities: readonly transit_realtime.IShape[],
  getPublicId: IdMapper,
): ShapeFinder {
  const polylinesById = new Map(
    shapeEntities.map(({ shapeId, encodedPolyline }) => [shapeId, encodedPolyline]),
  );
  const shapesById = new Map<string, Shape | null>();

  function readShape(shapeId: string): Shape | undefined {
    const encodedPolyline = polylinesById.get(shapeId);
    return encodedPolyline ? decodeShape(encodedPolyline) : timetable.findShape(getPublicId(shapeId));
  }

  return (shapeId) =>
    shapeId ? (getOrInsert(shapesById, shapeId, () => readShape(shapeId) ?? null) ?? undefined) : undefined;
}
