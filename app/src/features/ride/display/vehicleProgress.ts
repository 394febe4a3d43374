import type { LegStop } from '../model/legStops';

/** The fraction of the track that keeps the vehicle's marker clear of the stops on either side. */
const MARKER_CLEARANCE = 0.07;

/** Returns how far the vehicle is along `stops`, spaced evenly: 0 at the first stop and 1 at the last. */
export function getVehicleProgress(stops: LegStop[], nowSec: number): number {
  const departedCount = stops.filter(({ isDeparted }) => isDeparted).length;
  const [lastStop, nextStop] = [stops[departedCount - 1], stops[departedCount]];
  if (!lastStop) return 0;
  if (!nextStop) return 1;

  const segmentSec = Math.max(1, nextStop.predictedArrivalSec - lastStop.predictedDepartureSec);
  const elapsedFraction = (nowSec - lastStop.predictedDepartureSec) / segmentSec;
  const segmentCount = stops.length - 1;
  const marginFraction = Math.min(0.5, MARKER_CLEARANCE * segmentCount);
  const segmentFraction = Math.min(1 - marginFraction, Math.max(marginFraction, elapsedFraction));
  return (departedCount - 1 + segmentFraction) / segmentCount;
}
