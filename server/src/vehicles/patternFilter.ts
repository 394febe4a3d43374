/** Rules out trips by their pattern, before their stop times are read. */
import type { BoundingBox } from '@transit/core';
import type { PatternIndex } from '../timetable/indexes';
import type { Shape } from '../timetable/shape';
import type { Timetable } from '../timetable/timetable';

interface PatternCache {
  railPatternIndexes: PatternIndex[];
  /** Filled on first use: most patterns do not run today. */
  boundsByPattern: Map<PatternIndex, BoundingBox>;
}

const cachesByTimetable = new WeakMap<Timetable, PatternCache>();

function getCache(timetable: Timetable): PatternCache {
  let cache = cachesByTimetable.get(timetable);
  if (!cache) {
    const { patterns, routes } = timetable;
    const railPatternIndexes = Array.from({ length: patterns.count }, (_, index) => index).filter(
      (patternIndex) => routes.getRoute(patterns.getRouteIndex(patternIndex)).mode === 'rail',
    );
    cache = { railPatternIndexes, boundsByPattern: new Map() };
    cachesByTimetable.set(timetable, cache);
  }
  return cache;
}

/** Without a shape the bounds are empty and overlap nothing. */
function getShapeBounds(shape: Shape | undefined): BoundingBox {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  shape?.lats.forEach((lat, pointIndex) => {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, shape.lons[pointIndex]);
    bounds.east = Math.max(bounds.east, shape.lons[pointIndex]);
  });
  return bounds;
}

export function getRailPatternIndexes(timetable: Timetable): readonly PatternIndex[] {
  return getCache(timetable).railPatternIndexes;
}

export function canPatternEnterBounds(
  timetable: Timetable,
  patternIndex: PatternIndex,
  bounds: BoundingBox,
): boolean {
  const { boundsByPattern } = getCache(timetable);
  let shapeBounds = boundsByPattern.get(patternIndex);
  if (!shapeBounds) {
    shapeBounds = getShapeBounds(timetable.patterns.findShape(patternIndex));
    boundsByPattern.set(patternIndex, shapeBounds);
  }
  const { west, south, east, north } = shapeBounds;
  return west <= bounds.east && east >= bounds.west && south <= bounds.north && north >= bounds.south;
}
