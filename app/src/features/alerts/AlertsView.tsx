import { parseIsoTime } from '@transit/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useNowSec } from '../../api/useNowSec';
import { useFormatters } from '../../i18n/useFormatters';
import { useLocation } from '../../services/useLocation';
import { LiveDataBanner, ModalSheet, Screen, ScreenHeader, SPACING } from '../../ui';
import { AlertMessage } from './content/AlertMessage';
import type { AlertData } from './display/alertData';
import { AlertFilterBar } from './list/AlertFilterBar';
import { AlertList } from './list/AlertList';
import { EmptyAlerts } from './list/EmptyAlerts';
import { useFilteredAlerts, type AlertFilter, type FilteredAlerts } from './list/useFilteredAlerts';

interface AlertsViewProps {
  onShowOnMap: (data: AlertData) => void;
  onAddFavourite: () => void;
}

/** Without alerts, a state view reports the failure instead. */
function ConnectionBanner({
  query: { data, status, refresh },
}: {
  query: FilteredAlerts;
}): ReactElement | null {
  const { formatDayAndTime } = useFormatters();
  const nowSec = useNowSec();
  if (status === 'loading' || (status !== 'reconnecting' && !data?.alerts.length)) return null;
  return (
    <LiveDataBanner
      status={status === 'notFound' ? 'unavailable' : status}
      asOf={data && formatDayAndTime(parseIsoTime(data.serverTime), nowSec)}
      onRetry={refresh}
      tone="inverse"
      style={styles.banner}
    />
  );
}

export function AlertsView({ onShowOnMap, onAddFavourite }: AlertsViewProps): ReactElement {
  const { t } = useTranslation();
  const { permission } = useLocation();
  const [chosenFilter, setChosenFilter] = useState<AlertFilter>();
  const [modalData, setModalData] = useState<AlertData>();
  const filter: AlertFilter = chosenFilter ?? { scope: permission === 'granted' ? 'nearMe' : 'everywhere' };
  const query = useFilteredAlerts(filter);

  function openAlert(data: AlertData): void {
    if (data.stops.length > 0) onShowOnMap(data);
    else setModalData(data);
  }

  return (
    <Screen>
      <ScreenHeader title={t('alerts.title')} />
      <AlertFilterBar filter={filter} onChange={setChosenFilter} />
      {query.data?.alerts.length ? (
        // The key resets the scroll position for each filter.
        <AlertList
          key={JSON.stringify(filter)}
          response={query.data}
          query={query}
          onAlertPress={openAlert}
        />
      ) : (
        <ScrollView
          refreshControl={<RefreshControl refreshing={query.isRefreshing} onRefresh={query.refresh} />}
          contentContainerStyle={styles.emptyContent}
        >
          <EmptyAlerts
            query={query}
            filter={filter}
            onClearFilter={() => setChosenFilter({ scope: 'everywhere' })}
            onAddFavourite={onAddFavourite}
          />
        </ScrollView>
      )}
      <ConnectionBanner query={query} />
      {modalData && (
        <ModalSheet title={t('alerts.detail.title')} onClose={() => setModalData(undefined)}>
          <AlertMessage alert={modalData.alert} routes={modalData.routes} />
        </ModalSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
  banner: { marginHorizontal: SPACING.gutter, marginVertical: SPACING.sm },
});
