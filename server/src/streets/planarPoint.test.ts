import { BELGIUM_BOUNDS, getDistanceMeters } from '@transit/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getVectorLength, projectCoordinate, unprojectPoint } from './planarPoint';

const belgianCoordinate = fc.record({
  lat: fc.double({ min: BELGIUM_BOUNDS.south, max: BELGIUM_BOUNDS.north, noNaN: true }),
  lon: fc.double({ min: BELGIUM_BOUNDS.west, max: BELGIUM_BOUNDS.east, noNaN: true }),
});

describe('projectCoordinate', () => {
  it('is reversed by unprojectPoint', () => {
    fc.assert(
      fc.property(belgianCoordinate, ({ lat, lon }) => {
        expect(unprojectPoint(projectCoordinate({ lat, lon }))).toEqual([
          expect.closeTo(lon, 8),
          expect.closeTo(lat, 8),
        ]);
      }),
    );
  });

  it('preserves a distance of about a kilometre to half a metre', () => {
    fc.assert(
      fc.property(belgianCoordinate, (from) => {
        const to = { lat: from.lat + 0.007, lon: from.lon + 0.01 };
        const [start, end] = [from, to].map(projectCoordinate);

        expect(getVectorLength(end.x - start.x, end.y - start.y)).toBeCloseTo(getDistanceMeters(from, to), 0);
      }),
    );
  });
});
