import { BELGIUM_BOUNDS } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { buildTimetable } from '../../test/timetable/buildTimetable';
import { getStopGroups } from './getStopGroups';

const timetable = buildTimetable(`
  trip  A      B      mode=tram
  T1    10:00  10:10
  trip  B      C      mode=bus
  T2    10:00  10:10
  stop  A         50.85,4.00
  stop  Unserved  50.95,4.00`);

function getGroupNames(query) {
  return getStopGroups(timetable, query)
    .stops.map(({ localName }) => localName)
    .sort();
}

describe('getStopGroups', () => {
  it('returns each served stop group once', () => {
    expect(getGroupNames({ bbox: BELGIUM_BOUNDS })).toEqual(['A', 'B', 'C']);
  });

  it('omits groups outside the bounding box', () => {
    expect(getGroupNames({ bbox: { west: 3.99, south: 50.84, east: 4.01, north: 50.86 } })).toEqual(['A']);
  });

  it('filters by mode', () => {
    expect(getGroupNames({ bbox: BELGIUM_BOUNDS, modes: ['bus'] })).toEqual(['B', 'C']);
  });

  it('gives a busier station a higher importance', () => {
    const railTimetable = buildTimetable(`
      trip  Main   Halt   mode=rail
      T1    10:00  10:10
      trip  Main   Town   mode=rail
      T2    11:00  11:10
      T3    12:00  12:10`);

    const { stops } = getStopGroups(railTimetable, { bbox: BELGIUM_BOUNDS });

    const importances = Object.fromEntries(stops.map((stop) => [stop.localName, stop.importance]));
    expect(importances.Main).toBeGreaterThan(importances.Halt);
  });
});
