import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import { createUntranslatedHeadsigns } from '../../timetable/headsigns';
import { IS_AVAILABLE_BY_PICKUP_TYPE } from '../../timetable/pickupType';
import type { StopTimeEvent, StopTimeUpdate, TripUpdate } from '../feedContent';
import { findEpochSec, findNumber } from './feedMessage';
import { findPublicId, readTripDescriptor, type IdMapper } from './readTripDescriptor';

const TripRelationship = bindings.transit_realtime.TripDescriptor.ScheduleRelationship;
const StopRelationship = bindings.transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;
const { WheelchairAccessible } = bindings.transit_realtime.VehicleDescriptor;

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

const WHEELCHAIR_ACCESS: Partial<Record<number, boolean | null>> = {
  [WheelchairAccessible.UNKNOWN]: null,
  [WheelchairAccessible.WHEELCHAIR_ACCESSIBLE]: true,
  [WheelchairAccessible.WHEELCHAIR_INACCESSIBLE]: false,
};

function readEvent(
  event: transit_realtime.TripUpdate.IStopTimeEvent | null | undefined,
): StopTimeEvent | undefined {
  if (!event) return undefined;
  const timeSec = findEpochSec(event.time);
  const scheduledSec = findEpochSec(event.scheduledTime);
  const delaySec = timeSec && scheduledSec ? timeSec - scheduledSec : findNumber(event, 'delay');
  return { timeSec: timeSec ?? (scheduledSec && scheduledSec + (delaySec ?? 0)), delaySec };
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

export function readTripUpdate(update: transit_realtime.ITripUpdate, getPublicId: IdMapper): TripUpdate {
  const { trip, tripProperties } = update;
  const headsign = tripProperties?.tripHeadsign;
  return {
    trip: readTripDescriptor(trip, getPublicId),
    relationship: TRIP_RELATIONSHIPS[trip.scheduleRelationship ?? TripRelationship.SCHEDULED] ?? 'scheduled',
    duplicate: tripProperties?.tripId ? readTripDescriptor(tripProperties, getPublicId) : undefined,
    headsigns: headsign ? createUntranslatedHeadsigns(headsign) : undefined,
    shortName: tripProperties?.tripShortName || undefined,
    wheelchairAccess:
      WHEELCHAIR_ACCESS[update.vehicle?.wheelchairAccessible ?? WheelchairAccessible.NO_VALUE],
    delaySec: findNumber(update, 'delay'),
    stopTimeUpdates: (update.stopTimeUpdate ?? []).map((stopUpdate) =>
      readStopTimeUpdate(stopUpdate, getPublicId),
    ),
  };
}
