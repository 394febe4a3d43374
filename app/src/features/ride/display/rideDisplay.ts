/** Turns a ride and the current time into what the sheet, the bar and the ongoing notification show. */
import { parseIsoTime, type ProgressSource, type Route } from '@transit/core';
import { getRoute } from '../../../api/references';
import {
  getAlightingStop,
  getBoardingStop,
  isServed,
  listAlightingOptions,
  listLegStops,
  type LegStop,
} from '../model/legStops';
import {
  getAlightingLegIndex,
  getLeg,
  isLegCancelled,
  startsWithInSeatTransfer,
  type Ride,
  type RideLeg,
  type RideSnapshot,
} from '../model/ride';
import { getAlightingNotification, isSent } from '../model/rideNotifications';
import {
  findFailingTransfer,
  findTransfer,
  type FailingTransfer,
  type RideTransfer,
} from '../model/rideTransfers';

/** After two missed polls, progress continues on the predicted times. */
const MAX_RESPONSE_AGE_SEC = 45;

export type RidePhase =
  | 'waiting'
  | 'changing'
  | 'riding'
  | 'alighting'
  | 'arrived'
  | 'cancelled'
  | 'boardingSkipped'
  | 'alightingSkipped';

export interface RideDisplay {
  ride: Ride;
  nowSec: number;
  phase: RidePhase;
  leg: RideLeg;
  route: Route;
  /** The served stops of the current vehicle, from boarding to alighting. */
  stops: LegStop[];
  /** The part of `stops` that the vehicle has not departed. */
  remainingStops: LegStop[];
  /** From the stop that the vehicle last departed to the boarding stop. */
  approachStops: LegStop[];
  /** Lies beyond the alighting stop if that is skipped. */
  nextStop: LegStop | undefined;
  boardingStop: LegStop;
  alightingStop: LegStop;
  /** The transfer in progress, else the one after the current vehicle. */
  transfer: RideTransfer | undefined;
  /** The transfer to the current vehicle, if it was at risk when that vehicle departed. */
  missedTransfer: RideTransfer | undefined;
  failingTransfer: FailingTransfer | undefined;
  progressSource: ProgressSource;
  /** False while progress continues on predicted times. */
  hasRecentResponse: boolean;
  isLost: boolean;
  isNotified: boolean;
}

export function getLegRoute({ response }: RideLeg): Route {
  return getRoute(response, response.trip.routeId);
}

/** The stop of an in-seat transfer is listed once, as the first stop of the later leg. */
function listStopsBeforeAlighting(leg: RideLeg, atSec: number): LegStop[] {
  return listLegStops(leg, atSec)
    .filter(isServed)
    .filter(
      ({ stopSequence }) => stopSequence >= leg.boardStopSequence && stopSequence < leg.alightStopSequence,
    );
}

function listApproachStops(leg: RideLeg, atSec: number): LegStop[] {
  const stops = listLegStops(leg, atSec)
    .filter(isServed)
    .filter(({ stopSequence }) => stopSequence <= leg.boardStopSequence);
  const departedCount = stops.filter(({ isDeparted }) => isDeparted).length;
  return stops.slice(Math.max(0, departedCount - 1));
}

function getPhase(
  { state, ride }: RideSnapshot,
  stops: Pick<RideDisplay, 'boardingStop' | 'alightingStop' | 'remainingStops'>,
): RidePhase {
  const leg = getLeg(ride);
  if (state === 'arrived') return 'arrived';
  if (isLegCancelled(leg)) return 'cancelled';
  if (!isServed(stops.alightingStop)) return 'alightingSkipped';

  const isAboard = startsWithInSeatTransfer(leg) || stops.boardingStop.isDeparted;
  if (isAboard) return stops.remainingStops.length > 1 ? 'riding' : 'alighting';
  if (!isServed(stops.boardingStop)) return 'boardingSkipped';
  return ride.legIndex === 0 ? 'waiting' : 'changing';
}

/** Progress that was continued on predicted times is no longer the vehicle's own report. */
function getProgressSource({ response }: RideLeg, atSec: number): ProgressSource {
  if (atSec === parseIsoTime(response.serverTime)) return response.progressSource;
  return response.trip.status === 'live' ? 'live' : 'scheduled';
}

export function getRideDisplay(snapshot: RideSnapshot, nowSec: number): RideDisplay {
  const { state, ride } = snapshot;
  const leg = getLeg(ride);
  const alightingLegIndex = getAlightingLegIndex(ride);
  const hasRecentResponse = nowSec - leg.respondedAtSec <= MAX_RESPONSE_AGE_SEC;
  const atSec = hasRecentResponse ? leg.respondedAtSec : nowSec;

  const boardingStop = getBoardingStop(leg, atSec);
  const alightingStop = getAlightingStop(getLeg(ride, alightingLegIndex));
  const earlierStops = ride.legs
    .slice(ride.legIndex, alightingLegIndex + 1)
    .flatMap((vehicleLeg) => listStopsBeforeAlighting(vehicleLeg, atSec));
  const stops = [...earlierStops, alightingStop];
  const remainingStops = stops.filter(({ isDeparted }) => !isDeparted);
  const phase = getPhase(snapshot, { boardingStop, alightingStop, remainingStops });
  const lastTransfer = findTransfer(ride, ride.legIndex);
  const transferLegIndex = phase === 'changing' ? ride.legIndex : alightingLegIndex + 1;

  return {
    ride,
    nowSec,
    phase,
    leg,
    route: getLegRoute(leg),
    stops,
    remainingStops,
    approachStops: listApproachStops(leg, atSec),
    nextStop: remainingStops.find(isServed) ?? listAlightingOptions(leg)[0],
    boardingStop,
    alightingStop,
    transfer: findTransfer(ride, transferLegIndex),
    failingTransfer: findFailingTransfer(ride, transferLegIndex),
    missedTransfer: boardingStop.isDeparted && lastTransfer?.status === 'at_risk' ? lastTransfer : undefined,
    progressSource: getProgressSource(leg, atSec),
    hasRecentResponse,
    isLost: state === 'lost',
    isNotified: isSent(ride, getAlightingNotification(ride)),
  };
}

export function isBeforeBoarding({ phase }: RideDisplay): boolean {
  return phase === 'waiting' || phase === 'changing' || phase === 'boardingSkipped';
}

/** False once nothing is left to follow. */
export function isInProgress({ phase }: RideDisplay): boolean {
  return phase !== 'arrived' && phase !== 'cancelled';
}
