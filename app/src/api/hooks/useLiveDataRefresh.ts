import { useIsFetching, type Query } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../services/servicesContext';
import { useApi } from '../apiContext';
import type { QueryState } from '../queryState';

const LIVE_QUERY_NAMES: unknown[] = ['departures', 'plan', 'itinerary'];

function isActiveLiveQuery(query: Query): boolean {
  return query.isActive() && LIVE_QUERY_NAMES.includes(query.queryKey[0]);
}

/** Refreshes all enabled departure and journey queries, for a list in which each row has its own. */
export function useLiveDataRefresh(): Pick<QueryState<never>, 'refreshData' | 'isRefreshing'> {
  const { queryClient } = useApi();
  const { connectivity } = useServices();
  const [isRefreshRequested, setIsRefreshRequested] = useState(false);
  // The count stays 0 during polls, so that they do not render the list.
  const firstAttemptCount = useIsFetching({
    predicate: (query) =>
      isRefreshRequested && isActiveLiveQuery(query) && query.state.fetchFailureCount === 0,
  });

  function refreshData(): void {
    setIsRefreshRequested(true);
    void connectivity.refreshStatus();
    void queryClient
      .refetchQueries({ predicate: isActiveLiveQuery })
      .then(() => setIsRefreshRequested(false));
  }

  return { refreshData, isRefreshing: firstAttemptCount > 0 };
}
