import { MINUTE_SEC } from '@transit/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDepartures } from '../../../api/hooks/useDepartures';
import { useLaterDepartures } from '../../../api/hooks/useLaterDepartures';
import { useNowSec } from '../../../api/useNowSec';
import type { DepartureFilter } from '../../../storage/records';
import { SheetList, SPACING, TextButton } from '../../../ui';
import { FilterChips } from '../filters/FilterChips';
import type { DepartureItem } from '../row/departureItems';
import { DEPARTURE_ROW_HEIGHT, DepartureDivider, DepartureRow } from '../row/DepartureRow';
import { useDepartureItems } from '../row/useDepartureItems';
import { EmptyDepartures } from './EmptyDepartures';
import { StopNotices } from './StopNotices';

const DEPARTURE_WINDOW_SEC = 90 * MINUTE_SEC;
const MIN_ANCHORED_SCROLL_OFFSET = 2 * DEPARTURE_ROW_HEIGHT;

export interface DepartureListProps {
  stopId: string;
  filter: DepartureFilter | null;
  header: ReactNode;
  onFilterChange: (filter: DepartureFilter | null) => void;
  /** Must keep its identity between renders. */
  onDeparturePress: (item: DepartureItem) => void;
  onPlanFromStop: () => void;
}

export function DepartureList({
  stopId,
  filter,
  header,
  onFilterChange,
  onDeparturePress,
  onPlanFromStop,
}: DepartureListProps): ReactElement {
  const { t } = useTranslation();
  const nowSec = useNowSec();
  const [startSec, setStartSec] = useState<number | null>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const currentQuery = useDepartures(stopId, { isEnabled: startSec === null });
  const laterQuery = useLaterDepartures(stopId, startSec);
  const query = startSec === null ? currentQuery : laterQuery;
  const { items, asOf } = useDepartureItems(query, filter);
  const hasLaterButton = query.status === 'live' && query.data?.departures.length !== 0;

  return (
    <SheetList
      // A new window starts at the top.
      key={startSec}
      data={items}
      keyExtractor={(item) => item.key}
      estimatedItemSize={DEPARTURE_ROW_HEIGHT}
      // At the top a departed row makes room for the next; further down the visible rows stay still.
      maintainVisibleContentPosition={{ size: true, data: isScrolled }}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > MIN_ANCHORED_SCROLL_OFFSET)}
      extraData={onDeparturePress}
      renderItem={({ item }) => <DepartureRow item={item} onPress={onDeparturePress} />}
      ItemSeparatorComponent={DepartureDivider}
      ListHeaderComponent={
        <>
          {header}
          <StopNotices
            query={query}
            items={items}
            asOf={asOf}
            startSec={startSec}
            onShowNow={() => setStartSec(null)}
            onPlanFromStop={onPlanFromStop}
          />
          {query.data && <FilterChips response={query.data} filter={filter} onChange={onFilterChange} />}
        </>
      }
      ListEmptyComponent={
        <EmptyDepartures
          query={query}
          isFiltered={filter !== null}
          onClearFilter={() => onFilterChange(null)}
          onShowFrom={setStartSec}
        />
      }
      ListFooterComponent={
        hasLaterButton ? (
          <TextButton
            icon={ChevronDown}
            label={t('departures.later.open')}
            onPress={() => setStartSec((startSec ?? nowSec) + DEPARTURE_WINDOW_SEC)}
            style={styles.laterButton}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ laterButton: { alignItems: 'center', marginVertical: SPACING.sm } });
