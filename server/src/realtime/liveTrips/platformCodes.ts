import type { Departure } from '@transit/core';
import type { Timetable } from '../../timetable/timetable';
import type { LiveStopTime } from './liveTrip';

export function getPlatformCodes(
  { stops }: Timetable,
  stopTime: LiveStopTime,
): Pick<Departure, 'platformCode' | 'scheduledPlatformCode'> {
  const platformCode = (stopTime.unlistedPlatformCode ?? stops.getPlatformCode(stopTime.stopIndex)) || null;
  const isScheduledStop = stopTime.position !== null;
  return {
    platformCode,
    scheduledPlatformCode: isScheduledStop
      ? stops.getPlatformCode(stopTime.scheduledStopIndex)
      : platformCode,
  };
}
