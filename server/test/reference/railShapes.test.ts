import { getDistanceMeters } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { listIndexes } from '../../src/arrays/listIndexes';
import type { PatternIndex } from '../../src/timetable/indexes';
import { loadReferenceTimetable } from './referenceData';

const { patterns, stops } = await loadReferenceTimetable();
const railPatternIndexes = listIndexes(patterns.count).filter(
  (patternIndex) => patterns.getRoute(patternIndex).mode === 'rail',
);
const shapedPatternIndexes = railPatternIndexes.filter((patternIndex) => patterns.findShape(patternIndex));

function countTrips(patternIndexes: PatternIndex[]): number {
  return patternIndexes.reduce((count, patternIndex) => count + patterns.getTripCount(patternIndex), 0);
}

/** Returns track distance ÷ straight-line distance for each pair of consecutive stops on the shape. */
function getDetourRatios(patternIndex: PatternIndex): number[] {
  const getCoordinate = (position: number) =>
    stops.getCoordinate(patterns.getStopIndex(patternIndex, position));
  const getTrackMeters = (position: number) => patterns.getShapeDistanceMeters(patternIndex, position);
  return Array.from({ length: patterns.getStopCount(patternIndex) - 1 }, (_, position) => {
    const straightMeters = getDistanceMeters(getCoordinate(position), getCoordinate(position + 1));
    return (getTrackMeters(position + 1) - getTrackMeters(position)) / straightMeters;
  }).filter((ratio) => !Number.isNaN(ratio));
}

describe('rail shapes on the reference data', () => {
  it('covers at least 98% of train trips', () => {
    expect(countTrips(shapedPatternIndexes) / countTrips(railPatternIndexes)).toBeGreaterThanOrEqual(0.98);
  });

  it('has no detour beyond the real loop from Brussel-Noord to Schuman', () => {
    expect(Math.max(...shapedPatternIndexes.flatMap(getDetourRatios))).toBeLessThan(2.5);
  });
});
