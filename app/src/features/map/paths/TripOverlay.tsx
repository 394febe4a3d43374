import type { TripResponse } from '@transit/core';
import { useMemo, type ReactElement } from 'react';
import { useLanguage } from '../../../storage/storageHooks';
import { useTheme } from '../../../ui';
import { buildPathLayers } from '../layers/pathLayers';
import { SELECTED_VEHICLE_LAYERS } from '../layers/vehicleLayers';
import { FeatureSource } from '../overlays/FeatureSource';
import { VehicleSource } from '../vehicleMarkers/VehicleSource';
import { buildTripFeatures } from './tripFeatures';

export interface TripOverlayProps {
  trip?: TripResponse;
  /** The stop at which the rider boards or alights. */
  riderStopSequence?: number;
  isLive: boolean;
}

export function TripOverlay({ trip, riderStopSequence, isLive }: TripOverlayProps): ReactElement {
  const theme = useTheme();
  const language = useLanguage();
  const features = useMemo(
    () => (trip ? buildTripFeatures(trip, riderStopSequence, theme, language) : []),
    [trip, riderStopSequence, theme, language],
  );
  const layers = useMemo(() => buildPathLayers(theme, 'trip'), [theme]);
  const vehicle = trip?.vehicle;
  const vehicles = useMemo(() => (vehicle ? [vehicle] : []), [vehicle]);
  return (
    <>
      <FeatureSource id="trip" features={features} layers={layers} />
      <VehicleSource
        id="selected-vehicle"
        vehicles={vehicles}
        routes={trip?.routes}
        layers={SELECTED_VEHICLE_LAYERS}
        isLive={isLive}
      />
    </>
  );
}
