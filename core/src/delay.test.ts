import { describe, expect, it } from 'vitest';
import { formatClockTime, parseBelgianTime } from './belgianTime';
import { getDelayMin, getDisplayedLiveTimeSec } from './delay';

describe('getDelayMin', () => {
  it.each([
    [29, 0],
    [-29, 0],
    [30, 1],
    [-30, -1],
    [185, 3],
  ])('rounds %i s to %i min', (delaySec, expectedDelayMin) => {
    expect(getDelayMin(delaySec)).toBe(expectedDelayMin);
  });
});

describe('getDisplayedLiveTimeSec', () => {
  it('adds the rounded delay to the scheduled minute', () => {
    const scheduledTimeSec = parseBelgianTime('2026-03-24', '10:00:58');

    expect(formatClockTime(getDisplayedLiveTimeSec(scheduledTimeSec, 185))).toBe('10:03');
  });
});
