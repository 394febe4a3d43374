import type { DeparturesResponse } from '@transit/core';
import { useLanguage } from '../../storage/storageHooks';
import { useApi } from '../apiContext';
import type { QueryOptions, QueryState } from '../queryState';
import { usePolledQuery } from './usePolledQuery';

/** Gives the departure window that starts at `timeSec`. */
export function useLaterDepartures(
  stopId: string,
  timeSec: number | null,
  options?: QueryOptions,
): QueryState<DeparturesResponse> {
  const { client, stopIds } = useApi();
  const language = useLanguage();
  return usePolledQuery({
    ...options,
    queryKey: ['laterDepartures', stopId, timeSec, language],
    request:
      timeSec === null
        ? null
        : (signal) =>
            client.getDepartures({ stopId: stopIds.getCurrentId(stopId), timeSec }, language, signal),
  });
}
