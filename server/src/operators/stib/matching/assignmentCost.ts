/**
 * How unlikely it is that a vehicle runs a trip, as a negative log-likelihood. The cost is convex in the
 * delay, so the least total keeps vehicles and trips in the same order: vehicles are assumed not to overtake.
 */
import { MINUTE_SEC } from '@transit/core';
import type { Timetable } from '../../../timetable/timetable';
import type { TripInstance } from '../../../timetable/tripTable';
import type { MatchableTrip } from './matchableTrips';
import { getScheduledSec, type TripLocation } from './tripLocation';

/** Where and when the vehicle of a trip was last seen. */
export interface Assignment extends TripInstance, TripLocation {
  observedAtSec: number;
}

/** A vehicle gets no trip rather than one that costs more. */
export const UNASSIGNED_COST = 12;

/** Added when the vehicle's destination is the last stop of other trips, but not of this one. */
export const OTHER_DESTINATION_COST = 3;

const TYPICAL_DELAY_SEC = 30;

/** The usual deviation from that delay, at the first stop and at the last. */
const EARLINESS_SCALE_SEC = { start: 40, end: 100 };
const LATENESS_SCALE_SEC = { start: 90, end: 420 };

/** Few trips run without a vehicle, so assigning one is rewarded. The reward fades after the scheduled end. */
const RUNNING_TRIP_REWARD = 3;
const REWARD_FADE_SEC = 10 * MINUTE_SEC;

/** The usual change of a vehicle's delay between two polls: this constant plus a share of their interval. */
const DELAY_CHANGE_SCALE_SEC = 40;
const DELAY_CHANGE_SHARE = 0.3;

/** A vehicle that continues from a trip's last location keeps that trip, even when another now fits its delay better. */
const TRACKED_TRIP_REWARD = 6;

/** The delay of such a vehicle counts only enough to order vehicles that are at one location. */
const TRACKED_DELAY_WEIGHT = 0.1;

/** Added when a trip passes to a vehicle that does not continue from its last location. */
const REASSIGNMENT_COST = 6;

/** Quadratic near 0 and linear further out, so that one very late vehicle does not shift all the others. */
function getDeviationCost(deviationSec: number, scaleSec: number): number {
  return 2 * Math.hypot(2, deviationSec / scaleSec) - 4;
}

function getDelayCost(trip: MatchableTrip, location: TripLocation, delaySec: number): number {
  const { start, end } = delaySec < TYPICAL_DELAY_SEC ? EARLINESS_SCALE_SEC : LATENESS_SCALE_SEC;
  const progress = location.position / trip.pattern.lastPosition;
  return getDeviationCost(delaySec - TYPICAL_DELAY_SEC, start + (end - start) * progress);
}

function getRunningTripReward(timetable: Timetable, trip: MatchableTrip, nowSec: number): number {
  if (nowSec < getScheduledSec(timetable, trip, 0)) return 0;
  const overdueSec = Math.max(0, nowSec - getScheduledSec(timetable, trip, trip.pattern.lastPosition));
  return RUNNING_TRIP_REWARD * Math.max(0, 1 - overdueSec / REWARD_FADE_SEC);
}

function getContinuityCost(previous: Assignment, delaySec: number, nowSec: number): number {
  const scaleSec = DELAY_CHANGE_SCALE_SEC + DELAY_CHANGE_SHARE * Math.abs(nowSec - previous.observedAtSec);
  return getDeviationCost(delaySec - getDelaySec(previous, previous.observedAtSec), scaleSec);
}

export function isAwaitingDeparture({ position, isAtStop }: TripLocation): boolean {
  return position === 0 && isAtStop;
}

export function getDelaySec(location: TripLocation, observedAtSec: number): number {
  const delaySec = observedAtSec - location.scheduledSec;
  return isAwaitingDeparture(location) ? Math.max(0, delaySec) : delaySec;
}

/** `previous` is the trip's latest assignment. */
export function getAssignmentCost(
  timetable: Timetable,
  trip: MatchableTrip,
  location: TripLocation,
  previous: Assignment | undefined,
  nowSec: number,
): number {
  const delaySec = getDelaySec(location, nowSec);
  const delayCost = getDelayCost(trip, location, delaySec);
  const firstAssignmentCost = delayCost - getRunningTripReward(timetable, trip, nowSec);
  if (!previous) return firstAssignmentCost;

  const otherVehicleCost = firstAssignmentCost + REASSIGNMENT_COST;
  if (location.position < previous.position) return otherVehicleCost;
  // A finished trip accounts for a vehicle that remains at its last stop.
  if (previous.position === trip.pattern.lastPosition) return 0;

  const continuityCost = getContinuityCost(previous, delaySec, nowSec);
  return Math.min(continuityCost + TRACKED_DELAY_WEIGHT * delayCost - TRACKED_TRIP_REWARD, otherVehicleCost);
}
