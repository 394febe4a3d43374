import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import { createUntranslatedHeadsigns } from '../../timetable/headsigns';
import { IS_AVAILABLE_BY_PICKUP_TYPE } from '../../timetable/pickupType';
import type { StopTimeEvent, StopTimeUpdate, TripUpdate } from '../feedContent';
import { findEpochSec, findNumber } from './feedMessage';
import { findPublicId, readTripDescriptor, type IdMapper } from './readTripDescriptor';
import { readWheelchairAccess } from './readWheelchairAccess';
import type { ShapeFinder } from './shapeFinder';

const TripRelationship = bindings.transit_realtime.TripDescriptor.ScheduleRelationship;
const StopRelationship = bindings.transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

/** Any other value means `scheduled`. That includes UNSCHEDULED, which marks a run of `frequencies.txt`. */
const TRIP_RELATIONSHIPS: Partial<Record<number, TripUpdate['relationship']>> = {
  [TripRelationship.ADDED]: 'added',
  [TripRelationship.NEW]: 'added',
  [TripRelationship.CANCELED]: 'cancelled',
  [TripRelationship.DELETED]: 'deleted',
  [TripRelationship.DUPLICATED]: 'duplicated',
  [TripRelationship.REPLACEMENT]: 'replacement',
};

const STOP_RELATIONSHIPS: Partial<Record<number, StopTimeUpdate['relationship']>> = {
  [StopRelationship.SKIPPED]: 'skipped',
  [StopRelationship.NO_DATA]: 'noData',
};

function readEvent(
  event: transit_realtime.TripUpdate.IStopTimeEvent | null | undefined,
): StopTimeEvent | undefined {
  if (!event) return undefined;
  const timeSec = findEpochSec(event.time);
  const scheduledTimeSec = findEpochSec(event.scheduledTime);
  const delaySec = timeSec && scheduledTimeSec ? timeSec - scheduledTimeSec : findNumber(event, 'delay');
  return {
    timeSec: timeSec ?? (scheduledTimeSec && scheduledTimeSec + (delaySec ?? 0)),
    delaySec,
    scheduledTimeSec,
  };
}

function findAvailability(
  { stopTimeProperties }: transit_realtime.TripUpdate.IStopTimeUpdate,
  field: 'pickupType' | 'dropOffType',
): boolean | undefined {
  const type = stopTimeProperties ? findNumber(stopTimeProperties, field) : undefined;
  return type === undefined ? undefined : IS_AVAILABLE_BY_PICKUP_TYPE[type];
}

function readStopTimeUpdate(
  update: transit_realtime.TripUpdate.IStopTimeUpdate,
  getPublicId: IdMapper,
): StopTimeUpdate {
  return {
    relationship:
      STOP_RELATIONSHIPS[update.scheduleRelationship ?? StopRelationship.SCHEDULED] ?? 'scheduled',
    stopSequence: findNumber(update, 'stopSequence'),
    stopId: findPublicId(update.stopId, getPublicId),
    assignedStopId: findPublicId(update.stopTimeProperties?.assignedStopId, getPublicId),
    headsign: update.stopTimeProperties?.stopHeadsign || undefined,
    canBoard: findAvailability(update, 'pickupType'),
    canAlight: findAvailability(update, 'dropOffType'),
    arrival: readEvent(update.arrival),
    departure: readEvent(update.departure),
  };
}

export function readTripUpdate(
  update: transit_realtime.ITripUpdate,
  findShape: ShapeFinder,
  getPublicId: IdMapper,
): TripUpdate {
  const { trip, tripProperties } = update;
  const headsign = tripProperties?.tripHeadsign;
  return {
    trip: readTripDescriptor(trip, getPublicId),
    relationship: TRIP_RELATIONSHIPS[trip.scheduleRelationship ?? TripRelationship.SCHEDULED] ?? 'scheduled',
    duplicate: tripProperties?.tripId ? readTripDescriptor(tripProperties, getPublicId) : undefined,
    headsigns: headsign ? createUntranslatedHeadsigns(headsign) : undefined,
    shortName: tripProperties?.tripShortName || undefined,
    wheelchairAccess: readWheelchairAccess(update.vehicle),
    shape: findShape(tripProperties?.shapeId),
    delaySec: findNumber(update, 'delay'),
    // A producer that does not know the trip id does not know the timetable's stop sequences either.
    hasOwnSequences: !trip.tripId && !trip.modifiedTrip,
    isOnModifiedSchedule: Boolean(trip.modifiedTrip),
    stopTimeUpdates: (update.stopTimeUpdate ?? []).map((stopUpdate) =>
      readStopTimeUpdate(stopUpdate, getPublicId),
    ),
  };
}
