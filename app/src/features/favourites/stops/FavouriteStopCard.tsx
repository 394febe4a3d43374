import { getStopName } from '@transit/core';
import type { TFunction } from 'i18next';
import Funnel from 'lucide-react-native/icons/funnel';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDepartures } from '../../../api/hooks/useDepartures';
import type { DepartureFilter, FavouriteStop } from '../../../storage/records';
import { useStorage } from '../../../storage/storageContext';
import { useLanguage } from '../../../storage/storageHooks';
import { IconButton, SIZE } from '../../../ui';
import { hasFilterChoices, listFilterOptions } from '../../departures';
import { isDefaultLabel } from '../card/defaultLabel';
import { RecordCard } from '../card/RecordCard';
import { FilterSheet } from './FilterSheet';
import { NextDepartures } from './NextDepartures';

interface FavouriteStopCardProps {
  favourite: FavouriteStop;
  isVisible: boolean;
  /** Must keep its identity between renders. */
  onPress: (stopId: string) => void;
}

function formatFilter(filter: DepartureFilter, t: TFunction): string {
  switch (filter.type) {
    case 'mode':
      return t(`general.modes.${filter.mode}`);
    case 'route':
      return t('favourites.stop.line', { name: filter.shortName });
    case 'memberStop':
      return t('favourites.stop.oneDirection');
  }
}

export const FavouriteStopCard = memo(function FavouriteStopCard({
  favourite,
  isVisible,
  onPress,
}: FavouriteStopCardProps): ReactElement {
  const { t } = useTranslation();
  const { favourites } = useStorage();
  const { stop, label, filter } = favourite;
  const stopName = getStopName(stop, useLanguage());
  const hasOwnLabel = !isDefaultLabel(label, { type: 'stop', stop });
  const openStop = useCallback(() => onPress(stop.id), [onPress, stop.id]);
  const query = useDepartures(stop.id, { isEnabled: isVisible });
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const canFilter = useMemo(
    () => query.data !== undefined && (filter !== null || hasFilterChoices(listFilterOptions(query.data))),
    [filter, query.data],
  );
  const filterAction = {
    icon: Funnel,
    label: t('favourites.stop.filter'),
    onPress: () => setIsFilterOpen(true),
  };
  const alertCount = query.data?.alerts.length ?? 0;

  // The spacer keeps the title from wrapping differently when a refresh brings an alert.
  const alertButton =
    alertCount === 0 ? (
      <View style={styles.buttonSpacer} />
    ) : (
      <IconButton
        variant="plain"
        icon={TriangleAlert}
        color="warning"
        fill="warningTint"
        label={t('favourites.stop.alerts', { count: alertCount })}
        onPress={openStop}
      />
    );

  return (
    <RecordCard
      record={favourite}
      repository={favourites}
      title={hasOwnLabel ? label : stopName}
      subtitle={hasOwnLabel ? stopName : undefined}
      filterName={filter ? formatFilter(filter, t) : undefined}
      extraActions={canFilter ? [filterAction] : []}
      headerButton={alertButton}
      onPress={openStop}
    >
      <NextDepartures query={query} filter={filter} isVisible={isVisible} onPress={openStop} />
      {isFilterOpen && query.data && (
        <FilterSheet favourite={favourite} response={query.data} onClose={() => setIsFilterOpen(false)} />
      )}
    </RecordCard>
  );
});

const styles = StyleSheet.create({ buttonSpacer: { width: SIZE.touchTarget } });
