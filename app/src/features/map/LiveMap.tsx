import { BELGIUM_BOUNDS, type Coordinate, type Stop } from '@transit/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AreaRequest } from '../../api/client/apiClient';
import { useVehicles } from '../../api/hooks/useVehicles';
import { IconButton, Row, SPACING } from '../../ui';
import type { SheetLayout } from './camera/useSheetLayout';
import type { MapViewport } from './camera/viewport';
import { findLoadingBounds, isOverview } from './camera/zoomLevels';
import { LiveStatusBanner } from './controls/LiveStatusBanner';
import { NoVehiclesNote } from './controls/NoVehiclesNote';
import { SearchBar } from './controls/SearchBar';
import { VehicleLegend } from './controls/VehicleLegend';
import { buildVehicleLayers } from './layers/vehicleLayers';
import type { MapStop } from './overlays/features';
import { HighlightedStopsOverlay } from './overlays/HighlightedStopsOverlay';
import { PositionOverlay } from './overlays/PositionOverlay';
import { SelectionOverlay } from './overlays/SelectionOverlay';
import { StopsOverlay } from './overlays/StopsOverlay';
import { TripOverlay, type TripOverlayProps } from './paths/TripOverlay';
import { TransitMap, type TransitMapProps } from './TransitMap';
import { VehicleSource } from './vehicleMarkers/VehicleSource';

const COUNTRY_TRAINS: AreaRequest = { bounds: BELGIUM_BOUNDS, modes: ['rail'] };

/** What a selection adds to the stops and vehicles. A trip or highlighted stops fade the rest. */
export interface MapOverlays extends Omit<TripOverlayProps, 'isLive'> {
  selectedStopId?: string;
  selectedCoordinate?: Coordinate;
  memberStops?: readonly Stop[];
  highlightedStops?: readonly MapStop[];
}

interface LiveMapProps extends Pick<TransitMapProps, 'focus' | 'onViewportChange' | 'onTargetPress'> {
  viewport: MapViewport | null;
  layout: SheetLayout;
  overlays: MapOverlays;
  /** False while a selection's sheet needs the room. */
  hasControls: boolean;
  /** The ride sheet has its own status banner, and after a pan a button that returns the camera to `focus`. */
  isRideShown: boolean;
  onLocate: () => void;
  onSearch: () => void;
  onOpenSettings: () => void;
}

/** The map of every operator's stops and vehicles. */
export function LiveMap({
  viewport,
  layout,
  overlays,
  focus,
  hasControls,
  isRideShown,
  onLocate,
  onSearch,
  onOpenSettings,
  ...mapProps
}: LiveMapProps): ReactElement {
  const { t } = useTranslation();
  const [recenterCount, setRecenterCount] = useState(0);
  const [interruptedFocusKey, setInterruptedFocusKey] = useState<string>();
  const focusKey = `${focus?.key} ${recenterCount}`;
  const canRecenter = isRideShown && interruptedFocusKey === focusKey;
  const bounds = viewport && findLoadingBounds(viewport);
  const vehiclesQuery = useVehicles(viewport && (bounds ? { bounds } : COUNTRY_TRAINS));
  const { data, status } = vehiclesQuery;
  const isLive = status !== 'offline' && status !== 'unavailable';
  const isFaded = overlays.trip !== undefined || Boolean(overlays.highlightedStops?.length);
  const hasBanner = hasControls || status === 'offline' || status === 'reconnecting';
  const isNothingRunning =
    status === 'live' && data?.vehicles.length === 0 && data.unavailableOperatorIds.length === 0;

  const vehicleLayers = useMemo(() => buildVehicleLayers(isFaded), [isFaded]);
  const selectedTripId = overlays.trip?.trip.id;
  const otherVehicles = useMemo(
    () => data?.vehicles.filter(({ tripId }) => tripId !== selectedTripId),
    [data, selectedTripId],
  );

  const bottomBar = (
    <Row style={styles.bottomBar}>
      {hasControls && isNothingRunning && <NoVehiclesNote isCountryView={bounds === null} />}
      {hasControls && !isNothingRunning && isLive && isOverview(viewport) && <VehicleLegend />}
      <IconButton
        variant="floating"
        icon={LocateFixed}
        color="action"
        label={t(isRideShown ? 'ride.recenter' : 'map.locate')}
        onPress={isRideShown ? () => setRecenterCount(recenterCount + 1) : onLocate}
        style={styles.locateButton}
      />
    </Row>
  );

  return (
    <TransitMap
      {...mapProps}
      focus={focus && { ...focus, key: focusKey }}
      onFocusLeave={() => setInterruptedFocusKey(focusKey)}
      bottomInset={layout.height}
      sheetPosition={layout.sheetProps.animatedPosition}
      topBar={hasControls && <SearchBar onSearch={onSearch} onOpenSettings={onOpenSettings} />}
      banner={isRideShown ? undefined : hasBanner && <LiveStatusBanner query={vehiclesQuery} />}
      bottomBar={(hasControls || canRecenter) && bottomBar}
    >
      <StopsOverlay bounds={bounds} selectedStopId={overlays.selectedStopId} isFaded={isFaded} />
      <PositionOverlay />
      <VehicleSource
        id="vehicles"
        vehicles={otherVehicles}
        routes={data?.routes}
        layers={vehicleLayers}
        isLive={isLive}
      />
      <SelectionOverlay coordinate={overlays.selectedCoordinate} memberStops={overlays.memberStops} />
      <HighlightedStopsOverlay stops={overlays.highlightedStops} />
      <TripOverlay trip={overlays.trip} riderStopSequence={overlays.riderStopSequence} isLive={isLive} />
    </TransitMap>
  );
}

const styles = StyleSheet.create({
  bottomBar: { alignItems: 'flex-end', paddingHorizontal: SPACING.gutter, pointerEvents: 'box-none' },
  locateButton: { marginLeft: 'auto' },
});
