import { formatIsoTime, type LiveResponse } from '@transit/core';
import type { QueryContext } from './queryContext';
import type { RealtimeState } from './realtimeState';

/** Returns the operators whose trip update or position feed is down. A feed without a key is not down. */
export function getDownOperatorIds({ feedStatuses }: RealtimeState): string[] {
  const downFeeds = feedStatuses.filter(({ kind, status }) => status === 'down' && kind !== 'alerts');
  return [...new Set(downFeeds.map(({ operatorId }) => operatorId))];
}

/** Returns the fields that every live response has. */
export function createLiveResponse(
  { realtime, nowSec }: QueryContext,
  relevantOperatorIds: readonly string[],
): LiveResponse {
  return {
    serverTime: formatIsoTime(nowSec),
    unavailableOperatorIds: getDownOperatorIds(realtime).filter((operatorId) =>
      relevantOperatorIds.includes(operatorId),
    ),
  };
}
