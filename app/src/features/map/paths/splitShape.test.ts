import type { LonLat } from '@transit/core';
import { splitShape } from './splitShape';

const WEST: LonLat = [4, 50];
const EAST: LonLat = [4.02, 50];
const MIDDLE = [expect.closeTo(4.01, 6), 50];

it('splits at the point of the shape nearest to the vehicle', () => {
  expect(splitShape([WEST, EAST], [{ lat: 50.0001, lon: 4.01 }])).toEqual({
    behind: [WEST, MIDDLE],
    ahead: [MIDDLE, EAST],
  });
});

it('matches a vehicle to the inbound half of a loop once it has passed the turning stop', () => {
  const turningStop = { lat: 50, lon: 4.02 };
  const shape: LonLat[] = [WEST, [4.015, 50], EAST, [4.015, 50], WEST];

  const { ahead } = splitShape(shape, [turningStop, { lat: 50, lon: 4.01 }]);

  expect(ahead).toEqual([MIDDLE, WEST]);
});

it('leaves everything ahead before the trip starts', () => {
  expect(splitShape([WEST, EAST], [])).toEqual({ behind: [], ahead: [WEST, EAST] });
});
