import { buildPointFeature } from '../overlays/features';
import { countEasingSteps, easeVehicles } from './easeVehicles';

function buildMarker({ lon = 4, bearing = 0 }) {
  return buildPointFeature({ lat: 50, lon }, { id: 'tram', bearing });
}

it.each([
  { progress: 0, expectedLon: 4 },
  { progress: 0.5, expectedLon: 4.5 },
  { progress: 1, expectedLon: 5 },
])('is at longitude $expectedLon at progress $progress', ({ progress, expectedLon }) => {
  const [marker] = easeVehicles([buildMarker({ lon: 4 })], [buildMarker({ lon: 5 })], progress);

  expect(marker.geometry.coordinates[0]).toBeCloseTo(expectedLon);
});

it('interpolates the bearing over the smaller angle', () => {
  const [marker] = easeVehicles([buildMarker({ bearing: 350 })], [buildMarker({ bearing: 30 })], 0.5);

  expect(marker.properties.bearing).toBeCloseTo(10);
});

it('shows a new vehicle at its position at once', () => {
  const [marker] = easeVehicles([], [buildMarker({ lon: 5 })], 0.1);

  expect(marker.geometry.coordinates).toEqual([5, 50]);
});

it('needs no steps when no vehicle has moved', () => {
  expect(countEasingSteps([buildMarker({ lon: 4 })], [buildMarker({ lon: 4 })])).toBe(0);
});

it('takes fewer steps for 800 vehicles', () => {
  const ends = Array.from({ length: 800 }, () => buildMarker({ lon: 5 }));

  expect(countEasingSteps([buildMarker({ lon: 4 })], ends)).toBe(3);
});
