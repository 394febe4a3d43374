import { describe, expect, it } from 'vitest';
import { createTestPlanner } from '../../../test/planner/createTestPlanner';

describe('a transfer with a walk of 300 m to a departure at 10:03', () => {
  const expectedTransfer = { walkMeters: 300, walkSec: 370, slackSec: -190, transferStatus: 'at_risk' };

  it('is at risk after a scheduled arrival at 10:00', async () => {
    const planner = createTestPlanner({
      now: '09:30',
      timetable: `
        trip  A      B
        T1    09:45  10:00
        trip  C      D
        T2    10:03  10:20
        stop  C      B+222m`,
    });

    const { itineraries } = await planner.getPlan({ from: 'A', to: 'D' });

    expect(itineraries[0].legs[1]).toMatchObject(expectedTransfer);
  });

  it('is at risk after a delayed arrival at 10:00', async () => {
    const planner = createTestPlanner({
      now: '09:30',
      timetable: `
        trip  A      B
        T1    09:35  09:50
        trip  C      D
        T2    10:03  10:20
        T3    10:33  10:50
        stop  C      B+222m`,
      tripUpdates: [{ tripId: 'T1', stops: { B: { delaySec: 600 } } }],
    });

    const { itineraries } = await planner.getPlan({ from: 'A', to: 'D' });

    expect(itineraries[0].legs[1]).toMatchObject(expectedTransfer);
  });
});

describe('a connection that a delay has broken', () => {
  const timetable = `
    trip  A      B
    T1    10:00  10:10
    trip  B      C
    T2    10:15  10:30
    T3    10:45  11:00`;
  const delay = { tripId: 'T1', stops: { A: { delaySec: 420 } } };
  const expectedItineraries = [
    'T1 A 10:07 B 10:17, at_risk, T2 B 10:15 C 10:30',
    'T1 A 10:07 B 10:17, feasible, T3 B 10:45 C 11:00',
  ];

  it('is listed together with a feasible one', async () => {
    const planner = createTestPlanner({ timetable, tripUpdates: [delay] });

    expect(await planner.describePlan({ from: 'A', to: 'C' })).toEqual(expectedItineraries);
  });

  it('is found after the scheduled departure of the late vehicle', async () => {
    const planner = createTestPlanner({ timetable, tripUpdates: [delay], now: '10:05' });

    expect(await planner.describePlan({ from: 'A', to: 'C' })).toEqual(expectedItineraries);
  });

  it('is found for an arrival time', async () => {
    const planner = createTestPlanner({ timetable, tripUpdates: [delay] });

    expect(await planner.describePlan({ from: 'A', to: 'C', time: '11:00', arriveBy: 'true' })).toEqual(
      expectedItineraries,
    );
  });

  it('is omitted when its next trip is cancelled', async () => {
    const planner = createTestPlanner({
      timetable,
      tripUpdates: [delay, { tripId: 'T2', relationship: 'cancelled' }],
    });

    expect(await planner.describePlan({ from: 'A', to: 'C' })).toEqual([
      'T1 A 10:07 B 10:17, feasible, T3 B 10:45 C 11:00',
    ]);
  });
});

describe('a connection that the timetable does not allow', () => {
  const createTimetable = (connections: string) => `
    stop  C      B+222m
    trip  A      B
    T1    10:00  10:10
    trip  C      D
    ${connections}`;

  it('is omitted when another journey exists', async () => {
    const planner = createTestPlanner({ timetable: createTimetable('T2 10:13 10:30 \n T3 11:13 11:30') });

    expect(await planner.describePlan({ from: 'A', to: 'D' })).toEqual([
      'T1 A 10:00 B 10:10, feasible, T3 C 11:13 D 11:30',
    ]);
  });

  it.each([
    { slackSec: -300, departure: '10:11:10', expectedCount: 1 },
    { slackSec: -301, departure: '10:11:09', expectedCount: 0 },
  ])('gives $expectedCount itineraries at a slack of $slackSec s', async ({ departure, expectedCount }) => {
    const planner = createTestPlanner({ timetable: createTimetable(`T2 ${departure} 10:30`) });

    expect(await planner.describePlan({ from: 'A', to: 'D' })).toHaveLength(expectedCount);
  });

  it('is omitted when it leaves before the arrival', async () => {
    const planner = createTestPlanner({
      timetable: `
        trip  A      B
        T1    10:00  10:10
        trip  B      C
        T2    10:09  10:30`,
    });

    expect(await planner.describePlan({ from: 'A', to: 'C' })).toEqual([]);
  });
});
