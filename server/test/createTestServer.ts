import {
  departuresResponseSchema,
  planResponseSchema,
  stopResponseSchema,
  tripResponseSchema,
} from '@transit/core';
import { pino } from 'pino';
import { Registry } from 'prom-client';
import { onTestFinished } from 'vitest';
import type { z } from 'zod';
import { openTileArchive } from '../src/basemap/tileArchive';
import { createHttpServer } from '../src/http/createHttpServer';
import { Planner } from '../src/planner/planner';
import type { Snapshot } from '../src/snapshot/snapshot';
import { Timetable } from '../src/timetable/timetable';
import { createSameThreadPlanner } from './planner/sameThreadPlanner';
import { buildRealtimeState, type TestContextOptions } from './realtime/buildQueryContext';
import { parseTestTime } from './testTime';
import { buildTestSnapshot } from './timetable/buildTestSnapshot';
import { TEST_OPERATOR_ID } from './timetable/parseTimetableText';

interface TestServerOptions extends Partial<TestContextOptions> {
  basemapPath?: string;
  rateLimitPerMinute?: number;
  /** Makes the planner reject every request with this error. */
  plannerError?: Error;
  snapshotFields?: Partial<Snapshot>;
}

type Query = Record<string, string>;

const DEFAULT_TIMETABLE = `
  trip  A      B
  T1    10:00  10:10`;

/** `A` is short for `delijn:A`. */
function expandId(id: string) {
  return /[:,]/.test(id) ? id : `${TEST_OPERATOR_ID}:${id}`;
}

function encodeId(id: string) {
  return encodeURIComponent(expandId(id));
}

function createFailingPlanner(error: Error) {
  const rejectRequest = () => Promise.reject(error);
  return new Planner({ planItineraries: rejectRequest, findItinerary: rejectRequest, close: async () => {} });
}

/** The real HTTP API on a text timetable, without a socket or worker threads. Its getters validate each response. */
export async function createTestServer(options: TestServerOptions = {}) {
  const {
    timetable: text = DEFAULT_TIMETABLE,
    now = '09:55',
    basemapPath,
    rateLimitPerMinute = 1000,
    plannerError,
    snapshotFields,
  } = options;
  const snapshot = { ...buildTestSnapshot(text, { basemapPath }), ...snapshotFields };
  const timetable = new Timetable(snapshot.timetable);
  const nowSec = parseTestTime(now);
  const context = { timetable, nowSec, realtime: buildRealtimeState(timetable, options, nowSec) };
  const tileArchive = basemapPath ? await openTileArchive(basemapPath) : null;
  const planner = plannerError ? createFailingPlanner(plannerError) : createSameThreadPlanner(snapshot);
  const logLines: string[] = [];
  const server = await createHttpServer({
    getServices: () => ({ snapshot, timetable, tileArchive, planner, getContext: () => context }),
    logger: pino({ level: 'trace', base: null, timestamp: false }, { write: (line) => logLines.push(line) }),
    metricsRegistry: new Registry(),
    rateLimitPerMinute,
    trustedProxies: 'loopback',
  });
  onTestFinished(async () => {
    await Promise.all([server.close(), tileArchive?.close()]);
  });

  async function getJson<Body>(schema: z.ZodType<Body>, url: string, query?: Query) {
    const response = await server.inject({ url, query });
    if (response.statusCode !== 200)
      throw new Error(`${url} answered ${response.statusCode}: ${response.body}`);
    return schema.parse(response.json());
  }

  function getTrip(tripId: string, query?: Query) {
    return getJson(tripResponseSchema, `/trips/${encodeId(tripId)}`, query);
  }

  return {
    logLines,
    inject: server.inject.bind(server),
    getJson,
    getTrip,
    getStop: (stopId: string) => getJson(stopResponseSchema, `/stops/${encodeId(stopId)}`),
    getDepartures: (stopId: string, query?: Query) =>
      getJson(departuresResponseSchema, `/stops/${encodeId(stopId)}/departures`, query),
    getPlan: (from: string, to: string, query?: Query) =>
      getJson(planResponseSchema, '/plan', { from: expandId(from), to: expandId(to), ...query }),
    async getStopTime(tripId: string, stopId: string) {
      const { stopTimes } = await getTrip(tripId);
      return stopTimes.find((stopTime) => stopTime.stopId === expandId(stopId));
    },
  };
}
