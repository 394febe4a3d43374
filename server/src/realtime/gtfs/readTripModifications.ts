import type { transit_realtime } from 'gtfs-realtime-bindings';
import { parseGtfsDate } from '../../timetable/gtfsTime';
import type { Modification, StopSelector, TripModifications } from '../feedContent';
import { findNumber } from './feedMessage';
import { findPublicId, readStartTime, type IdMapper } from './readTripDescriptor';
import type { ShapeFinder } from './shapeFinder';

function readStopSelector(selector: transit_realtime.IStopSelector, getPublicId: IdMapper): StopSelector {
  return {
    stopSequence: findNumber(selector, 'stopSequence'),
    stopId: findPublicId(selector.stopId, getPublicId),
  };
}

function readModification(
  modification: transit_realtime.TripModifications.IModification,
  getPublicId: IdMapper,
): Modification {
  const { startStopSelector, endStopSelector, replacementStops } = modification;
  return {
    startStop: readStopSelector(startStopSelector ?? {}, getPublicId),
    endStop: endStopSelector ? readStopSelector(endStopSelector, getPublicId) : undefined,
    replacementStops: (replacementStops ?? []).map((stop) => ({
      stopId: getPublicId(stop.stopId ?? ''),
      travelTimeSec: findNumber(stop, 'travelTimeToStop'),
    })),
    propagatedDelaySec: findNumber(modification, 'propagatedModificationDelay'),
  };
}

export function readTripModifications(
  { selectedTrips, startTimes, serviceDates, modifications }: transit_realtime.ITripModifications,
  findShape: ShapeFinder,
  getPublicId: IdMapper,
): TripModifications {
  return {
    trips: (selectedTrips ?? []).flatMap(({ tripIds, shapeId }) =>
      (tripIds ?? []).map((tripId) => ({
        tripId: getPublicId(tripId),
        shape: findShape(shapeId),
      })),
    ),
    startTimes: (startTimes ?? []).map(readStartTime),
    serviceDates: (serviceDates ?? []).flatMap((date) => parseGtfsDate(date.trim()) ?? []),
    modifications: (modifications ?? []).map((modification) => readModification(modification, getPublicId)),
  };
}
