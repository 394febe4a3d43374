/** The conditions of the state machine's transitions. */
import { MINUTE_SEC } from '@transit/core';
import { findPreviousStop, getAlightingStop, getArrivalSec, isServed, listLegStops } from './legStops';
import { endsWithInSeatTransfer, getLeg, isLegCancelled, type Ride, type RideLeg } from './ride';

const LOST_TIMEOUT_SEC = 5 * MINUTE_SEC;
const ARRIVED_TIMEOUT_SEC = 5 * MINUTE_SEC;
const EXPIRY_AFTER_ARRIVAL_SEC = 60 * MINUTE_SEC;

/** How long polling gets to confirm a predicted departure before the prediction is acted on. */
export const CONFIRMATION_TIMEOUT_SEC = 90;

export function isCancelled(ride: Ride): boolean {
  return isLegCancelled(getLeg(ride));
}

/** False where the rider stays aboard, or where the vehicle does not call. */
export function canAlightFromLeg(ride: Ride, legIndex: number): boolean {
  const leg = getLeg(ride, legIndex);
  return !isLegCancelled(leg) && isServed(getAlightingStop(leg)) && !endsWithInSeatTransfer(ride, legIndex);
}

export function hasDepartedPreviousStop(ride: Ride): boolean {
  return canAlightFromLeg(ride, ride.legIndex) && findPreviousStop(getLeg(ride))?.isDeparted === true;
}

/** The API counts reaching the terminus as departing it. */
export function hasPassedAlightingStop(ride: Ride): boolean {
  const alightingStop = getAlightingStop(getLeg(ride));
  return isServed(alightingStop) && alightingStop.isDeparted;
}

/** Without responses, as in a tunnel, an itinerary advances on its predicted times. */
export function isNextLegDue(ride: Ride): boolean {
  if (ride.legIndex === ride.legs.length - 1) return false;
  const leg = getLeg(ride);
  const atSec = Math.max(leg.respondedAtSec, ride.polledAtSec - CONFIRMATION_TIMEOUT_SEC);
  const alightingStop = getAlightingStop(leg, atSec);
  return isServed(alightingStop) && alightingStop.isDeparted;
}

export function hasTripFinished(ride: Ride): boolean {
  return listLegStops(getLeg(ride))
    .filter(isServed)
    .every(({ isDeparted }) => isDeparted);
}

/** For a trip that has had live data, only a newer feed timestamp counts as an update. */
export function getLastUpdateSec(leg: RideLeg): number {
  return leg.feedUpdate?.receivedAtSec ?? leg.respondedAtSec;
}

export function isLost(ride: Ride): boolean {
  return ride.polledAtSec - getLastUpdateSec(getLeg(ride)) >= LOST_TIMEOUT_SEC;
}

export function hasArrivalTimedOut({ arrivedAtSec, polledAtSec }: Ride): boolean {
  return arrivedAtSec !== null && polledAtSec - arrivedAtSec >= ARRIVED_TIMEOUT_SEC;
}

export function isExpired(ride: Ride, nowSec: number = ride.polledAtSec): boolean {
  return nowSec - getArrivalSec(getAlightingStop(getLeg(ride))) >= EXPIRY_AFTER_ARRIVAL_SEC;
}
