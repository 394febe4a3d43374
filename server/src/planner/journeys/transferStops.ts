/** The router changes vehicles at the first stop where it can. Two trips often meet at better ones. */
import { MIN_FEASIBLE_SLACK_SEC } from '@transit/core';
import type { StopIndex } from '../../timetable/indexes';
import { canAlightAt, canBoardAt, getRoutingStopIndex } from '../network/routingStop';
import { listStopsInReach } from '../network/transferLength';
import { createTransfer, isTransferPossible } from './createTransfer';
import { isDoublingBack } from './doublingBack';
import type { Ride, Transfer } from './journey';
import type { JourneyContext } from './journeyContext';

/** Seconds of walking that a rider accepts to gain one second of slack, until the transfer is feasible. */
const MISSING_SLACK_WEIGHT = 3;

function getTransferCost({ durationSec, slackSec }: Transfer): number {
  return durationSec + MISSING_SLACK_WEIGHT * Math.max(0, MIN_FEASIBLE_SLACK_SEC - slackSec);
}

/** Where a loop serves a stop twice before the alighting stop, the later call is the better one. */
function getBoardIndexesByStop({ timetable }: JourneyContext, ride: Ride): Map<StopIndex, number> {
  const boardIndexesByStop = new Map<StopIndex, number>();
  for (let boardIndex = 0; boardIndex < ride.alightIndex; boardIndex++) {
    const stopTime = ride.trip.stopTimes[boardIndex];
    if (canBoardAt(stopTime)) boardIndexesByStop.set(getRoutingStopIndex(timetable, stopTime), boardIndex);
  }
  return boardIndexesByStop;
}

function findTransferOptions(context: JourneyContext, fromRide: Ride, toRide: Ride): Transfer[] {
  const boardIndexesByStop = getBoardIndexesByStop(context, toRide);
  const { stopTimes } = fromRide.trip;
  const transfers: Transfer[] = [];
  for (let alightIndex = fromRide.boardIndex + 1; alightIndex < stopTimes.length; alightIndex++) {
    if (!canAlightAt(stopTimes[alightIndex])) continue;
    const fromStopIndex = getRoutingStopIndex(context.timetable, stopTimes[alightIndex]);
    for (const toStopIndex of listStopsInReach(context, fromStopIndex)) {
      const boardIndex = boardIndexesByStop.get(toStopIndex);
      if (boardIndex === undefined) continue;
      if (toRide.trip.stopTimes[boardIndex].departureSec <= stopTimes[alightIndex].arrivalSec) continue;
      transfers.push(createTransfer(context, { ...fromRide, alightIndex }, { ...toRide, boardIndex }));
    }
  }
  return transfers;
}

function chooseTransfer(
  context: JourneyContext,
  fromRide: Ride,
  toRide: Ride,
  minSlackSec: number,
): Transfer {
  const routerTransfer = createTransfer(context, fromRide, toRide);
  const bestTransfer = [routerTransfer, ...findTransferOptions(context, fromRide, toRide)]
    .filter((transfer) => isTransferPossible(transfer, minSlackSec))
    .sort(
      (first, second) => getTransferCost(first) - getTransferCost(second) || second.slackSec - first.slackSec,
    )
    .find((transfer) => !isDoublingBack(context.timetable, [transfer.fromRide, transfer.toRide]));
  return bestTransfer ?? routerTransfer;
}

/** Returns the same trips with each transfer at the stops that need the least walking for enough slack. */
export function chooseTransferStops(
  context: JourneyContext,
  rides: readonly Ride[],
  minSlackSec: number,
): Ride[] {
  const chosenRides = [...rides];
  for (let index = 1; index < chosenRides.length; index++) {
    if (chosenRides[index].isInSeatTransfer) continue;
    const transfer = chooseTransfer(context, chosenRides[index - 1], chosenRides[index], minSlackSec);
    chosenRides.splice(index - 1, 2, transfer.fromRide, transfer.toRide);
  }
  return chosenRides;
}
