import { formatIsoTime, itineraryResponseSchema, planQuerySchema, planResponseSchema } from '@transit/core';
import type { QueryContext } from '../../src/realtime/queryContext';
import type { StreetData } from '../../src/streets/streetGraph';
import { formatPublicId } from '../../src/timetable/publicId';
import { Timetable } from '../../src/timetable/timetable';
import type { TestLiveData } from '../realtime/buildFeedContent';
import { buildRealtimeState, type TestContextOptions } from '../realtime/buildQueryContext';
import { parseTestTime } from '../testTime';
import { buildTestSnapshot } from '../timetable/buildTestSnapshot';
import { describeItinerary } from './describeItinerary';
import { createSameThreadPlanner } from './sameThreadPlanner';

interface TestPlannerOptions extends TestContextOptions {
  streets?: StreetData | null;
}

/** The parameters of `/plan`. Stop ids have no operator, and `time` is as for `parseTestTime`. */
interface TestPlanQuery extends Partial<Record<string, string | null>> {
  from: string;
  to: string;
}

function addOperator({ datasets, stops }: Timetable, endpoint: string): string {
  const stopIds = datasets.map(({ operatorId }) => formatPublicId(operatorId, endpoint));
  return stopIds.find((stopId) => stops.findIndex(stopId) !== undefined) ?? endpoint;
}

export function createTestPlanner({
  timetable: text,
  now = '09:55',
  streets,
  ...liveData
}: TestPlannerOptions) {
  const snapshot = buildTestSnapshot(text, { streets });
  const timetable = new Timetable(snapshot.timetable);
  const planner = createSameThreadPlanner(snapshot);
  const nowSec = parseTestTime(now);
  const context: QueryContext = {
    timetable,
    nowSec,
    realtime: buildRealtimeState(timetable, liveData, nowSec),
  };

  async function getPlan({ from, to, time, ...parameters }: TestPlanQuery) {
    const query = planQuerySchema.parse({
      ...parameters,
      from: addOperator(timetable, from),
      to: addOperator(timetable, to),
      time: time ? formatIsoTime(parseTestTime(time)) : undefined,
    });
    return planResponseSchema.parse(await planner.getPlan(context, query));
  }

  return {
    getPlan,
    async describePlan(query: TestPlanQuery) {
      return (await getPlan(query)).itineraries.map(describeItinerary);
    },
    async getItinerary(id: string) {
      return itineraryResponseSchema.parse(await planner.getItinerary(context, { id }));
    },
    setLiveData(nextLiveData: TestLiveData) {
      context.realtime = buildRealtimeState(timetable, nextLiveData, nowSec, context.realtime);
    },
  };
}
