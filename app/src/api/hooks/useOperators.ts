import type { OperatorsResponse } from '@transit/core';
import { useApi } from '../apiContext';
import type { QueryOptions, QueryState } from '../queryState';
import { useOfflineResource } from './useOfflineResource';

export function useOperators(options?: QueryOptions): QueryState<OperatorsResponse> {
  return useOfflineResource(useApi().resources.getOperators(), 'static', options);
}
