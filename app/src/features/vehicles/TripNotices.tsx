import { getBelgianDate, parseIsoTime, type TripResponse } from '@transit/core';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNowSec } from '../../api/useNowSec';
import { useFormatters } from '../../i18n/useFormatters';
import { Banner, BelgianTimeNote, SPACING } from '../../ui';
import { AlertsBanner } from '../alerts';
import { getTripPhase } from './tripProgress';

const PHASE_BANNERS = {
  notStarted: { icon: Clock, tone: 'neutral' },
  finished: { icon: Flag, tone: 'neutral' },
  cancelled: { icon: CircleX, tone: 'danger' },
} as const;

export function TripNotices({ response }: { response: TripResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const nowSec = useNowSec();
  const phase = getTripPhase(response);
  const startSec = parseIsoTime(response.stopTimes[0]?.scheduledDeparture ?? response.serverTime);
  const startsAfterToday = getBelgianDate(startSec) > getBelgianDate(nowSec);
  // For a trip that starts today, the header's badge is enough.
  const hasPhaseBanner = phase !== 'running' && (phase !== 'notStarted' || startsAfterToday);
  return (
    <>
      {hasPhaseBanner && (
        <Banner
          {...PHASE_BANNERS[phase]}
          message={t(`vehicles.phases.${phase}`, { day: formatDay(startSec, nowSec) })}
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
