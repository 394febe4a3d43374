import { parseIsoTime, type DeparturesResponse } from '@transit/core';
import { useMemo } from 'react';
import { isConnectionFailure, type QueryState } from '../../../api/queryState';
import { useNowSec } from '../../../api/useNowSec';
import { useFormatters } from '../../../i18n/useFormatters';
import type { DepartureFilter } from '../../../storage/records';
import { useLanguage } from '../../../storage/storageHooks';
import { buildDepartureItems, type DepartureItem } from './departureItems';

const MAX_LIVE_AGE_SEC = 120;

export interface DepartureItems {
  items: DepartureItem[];
  /** When the departures were fetched, if a connection failure has left them outdated. */
  asOf: string | undefined;
}

export function useDepartureItems(
  { data, status }: QueryState<DeparturesResponse>,
  filter: DepartureFilter | null,
): DepartureItems {
  const { formatDayAndTime } = useFormatters();
  const language = useLanguage();
  const nowSec = useNowSec();
  const fetchedSec = data ? parseIsoTime(data.serverTime) : nowSec;
  const isOutdated =
    status === 'offline' || status === 'unavailable' || nowSec - fetchedSec > MAX_LIVE_AGE_SEC;

  const items = useMemo(
    () => (data ? buildDepartureItems(data, { filter, nowSec, isOutdated, language }) : []),
    [data, filter, nowSec, isOutdated, language],
  );
  const hasAsOf = data !== undefined && isOutdated && isConnectionFailure(status);
  return { items, asOf: hasAsOf ? formatDayAndTime(fetchedSec, nowSec) : undefined };
}
