import { parseIsoTime, type DeparturesResponse } from '@transit/core';
import { isConnectionFailure, type QueryState } from '../../../api/queryState';
import { useNowSec } from '../../../api/useNowSec';
import { useFormatters } from '../../../i18n/useFormatters';

const MAX_LIVE_AGE_SEC = 120;

export interface DepartureAge {
  isOutdated: boolean;
  /** When the departures were fetched, if a connection failure has left them outdated. */
  asOf: string | undefined;
}

export function useDepartureAge({ data, status }: QueryState<DeparturesResponse>): DepartureAge {
  const { formatDayAndTime } = useFormatters();
  const nowSec = useNowSec();
  const fetchedSec = data ? parseIsoTime(data.serverTime) : nowSec;
  const isOutdated =
    status === 'offline' || status === 'unavailable' || nowSec - fetchedSec > MAX_LIVE_AGE_SEC;
  const hasAsOf = data !== undefined && isOutdated && isConnectionFailure(status);
  return { isOutdated, asOf: hasAsOf ? formatDayAndTime(fetchedSec, nowSec) : undefined };
}
