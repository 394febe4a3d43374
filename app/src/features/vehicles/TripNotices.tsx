import { parseIsoTime, type TripResponse } from '@transit/core';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { QueryState } from '../../api/queryState';
import { useNowSec } from '../../api/useNowSec';
import { useFormatters } from '../../i18n/useFormatters';
import { Banner, BelgianTimeNote, LiveDataBanner, SPACING } from '../../ui';
import { AlertsBanner } from '../alerts';
import { getTripPhase } from './tripProgress';

const PHASE_BANNERS = {
  notStarted: { icon: Clock, tone: 'neutral' },
  finished: { icon: Flag, tone: 'neutral' },
  cancelled: { icon: CircleX, tone: 'danger' },
} as const;

interface TripNoticesProps extends Pick<QueryState<TripResponse>, 'status' | 'refresh'> {
  response: TripResponse;
}

export function TripNotices({ response, status, refresh }: TripNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatDayAndTime } = useFormatters();
  const nowSec = useNowSec();
  const phase = getTripPhase(response);
  const startSec = parseIsoTime(response.stopTimes[0]?.scheduledDeparture ?? response.serverTime);
  // A banner for a short reconnection would move the rows; the map's own banner reports it.
  const hasStatusBanner = status === 'live' || status === 'offline' || status === 'unavailable';
  return (
    <>
      {hasStatusBanner && (
        <LiveDataBanner
          status={status}
          unavailableOperatorIds={response.unavailableOperatorIds}
          asOf={formatDayAndTime(parseIsoTime(response.serverTime), nowSec)}
          onRetry={refresh}
          style={styles.notice}
        />
      )}
      {phase !== 'running' && (
        <Banner
          {...PHASE_BANNERS[phase]}
          message={t(`vehicles.phases.${phase}`, { day: formatDay(Math.max(startSec, nowSec), nowSec) })}
          style={styles.notice}
        />
      )}
      <AlertsBanner alerts={response.alerts} style={styles.notice} />
      <BelgianTimeNote nowSec={nowSec} style={styles.notice} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.gutter, marginVertical: SPACING.xs },
});
