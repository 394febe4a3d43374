import type { RideDisplay } from './rideDisplay';

/** Keeps the marker visibly between two stops until the vehicle is known to have departed the second. */
const SEGMENT_MARGIN = 0.2;

/** Returns how far the vehicle is along `stops`, spaced evenly: 0 at the first stop and 1 at the last. */
export function getVehicleProgress({ stops, nowSec }: Pick<RideDisplay, 'stops' | 'nowSec'>): number {
  const departedCount = stops.filter(({ isDeparted }) => isDeparted).length;
  const [lastStop, nextStop] = [stops[departedCount - 1], stops[departedCount]];
  if (!lastStop) return 0;
  if (!nextStop) return 1;

  const segmentSec = Math.max(1, nextStop.predictedArrivalSec - lastStop.predictedDepartureSec);
  const elapsedFraction = (nowSec - lastStop.predictedDepartureSec) / segmentSec;
  const segmentFraction = Math.min(1 - SEGMENT_MARGIN, Math.max(SEGMENT_MARGIN, elapsedFraction));
  return (departedCount - 1 + segmentFraction) / (stops.length - 1);
}
