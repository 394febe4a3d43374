import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useLocation } from '../../services/useLocation';
import { ModalSheet, Screen, ScreenHeader, SPACING } from '../../ui';
import { AlertMessage } from './content/AlertMessage';
import { canShowOnMap, type AlertData } from './display/alertData';
import { AlertFilterBar } from './list/AlertFilterBar';
import { AlertList } from './list/AlertList';
import { AlertsStatusBanner } from './list/AlertsStatusBanner';
import { EmptyAlerts } from './list/EmptyAlerts';
import { useFilteredAlerts, type AlertFilter } from './list/useFilteredAlerts';

interface AlertsViewProps {
  onShowOnMap: (data: AlertData) => void;
  onAddFavourite: () => void;
}

export function AlertsView({ onShowOnMap, onAddFavourite }: AlertsViewProps): ReactElement {
  const { t } = useTranslation();
  const { permission } = useLocation();
  const [chosenFilter, setChosenFilter] = useState<AlertFilter>();
  const [modalData, setModalData] = useState<AlertData>();
  const filter: AlertFilter = chosenFilter ?? { scope: permission === 'granted' ? 'nearMe' : 'everywhere' };
  const query = useFilteredAlerts(filter);

  const openAlert = useCallback(
    (data: AlertData) => (canShowOnMap(data) ? onShowOnMap(data) : setModalData(data)),
    [onShowOnMap],
  );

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
          refreshControl={<RefreshControl refreshing={query.isRefreshing} onRefresh={query.refreshData} />}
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
      <AlertsStatusBanner query={query} />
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
});
