import type { VehiclesResponse } from '@transit/core';
import { useApi } from '../apiContext';
import { getAreaParameters, type AreaRequest } from '../client/apiClient';
import type { QueryOptions, QueryState } from '../queryState';
import { usePolledQuery } from './usePolledQuery';

export function useVehicles(area: AreaRequest | null, options?: QueryOptions): QueryState<VehiclesResponse> {
  const { client } = useApi();
  return usePolledQuery({
    ...options,
    queryKey: ['vehicles', area && getAreaParameters(area)],
    fetchResponse: area && ((signal) => client.getVehicles(area, signal)),
    keepsPreviousData: true,
  });
}
