import { useCallback, type ReactElement } from 'react';
import { AlertSheet } from '../../../features/alerts';
import { AddressSheet, StopSheet, type DepartureItem } from '../../../features/departures';
import type { SheetLayout } from '../../../features/map';
import { FollowRideButton, RideSheet } from '../../../features/ride';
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
  const { openSearch, openTab, planJourney } = useAppNavigation();
  const { clearSelection, setSelection, selectDeparture, selectStop } = useSelectionActions();

  function returnToAlerts(): void {
    clearSelection();
    openTab({ screen: 'Disruptions' });
  }

  switch (selection.type) {
    case 'stop':
      return <SelectedStopSheet stopId={selection.stopId} data={data} layout={layout} />;
    case 'vehicle': {
      const { previous, riderStopSequence } = selection;
      const footer = data.tripQuery.data && (
        <FollowRideButton
          response={data.tripQuery.data}
          boardStopSequence={riderStopSequence}
          onShowRide={() => setSelection({ type: 'ride' })}
        />
      );
      return (
        <VehicleSheet
          tripQuery={data.tripQuery}
          riderStopSequence={riderStopSequence}
          layout={layout}
          footer={footer}
          onStopPress={selectStop}
          onBack={previous && (() => setSelection(previous))}
          onClose={clearSelection}
        />
      );
    }
    case 'ride':
      return <RideSheet layout={layout} onPlan={planJourney} onClose={clearSelection} />;
    case 'alert':
      return (
        <AlertSheet
          data={selection}
          affectedStops={data.affectedStops}
          layout={layout}
          onStopPress={selectStop}
          onBack={returnToAlerts}
          onClose={clearSelection}
        />
      );
    case 'address':
      return (
        <AddressSheet
          address={selection.address}
          layout={layout}
          onPlan={planJourney}
          onStopPress={selectStop}
          onDeparturePress={selectDeparture}
          onSearch={() => openSearch('map')}
          onClose={clearSelection}
        />
      );
  }
}
