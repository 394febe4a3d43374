import { LegendList } from '@legendapp/list/react-native';
import type { AlertsResponse } from '@transit/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AlertsState } from '../../../api/hooks/useAlerts';
import { BelgianTimeNote, SectionHeader, SPACING, TextButton } from '../../../ui';
import { getAlertData, type AlertData } from '../display/alertData';
import { formatPeriod } from '../display/alertPeriod';
import { usePeriodFormat } from '../display/usePeriodFormat';
import { ALERT_CARD_HEIGHT, AlertCard } from './AlertCard';
import { buildAlertItems, type AlertItem } from './alertItems';

interface AlertListProps {
  response: AlertsResponse;
  query: AlertsState;
  onAlertPress: (data: AlertData) => void;
}

export function AlertList({ response, query, onAlertPress }: AlertListProps): ReactElement {
  const { t } = useTranslation();
  const periodFormat = usePeriodFormat('date');
  const { nowSec } = periodFormat;
  const items = useMemo(() => buildAlertItems(response.alerts, nowSec), [response.alerts, nowSec]);

  const footer = query.hasMore ? (
    <TextButton label={t('alerts.showMore')} onPress={query.loadMore} style={styles.showMore} />
  ) : (
    <BelgianTimeNote nowSec={nowSec} style={styles.timeNote} />
  );

  function renderItem({ item: { alert, startedSection } }: { item: AlertItem }): ReactElement {
    return (
      <View style={!startedSection && styles.followingItem}>
        {startedSection ? <SectionHeader title={t(`alerts.sections.${startedSection}`)} /> : null}
        <AlertCard
          data={getAlertData(alert, response)}
          period={formatPeriod(alert, periodFormat) ?? t('alerts.period.unspecified')}
          onPress={onAlertPress}
        />
      </View>
    );
  }

  return (
    <LegendList
      data={items}
      extraData={renderItem}
      renderItem={renderItem}
      keyExtractor={({ alert }) => alert.id}
      estimatedItemSize={ALERT_CARD_HEIGHT + SPACING.cardGap}
      recycleItems={false}
      maintainVisibleContentPosition
      ListFooterComponent={footer}
      onEndReached={query.hasMore ? query.loadMore : undefined}
      refreshing={query.isRefreshing}
      onRefresh={query.refreshData}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  followingItem: { paddingTop: SPACING.cardGap },
  showMore: { alignItems: 'center' },
  timeNote: { marginTop: SPACING.md },
});
