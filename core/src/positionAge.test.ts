import { describe, expect, it } from 'vitest';
import { findAgedPositionSource } from './positionAge';

describe('findAgedPositionSource', () => {
  it.each([
    [119, 'reported'],
    [120, 'estimated'],
    [600, 'estimated'],
    [601, null],
  ])('gives a report that is %i s old the source %s', (ageSec, expected) => {
    expect(findAgedPositionSource('reported', ageSec)).toBe(expected);
  });

  it('keeps a new estimate estimated', () => {
    expect(findAgedPositionSource('estimated', 0)).toBe('estimated');
  });
});
