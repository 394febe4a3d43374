import { getStopName, type Language, type StopTime, type TripResponse } from '@transit/core';
import { getTimeDisplay, type TimeDisplay } from '../../ui';

/** With more stops before it, the rider's stop would be out of view in the resting sheet. */
const MAX_STOPS_BEFORE_RIDER_STOP = 1;

export type TripPhase = 'notStarted' | 'running' | 'finished' | 'cancelled';

/** Holds only what a row shows, so that two equal items need no second render. */
export interface TripStopItem extends Pick<
  StopTime,
  'stopSequence' | 'platformCode' | 'scheduledPlatformCode'
> {
  stopGroupId: string;
  name: string;
  time: TimeDisplay;
  isSkipped: boolean;
  isDeparted: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export function getTripPhase({ trip, stopTimes, lastDepartedStopSequence }: TripResponse): TripPhase {
  if (trip.status === 'cancelled') return 'cancelled';
  if (lastDepartedStopSequence === null) return 'notStarted';
  const hasNextStop = stopTimes.some(
    ({ stopSequence, status }) => stopSequence > lastDepartedStopSequence && status !== 'skipped',
  );
  return hasNextStop ? 'running' : 'finished';
}

/** Counts the leading items that start collapsed: the departed ones, or all before a distant rider's stop. */
export function countEarlierStops(items: TripStopItem[], riderStopSequence: number | undefined): number {
  const departedCount = items.filter(({ isDeparted }) => isDeparted).length;
  const riderStopIndex = items.findIndex(({ stopSequence }) => stopSequence === riderStopSequence);
  return riderStopIndex - departedCount > MAX_STOPS_BEFORE_RIDER_STOP ? riderStopIndex : departedCount;
}

/** Each stop shows its departure, and the last one its arrival. */
export function buildTripStopItems(
  { stopTimes, stops, lastDepartedStopSequence }: TripResponse,
  language: Language,
): TripStopItem[] {
  return stopTimes.map((stopTime, index) => {
    const { stopId, stopSequence, status, platformCode, scheduledPlatformCode } = stopTime;
    const stop = stops.find(({ id }) => id === stopId);
    const isLast = index === stopTimes.length - 1;
    return {
      stopSequence,
      platformCode,
      scheduledPlatformCode,
      stopGroupId: stop?.parentStationId ?? stopId,
      name: stop ? getStopName(stop, language) : '',
      time: isLast
        ? getTimeDisplay(stopTime.scheduledArrival, stopTime.arrivalDelaySec, status)
        : getTimeDisplay(stopTime.scheduledDeparture, stopTime.departureDelaySec, status),
      isSkipped: status === 'skipped',
      isDeparted: status !== 'cancelled' && stopSequence <= (lastDepartedStopSequence ?? -Infinity),
      isFirst: index === 0,
      isLast,
    };
  });
}
