import { HOUR_SEC } from '@transit/core';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import type { Timetable } from '../../../src/timetable/timetable';
import type { SimulatedStopTime, SimulatedTrip } from '../simulation/simulatedTrip';
import type { Simulation } from '../simulation/simulation';
import { buildTripDescriptor, formatLocalId, formatPortalId, type FeedIdFormatter } from './feedIds';

type StopTimeUpdate = transit_realtime.TripUpdate.IStopTimeUpdate;

const { CANCELED, SCHEDULED } = bindings.transit_realtime.TripDescriptor.ScheduleRelationship;
const { NO_DATA, SKIPPED } = bindings.transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

/** On the portal De Lijn predicts only the next few stops. */
const DELIJN_PREDICTED_STOP_COUNT = 5;

/** How one feed writes its trip updates. */
export interface TripUpdateFormat {
  formatId: FeedIdFormatter;
  startTimeErrorSec?: number;
  buildUpdates(timetable: Timetable, trip: SimulatedTrip, nowSec: number): StopTimeUpdate[];
}

function buildCompleteUpdate(
  { stops }: Timetable,
  stopTime: SimulatedStopTime,
  formatId: FeedIdFormatter,
): StopTimeUpdate {
  const { stopSequence, delaySec } = stopTime;
  const stopId = formatId(stops.getId(stopTime.stopIndex), 'stop');
  if (stopTime.isSkipped) return { stopSequence, stopId, scheduleRelationship: SKIPPED };
  return {
    stopSequence,
    stopId,
    arrival: { delay: delaySec, time: stopTime.arrivalSec },
    departure: { delay: delaySec, time: stopTime.departureSec },
  };
}

/** Returns the index of the first stop not yet departed, or of the last stop. */
function getNextStopTimeIndex({ stopTimes }: SimulatedTrip, nowSec: number): number {
  const departedIndex = stopTimes.findLastIndex(({ departureSec }) => departureSec < nowSec);
  return Math.min(departedIndex + 1, stopTimes.length - 1);
}

/** No `stop_sequence`, and only the stops where something changes. */
export const NMBS_FORMAT: TripUpdateFormat = {
  formatId: formatPortalId,
  buildUpdates: (timetable, { stopTimes }) =>
    stopTimes
      .filter(({ isSkipped, hasPlatformChange, delaySec }, index) => {
        const previous = index === 0 ? undefined : stopTimes[index - 1];
        return isSkipped || hasPlatformChange || delaySec !== previous?.delaySec || previous.isSkipped;
      })
      .map((stopTime) => ({
        ...buildCompleteUpdate(timetable, stopTime, formatPortalId),
        stopSequence: undefined,
      })),
};

export const TEC_FORMAT: TripUpdateFormat = {
  formatId: formatPortalId,
  startTimeErrorSec: 12 * HOUR_SEC,
  buildUpdates: (timetable, { stopTimes }) =>
    stopTimes.map((stopTime) => buildCompleteUpdate(timetable, stopTime, formatPortalId)),
};

export const DELIJN_PORTAL_FORMAT: TripUpdateFormat = {
  formatId: formatPortalId,
  buildUpdates: (timetable, trip, nowSec) => {
    const endIndex = getNextStopTimeIndex(trip, nowSec) + DELIJN_PREDICTED_STOP_COUNT;
    return trip.stopTimes.map((stopTime, index) => {
      const update = buildCompleteUpdate(timetable, stopTime, formatPortalId);
      if (index < endIndex) return update;
      return { stopSequence: update.stopSequence, stopId: update.stopId, scheduleRelationship: NO_DATA };
    });
  },
};

/** One delay per trip, by sequence. */
export const DELIJN_API_FORMAT: TripUpdateFormat = {
  formatId: formatLocalId,
  buildUpdates: (_timetable, trip, nowSec) => {
    const { stopSequence, delaySec } = trip.stopTimes[getNextStopTimeIndex(trip, nowSec)];
    return [{ stopSequence, departure: { delay: delaySec } }];
  },
};

export function buildTripUpdateEntities(
  { timetable, delaysEveryTrip }: Simulation,
  trips: SimulatedTrip[],
  format: TripUpdateFormat,
  nowSec: number,
): transit_realtime.IFeedEntity[] {
  const buildUpdates = (trip: SimulatedTrip): StopTimeUpdate[] =>
    delaysEveryTrip
      ? trip.stopTimes.map((stopTime) => buildCompleteUpdate(timetable, stopTime, format.formatId))
      : format.buildUpdates(timetable, trip, nowSec);

  return trips.map((trip) => ({
    id: `rt:${trip.serviceDay.serviceDate}_${trip.tripIndex}`,
    tripUpdate: {
      trip: {
        ...buildTripDescriptor(timetable, trip, format.formatId, format.startTimeErrorSec),
        scheduleRelationship: trip.isCancelled ? CANCELED : SCHEDULED,
      },
      stopTimeUpdate: trip.isCancelled ? [] : buildUpdates(trip),
    },
  }));
}
