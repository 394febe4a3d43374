import type { TripResponse } from '@transit/core';
import type { ReactElement } from 'react';
import type { QueryState } from '../../api/queryState';
import { useResponseTime } from '../../api/useResponseTime';
import { BOTTOM_BANNER_PROPS, LiveDataBanner } from '../../ui';

/** Says why the times are not live. The map's own banner reports a short reconnection. */
export function TripStatusBanner({
  query: { data, status, refreshData },
}: {
  query: QueryState<TripResponse>;
}): ReactElement | null {
  const asOf = useResponseTime(data);
  if (!data || status === 'reconnecting' || status === 'notFound') return null;
  return (
    <LiveDataBanner
      status={status}
      unavailableOperatorIds={data.unavailableOperatorIds}
      asOf={asOf}
      onRetry={refreshData}
      style={BOTTOM_BANNER_PROPS.style}
    />
  );
}
