import type { BoundingBox } from '@transit/core';
import { getOrInsert } from '../arrays/getOrInsert';
import type { PatternIndex } from '../timetable/indexes';
import type { Shape } from '../timetable/shape';
import type { Timetable } from '../timetable/timetable';

/** Filled on first use, because most patterns do not run on any one day. */
const boundsByTimetable = new WeakMap<Timetable, Map<PatternIndex, BoundingBox | null>>();

const boundsByLiveShape = new WeakMap<Shape, BoundingBox>();

function getShapeBounds({ lats, lons }: Shape): BoundingBox {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (let pointIndex = 0; pointIndex < lats.length; pointIndex++) {
    bounds.west = Math.min(bounds.west, lons[pointIndex]);
    bounds.south = Math.min(bounds.south, lats[pointIndex]);
    bounds.east = Math.max(bounds.east, lons[pointIndex]);
    bounds.north = Math.max(bounds.north, lats[pointIndex]);
  }
  return bounds;
}

/** For a shape from a feed, which many trips can share. */
export function getLiveShapeBounds(shape: Shape): BoundingBox {
  return getOrInsert(boundsByLiveShape, shape, () => getShapeBounds(shape));
}

/** Returns the bounds of a pattern's shape, or null when it has none. */
export function findPatternBounds(timetable: Timetable, patternIndex: PatternIndex): BoundingBox | null {
  const boundsByPattern = getOrInsert(
    boundsByTimetable,
    timetable,
    () => new Map<PatternIndex, BoundingBox | null>(),
  );
  return getOrInsert(boundsByPattern, patternIndex, () => {
    const shape = timetable.patterns.findShape(patternIndex);
    return shape ? getShapeBounds(shape) : null;
  });
}
