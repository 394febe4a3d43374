import { formatIsoTime, type StopTime } from '@transit/core';
import type { Timetable } from '../../timetable/timetable';
import type { LiveStopTime } from './liveTrip';
import { getPlatformCodes } from './platformCodes';

export function formatStopTime(timetable: Timetable, stopTime: LiveStopTime): StopTime {
  return {
    stopId: timetable.stops.getId(stopTime.stopIndex),
    stopSequence: stopTime.stopSequence,
    scheduledArrival: formatIsoTime(stopTime.scheduledArrivalSec),
    scheduledDeparture: formatIsoTime(stopTime.scheduledDepartureSec),
    arrivalDelaySec: stopTime.arrivalDelaySec,
    departureDelaySec: stopTime.departureDelaySec,
    status: stopTime.status,
    ...getPlatformCodes(timetable, stopTime),
    canBoard: stopTime.canBoard,
    canAlight: stopTime.canAlight,
  };
}
