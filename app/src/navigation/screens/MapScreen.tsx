import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { LiveMap, useRiderFocus, useSheetLayout, type MapTarget, type MapViewport } from '../../features/map';
import type { TabParamList } from '../routes/paramLists';
import { useAppNavigation } from '../routes/useAppNavigation';
import { getMapContent } from './map/mapContent';
import { RestingSheet } from './map/RestingSheet';
import { SelectionSheet } from './map/SelectionSheet';
import { useSelectionActions } from './map/useSelectionActions';
import { useSelectionData } from './map/useSelectionData';

export function MapScreen({ route }: BottomTabScreenProps<TabParamList, 'Map'>): ReactElement {
  const selection = route.params?.selection;
  const { openSearch, openSettings } = useAppNavigation();
  const { filterStop, setSelection, selectStop } = useSelectionActions();
  const layout = useSheetLayout();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const selectionData = useSelectionData(selection);
  const { focus: selectionFocus, overlays } = getMapContent(selection, selectionData);
  const { focus: riderFocus, locateRider } = useRiderFocus(selectionFocus !== null);

  function pressTarget(target: MapTarget): void {
    if (target.type === 'stop') {
      selectStop(target.id);
    } else if (target.type === 'vehicle') {
      setSelection({ type: 'vehicle', tripId: target.tripId, serviceDate: target.serviceDate });
    } else if (overlays.selectedStopId !== undefined) {
      filterStop(overlays.selectedStopId, { type: 'memberStop', stopId: target.id });
    }
  }

  return (
    <>
      <LiveMap
        focus={selectionFocus ?? riderFocus}
        viewport={viewport}
        layout={layout}
        overlays={overlays}
        hasControls={selection === undefined}
        isRideShown={selection?.type === 'ride'}
        onViewportChange={setViewport}
        onTargetPress={pressTarget}
        onLocate={locateRider}
        onSearch={() => openSearch('map')}
        onOpenSettings={openSettings}
      />
      {selection ? (
        <SelectionSheet selection={selection} data={selectionData} layout={layout} />
      ) : (
        <RestingSheet viewport={viewport} layout={layout} onLocate={locateRider} />
      )}
    </>
  );
}
