import { planQuerySchema } from '@transit/core';
import type { transit_realtime } from 'gtfs-realtime-bindings';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { describeItinerary } from '../../test/planner/describeItinerary';
import { createSameThreadPlanner } from '../../test/planner/sameThreadPlanner';
import { applyFeedEntities } from '../../test/realtime/buildQueryContext';
import { buildModificationsEntity, DETOUR } from '../../test/realtime/detourFixture';
import { encodeFeedMessage } from '../../test/realtime/encodeFeedMessage';
import { summarizeDepartures } from '../../test/realtime/summarizeLiveData';
import { parseTestTime } from '../../test/testTime';
import { buildTestSnapshot } from '../../test/timetable/buildTestSnapshot';
import { listIndexes } from '../arrays/listIndexes';
import { getDepartures } from '../departures/getDepartures';
import { createFeedApis } from '../operators/feedApis';
import { TEC_TRIP_FEED } from '../operators/tec/tripFeeds';
import { createWorkerPlanner } from '../planner/workerPlanner';
import { createWorkerFeedProcessor } from '../realtime/service/feedProcessor';
import { RealtimeService } from '../realtime/service/realtimeService';
import { getTrip } from '../trips/getTrip';
import { MAX_LIVE_STOP_COUNT_PER_OPERATOR } from './liveStopTable';
import { Timetable } from './timetable';

const snapshot = buildTestSnapshot(`
  trip  A      B      C      operator=tec sequences=10,20,30
  T1    10:00  10:10  10:20
  trip  D      E      operator=tec
  T2    10:25  10:40
  stop  B      50.875,4.0625
  stop  D      50.875,4.0655`);

/** 220 m north of B. */
const STOP: transit_realtime.IStop = {
  stopId: 'X',
  stopName: { translation: [{ text: 'Arrêt provisoire' }] },
  stopLat: 50.877,
  stopLon: 4.0625,
};

/** T1 calls at X at 10:12, instead of at B. */
const DETOUR_ENTITY = buildModificationsEntity([DETOUR]);

function applyStops(stops: transit_realtime.IStop[], timetable = new Timetable(snapshot.timetable)) {
  return applyFeedEntities(TEC_TRIP_FEED, timetable, [...stops.map((stop) => ({ stop })), DETOUR_ENTITY]);
}

describe('a stop that only a live feed defines', () => {
  it('is described in the response for its trip', () => {
    const { stops } = getTrip(applyStops([{ ...STOP, wheelchairBoarding: 1 }]), 'tec:T1');

    expect(stops).toContainEqual(
      expect.objectContaining({ id: 'tec:X', localName: 'Arrêt provisoire', wheelchairBoarding: true }),
    );
  });

  it('has departures', () => {
    expect(summarizeDepartures(getDepartures(applyStops([STOP]), 'tec:X'))).toBe('T1 10:12 scheduled');
  });

  it('has its departures listed at its parent station', () => {
    const context = applyStops([{ ...STOP, parentStation: 'D' }]);

    expect(summarizeDepartures(getDepartures(context, 'tec:D~group'))).toContain('T1 10:12 scheduled');
  });

  it.each([
    ['tec:A', 'tec:X', 'T1 A 10:00 X 10:12'],
    ['tec:X', 'tec:C', 'T1 X 10:12 C 10:25'],
    ['tec:A', 'tec:E', 'T1 A 10:00 X 10:12, feasible, T2 D 10:25 E 10:40'],
  ])('is used by the plan from %s to %s', async (from, to, expectedItinerary) => {
    const query = planQuerySchema.parse({ from, to });

    const { itineraries } = await createSameThreadPlanner(snapshot).getPlan(applyStops([STOP]), query);

    expect(itineraries.map(describeItinerary)).toEqual([expectedItinerary]);
  });

  it('reaches a planner worker from the feed worker', async () => {
    const timetable = new Timetable(snapshot.timetable);
    const nowSec = parseTestTime('09:55');
    const service = new RealtimeService({
      timetable,
      apis: createFeedApis({
        portal: { baseUrl: 'http://127.0.0.1', apiKey: 'key', dailyQuota: 12_000 },
        delijn: { baseUrl: 'http://127.0.0.1', apiKey: undefined },
      }),
      clock: { getEpochMs: () => nowSec * 1000 },
      processor: createWorkerFeedProcessor(
        new URL('../commands/realtimeWorker.ts', import.meta.url),
        timetable,
      ),
    });
    const planner = createWorkerPlanner(snapshot, {
      workerCount: 1,
      timeoutMs: 50_000,
      onWorkerError: vi.fn(),
    });
    onTestFinished(() => service.close());
    onTestFinished(() => planner.close());
    const page = encodeFeedMessage(nowSec, [{ stop: STOP }, DETOUR_ENTITY]);

    await service.applyBody(TEC_TRIP_FEED, TEC_TRIP_FEED.endpoints[0], [page]);

    const { itineraries } = await planner.getPlan(
      service.getContext(),
      planQuerySchema.parse({ from: 'tec:A', to: 'tec:X' }),
    );
    expect(itineraries.map(describeItinerary)).toEqual(['T1 A 10:00 X 10:12']);
  });

  it('keeps its index in the next poll', () => {
    const { timetable } = applyStops([STOP]);

    applyStops([STOP], timetable);

    expect(timetable.stops.liveStops).toHaveLength(1);
  });

  it('moves with the next poll', () => {
    const { timetable } = applyStops([STOP]);

    const { stops } = getDepartures(applyStops([{ ...STOP, stopLat: 50.875 }], timetable), 'tec:X');

    expect(stops).toMatchObject([{ id: 'tec:X', lat: 50.875 }]);
  });

  it.each([
    ['no name', { stopName: null }],
    ['the position 0,0', { stopLat: 0, stopLon: 0 }],
    ['the id of a timetable stop', { stopId: 'B' }],
  ])('is ignored with %s', (_, fields) => {
    expect(applyStops([{ ...STOP, ...fields }]).timetable.stops.liveStops).toEqual([]);
  });

  it("is unknown beyond the operator's limit", () => {
    const otherStops = listIndexes(MAX_LIVE_STOP_COUNT_PER_OPERATOR).map((index) => ({
      ...STOP,
      stopId: `Y${index}`,
    }));
    const { timetable } = applyStops(otherStops);

    applyStops([STOP], timetable);

    expect(timetable.stops.findIndex('tec:X')).toBeUndefined();
  });
});
