import { DAY_SEC, getBelgianDate, getServiceDateStartSec, HOUR_SEC, MINUTE_SEC } from '@transit/core';
import type { OperatorId } from '../../../src/operators/portal';
import { findRunningTrips } from '../../../src/realtime/runningTrips';
import type { TripInstance } from '../../../src/timetable/tripTable';
import { createRandomSource, type RandomSource } from '../../seededRandom';
import type { SimulatedTrip } from './simulatedTrip';
import type { Simulation } from './simulation';
import { applyTrainIncidents } from './trainIncidents';
import { buildDelayedStopTimes, getDelayRange, getLateDelayRange } from './tripDelays';

const CANCELLATION_PROBABILITY = 0.015;
const MAX_DELAY_SEC = 30 * MINUTE_SEC;
const FINISHED_TRIP_RETENTION_SEC = 5 * MINUTE_SEC;

/** How long before its start a trip appears in the operator's feed. */
const LOOKAHEAD_SEC: Record<OperatorId, number> = {
  nmbs: HOUR_SEC,
  stib: 45 * MINUTE_SEC,
  delijn: 15 * MINUTE_SEC,
  tec: 15 * MINUTE_SEC,
};

function createTripRandomSource({ timetable, seed }: Simulation, instance: TripInstance): RandomSource {
  return createRandomSource(seed, instance.serviceDay.serviceDate, timetable.trips.getId(instance.tripIndex));
}

function isCancelled(
  { cancellationProbability, delaysEveryTrip }: Simulation,
  random: RandomSource,
): boolean {
  return (
    random('cancellation') < (cancellationProbability ?? (delaysEveryTrip ? 0 : CANCELLATION_PROBABILITY))
  );
}

function simulateTrip(simulation: Simulation, instance: TripInstance): SimulatedTrip {
  const { timetable, delaysEveryTrip } = simulation;
  const random = createTripRandomSource(simulation, instance);
  const patternIndex = timetable.trips.getPatternIndex(instance.tripIndex);
  const route = timetable.patterns.getRoute(patternIndex);
  const delayRange = delaysEveryTrip
    ? getLateDelayRange(random, route.mode)
    : getDelayRange(random, route.mode);
  const stopTimes = buildDelayedStopTimes(timetable, instance, delayRange);
  const hasIncidents = route.mode === 'rail' && !delaysEveryTrip;
  return {
    ...instance,
    route,
    isCancelled: isCancelled(simulation, random),
    stopTimes: hasIncidents ? applyTrainIncidents(timetable, stopTimes, random) : stopTimes,
  };
}

/** Returns the trips that start soon, are under way or have just ended at `nowSec`. */
export function simulateTrips(
  simulation: Simulation,
  operatorId: OperatorId,
  nowSec: number,
): SimulatedTrip[] {
  const patternIndexes = simulation.timetable.patterns.getIndexesOfOperator(operatorId);
  const toSec = nowSec + LOOKAHEAD_SEC[operatorId];
  return findRunningTrips(simulation.timetable, patternIndexes, nowSec - MAX_DELAY_SEC, toSec)
    .map((instance) => simulateTrip(simulation, instance))
    .filter(({ stopTimes }) => stopTimes.length >= 2)
    .filter(
      ({ stopTimes }) => stopTimes[stopTimes.length - 1].arrivalSec >= nowSec - FINISHED_TRIP_RETENTION_SEC,
    );
}

/** Returns the cancelled trips of the whole date of `nowSec`. */
export function findCancelledTrips(
  simulation: Simulation,
  operatorId: OperatorId,
  nowSec: number,
): TripInstance[] {
  const patternIndexes = simulation.timetable.patterns.getIndexesOfOperator(operatorId);
  const dayStartSec = getServiceDateStartSec(getBelgianDate(nowSec));
  return findRunningTrips(simulation.timetable, patternIndexes, dayStartSec, dayStartSec + DAY_SEC).filter(
    (instance) => isCancelled(simulation, createTripRandomSource(simulation, instance)),
  );
}
