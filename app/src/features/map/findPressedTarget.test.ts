import { findPressedTarget } from './findPressedTarget';
import { buildPointFeature } from './overlays/features';

const coordinate = { lat: 50.85, lon: 4.35 };

it('chooses the feature nearest to the finger', () => {
  const features = [
    buildPointFeature({ lat: 50.8502, lon: 4.35 }, { type: 'stop', id: 'far' }),
    buildPointFeature({ lat: 50.8501, lon: 4.35 }, { type: 'stop', id: 'near' }),
  ];

  expect(findPressedTarget({ coordinate, features })).toEqual({ type: 'stop', id: 'near' });
});

it('recognizes a cluster by its point count', () => {
  const features = [buildPointFeature(coordinate, { point_count: 3 })];

  expect(findPressedTarget({ coordinate, features })).toEqual({ type: 'cluster' });
});

it('finds nothing on an empty part of the map', () => {
  expect(findPressedTarget({ coordinate, features: [] })).toBeUndefined();
});
