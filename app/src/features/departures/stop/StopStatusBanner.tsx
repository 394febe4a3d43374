import type { ReactElement } from 'react';
import { useDepartures } from '../../../api/hooks/useDepartures';
import { BOTTOM_BANNER_PROPS, LiveDataBanner } from '../../../ui';
import { useDepartureAge } from '../row/useDepartureAge';

/** Says why the departures are not live. The map's own banner reports a short reconnection. */
export function StopStatusBanner({ stopId }: { stopId: string }): ReactElement | null {
  // Observes the query that DepartureList polls.
  const query = useDepartures(stopId, { isEnabled: false });
  const { asOf } = useDepartureAge(query);
  if (query.status !== 'live' && asOf === undefined) return null;
  return (
    <LiveDataBanner
      status={query.status}
      unavailableOperatorIds={query.data?.unavailableOperatorIds}
      asOf={asOf}
      onRetry={query.refreshData}
      style={BOTTOM_BANNER_PROPS.style}
    />
  );
}
