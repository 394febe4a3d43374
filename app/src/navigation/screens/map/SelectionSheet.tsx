import { useCallback, type ReactElement } from 'react';
import { AddressSheet, StopSheet, type DepartureItem } from '../../../features/departures';
import type { SheetLayout } from '../../../features/map';
import { VehicleSheet } from '../../../features/vehicles';
import type { MapSelection } from '../../routes/paramLists';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useSelectionActions } from './useSelectionActions';
import type { SelectionData } from './useSelectionData';

interface SheetProps {
  data: SelectionData;
  layout: SheetLayout;
}

function SelectedStopSheet({
  stopId,
  data: { stopQuery, filter },
  layout,
}: SheetProps & { stopId: string }): ReactElement {
  const { openSearch, planJourney } = useAppNavigation();
  const { clearSelection, filterStop, selectDeparture } = useSelectionActions();
  const pressDeparture = useCallback(
    (item: DepartureItem) => selectDeparture(item, stopId, filter),
    [selectDeparture, stopId, filter],
  );
  return (
    <StopSheet
      stopId={stopId}
      stopQuery={stopQuery}
      filter={filter}
      layout={layout}
      // The loaded id differs from stopId after a new timetable has changed it.
      onFilterChange={(nextFilter) => filterStop(stopQuery.data?.stop.id ?? stopId, nextFilter)}
      onDeparturePress={pressDeparture}
      onPlan={planJourney}
      onSearch={() => openSearch('map')}
      onClose={clearSelection}
    />
  );
}

export function SelectionSheet({
  selection,
  data,
  layout,
}: SheetProps & { selection: MapSelection }): ReactElement | null {
  const { planJourney } = useAppNavigation();
  const { clearSelection, select, selectDeparture, selectStop } = useSelectionActions();

  switch (selection.type) {
    case 'stop':
      return <SelectedStopSheet stopId={selection.stopId} data={data} layout={layout} />;
    case 'vehicle': {
      const { previous, riderStopSequence } = selection;
      return (
        <VehicleSheet
          tripQuery={data.tripQuery}
          riderStopSequence={riderStopSequence}
          layout={layout}
          onStopPress={selectStop}
          onBack={previous && (() => select(previous))}
          onClose={clearSelection}
        />
      );
    }
    case 'place':
      return (
        <AddressSheet
          address={selection.place}
          layout={layout}
          onPlan={planJourney}
          onStopPress={selectStop}
          onDeparturePress={selectDeparture}
          onClose={clearSelection}
        />
      );
    default:
      return null;
  }
}
