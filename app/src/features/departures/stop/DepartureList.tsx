import { useState, type ReactElement, type ReactNode } from 'react';
import { usePagedDepartures } from '../../../api/hooks/usePagedDepartures';
import type { DepartureFilter } from '../../../storage/records';
import { SheetList } from '../../../ui';
import { FilterChips } from '../filters/FilterChips';
import type { DepartureItem } from '../row/departureItems';
import { DEPARTURE_ROW_HEIGHT, DepartureDivider, DepartureRow } from '../row/DepartureRow';
import { useDepartureItems } from '../row/useDepartureItems';
import { DayHeader } from './DayHeader';
import { EmptyDepartures } from './EmptyDepartures';
import { LaterDeparturesFooter } from './LaterDeparturesFooter';
import { StopNotices } from './StopNotices';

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
  const [isScrolled, setIsScrolled] = useState(false);
  const query = usePagedDepartures(stopId);
  const { items } = useDepartureItems(query, filter);

  return (
    <SheetList
      data={items}
      keyExtractor={(item) => item.key}
      estimatedItemSize={DEPARTURE_ROW_HEIGHT}
      // At the top a departed row makes room for the next; further down the visible rows stay still.
      maintainVisibleContentPosition={{ size: true, data: isScrolled }}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > MIN_ANCHORED_SCROLL_OFFSET)}
      refreshing={query.isRefreshing}
      onRefresh={query.refreshData}
      extraData={onDeparturePress}
      renderItem={({ item, index, data }) => (
        <>
          <DayHeader item={item} previousItem={data[index - 1]} />
          <DepartureRow item={item} onPress={onDeparturePress} />
        </>
      )}
      ItemSeparatorComponent={DepartureDivider}
      ListHeaderComponent={
        <>
          {header}
          <StopNotices alerts={query.data?.alerts ?? []} items={items} onPlanFromStop={onPlanFromStop} />
          {query.data && <FilterChips response={query.data} filter={filter} onChange={onFilterChange} />}
        </>
      }
      ListEmptyComponent={
        <EmptyDepartures
          query={query}
          isFiltered={filter !== null}
          onClearFilter={() => onFilterChange(null)}
        />
      }
      ListFooterComponent={<LaterDeparturesFooter query={query} />}
    />
  );
}
