import { createStarts } from '../../arrays/indexLists';
import { measureShape } from '../../timetable/shape';
import type { ShapeData } from '../../timetable/timetableData';
import type { FeedShape } from '../gtfs/gtfsFeed';

export function buildShapeData(shapes: readonly FeedShape[]): ShapeData {
  const pointStarts = createStarts(shapes.map(({ lats }) => lats.length));
  const pointCount = pointStarts[shapes.length];
  const lats = new Float32Array(pointCount);
  const lons = new Float32Array(pointCount);
  const distancesMeters = new Float32Array(pointCount);
  shapes.forEach((shape, shapeIndex) => {
    lats.set(shape.lats, pointStarts[shapeIndex]);
    lons.set(shape.lons, pointStarts[shapeIndex]);
    distancesMeters.set(measureShape(shape), pointStarts[shapeIndex]);
  });
  return { pointStarts, lats, lons, distancesMeters };
}
