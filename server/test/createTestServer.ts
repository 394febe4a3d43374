import * as core from '@transit/core';
import { pino } from 'pino';
import { Registry } from 'prom-client';
import { onTestFinished } from 'vitest';
import { openTileArchive } from '../src/basemap/tileArchive';
import { createHttpServer } from '../src/http/createHttpServer';
import type { SnapshotServices } from '../src/http/endpoints/snapshotServices';
import { Timetable } from '../src/timetable/timetable';
import { createSameThreadPlanner } from './planner/sameThreadPlanner';
import { buildRealtimeState, type TestContextOptions } from './realtime/buildQueryContext';
import { parseTestTime } from './testTime';
import { buildTestSnapshot } from './timetable/buildTestSnapshot';
import { TEST_OPERATOR_ID } from './timetable/parseTimetableText';

interface TestServerOptions extends Partial<TestContextOptions> {
  basemapPath?: string;
  rateLimitPerMinute?: number;
  /** Replaces services, to inject a failure. */
  services?: Partial<SnapshotServices>;
}

const DEFAULT_TIMETABLE = `
  trip  A      B
  T1    10:00  10:10`;

/** `A` is short for `delijn:A`. */
function expandId(id: string) {
  return /[:,]/.test(id) ? id : `${TEST_OPERATOR_ID}:${id}`;
}

/** The real HTTP API on a text timetable, without a socket or worker threads. Its getters validate each response. */
export async function createTestServer(options: TestServerOptions = {}) {
  const {
    timetable: text = DEFAULT_TIMETABLE,
    now = '09:55',
    basemapPath,
    rateLimitPerMinute = 1000,
  } = options;
  const snapshot = buildTestSnapshot(text, { basemapPath });
  const timetable = new Timetable(snapshot.timetable);
  const nowSec = parseTestTime(now);
  const context = { timetable, nowSec, realtime: buildRealtimeState(timetable, options, nowSec) };
  const tileArchive = basemapPath ? await openTileArchive(basemapPath) : null;
  const planner = createSameThreadPlanner(snapshot);
  const logLines: string[] = [];
  const server = await createHttpServer({
    getServices: () => ({
      snapshot,
      timetable,
      tileArchive,
      planner,
      getContext: () => context,
      ...options.services,
    }),
    logger: pino({ level: 'trace', base: null, timestamp: false }, { write: (line) => logLines.push(line) }),
    metricsRegistry: new Registry(),
    rateLimitPerMinute,
    trustedProxies: 'loopback',
  });
  onTestFinished(async () => {
    await Promise.all([server.close(), tileArchive?.close()]);
  });

  async function getJson(schema, url: string, query = {}) {
    const response = await server.inject({ url, query });
    if (response.statusCode !== 200)
      throw new Error(`${url} answered ${response.statusCode}: ${response.body}`);
    return schema.parse(response.json());
  }

  function getResource(schema, pathTemplate: string, id: string, query?) {
    return getJson(schema, pathTemplate.replace(':id', encodeURIComponent(expandId(id))), query);
  }

  const getTrip = (tripId: string, query?) =>
    getResource(core.tripResponseSchema, '/trips/:id', tripId, query);

  return {
    logLines,
    inject: server.inject.bind(server),
    getJson,
    getTrip,
    getStop: (stopId: string) => getResource(core.stopResponseSchema, '/stops/:id', stopId),
    getDepartures: (stopId: string, query?) =>
      getResource(core.departuresResponseSchema, '/stops/:id/departures', stopId, query),
    getPlan: (from: string, to: string, query?) =>
      getJson(core.planResponseSchema, '/plan', { from: expandId(from), to: expandId(to), ...query }),
    async getStopTime(tripId: string, stopId: string) {
      const { stopTimes } = await getTrip(tripId);
      return stopTimes.find((stopTime) => stopTime.stopId === expandId(stopId));
    },
  };
}
