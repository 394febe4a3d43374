import { describe, expect, it } from 'vitest';
import { roundCoordinate, widenBoundsToGrid } from './locationPrivacy';

describe('roundCoordinate', () => {
  it('keeps three decimals', () => {
    expect(roundCoordinate({ lat: 50.846712, lon: 4.352391 })).toEqual({ lat: 50.847, lon: 4.352 });
  });
});

describe('widenBoundsToGrid', () => {
  it('moves each edge outwards to a multiple of 0.02°', () => {
    const bounds = { west: 4.351, south: 50.845, east: 4.363, north: 50.847 };

    expect(widenBoundsToGrid(bounds)).toEqual({ west: 4.34, south: 50.84, east: 4.38, north: 50.86 });
  });
});
