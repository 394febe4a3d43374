import type { Route, VehiclePosition } from '@transit/core';
import { useMemo, type ReactElement } from 'react';
import { useNowSec } from '../../../api/useNowSec';
import type { MapLayer } from '../../../services/map';
import { useSettings } from '../../../storage/storageHooks';
import { useTheme } from '../../../ui';
import { FeatureSource } from '../overlays/FeatureSource';
import { useEasedVehicles } from './useEasedVehicles';
import { buildVehicleFeatures } from './vehicleFeatures';

const AGEING_INTERVAL_SEC = 10;

interface VehicleSourceProps {
  id: string;
  vehicles: readonly VehiclePosition[] | undefined;
  routes: readonly Route[] | undefined;
  layers: readonly MapLayer[];
  isLive: boolean;
}

export function VehicleSource({ id, vehicles, routes, layers, isLive }: VehicleSourceProps): ReactElement {
  const theme = useTheme();
  const { dimEstimated } = useSettings();
  const nowSec = useNowSec(AGEING_INTERVAL_SEC);
  const features = useMemo(
    () => buildVehicleFeatures(vehicles ?? [], routes ?? [], { nowSec, isLive, dimEstimated, theme }),
    [vehicles, routes, nowSec, isLive, dimEstimated, theme],
  );
  return <FeatureSource id={id} features={useEasedVehicles(features)} layers={layers} />;
}
