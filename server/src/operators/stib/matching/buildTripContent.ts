import { MINUTE_SEC } from '@transit/core';
import type {
  FeedContent,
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
import {
  hasDeparted,
  type StopPrediction,
  type TripPrediction,
  type TripPredictions,
} from './matchWaitingTimes';
import { getScheduledSec } from './tripLocation';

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
function getRemainingStops(assignment: Assignment, prediction: TripPrediction | undefined): StopPrediction[] {
  const stops = prediction?.stops.filter(({ position }) => !hasDeparted(assignment, position)) ?? [];
  const overdueSec = Math.max(0, assignment.observedAtSec - (stops.at(0)?.expectedSec ?? Infinity));
  return stops.map((stop) => ({ ...stop, expectedSec: stop.expectedSec + overdueSec }));
}

/** Waiting times set the times of their stops. `vehicleDelaySec` fills in the stops before them. */
function buildTripUpdate(
  timetable: Timetable,
  trip: TripInstance,
  stops: StopPrediction[],
  vehicleDelaySec?: number,
): TripUpdate {
  const firstStop = stops.at(0);
  const firstDelaySec =
    firstStop && firstStop.expectedSec - getScheduledSec(timetable, trip, firstStop.position);
  return {
    trip: getTripDescriptor(timetable, trip),
    relationship: 'scheduled',
    // A greater delay at the earlier stops would push back the first waiting time, since times cannot decrease.
    delaySec: Math.round(Math.min(vehicleDelaySec ?? Infinity, firstDelaySec ?? Infinity)),
    stopTimeUpdates: stops.map(({ position, expectedSec }): StopTimeUpdate => ({
      relationship: 'scheduled',
      stopSequence: getStopSequence(timetable, trip, position),
      arrival: { timeSec: expectedSec },
      departure: { timeSec: expectedSec },
    })),
  };
}

/** No trip is ever cancelled: one that STIB does not mention keeps its scheduled times. */
export function buildTripContent(
  timetable: Timetable,
  assignments: Assignments,
  predictions: TripPredictions,
  nowSec: number,
): FeedContent {
  const recentAssignments = new Map(
    [...assignments].filter(([, { observedAtSec }]) => nowSec - observedAtSec <= DELAY_RETENTION_SEC),
  );
  const updatesWithVehicle = [...recentAssignments].map(([tripKey, assignment]) => {
    const stops = getRemainingStops(assignment, predictions.get(tripKey));
    return buildTripUpdate(timetable, assignment, stops, getDelaySec(assignment, assignment.observedAtSec));
  });
  const updatesWithoutVehicle = [...predictions]
    .filter(([tripKey]) => !recentAssignments.has(tripKey))
    .map(([, prediction]) => buildTripUpdate(timetable, prediction, prediction.stops));
  return {
    tripUpdates: [...updatesWithVehicle, ...updatesWithoutVehicle],
    vehicleReports: [...recentAssignments.values()]
      .filter(({ observedAtSec }) => nowSec - observedAtSec <= REPORT_RETENTION_SEC)
      .map((assignment) => buildVehicleReport(timetable, assignment)),
    alerts: [],
  };
}
