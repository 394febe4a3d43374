import { decodePolyline } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { buildFeedAlert } from '../../test/realtime/buildFeedAlert';
import { buildQueryContext, type TestContextOptions } from '../../test/realtime/buildQueryContext';
import { summarizeStopTimes } from '../../test/realtime/summarizeLiveData';
import { parseTestTime } from '../../test/testTime';
import { getTrip } from './getTrip';

const timetable = `
  trip  A      X        B            C      D
  T1    10:00  (10:03)  10:05/10:07  10:10  10:20/10:30`;

function getTestTrip(options: Partial<TestContextOptions> = {}) {
  return getTrip(buildQueryContext({ timetable, ...options }), 'delijn:T1');
}

describe('the trip', () => {
  it('omits passing points', () => {
    expect(summarizeStopTimes(getTestTrip())).toBe('A scheduled, B scheduled, C scheduled, D scheduled');
  });

  it('gives the trip instance that began yesterday when it is still running', () => {
    const response = getTestTrip({
      timetable: `
        trip  Antwerpen  Gent   dates=2026-03-24,2026-03-25
        T1    23:37      24:37`,
      now: '2026-03-25 00:30',
      tripUpdates: [{ tripId: 'T1', serviceDate: '2026-03-24', delaySec: 240 }],
    });

    expect(response.trip).toMatchObject({ serviceDate: '2026-03-24', status: 'live' });
  });

  it('rejects a service date on which the trip does not run', () => {
    const context = buildQueryContext({ timetable });

    expect(() => getTrip(context, 'delijn:T1', { serviceDate: '2026-03-25' })).toThrow('Unknown trip id');
  });

  it('cuts the shape to the first and last stop', () => {
    const { shape } = getTestTrip({
      timetable: `
        trip   A      B      shape=S1
        T1     10:00  10:05
        stop   A   50.85,4
        stop   B   50.85,4.05
        shape  S1  50.85,3.9 A 50.86,4.02 B 50.85,4.2`,
    });

    const positions = decodePolyline(shape ?? '');
    expect([positions.at(0), positions.at(-1)]).toEqual([
      [4, 50.85],
      [4.05, 50.85],
    ]);
  });

  it.each([
    [0, null],
    [1, true],
    [2, false],
  ])('gives wheelchair_accessible %i as %s', (wheelchairCode, expectedAccess) => {
    const response = getTestTrip({ timetable: `${timetable} wheelchair=${wheelchairCode}` });

    expect(response.trip.wheelchairAccessible).toBe(expectedAccess);
  });

  it('has no vehicle for a bus that no feed mentions', () => {
    expect(getTestTrip({ now: '10:10' }).vehicle).toBeNull();
  });

  it('names its operator as unavailable when the feed is more than 5 minutes old', () => {
    expect(getTestTrip({ feedAgeSec: 301 }).unavailableOperatorIds).toEqual(['delijn']);
  });

  it('includes the alerts of its route', () => {
    const alert = buildFeedAlert({ id: 'delijn:works', informedEntities: [{ routeId: 'delijn:R1' }] });

    expect(getTestTrip({ alerts: [alert] }).alerts).toMatchObject([{ id: 'delijn:works' }]);
  });
});

describe('progress', () => {
  it.each([
    ['before the first departure', '09:59', null],
    ['past a passing point', '10:04', 1],
    ['while waiting at a stop', '10:06', 1],
    ['at a departure', '10:07', 3],
    ['on reaching the terminus', '10:20', 5],
  ])('follows the timetable %s', (_, now, expectedSequence) => {
    expect(getTestTrip({ now })).toMatchObject({
      lastDepartedStopSequence: expectedSequence,
      progressSource: 'scheduled',
    });
  });

  it('prefers live times to the timetable', () => {
    const response = getTestTrip({ now: '10:11', tripUpdates: [{ tripId: 'T1', delaySec: 300 }] });

    expect(response).toMatchObject({ lastDepartedStopSequence: 1, progressSource: 'live' });
  });

  it('never names a skipped stop as departed', () => {
    const response = getTestTrip({ now: '10:08', tripUpdates: [{ tripId: 'T1', stops: { B: 'skipped' } }] });

    expect(response.lastDepartedStopSequence).toBe(1);
  });

  it.each([
    ['sequence', { currentStopSequence: 3 }],
    ['stop id', { currentStopId: 'B' }],
    ['sequence, while standing there', { currentStopSequence: 3, isAtStop: true }],
  ])('prefers a report that names the stop not yet departed by %s', (_, report) => {
    const response = getTestTrip({
      now: '10:15',
      tripUpdates: [{ tripId: 'T1', delaySec: 0 }],
      vehicles: [{ tripId: 'T1', ...report }],
    });

    expect(response).toMatchObject({ lastDepartedStopSequence: 1, progressSource: 'reported' });
  });

  it('counts a vehicle that stands at the terminus as past it', () => {
    const response = getTestTrip({
      now: '10:18',
      vehicles: [{ tripId: 'T1', currentStopSequence: 5, isAtStop: true }],
    });

    expect(response).toMatchObject({
      lastDepartedStopSequence: 5,
      progressSource: 'reported',
      vehicle: null,
    });
  });

  it('continues on live times when the vehicle stops reporting', () => {
    const response = getTestTrip({
      now: '10:11',
      tripUpdates: [{ tripId: 'T1', delaySec: 0 }],
      vehicles: [{ tripId: 'T1', currentStopSequence: 3, ageSec: 300 }],
    });

    expect(response).toMatchObject({ lastDepartedStopSequence: 4, progressSource: 'live' });
  });

  it('prefers an old report to the timetable', () => {
    const response = getTestTrip({
      now: '10:11',
      vehicles: [{ tripId: 'T1', currentStopSequence: 3, ageSec: 300 }],
    });

    expect(response).toMatchObject({ lastDepartedStopSequence: 1, progressSource: 'reported' });
  });

  it.each([0, 99])('ignores a reported sequence of %i, which is outside the trip', (currentStopSequence) => {
    const response = getTestTrip({ now: '10:08', vehicles: [{ tripId: 'T1', currentStopSequence }] });

    expect(response).toMatchObject({ lastDepartedStopSequence: 3, progressSource: 'scheduled' });
  });
});

describe('realtimeTimestamp', () => {
  it('is absent when no feed mentions the trip', () => {
    expect(getTestTrip().realtimeTimestamp).toBeNull();
  });

  it('is the timestamp of the trip update feed', () => {
    const response = getTestTrip({
      now: '10:01',
      feedAgeSec: 60,
      tripUpdates: [{ tripId: 'T1', delaySec: 0 }],
    });

    expect(response.realtimeTimestamp).toBe(parseTestTime('10:00'));
  });

  it('is the timestamp of the vehicle report when there is no trip update', () => {
    const response = getTestTrip({
      now: '10:01',
      vehicles: [{ tripId: 'T1', currentStopSequence: 3, ageSec: 30 }],
    });

    expect(response.realtimeTimestamp).toBe(parseTestTime('10:00:30'));
  });
});
