import { LegendList } from '@legendapp/list/react-native';
import { getOperatorName, type AlertsResponse } from '@transit/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AlertsState } from '../../../api/hooks/useAlerts';
import { useNowSec } from '../../../api/useNowSec';
import { Banner, BelgianTimeNote, SectionHeader, SPACING, TextButton } from '../../../ui';
import { getAlertData, type AlertData } from '../display/alertData';
import { ALERT_CARD_GAP, ALERT_CARD_HEIGHT, AlertCard } from './AlertCard';
import { buildAlertItems, type AlertItem } from './alertItems';

interface AlertListProps {
  response: AlertsResponse;
  query: AlertsState;
  onAlertPress: (data: AlertData) => void;
}

export function AlertList({ response, query, onAlertPress }: AlertListProps): ReactElement {
  const { t } = useTranslation();
  const nowSec = useNowSec();
  const items = useMemo(() => buildAlertItems(response.alerts, nowSec), [response.alerts, nowSec]);
  const operators = response.unavailableOperatorIds.map(getOperatorName).join(', ');

  const header =
    operators === '' ? null : (
      <Banner
        tone="warning"
        icon={CloudOff}
        message={t('alerts.incomplete', { operators })}
        style={styles.banner}
      />
    );
  const footer = query.hasMore ? (
    <TextButton label={t('alerts.showMore')} onPress={query.loadMore} style={styles.showMore} />
  ) : (
    <BelgianTimeNote nowSec={nowSec} style={styles.timeNote} />
  );

  function renderItem({ item: { alert, startedSection } }: { item: AlertItem }): ReactElement {
    return (
      <View style={!startedSection && styles.followingItem}>
        {startedSection ? <SectionHeader title={t(`alerts.sections.${startedSection}`)} /> : null}
        <AlertCard data={getAlertData(alert, response)} onPress={onAlertPress} />
      </View>
    );
  }

  return (
    <LegendList
      data={items}
      extraData={renderItem}
      renderItem={renderItem}
      keyExtractor={({ alert }) => alert.id}
      estimatedItemSize={ALERT_CARD_HEIGHT + ALERT_CARD_GAP}
      recycleItems={false}
      maintainVisibleContentPosition
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={query.hasMore ? query.loadMore : undefined}
      refreshing={query.isRefreshing}
      onRefresh={query.refresh}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  banner: { marginTop: SPACING.sm },
  followingItem: { paddingTop: ALERT_CARD_GAP },
  showMore: { alignItems: 'center' },
  timeNote: { marginTop: SPACING.md },
});
