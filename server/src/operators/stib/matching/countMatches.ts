import type { MatchCounts } from '../../../realtime/feedContent';
import type { StibNetwork } from '../live/network';
import type { ObservedVehicle } from '../live/vehiclePositions';

function isAtTerminus({ lines }: StibNetwork, { lineId, pointId }: ObservedVehicle): boolean {
  return [...(lines.get(lineId)?.patterns.values() ?? [])].some(({ positionsByPointId, lastPosition }) =>
    positionsByPointId.get(pointId)?.some((position) => position === 0 || position === lastPosition),
  );
}

/** Measures how well the timetable explains a poll. A vehicle at a terminus is often between trips, and does not count. */
export function countMatches(
  network: StibNetwork,
  vehicles: readonly ObservedVehicle[],
  matchedVehicles: ReadonlySet<ObservedVehicle>,
): MatchCounts {
  const runningVehicles = vehicles.filter((vehicle) => !isAtTerminus(network, vehicle));
  const matchedCount = runningVehicles.filter((vehicle) => matchedVehicles.has(vehicle)).length;
  return { matchedCount, unmatchedCount: runningVehicles.length - matchedCount };
}
