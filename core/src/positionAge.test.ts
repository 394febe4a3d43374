import { describe, expect, it } from 'vitest';
import { findAgedPositionSource } from './positionAge';

describe('findAgedPositionSource', () => {
  it.each([
    [119, 'reported'],
    [120, 'estimated'],
    [600, 'estimated'],
    [601, null],
  ])('makes a report that is %i s old %s', (ageSec, expected) => {
    expect(findAgedPositionSource('reported', ageSec)).toBe(expected);
  });

  it('never upgrades an estimate', () => {
    expect(findAgedPositionSource('estimated', 0)).toBe('estimated');
  });
});
