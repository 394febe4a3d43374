import {
  MIN_FEASIBLE_SLACK_SEC,
  MINUTE_SEC,
  type Itinerary,
  type TransferLeg,
  type TransferStatus,
} from '@transit/core';
import { getArrivalDisplay, getDepartureDisplay, getDisplayedWalkSec } from './displayedTimes';

/** Whole minutes, in seconds, with `availableSec - walkSec = slackSec`. */
export interface TransferArithmetic {
  status: TransferStatus;
  availableSec: number;
  walkSec: number;
  slackSec: number;
}

/** The status comes from exact seconds. These ranges keep the rounded slack from contradicting it. */
const DISPLAYED_SLACK_RANGES_SEC: Record<TransferStatus, { min: number; max: number }> = {
  at_risk: { min: -Infinity, max: -MINUTE_SEC },
  tight: { min: 0, max: MIN_FEASIBLE_SLACK_SEC - MINUTE_SEC },
  feasible: { min: MIN_FEASIBLE_SLACK_SEC, max: Infinity },
};

export function getTransferArithmetic({ legs }: Itinerary, transfer: TransferLeg): TransferArithmetic {
  const legIndex = legs.indexOf(transfer);
  const [previousLeg, nextLeg] = [legs[legIndex - 1], legs[legIndex + 1]];
  if (!previousLeg?.tripId || !nextLeg?.tripId) {
    throw new Error(`The transfer at legIndex ${legIndex} is not between two transit legs`);
  }

  const availableSec = getDepartureDisplay(nextLeg).liveSec - getArrivalDisplay(previousLeg).liveSec;
  const { min, max } = DISPLAYED_SLACK_RANGES_SEC[transfer.transferStatus];
  const slackSec = Math.min(max, Math.max(min, availableSec - getDisplayedWalkSec(transfer)));
  return {
    status: transfer.transferStatus,
    availableSec,
    walkSec: Math.max(0, availableSec - slackSec),
    slackSec,
  };
}
