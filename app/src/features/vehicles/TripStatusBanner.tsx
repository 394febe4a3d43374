import { parseIsoTime, type TripResponse } from '@transit/core';
import type { ReactElement } from 'react';
import type { QueryState } from '../../api/queryState';
import { useNowSec } from '../../api/useNowSec';
import { useFormatters } from '../../i18n/useFormatters';
import { BOTTOM_BANNER_PROPS, LiveDataBanner } from '../../ui';

/** Says why the times are not live. The map's own banner reports a short reconnection. */
export function TripStatusBanner({
  query: { data, status, refresh },
}: {
  query: QueryState<TripResponse>;
}): ReactElement | null {
  const { formatDayAndTime } = useFormatters();
  const nowSec = useNowSec();
  if (!data || status === 'reconnecting' || status === 'notFound') return null;
  return (
    <LiveDataBanner
      status={status}
      unavailableOperatorIds={data.unavailableOperatorIds}
      asOf={formatDayAndTime(parseIsoTime(data.serverTime), nowSec)}
      onRetry={refresh}
      style={BOTTOM_BANNER_PROPS.style}
    />
  );
}
