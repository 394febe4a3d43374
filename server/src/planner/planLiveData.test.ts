import { describe, expect, it } from 'vitest';
import { createTestPlanner } from '../../test/planner/createTestPlanner';

const timetable = `
  trip  A10    B      operator=nmbs
  T1    10:00  10:30
  stop  A10    station=A  platform=10
  stop  A11    station=A  platform=11`;

describe('a plan', () => {
  it('gives the live and the scheduled platform of a leg', async () => {
    const planner = createTestPlanner({
      timetable,
      tripUpdates: [{ tripId: 'T1', stops: { A10: { delaySec: 0, assignedStopId: 'A11' } } }],
    });

    const { itineraries } = await planner.getPlan({ from: 'A', to: 'B' });

    expect(itineraries[0].legs).toMatchObject([{ fromPlatformCode: '11', scheduledFromPlatformCode: '10' }]);
  });

  it('names the operator of a leg whose feed is down', async () => {
    const planner = createTestPlanner({ timetable, feedAgeSec: 301 });

    expect((await planner.getPlan({ from: 'A', to: 'B' })).unavailableOperatorIds).toEqual(['nmbs']);
  });
});
