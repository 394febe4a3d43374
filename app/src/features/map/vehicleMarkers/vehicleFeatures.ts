import { findAgedPositionSource, type Route, type TransitMode, type VehiclePosition } from '@transit/core';
import type { Feature, Point } from 'geojson';
import type { MapImageName } from '../../../services/map';
import type { Theme } from '../../../ui';
import { buildPointFeature, type MapTarget } from '../overlays/features';
import {
  getMarkerAppearance,
  getMarkerColors,
  type MarkerAppearance,
  type MarkerColors,
} from './markerAppearance';

/** Font size as a share of the marker's diameter, by the number of characters in the label. */
const LABEL_SCALES = [0.5, 0.5, 0.48, 0.4, 0.32];

type VehicleProperties = MapTarget &
  MarkerColors & {
    appearance: MarkerAppearance;
    image: MapImageName;
    bearing: number;
    label: string;
    labelScale: number;
    mode: TransitMode;
  };

export type VehicleFeature = Feature<Point, VehicleProperties>;

interface VehicleDisplayOptions {
  nowSec: number;
  isLive: boolean;
  dimEstimated: boolean;
  theme: Theme;
}

/** Ages each position at `nowSec`, and leaves out those that are too old to show. */
export function buildVehicleFeatures(
  vehicles: readonly VehiclePosition[],
  routes: readonly Route[],
  options: VehicleDisplayOptions,
): VehicleFeature[] {
  const routesById = new Map(routes.map((route) => [route.id, route]));
  return vehicles.flatMap((vehicle) => {
    const route = routesById.get(vehicle.routeId);
    const source = findAgedPositionSource(vehicle.positionSource, options.nowSec - vehicle.timestamp);
    if (route === undefined || source === null) return [];

    const appearance = getMarkerAppearance(source, options);
    const label = route.shortName.slice(0, LABEL_SCALES.length - 1);
    return buildPointFeature<VehicleProperties>(vehicle, {
      type: 'vehicle',
      id: vehicle.vehicleId,
      tripId: vehicle.tripId,
      serviceDate: vehicle.serviceDate,
      appearance,
      ...getMarkerColors(route.color, appearance, options.theme),
      image: vehicle.bearing === null ? 'roundMarker' : 'pointedMarker',
      bearing: vehicle.bearing ?? 0,
      label,
      labelScale: LABEL_SCALES[label.length] ?? 0,
      mode: route.mode,
    });
  });
}
