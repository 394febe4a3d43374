import type { Alert } from '@transit/core';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNowSec } from '../../../api/useNowSec';
import { Banner, BelgianTimeNote, SPACING } from '../../../ui';
import { AlertsBanner } from '../../alerts';
import type { DepartureItem } from '../row/departureItems';

interface StopNoticesProps {
  alerts: readonly Alert[];
  items: readonly DepartureItem[];
  onPlanFromStop: () => void;
}

export function StopNotices({ alerts, items, onPlanFromStop }: StopNoticesProps): ReactElement {
  const { t } = useTranslation();
  const nowSec = useNowSec();
  const areAllCancelled = items.length > 0 && items.every(({ display }) => display.state === 'cancelled');

  return (
    <>
      <AlertsBanner alerts={alerts} style={styles.notice} />
      {areAllCancelled && (
        <Banner
          tone="danger"
          icon={CircleX}
          message={t('departures.allCancelled.message')}
          action={{ label: t('departures.allCancelled.action'), onPress: onPlanFromStop }}
          style={styles.notice}
        />
      )}
      <BelgianTimeNote nowSec={nowSec} style={styles.notice} />
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: SPACING.gutter, marginBottom: 6 } });
