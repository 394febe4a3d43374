import type { DeparturesResponse } from '@transit/core';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { QueryState } from '../../../api/queryState';
import { useNowSec } from '../../../api/useNowSec';
import { Banner, BelgianTimeNote, LiveDataBanner, SPACING } from '../../../ui';
import { AlertsBanner } from '../../alerts';
import type { DepartureItems } from '../row/useDepartureItems';

interface StopNoticesProps extends DepartureItems {
  query: QueryState<DeparturesResponse>;
  onPlanFromStop: () => void;
}

export function StopNotices({ query, items, asOf, onPlanFromStop }: StopNoticesProps): ReactElement {
  const { t } = useTranslation();
  const nowSec = useNowSec();
  const { data, status, refresh } = query;
  const areAllCancelled = items.length > 0 && items.every(({ display }) => display.state === 'cancelled');
  // A banner for a short reconnection would move the rows; the map's own banner reports it.
  const hasStatusBanner = status === 'live' || asOf !== undefined;

  return (
    <>
      {hasStatusBanner && (
        <LiveDataBanner
          status={status}
          unavailableOperatorIds={data?.unavailableOperatorIds}
          asOf={asOf}
          onRetry={refresh}
          style={styles.notice}
        />
      )}
      <AlertsBanner alerts={data?.alerts ?? []} style={styles.notice} />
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
