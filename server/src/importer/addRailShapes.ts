import type { Coordinate } from '@transit/core';
import { getOrInsert } from '../arrays/getOrInsert';
import { NO_INDEX } from '../arrays/indexLists';
import { createFeedShape } from './gtfs/feedShape';
import type { GtfsFeed } from './gtfs/gtfsFeed';
import type { RailRouter } from './railShapes/railRouter';

/** Gives each train pattern without a shape the path that `router` finds over the tracks. */
export function addRailShapes(feed: GtfsFeed, router: RailRouter): GtfsFeed {
  const shapes = [...feed.shapes];
  // Patterns that differ only in platforms or passing points have equal coordinates and share a shape.
  const shapeIndexesByCoordinates = new Map<string, number>();

  function addShape(stops: readonly Coordinate[]): number {
    const railShape = router.findShape(stops);
    if (!railShape) return NO_INDEX;
    shapes.push({ ...createFeedShape(railShape.positions), stopPointIndexes: railShape.stopPointIndexes });
    return shapes.length - 1;
  }

  const patterns = feed.patterns.map((pattern) => {
    if (pattern.shapeIndex !== NO_INDEX || feed.routes[pattern.routeIndex].mode !== 'rail') return pattern;
    const stops = pattern.stopIndexes.map((stopIndex) => feed.stops[stopIndex]);
    const key = stops.map(({ lat, lon }) => `${lat},${lon}`).join();
    return { ...pattern, shapeIndex: getOrInsert(shapeIndexesByCoordinates, key, () => addShape(stops)) };
  });
  return { ...feed, shapes, patterns };
}
