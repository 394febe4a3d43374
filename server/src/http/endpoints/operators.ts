import {
  formatIsoTime,
  formatOperatorAttribution,
  OPERATOR_CREDITS,
  operatorsResponseSchema,
  SOURCE_ATTRIBUTIONS,
  type Operator,
  type OperatorCredit,
} from '@transit/core';
import type { QueryContext } from '../../realtime/queryContext';
import { ERROR_RESPONSES, type ApiServer, type GetServices } from './endpoint';

const schema = {
  summary: 'The operators with their licence and feed status, and the other data sources',
  response: { 200: operatorsResponseSchema, ...ERROR_RESPONSES },
};

function describeOperator({ timetable, realtime }: QueryContext, credit: OperatorCredit): Operator {
  const dataset = timetable.datasets.find(({ operatorId }) => operatorId === credit.id);
  return {
    ...credit,
    attribution: formatOperatorAttribution(credit.displayName, dataset?.datasetDate ?? null),
    hasLivePositions: realtime.operatorIdsWithCoordinates.includes(credit.id),
    feeds: realtime.feedStatuses.filter(({ operatorId }) => operatorId === credit.id),
  };
}

export function registerOperatorsEndpoint(server: ApiServer, getServices: GetServices): void {
  server.get('/operators', { schema }, () => {
    const { snapshot, timetable, getContext } = getServices();
    const context = getContext();
    const { days } = timetable.calendar;
    return {
      serverTime: formatIsoTime(context.nowSec),
      operators: OPERATOR_CREDITS.map((credit) => describeOperator(context, credit)),
      attributions: [...SOURCE_ATTRIBUTIONS],
      snapshotVersion: snapshot.version,
      importedAt: formatIsoTime(snapshot.importedAtSec),
      firstServiceDate: days[0].serviceDate,
      lastServiceDate: days[days.length - 1].serviceDate,
    };
  });
}
