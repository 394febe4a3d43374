/** A compact notation for live data in tests. Ids are written without their operator. */
import type { Coordinate } from '@transit/core';
import type { FeedAlert } from '../../src/realtime/alerts/feedAlert';
import type {
  FeedContent,
  StopTimeEvent,
  StopTimeUpdate,
  TripDescriptor,
  TripUpdate,
  VehicleReport,
} from '../../src/realtime/feedContent';
import { formatPublicId, getOperatorId } from '../../src/timetable/publicId';
import type { Timetable } from '../../src/timetable/timetable';
import { parseTestTime } from '../testTime';

interface TestEvent {
  delaySec?: number;
  /** As for `parseTestTime`. */
  time?: string;
}

/** `delaySec` and `time` apply to both events, unless `arrival` or `departure` is given. */
type TestStopUpdate =
  | 'skipped'
  | 'noData'
  | (TestEvent & {
      arrival?: TestEvent;
      departure?: TestEvent;
      stopSequence?: number;
      assignedStopId?: string;
    });

type TestDescriptor = Omit<TripDescriptor, 'directionId'> & { tripId: string };

export interface TestTripUpdate
  extends TestDescriptor, Partial<Pick<TripUpdate, 'relationship' | 'headsigns' | 'shortName' | 'delaySec'>> {
  duplicate?: TestDescriptor;
  /** The key is a stop id, or `#3` for an update that has only stop sequence 3. */
  stops?: Record<string, TestStopUpdate>;
}

export interface TestVehicle
  extends
    TestDescriptor,
    Partial<Coordinate>,
    Omit<VehicleReport, 'trip' | 'coordinate' | 'wheelchairAccess'> {
  /** Default: the age of the feed. */
  ageSec?: number;
}

export interface TestLiveData {
  tripUpdates?: TestTripUpdate[];
  vehicles?: TestVehicle[];
  alerts?: FeedAlert[];
  /** The age of every feed. Default: 0. */
  feedAgeSec?: number;
}

/** The operator that has the trip, else its first stop, else the first operator. */
function getTripOperatorId(
  { datasets, trips, stops }: Timetable,
  trip: Pick<TestTripUpdate, 'tripId' | 'stops'>,
): string {
  const operatorIds = datasets.map(({ operatorId }) => operatorId);
  const [firstStopId] = Object.keys(trip.stops ?? {});
  return (
    operatorIds.find(
      (operatorId) => trips.findIndex(formatPublicId(operatorId, trip.tripId)) !== undefined,
    ) ??
    operatorIds.find(
      (operatorId) => stops.findIndex(formatPublicId(operatorId, firstStopId)) !== undefined,
    ) ??
    operatorIds[0]
  );
}

function buildDescriptor(
  operatorId: string,
  { tripId, routeId, serviceDate, startTime }: TestDescriptor,
): TripDescriptor {
  return {
    tripId: formatPublicId(operatorId, tripId),
    routeId: routeId && formatPublicId(operatorId, routeId),
    serviceDate,
    startTime,
  };
}

function buildEvent(event: TestEvent | undefined): StopTimeEvent | undefined {
  return event && { delaySec: event.delaySec, timeSec: event.time ? parseTestTime(event.time) : undefined };
}

function buildStopTimeUpdate(operatorId: string, key: string, update: TestStopUpdate): StopTimeUpdate {
  const stop = key.startsWith('#')
    ? { stopSequence: Number(key.slice(1)) }
    : { stopId: formatPublicId(operatorId, key) };
  if (typeof update === 'string') return { relationship: update, ...stop };
  const events = (update.arrival ?? update.departure) ? update : { arrival: update, departure: update };
  return {
    relationship: 'scheduled',
    stopSequence: update.stopSequence,
    ...stop,
    assignedStopId: update.assignedStopId && formatPublicId(operatorId, update.assignedStopId),
    arrival: buildEvent(events.arrival),
    departure: buildEvent(events.departure),
  };
}

function buildTripUpdate(operatorId: string, update: TestTripUpdate): TripUpdate {
  const { relationship = 'scheduled', duplicate, headsigns, shortName, delaySec, stops = {} } = update;
  return {
    trip: buildDescriptor(operatorId, update),
    relationship,
    duplicate: duplicate && buildDescriptor(operatorId, duplicate),
    headsigns,
    shortName,
    delaySec,
    stopTimeUpdates: Object.entries(stops).map(([key, stop]) => buildStopTimeUpdate(operatorId, key, stop)),
  };
}

function buildVehicleReport(operatorId: string, vehicle: TestVehicle, nowSec: number): VehicleReport {
  const { lat, lon, ageSec, bearing, shapeDistanceMeters, currentStopSequence, currentStopId, isAtStop } =
    vehicle;
  return {
    trip: buildDescriptor(operatorId, vehicle),
    timestampSec: ageSec === undefined ? vehicle.timestampSec : nowSec - ageSec,
    coordinate: lat === undefined || lon === undefined ? undefined : { lat, lon },
    bearing,
    shapeDistanceMeters,
    currentStopSequence,
    currentStopId: currentStopId && formatPublicId(operatorId, currentStopId),
    isAtStop,
  };
}

/** Returns the part of `liveData` that belongs to one operator. */
export function buildFeedContent(
  timetable: Timetable,
  operatorId: string,
  { tripUpdates = [], vehicles = [], alerts = [], feedAgeSec = 0 }: TestLiveData,
  nowSec: number,
): FeedContent {
  const isOfOperator = (trip: TestDescriptor): boolean => getTripOperatorId(timetable, trip) === operatorId;
  return {
    timestampSec: nowSec - feedAgeSec,
    tripUpdates: tripUpdates.filter(isOfOperator).map((update) => buildTripUpdate(operatorId, update)),
    vehicleReports: vehicles
      .filter(isOfOperator)
      .map((vehicle) => buildVehicleReport(operatorId, vehicle, nowSec)),
    alerts: alerts.filter(({ id }) => getOperatorId(id) === operatorId),
  };
}
