import type { StopResponse } from '@transit/core';
import { useApi } from '../apiContext';
import type { QueryOptions, QueryState } from '../queryState';
import { useOfflineResource } from './useOfflineResource';

/** `data.stop.id` differs from `stopId` when a new timetable has changed the stop's id. */
export function useStop(stopId: string | null, options?: QueryOptions): QueryState<StopResponse> {
  const { resources } = useApi();
  return useOfflineResource(stopId === null ? null : resources.getStop(stopId), 'static', options);
}
