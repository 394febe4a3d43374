import { parseIsoTime, type LiveResponse } from '@transit/core';
import { isConnectionFailure, type QueryStatus } from '../../../api/queryState';

export interface CardStatus {
  status: QueryStatus;
  /** The response whose times the card shows. */
  response: LiveResponse | undefined;
}

interface ListStatus {
  status: QueryStatus;
  /** When the oldest of the times that could not be refreshed was fetched. */
  asOfSec: number | undefined;
  unavailableOperatorIds: string[];
}

const FAILURES_BY_SEVERITY = ['offline', 'unavailable', 'reconnecting'] as const;

export function getListStatus(cards: readonly CardStatus[]): ListStatus {
  const staleTimesSec = cards.flatMap(({ status, response }) =>
    response && isConnectionFailure(status) ? [parseIsoTime(response.serverTime)] : [],
  );
  return {
    status: FAILURES_BY_SEVERITY.find((failure) => cards.some(({ status }) => status === failure)) ?? 'live',
    asOfSec: staleTimesSec.length > 0 ? Math.min(...staleTimesSec) : undefined,
    unavailableOperatorIds: [
      ...new Set(cards.flatMap(({ response }) => response?.unavailableOperatorIds ?? [])),
    ],
  };
}
