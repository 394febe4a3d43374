import type { DeparturesResponse } from '@transit/core';
import { useLanguage } from '../../storage/storageHooks';
import { useApi } from '../apiContext';
import type { QueryOptions, QueryState } from '../queryState';
import { useOfflineResource } from './useOfflineResource';

export function useDepartures(stopId: string | null, options?: QueryOptions): QueryState<DeparturesResponse> {
  const { resources } = useApi();
  const language = useLanguage();
  return useOfflineResource(
    stopId === null ? null : resources.getDepartures(stopId, language),
    'live',
    options,
  );
}
