import type { AlertFilter, FilteredAlerts } from './useFilteredAlerts';

type EmptyState =
  | Exclude<FilteredAlerts['problem'], 'locating' | undefined>
  | 'loading'
  | 'offline'
  | 'unavailable'
  | 'operatorDown'
  | 'noneForFilter'
  | 'none';

/** Says why there is no alert to list. Only a current and complete response means that there is none. */
export function getEmptyState({ problem, status, data }: FilteredAlerts, filter: AlertFilter): EmptyState {
  if (problem !== undefined) return problem === 'locating' ? 'loading' : problem;
  if (status === 'offline') return status;
  if (status === 'unavailable' || status === 'notFound') return 'unavailable';
  if (status !== 'live' || data === undefined) return 'loading';
  if (data.unavailableOperatorIds.length > 0) return 'operatorDown';
  return filter.scope === 'everywhere' && filter.operatorId === undefined ? 'none' : 'noneForFilter';
}
