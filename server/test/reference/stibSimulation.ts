/** Simulates a morning of STIB's timetable, and scores how well positions alone identify each vehicle's trip. */
import { HOUR_SEC, MINUTE_SEC } from '@transit/core';
import { buildPositionRows } from '../../dev/mockPortal/formats/stibRows';
import {
  findSegmentProgress,
  type SimulatedStopTime,
  type SimulatedTrip,
} from '../../dev/mockPortal/simulation/simulatedTrip';
import { buildDelayedStopTimes } from '../../dev/mockPortal/simulation/tripDelays';
import { createRandomSource } from '../../dev/seededRandom';
import { groupBy } from '../../src/arrays/groupBy';
import { parseVehiclePositions } from '../../src/operators/stib/live/vehiclePositions';
import { matchVehicles, type Assignments } from '../../src/operators/stib/matching/matchVehicles';
import { findRunningTrips } from '../../src/realtime/runningTrips';
import type { Timetable } from '../../src/timetable/timetable';
import { encodeStibPage } from '../realtime/stibFeed';
import { parseTestTime } from '../testTime';

const START_SEC = parseTestTime('2026-03-24 06:00');
const SCORING_START_SEC = START_SEC + HOUR_SEC;
const END_SEC = START_SEC + 3 * HOUR_SEC;
const POLL_INTERVAL_SEC = 30;

const MAX_START_DELAY_SEC = MINUTE_SEC;
const MIN_END_DELAY_SEC = -2 * MINUTE_SEC;
const MAX_END_DELAY_SEC = 12 * MINUTE_SEC;
const MIN_HEADWAY_SEC = 15;
const MISSING_VEHICLE_PROBABILITY = 0.05;

interface Observation {
  trip: SimulatedTrip;
  matchedTripIndex: number | undefined;
}

function getScheduledArrivalSec({ arrivalSec, delaySec }: SimulatedStopTime): number {
  return arrivalSec - delaySec;
}

/** Delays a vehicle until the previous one of its line has departed from the stop. Modifies the stop times. */
function preventOvertaking(trips: SimulatedTrip[]): void {
  const visits = trips
    .flatMap((trip) =>
      trip.stopTimes.map((stopTime, index) => ({ trip, stopTime, previous: trip.stopTimes[index - 1] })),
    )
    .sort(
      (first, second) => getScheduledArrivalSec(first.stopTime) - getScheduledArrivalSec(second.stopTime),
    );
  const lastDepartureSecByStop = new Map<string, number>();
  for (const { trip, stopTime, previous } of visits) {
    const stopKey = `${trip.route.shortName}/${stopTime.stopIndex}`;
    const earliestSec = Math.max(
      (lastDepartureSecByStop.get(stopKey) ?? 0) + MIN_HEADWAY_SEC,
      previous?.departureSec ?? 0,
    );
    stopTime.arrivalSec = Math.max(stopTime.arrivalSec, earliestSec);
    stopTime.departureSec = Math.max(stopTime.departureSec, earliestSec);
    lastDepartureSecByStop.set(stopKey, stopTime.departureSec);
  }
}

function simulateMorning(timetable: Timetable, seed: number): SimulatedTrip[] {
  const { patterns, trips } = timetable;
  const instances = findRunningTrips(
    timetable,
    timetable.patterns.getIndexesOfOperator('stib'),
    START_SEC - HOUR_SEC,
    END_SEC,
  );
  const simulatedTrips = instances.map((instance) => {
    const random = createRandomSource(seed, trips.getId(instance.tripIndex));
    return {
      ...instance,
      route: patterns.getRoute(trips.getPatternIndex(instance.tripIndex)),
      isCancelled: random('missing') < MISSING_VEHICLE_PROBABILITY,
      stopTimes: buildDelayedStopTimes(timetable, instance, {
        startDelaySec: random('startDelay') * MAX_START_DELAY_SEC,
        endDelaySec: MIN_END_DELAY_SEC + random('endDelay') * (MAX_END_DELAY_SEC - MIN_END_DELAY_SEC),
      }),
    };
  });
  const runningTrips = simulatedTrips.filter(({ isCancelled }) => !isCancelled);
  preventOvertaking(runningTrips);
  return runningTrips;
}

/** Returns the trips that have a vehicle, in the order of the feed. Within a line that order is random. */
function listVisibleTrips(trips: SimulatedTrip[], nowSec: number): SimulatedTrip[] {
  const random = createRandomSource(nowSec);
  const shuffledTrips = trips
    .filter((trip) => findSegmentProgress(trip, nowSec))
    .map((trip) => ({ trip, rank: random(String(trip.tripIndex)) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ trip }) => trip);
  return [...groupBy(shuffledTrips, ({ route }) => route.shortName).values()].flat();
}

/** Vehicles that stand at a terminus are in the feed, but are not among the observations. */
function runPoll(
  timetable: Timetable,
  visibleTrips: SimulatedTrip[],
  nowSec: number,
  previousAssignments: Assignments,
) {
  const vehicles = parseVehiclePositions([
    encodeStibPage(buildPositionRows(timetable, visibleTrips, nowSec)),
  ]);
  const { matches, assignments } = matchVehicles(
    { vehicles, observedAtSec: nowSec },
    timetable,
    previousAssignments,
  );
  const tripIndexByVehicle = new Map(matches.map(({ vehicle, trip }) => [vehicle, trip.tripIndex]));
  const observations = visibleTrips
    .map((trip, index): Observation => ({ trip, matchedTripIndex: tripIndexByVehicle.get(vehicles[index]) }))
    .filter(
      ({ trip: { stopTimes } }) =>
        stopTimes[0].departureSec < nowSec && nowSec < stopTimes[stopTimes.length - 1].arrivalSec,
    );
  return { observations, assignments };
}

function getCorrectShare(observations: Observation[]): number {
  return (
    observations.filter(({ trip, matchedTripIndex }) => matchedTripIndex === trip.tripIndex).length /
    observations.length
  );
}

/** A poll in which a vehicle has no trip counts as a change. */
function getStableShare(observations: Observation[]): number {
  const histories = [...groupBy(observations, ({ trip }) => trip).values()];
  const stableHistories = histories.filter((history) =>
    history.every(
      ({ matchedTripIndex }) =>
        matchedTripIndex !== undefined && matchedTripIndex === history[0].matchedTripIndex,
    ),
  );
  return stableHistories.length / histories.length;
}

export function scoreStibMatching(timetable: Timetable, seed: number) {
  const trips = simulateMorning(timetable, seed);
  const trackedObservations: Observation[] = [];
  const coldStartObservations: Observation[] = [];
  let assignments: Assignments = new Map();
  for (let nowSec = START_SEC; nowSec < END_SEC; nowSec += POLL_INTERVAL_SEC) {
    const visibleTrips = listVisibleTrips(trips, nowSec);
    const poll = runPoll(timetable, visibleTrips, nowSec, assignments);
    assignments = poll.assignments;
    if (nowSec < SCORING_START_SEC) continue;
    trackedObservations.push(...poll.observations);
    coldStartObservations.push(...runPoll(timetable, visibleTrips, nowSec, new Map()).observations);
  }
  return {
    correctShare: getCorrectShare(trackedObservations),
    coldStartCorrectShare: getCorrectShare(coldStartObservations),
    stableShare: getStableShare(trackedObservations),
  };
}
