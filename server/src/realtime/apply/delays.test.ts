import { describe, expect, it } from 'vitest';
import type { TestTripUpdate } from '../../../test/realtime/buildFeedContent';
import { buildQueryContext } from '../../../test/realtime/buildQueryContext';
import { summarizeStopTimes } from '../../../test/realtime/summarizeLiveData';
import { getTrip } from '../../trips/getTrip';

const timetable = `
  trip  A      B            C      D
  T1    10:00  10:05/10:07  10:10  10:20`;

function getUpdatedTrip(update: Omit<TestTripUpdate, 'tripId'>) {
  return getTrip(buildQueryContext({ timetable, tripUpdates: [{ tripId: 'T1', ...update }] }), 'delijn:T1');
}

describe('delay propagation', () => {
  it('propagates a delay to later stops and not to earlier ones', () => {
    const trip = getUpdatedTrip({ stops: { B: { delaySec: 185 } } });

    expect(summarizeStopTimes(trip)).toBe('A scheduled, B +185, C +185, D +185');
  });

  it('propagates a delay past a skipped stop', () => {
    const trip = getUpdatedTrip({ stops: { A: { delaySec: 300 }, B: 'skipped' } });

    expect(summarizeStopTimes(trip)).toBe('A +300, B skipped, C +300, D +300');
  });

  it('ends a delay at a stop without data', () => {
    const trip = getUpdatedTrip({ stops: { A: { delaySec: 900 }, C: 'noData' } });

    expect(summarizeStopTimes(trip)).toBe('A +900, B +900, C scheduled, D scheduled');
  });

  it('applies the trip delay until the first stop time update', () => {
    const trip = getUpdatedTrip({ delaySec: 60, stops: { C: { delaySec: 120 } } });

    expect(summarizeStopTimes(trip)).toBe('A +60, B +60, C +120, D +120');
  });

  it('prefers the time of an event to its delay', () => {
    const trip = getUpdatedTrip({ stops: { C: { time: '10:14', delaySec: 60 } } });

    expect(trip.stopTimes[2].departureDelaySec).toBe(240);
  });

  it('continues an earlier delay through an update without time or delay', () => {
    const trip = getUpdatedTrip({ stops: { A: { delaySec: 60 }, B: {} } });

    expect(summarizeStopTimes(trip)).toBe('A +60, B +60, C +60, D +60');
  });

  it('gives a departure the delay of its arrival', () => {
    const trip = getUpdatedTrip({ stops: { B: { arrival: { delaySec: 90 } } } });

    expect(trip.stopTimes[1]).toMatchObject({ arrivalDelaySec: 90, departureDelaySec: 90 });
  });

  it('keeps the propagated arrival delay at a stop that only updates its departure', () => {
    const trip = getUpdatedTrip({ stops: { A: { delaySec: 60 }, B: { departure: { delaySec: 300 } } } });

    expect(trip.stopTimes[1]).toMatchObject({ arrivalDelaySec: 60, departureDelaySec: 300 });
  });

  it('never lets a propagated arrival postpone a stated departure', () => {
    const trip = getUpdatedTrip({ stops: { A: { delaySec: 240 }, B: { departure: { delaySec: 0 } } } });

    expect(trip.stopTimes[1]).toMatchObject({ arrivalDelaySec: 120, departureDelaySec: 0 });
  });
});

describe('clamping', () => {
  it('raises a live time that is before the previous one', () => {
    const trip = getUpdatedTrip({ stops: { B: { delaySec: 600 }, C: { delaySec: 0 } } });

    expect(summarizeStopTimes(trip)).toBe('A scheduled, B +600, C +420, D +0');
  });

  it('keeps an early live time that is before a scheduled one', () => {
    const trip = getUpdatedTrip({ stops: { C: { delaySec: -240 } } });

    expect(summarizeStopTimes(trip)).toBe('A scheduled, B scheduled, C -240, D -240');
  });
});

describe('a stop without data between two live stops', () => {
  const trip = getTrip(
    buildQueryContext({
      timetable,
      now: '10:12',
      tripUpdates: [{ tripId: 'T1', stops: { A: { delaySec: 660 }, B: 'noData', D: { delaySec: 600 } } }],
    }),
    'delijn:T1',
  );

  it('is not departed as soon as the late vehicle leaves the previous stop', () => {
    expect(trip.lastDepartedStopSequence).toBe(1);
  });

  it('has no delay', () => {
    expect(summarizeStopTimes(trip)).toBe('A +660, B scheduled, C scheduled, D +600');
  });
});
