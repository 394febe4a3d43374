import { NO_INDEX } from '../arrays/indexLists';
import { createFeedShape } from './gtfs/feedShape';
import type { FeedPattern, GtfsFeed } from './gtfs/gtfsFeed';
import type { RailRouter } from './railShapes/railRouter';

/** Gives each train pattern without a shape the path that `router` finds over the tracks. */
export function addRailShapes(feed: GtfsFeed, router: Pick<RailRouter, 'findShape'>): GtfsFeed {
  const shapes = [...feed.shapes];
  // Patterns that differ only in platforms or passing points have equal coordinates and share a shape.
  const shapeIndexesByCoordinates = new Map<string, number>();

  function findShapeIndex({ stopIndexes }: FeedPattern): number {
    const stops = stopIndexes.map((stopIndex) => feed.stops[stopIndex]);
    const key = stops.map(({ lat, lon }) => `${lat},${lon}`).join();
    const storedIndex = shapeIndexesByCoordinates.get(key);
    if (storedIndex !== undefined) return storedIndex;

    const railShape = router.findShape(stops);
    if (railShape)
      shapes.push({ ...createFeedShape(railShape.positions), stopPointIndexes: railShape.stopPointIndexes });
    const shapeIndex = railShape ? shapes.length - 1 : NO_INDEX;
    shapeIndexesByCoordinates.set(key, shapeIndex);
    return shapeIndex;
  }

  const patterns = feed.patterns.map((pattern) => {
    const needsShape = pattern.shapeIndex === NO_INDEX && feed.routes[pattern.routeIndex].mode === 'rail';
    return needsShape ? { ...pattern, shapeIndex: findShapeIndex(pattern) } : pattern;
  });
  return { ...feed, shapes, patterns };
}
