import { useState } from 'react';
import { useServices } from '../../services/servicesContext';
import { useApi } from '../apiContext';
import type { QueryState } from '../queryState';

const LIVE_QUERY_NAMES: unknown[] = ['departures', 'plan', 'itinerary'];

/** Refreshes all enabled departure and journey queries, for a list in which each row has its own. */
export function useLiveDataRefresh(): Pick<QueryState<never>, 'refresh' | 'isRefreshing'> {
  const { queryClient } = useApi();
  const { connectivity } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void connectivity.refresh();
    void queryClient
      .refetchQueries({ type: 'active', predicate: ({ queryKey }) => LIVE_QUERY_NAMES.includes(queryKey[0]) })
      .then(() => setIsRefreshing(false));
  }

  return { refresh, isRefreshing };
}
