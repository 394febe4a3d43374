import { planQuerySchema } from '@transit/core';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { describeItinerary } from '../../test/planner/describeItinerary';
import { buildQueryContext, buildRealtimeState } from '../../test/realtime/buildQueryContext';
import { buildTestSnapshot } from '../../test/timetable/buildTestSnapshot';
import { createWorkerPlanner } from './workerPlanner';

describe('a planner on a worker thread', () => {
  const timetable = `
    trip  A      B
    T1    10:00  10:10`;
  const context = buildQueryContext({ timetable });
  const query = planQuerySchema.parse({ from: 'delijn:A', to: 'delijn:B' });
  const planner = createWorkerPlanner(buildTestSnapshot(timetable), {
    workerCount: 1,
    timeoutMs: 50_000,
    onWorkerError: vi.fn(),
  });
  afterAll(() => planner.close());

  it('returns the itineraries of a query', async () => {
    const { itineraries } = await planner.getPlan(context, query);

    expect(itineraries.map(describeItinerary)).toEqual(['T1 A 10:00 B 10:10']);
  });

  it('uses the realtime state of each request', async () => {
    const { itineraries } = await planner.getPlan(context, query);
    const tripUpdates = [{ tripId: 'T1', stops: { A: { delaySec: 300 } } }];
    const realtime = buildRealtimeState(context.timetable, { tripUpdates }, context.nowSec, context.realtime);

    const { itinerary } = await planner.getItinerary({ ...context, realtime }, { id: itineraries[0].id });

    expect(describeItinerary(itinerary)).toBe('T1 A 10:05 B 10:15');
  });
});
