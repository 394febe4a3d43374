import CheapRuler from 'cheap-ruler';
import { createStarts } from '../../arrays/indexLists';
import type { ShapeData } from '../../timetable/timetableData';
import type { FeedShape } from '../gtfs/gtfsFeed';

function measureShape({ lats, lons }: FeedShape): number[] {
  const ruler = new CheapRuler(lats[lats.length >> 1], 'meters');
  const distancesMeters = [0];
  for (let point = 1; point < lats.length; point++) {
    const segmentMeters = ruler.distance([lons[point - 1], lats[point - 1]], [lons[point], lats[point]]);
    distancesMeters.push(distancesMeters[point - 1] + segmentMeters);
  }
  return distancesMeters;
}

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
