import { findPressedTarget } from './findPressedTarget';
import { buildPointFeature } from './overlays/features';

const coordinate = { lat: 50.85, lon: 4.35 };

it('chooses the feature nearest to the press', () => {
  const features = [
    buildPointFeature({ lat: 50.8502, lon: 4.35 }, { type: 'stop', id: 'far' }),
    buildPointFeature({ lat: 50.8501, lon: 4.35 }, { type: 'stop', id: 'near' }),
  ];

  expect(findPressedTarget({ coordinate, features }, 15)).toEqual({ type: 'stop', id: 'near' });
});

it.each([
  { zoom: 14, stationLat: 50.8502, expectedType: 'stop', reason: 'its marker covers the station' },
  { zoom: 17, stationLat: 50.8502, expectedType: 'vehicle', reason: 'the station is visible beside it' },
  { zoom: 7, stationLat: 50.86, expectedType: 'vehicle', reason: 'it is a kilometre from the station' },
])('chooses the $expectedType for a press on a train when $reason', ({ zoom, stationLat, expectedType }) => {
  const features = [
    buildPointFeature(coordinate, { type: 'vehicle' }),
    buildPointFeature({ ...coordinate, lat: stationLat }, { type: 'stop' }),
  ];

  expect(findPressedTarget({ coordinate, features }, zoom)).toEqual({ type: expectedType });
});

it('recognizes a cluster by its point count', () => {
  const features = [buildPointFeature(coordinate, { point_count: 3 })];

  expect(findPressedTarget({ coordinate, features }, 15)).toEqual({ type: 'cluster' });
});

it('finds nothing on an empty part of the map', () => {
  expect(findPressedTarget({ coordinate, features: [] }, 15)).toBeUndefined();
});
