import { findLowerBound } from '../../arrays/binarySearch';
import { createIndexLists, createStarts, NO_INDEX, type IndexLists } from '../../arrays/indexLists';
import { projectStops } from '../../streets/projectStops';
import { getShape, type Shape } from '../../timetable/shape';
import type { PatternData, ShapeData } from '../../timetable/timetableData';
import { NO_TRAVELED_DISTANCE, type FeedPattern, type FeedShape } from '../gtfs/gtfsFeed';
import type { HeadsignCollector } from './headsignCollector';
import type { MergedFeed } from './operatorFeed';

/** A stop beyond this multiple of its shape's length has `shape_dist_traveled` in another unit. */
const MAX_STATED_LENGTH_RATIO = 1.5;

interface PatternEntry {
  feed: MergedFeed;
  pattern: FeedPattern;
}

function indexPatternsByStop(entries: readonly PatternEntry[], stopCount: number): IndexLists {
  const patternIndexesByStop = Array.from({ length: stopCount }, (): number[] => []);
  entries.forEach(({ feed, pattern }, patternIndex) => {
    pattern.stopIndexes.forEach((stopIndex, position) => {
      const patternIndexes = patternIndexesByStop[feed.firstStopIndex + stopIndex];
      if (pattern.stopFlags[position] !== 0 && patternIndexes.at(-1) !== patternIndex) {
        patternIndexes.push(patternIndex);
      }
    });
  });
  return createIndexLists(patternIndexesByStop);
}

/** Returns, for each stop, the segment of the shape on which `shape_dist_traveled` puts it. */
function findStatedSegments(shape: FeedShape, pattern: FeedPattern): (number | undefined)[] {
  const pointDistances = shape.traveledDistances;
  if (!pointDistances) return [];
  const lastPoint = pointDistances.length - 1;
  const maxDistance = pointDistances[lastPoint] * MAX_STATED_LENGTH_RATIO;
  if (pattern.traveledDistances.some((distance) => distance > maxDistance)) return [];
  return pattern.traveledDistances.map((distance) =>
    distance === NO_TRAVELED_DISTANCE
      ? undefined
      : findLowerBound(pointDistances, distance, 1, lastPoint) - 1,
  );
}

/** Returns each stop's metres along the pattern's shape. */
function measureStops({ feed, pattern }: PatternEntry, shape: Shape): number[] {
  const feedShape = feed.shapes[pattern.shapeIndex];
  const { stopPointIndexes } = feedShape;
  if (stopPointIndexes)
    return stopPointIndexes.map((pointIndex) =>
      pointIndex === NO_INDEX ? NaN : shape.distancesMeters[pointIndex],
    );
  return projectStops(
    shape,
    pattern.stopIndexes.map((stopIndex) => feed.stops[stopIndex]),
    findStatedSegments(feedShape, pattern),
  );
}

export function buildPatternData(
  feeds: readonly MergedFeed[],
  stopCount: number,
  shapes: ShapeData,
  headsigns: HeadsignCollector,
): PatternData {
  const entries = feeds.flatMap((feed) => feed.patterns.map((pattern) => ({ feed, pattern })));
  const stopStarts = createStarts(entries.map(({ pattern }) => pattern.stopIndexes.length));
  const patternStopCount = stopStarts[entries.length];
  const data: PatternData = {
    routeIndexes: Int32Array.from(entries, ({ feed, pattern }) => feed.firstRouteIndex + pattern.routeIndex),
    shapeIndexes: Int32Array.from(entries, ({ feed, pattern: { shapeIndex } }) =>
      shapeIndex === NO_INDEX ? NO_INDEX : feed.firstShapeIndex + shapeIndex,
    ),
    tripStarts: createStarts(entries.map(({ pattern }) => pattern.trips.length)),
    stopStarts,
    stopIndexes: new Int32Array(patternStopCount),
    stopFlags: new Uint8Array(patternStopCount),
    stopSequences: new Uint32Array(patternStopCount),
    stopHeadsignIndexes: new Int32Array(patternStopCount),
    shapeDistancesMeters: new Float32Array(patternStopCount),
    patternIndexesByStop: indexPatternsByStop(entries, stopCount),
  };

  entries.forEach(({ feed, pattern }, patternIndex) => {
    const start = stopStarts[patternIndex];
    const stopIndexes = pattern.stopIndexes.map((stopIndex) => feed.firstStopIndex + stopIndex);
    const stopHeadsignIndexes = pattern.stopHeadsignIndexes.map((headsignIndex) => {
      const names = headsignIndex === NO_INDEX ? null : feed.headsignNames[headsignIndex];
      return names ? headsigns.add(names) : NO_INDEX;
    });
    data.stopIndexes.set(stopIndexes, start);
    data.stopFlags.set(pattern.stopFlags, start);
    data.stopSequences.set(pattern.stopSequences, start);
    data.stopHeadsignIndexes.set(stopHeadsignIndexes, start);
    if (pattern.shapeIndex === NO_INDEX) return;

    const shape = getShape(shapes, data.shapeIndexes[patternIndex]);
    data.shapeDistancesMeters.set(measureStops({ feed, pattern }, shape), start);
  });
  return data;
}
