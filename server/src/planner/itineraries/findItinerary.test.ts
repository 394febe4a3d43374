import { decodePolyline } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { createTestPlanner } from '../../../test/planner/createTestPlanner';
import { describeItinerary } from '../../../test/planner/describeItinerary';
import { UnknownIdError } from '../../timetable/queryErrors';

const TIMETABLE = `
  trip  A      B      X        C      D
  T1    10:00  10:05  (10:07)  10:10  -
  T2    -      -      -        10:15  10:30`;

async function planItinerary(parameters = {}) {
  const planner = createTestPlanner({ timetable: TIMETABLE });
  const { itineraries } = await planner.getPlan({ from: 'A', to: 'D', ...parameters });
  return { planner, id: itineraries[0].id };
}

describe('an itinerary by its id', () => {
  it('has the current times and transfer status', async () => {
    const { planner, id } = await planItinerary();
    planner.setLiveData({ tripUpdates: [{ tripId: 'T1', delaySec: 360 }] });

    const { itinerary } = await planner.getItinerary(id);

    expect(describeItinerary(itinerary)).toBe('T1 A 10:06 C 10:16, at_risk, T2 C 10:15 D 10:30');
  });

  it.each([
    { update: { relationship: 'cancelled' }, expectedStatus: 'cancelled' },
    { update: { relationship: 'deleted' }, expectedStatus: 'cancelled' },
    { update: { stops: { C: 'skipped' } }, expectedStatus: 'skipped' },
  ] as const)('has a $expectedStatus leg after $update', async ({ update, expectedStatus }) => {
    const { planner, id } = await planItinerary();
    planner.setLiveData({ tripUpdates: [{ tripId: 'T1', ...update }] });

    const { itinerary } = await planner.getItinerary(id);

    expect(itinerary.legs[0].status).toBe(expectedStatus);
  });

  it('lists intermediate stops without passing points', async () => {
    const { planner, id } = await planItinerary();

    const { itinerary } = await planner.getItinerary(id);

    expect(itinerary.legs[0]).toMatchObject({ intermediateStopTimes: [{ stopId: 'delijn:B' }] });
  });

  it('has the geometry of each leg', async () => {
    const { planner, id } = await planItinerary({ from: '50.851,4', to: 'B' });

    const { itinerary } = await planner.getItinerary(id);

    expect(itinerary.legs.map(({ geometry }) => decodePolyline(geometry ?? '').join(' '))).toEqual([
      '4,50.851 4,50.85',
      '4,50.85 4.05,50.85',
    ]);
  });

  it('can be a walk', async () => {
    const { planner, id } = await planItinerary({ to: '50.852,4' });

    const { itinerary } = await planner.getItinerary(id);

    expect(describeItinerary(itinerary)).toBe('walk 300 m');
  });

  it('is found after an import that changes indexes, stop sequences and times', async () => {
    const { id } = await planItinerary();
    const nextPlanner = createTestPlanner({
      timetable: `
        trip  Z      A      C      D
        T0    08:00  08:10  08:20  08:30
        T2    -      -      10:16  10:31
        T1    09:50  10:00  10:10  -`,
    });

    const { itinerary } = await nextPlanner.getItinerary(id);

    expect(describeItinerary(itinerary)).toBe('T1 A 10:00 C 10:10, feasible, T2 C 10:16 D 10:31');
  });

  it('is unknown after an import that removes one of its trips', async () => {
    const { id } = await planItinerary();
    const nextPlanner = createTestPlanner({ timetable: TIMETABLE.replace('T2', 'T9') });

    await expect(nextPlanner.getItinerary(id)).rejects.toThrow(UnknownIdError);
  });
});
