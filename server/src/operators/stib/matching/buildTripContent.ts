import { MINUTE_SEC } from '@transit/core';
import type {
  StopTimeUpdate,
  TripDescriptor,
  TripUpdate,
  VehicleReport,
} from '../../../realtime/feedContent';
import type { StopPosition } from '../../../timetable/indexes';
import type { Timetable } from '../../../timetable/timetable';
import type { TripInstance } from '../../../timetable/tripTable';
import { getDelaySec, type Assignment } from './assignmentCost';
import type { Assignments } from './matchVehicles';
import type { StopPrediction, TripPrediction, TripPredictions } from './matchWaitingTimes';
import { hasDeparted } from './tripLocation';

/** A vehicle can be absent from a poll or two. Its report and its delay outlast that. */
const REPORT_RETENTION_SEC = MINUTE_SEC;
const DELAY_RETENTION_SEC = 5 * MINUTE_SEC;

function getTripDescriptor({ trips }: Timetable, { tripIndex, serviceDay }: TripInstance): TripDescriptor {
  return { tripId: trips.getId(tripIndex), serviceDate: serviceDay.serviceDate };
}

function getStopSequence(
  { patterns, trips }: Timetable,
  { tripIndex }: TripInstance,
  position: StopPosition,
): number {
  return patterns.getStopSequence(trips.getPatternIndex(tripIndex), position);
}

function buildVehicleReport(timetable: Timetable, assignment: Assignment): VehicleReport {
  const { position, isAtStop, shapeDistanceMeters, observedAtSec } = assignment;
  return {
    trip: getTripDescriptor(timetable, assignment),
    timestampSec: observedAtSec,
    shapeDistanceMeters,
    currentStopSequence: getStopSequence(timetable, assignment, isAtStop ? position : position + 1),
    isAtStop,
  };
}

/** Waiting times are polled less often than positions. A vehicle that is overdue at one stop postpones the rest. */
function getRemainingStops(
  predictedStops: StopPrediction[],
  assignment: Assignment | undefined,
): StopPrediction[] {
  if (!assignment) return predictedStops;
  const stops = predictedStops.filter(({ position }) => !hasDeparted(assignment, position));
  const overdueSec = Math.max(0, assignment.observedAtSec - (stops.at(0)?.expectedSec ?? Infinity));
  return stops.map((stop) => ({ ...stop, delaySec: stop.delaySec + overdueSec }));
}

/** Waiting times set the times of their stops. The vehicle's position fills in the stops before them. */
function buildTripUpdate(
  timetable: Timetable,
  trip: TripInstance,
  prediction: TripPrediction | undefined,
  assignment?: Assignment,
): TripUpdate {
  const { stops: predictedStops = [], skippedPositions = [], shortTurn } = prediction ?? {};
  const stops = getRemainingStops(predictedStops, assignment);
  const buildUpdate = (position: StopPosition, update: StopTimeUpdate): StopTimeUpdate => ({
    stopSequence: getStopSequence(timetable, trip, position),
    ...update,
  });
  const timeUpdates = stops.map(({ position, delaySec, canBoard }) =>
    buildUpdate(position, {
      relationship: 'scheduled',
      arrival: { delaySec },
      departure: { delaySec },
      ...(!canBoard && { canBoard }),
    }),
  );
  const diversionUpdates = skippedPositions.map((position) =>
    buildUpdate(position, { relationship: 'skipped' }),
  );
  // A diversion holds for every trip, but which trip turns short is inferred, so its stops are not marked as skipped.
  const shortTurnUpdates = (shortTurn?.unreachedPositions ?? []).map((position) =>
    buildUpdate(position, { relationship: 'noData', canBoard: false }),
  );
  const vehicleDelaySec = assignment
    ? Math.round(getDelaySec(assignment, assignment.observedAtSec))
    : Infinity;
  return {
    trip: getTripDescriptor(timetable, trip),
    relationship: 'scheduled',
    headsigns: shortTurn?.headsigns,
    // A greater delay at the earlier stops would postpone the first waiting time, since times cannot decrease.
    delaySec: Math.min(vehicleDelaySec, stops.at(0)?.delaySec ?? Infinity),
    stopTimeUpdates: [...timeUpdates, ...diversionUpdates, ...shortTurnUpdates],
  };
}

/** No trip is ever cancelled: one that STIB does not mention keeps its scheduled times. */
export function buildTripUpdates(
  timetable: Timetable,
  assignments: Assignments,
  predictions: TripPredictions,
  nowSec: number,
): TripUpdate[] {
  const recentAssignments = new Map(
    [...assignments].filter(([, { observedAtSec }]) => nowSec - observedAtSec <= DELAY_RETENTION_SEC),
  );
  const updatesWithVehicle = [...recentAssignments].map(([tripKey, assignment]) =>
    buildTripUpdate(timetable, assignment, predictions.get(tripKey), assignment),
  );
  const updatesWithoutVehicle = [...predictions]
    .filter(([tripKey, { stops }]) => !recentAssignments.has(tripKey) && stops.length > 0)
    .map(([, prediction]) => buildTripUpdate(timetable, prediction, prediction));
  return [...updatesWithVehicle, ...updatesWithoutVehicle];
}

/** `polledAtSec` is the time of the latest positions. */
export function buildVehicleReports(
  timetable: Timetable,
  assignments: Assignments,
  polledAtSec: number,
): VehicleReport[] {
  return [...assignments.values()]
    .filter(({ observedAtSec }) => polledAtSec - observedAtSec <= REPORT_RETENTION_SEC)
    .map((assignment) => buildVehicleReport(timetable, assignment));
}
