import { formatClockTime, parseIsoTime } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { applyStibPolls, encodePositions, encodeWaitingTimes } from '../../../test/realtime/stibFeed';
import { parseTestTime } from '../../../test/testTime';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { getDepartures } from '../../departures/getDepartures';
import type { QueryContext } from '../../realtime/queryContext';
import { processFeed } from '../../realtime/service/feedProcessor';
import { getTrip } from '../../trips/getTrip';
import { STIB_TRIP_FEED } from './tripFeed';

const timetable = buildTimetable(`
  trip  0470F  B      C      D      operator=stib route=R1 line=7
  T1    10:00  10:10  10:20  10:30
  T2    10:15  10:25  10:35  10:45
  stop  B      name="Porte de Hal / Hallepoort"`);

/** Describes each departure as `stib:T1 10:12 live`. */
function listDepartures(context: QueryContext, stopId: string): string[] {
  return getDepartures(context, stopId).departures.map(
    ({ tripId, scheduledTime, delaySec, status }) =>
      `${tripId} ${formatClockTime(parseIsoTime(scheduledTime) + (delaySec ?? 0))} ${status}`,
  );
}

describe('STIB positions', () => {
  it('give an estimated vehicle', () => {
    const context = applyStibPolls(timetable, {
      time: '10:12',
      positions: encodePositions({ pointId: 'B', distanceFromPoint: 0 }),
    });

    expect(getTrip(context, 'stib:T1').vehicle).toMatchObject({ lon: 4.05, positionSource: 'estimated' });
  });

  it.each([
    [0, 1],
    [1, 2],
  ])(
    'at %i m past the second stop make stop sequence %i the last departed',
    (distanceFromPoint, stopSequence) => {
      const context = applyStibPolls(timetable, {
        time: '10:12',
        positions: encodePositions({ pointId: 'B', distanceFromPoint }),
      });

      expect(getTrip(context, 'stib:T1').lastDepartedStopSequence).toBe(stopSequence);
    },
  );

  it('delay the stops that have no waiting time', () => {
    const context = applyStibPolls(timetable, {
      time: '10:12',
      positions: encodePositions({ pointId: 'B', distanceFromPoint: 0 }),
    });

    expect(listDepartures(context, 'stib:C')).toContain('stib:T1 10:22 live');
  });

  it('leave a trip without a vehicle scheduled, not cancelled', () => {
    const context = applyStibPolls(timetable, {
      time: '10:16',
      positions: encodePositions({ pointId: '0470', distanceFromPoint: 300 }),
    });

    expect(listDepartures(context, 'stib:C')).toEqual(['stib:T1 10:20 scheduled', 'stib:T2 10:35 live']);
  });

  it('remain in effect when only waiting times have been polled since', () => {
    const context = applyStibPolls(
      timetable,
      { time: '10:12', positions: encodePositions({ pointId: 'B', distanceFromPoint: 0 }) },
      { time: '10:13:30', waitingTimes: encodeWaitingTimes({ C: [{ time: '10:23' }] }) },
    );

    expect(getTrip(context, 'stib:T1').progressSource).toBe('reported');
  });

  it('are replaced by an estimate from waiting times after 5 minutes without a change', () => {
    const context = applyStibPolls(
      timetable,
      { time: '10:02', positions: encodePositions({ pointId: '0470', distanceFromPoint: 300 }) },
      { time: '10:15', waitingTimes: encodeWaitingTimes({ C: [{ time: '10:21' }] }) },
    );

    expect(getTrip(context, 'stib:T1').vehicle).toMatchObject({ timestamp: context.nowSec });
  });

  it('postpone earlier waiting times when the vehicle is overdue', () => {
    const context = applyStibPolls(
      timetable,
      { time: '10:09', waitingTimes: encodeWaitingTimes({ B: [{ time: '10:10' }], C: [{ time: '10:21' }] }) },
      { time: '10:12', positions: encodePositions({ pointId: 'B', distanceFromPoint: 0 }) },
    );

    expect(listDepartures(context, 'stib:C')).toContain('stib:T1 10:23 live');
  });
});

describe('STIB waiting times', () => {
  it('are live without any vehicle', () => {
    const waitingTimes = encodeWaitingTimes({ '0470': [{ time: '10:03' }, { time: '10:16' }] });

    const context = applyStibPolls(timetable, { time: '09:58', waitingTimes });

    expect(listDepartures(context, 'stib:0470F')).toEqual(['stib:T1 10:03 live', 'stib:T2 10:16 live']);
  });

  it('take precedence over the position', () => {
    const context = applyStibPolls(timetable, {
      time: '10:12',
      positions: encodePositions({ pointId: 'B', distanceFromPoint: 0 }),
      waitingTimes: encodeWaitingTimes({ C: [{ time: '10:25' }] }),
    });

    expect(listDepartures(context, 'stib:C')).toContain('stib:T1 10:25 live');
  });

  it.each([
    [[{ time: '10:12', message: 'Theoretical time' }]],
    [[{ time: '10:08', message: 'End of service', destination: null }]],
    [
      [
        { time: '10:08', message: 'Last departure' },
        { time: '10:08', destination: null },
      ],
    ],
  ])('are not live in %j', (entries) => {
    const context = applyStibPolls(timetable, {
      time: '10:08',
      waitingTimes: encodeWaitingTimes({ B: entries }),
    });

    expect(listDepartures(context, 'stib:B')).toEqual(['stib:T1 10:10 scheduled', 'stib:T2 10:25 scheduled']);
  });

  it('include a last departure that is still to come', () => {
    const waitingTimes = encodeWaitingTimes({
      B: [
        { time: '10:27', message: 'Last departure' },
        { time: '10:22', destination: null },
      ],
    });

    const context = applyStibPolls(timetable, { time: '10:22', waitingTimes });

    expect(listDepartures(context, 'stib:B')).toEqual(['stib:T2 10:27 live']);
  });

  it('remove a departure that allows no boarding', () => {
    const waitingTimes = encodeWaitingTimes({ B: [{ time: '10:11', message: 'Do not embark' }] });

    const context = applyStibPolls(timetable, { time: '10:08', waitingTimes });

    expect(listDepartures(context, 'stib:B')).toEqual(['stib:T2 10:25 scheduled']);
  });

  it('skip a stop from which the line is diverted', () => {
    const diversion = { time: '10:08', message: 'Line diverted' };
    const waitingTimes = encodeWaitingTimes({ B: [diversion, diversion], C: [{ time: '10:21' }] });

    const context = applyStibPolls(timetable, { time: '10:08', waitingTimes });

    expect(listDepartures(context, 'stib:B')).toContain('stib:T1 10:10 skipped');
  });

  it('belong to the departing trip at a stop where another trip ends', () => {
    const terminusTimetable = buildTimetable(`
      trip  A      B      operator=stib line=7
      In    10:00  10:10
      trip  B      A      operator=stib line=7
      Out   10:09  10:19`);

    const context = applyStibPolls(terminusTimetable, {
      time: '10:08',
      waitingTimes: encodeWaitingTimes({ B: [{ time: '10:10' }] }),
    });

    expect(listDepartures(context, 'stib:B')).toEqual(['stib:Out 10:10 live']);
  });
});

describe('a STIB vehicle whose destination is before its last stop', () => {
  const context = applyStibPolls(timetable, {
    time: '09:58',
    waitingTimes: encodeWaitingTimes({
      '0470': [{ time: '10:01', destination: 'PORTE DE HAL' }],
      B: [{ time: '10:11', destination: 'PORTE DE HAL' }],
    }),
  });

  it('has that stop as its headsign', () => {
    expect(getDepartures(context, 'stib:0470F').departures[0].headsignNl).toBe('Hallepoort');
  });

  it('is not listed at the stops after it', () => {
    expect(listDepartures(context, 'stib:C')).toEqual(['stib:T2 10:35 scheduled']);
  });
});

it.each([
  ['a vehicle on a trip as matched', 'B', '10:12', { matchedCount: 1, unmatchedCount: 0 }],
  ['a vehicle at an unknown stop as unmatched', 'New', '10:12', { matchedCount: 0, unmatchedCount: 1 }],
  ['a vehicle that fits no trip as unmatched', 'B', '15:00', { matchedCount: 0, unmatchedCount: 1 }],
  ['no vehicle at a terminus', 'D', '15:00', { matchedCount: 0, unmatchedCount: 0 }],
])('counts %s', (_, pointId, time, expectedCounts) => {
  const body = {
    pages: [encodePositions({ pointId, distanceFromPoint: 0 })],
    changedAtSec: parseTestTime(time),
  };
  const bodies = new Map([['stib.vehiclePositions', body]]);

  const { applied } = processFeed(timetable, STIB_TRIP_FEED, { bodies, previousState: undefined });

  expect(applied.matchCounts).toEqual(expectedCounts);
});
