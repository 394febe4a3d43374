import type { VehicleFeature } from './vehicleFeatures';

const MAX_STEP_COUNT = 24;
/** Every step sends all features to the map, so a crowded view eases in fewer steps. */
const MAX_FEATURE_UPDATES_PER_EASING = 2400;

function indexById(features: readonly VehicleFeature[]): Map<string, VehicleFeature> {
  return new Map(features.map((feature) => [feature.properties.id, feature]));
}

function hasMoved(start: VehicleFeature | undefined, end: VehicleFeature): boolean {
  return (
    start?.geometry.coordinates.some((degrees, axis) => degrees !== end.geometry.coordinates[axis]) ?? false
  );
}

/** Returns 0 when no vehicle has moved. */
export function countEasingSteps(starts: readonly VehicleFeature[], ends: readonly VehicleFeature[]): number {
  const startsById = indexById(starts);
  if (!ends.some((end) => hasMoved(startsById.get(end.properties.id), end))) return 0;
  return Math.min(Math.floor(MAX_FEATURE_UPDATES_PER_EASING / ends.length), MAX_STEP_COUNT);
}

/** Turns by the shorter way round. */
function interpolateBearing(startDegrees: number, endDegrees: number, share: number): number {
  const turnDegrees = ((endDegrees - startDegrees + 540) % 360) - 180;
  return (startDegrees + turnDegrees * share + 360) % 360;
}

/** Places each vehicle between its start and its end, never beyond. `progress` runs from 0 to 1. */
export function easeVehicles(
  starts: readonly VehicleFeature[],
  ends: readonly VehicleFeature[],
  progress: number,
): VehicleFeature[] {
  const startsById = indexById(starts);
  const share = (1 - Math.cos(progress * Math.PI)) / 2;
  return ends.map((end) => {
    const start = startsById.get(end.properties.id);
    if (start === undefined) return end;
    const coordinates = end.geometry.coordinates.map(
      (degrees, axis) => degrees * share + (start.geometry.coordinates[axis] ?? degrees) * (1 - share),
    );
    const bearing = interpolateBearing(start.properties.bearing, end.properties.bearing, share);
    return { ...end, geometry: { type: 'Point', coordinates }, properties: { ...end.properties, bearing } };
  });
}
