import { isServed, type LiveStopTime } from '../realtime/liveTrips/liveTrip';

/**
 * Returns a trip's stop time at `index` unless riders cannot leave on it. It reads the later stop times, up to
 * the exclusive `endIndex`, only as far as needed: a busy station lists hundreds of trips.
 */
export function findListedStopTime(
  getStopTime: (index: number) => LiveStopTime,
  index: number,
  endIndex: number,
): LiveStopTime | undefined {
  const stopTime = getStopTime(index);
  if (!stopTime.canBoard) return undefined;

  let isCurtailed = false;
  for (let laterIndex = index + 1; laterIndex < endIndex; laterIndex++) {
    const laterStopTime = getStopTime(laterIndex);
    const isRepeatedStop = laterIndex === index + 1 && laterStopTime.stopIndex === stopTime.stopIndex;
    if (isRepeatedStop && laterStopTime.canBoard) return undefined;
    if (!laterStopTime.canAlight) continue;
    if (isServed(laterStopTime) || !isServed(stopTime)) return stopTime;
    isCurtailed = true;
  }
  // The vehicle of a curtailed trip arrives, but the departure that riders expect does not take place.
  return isCurtailed
    ? {
        ...stopTime,
        status: 'skipped',
        departureDelaySec: null,
        departureSec: stopTime.scheduledDepartureSec,
      }
    : undefined;
}
