import { describe, expect, it } from 'vitest';
import { createTestPlanner } from '../../../test/planner/createTestPlanner';

describe('a stop that only a diverted trip serves', () => {
  const planner = createTestPlanner({
    timetable: `
      trip    A      B      C
      T1      10:00  10:10  10:20
      trip    D      E      F
      Before  09:40  09:58  -
      After   -      10:20  10:40
      stop    E      50.9,4.05
      stop    X      E+200m`,
    now: '09:30',
    tripUpdates: [{ tripId: 'T1', stops: { A: { delaySec: 0 }, X: { time: '10:09' }, B: 'skipped' } }],
  });

  it.each([
    ['access', '50.901,4.053', 'C', ['delijn:T1']],
    ['egress', 'A', '50.901,4.053', ['delijn:T1']],
    ['a transfer to that trip', 'D', 'C', ['delijn:Before', 'delijn:T1']],
    ['a transfer from that trip', 'A', 'F', ['delijn:T1', 'delijn:After']],
  ])('is used for %s', async (_, from, to, expectedTripIds) => {
    const { itineraries } = await planner.getPlan({ from, to });

    expect(itineraries.map(({ legs }) => legs.flatMap(({ tripId }) => tripId ?? []))).toContainEqual(
      expectedTripIds,
    );
  });
});
