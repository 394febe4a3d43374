import { MIN_FEASIBLE_SLACK_SEC, MINUTE_SEC, type TransferStatus } from '@transit/core';
import { FORWARD, type Direction } from '../../raptor/query';
import {
  getDurationSec,
  getWalkDurationSec,
  getWalkMeters,
  getWorstTransferStatus,
  isAtRisk,
  type Journey,
} from '../journeys/journey';

/** The least time that a transfer must save. */
export const MIN_TRANSFER_SAVING_SEC = 3 * MINUTE_SEC;
/** The same for a tight transfer that does not improve the arrival or, in a backward search, the departure. */
const MIN_UNSAFE_TRANSFER_SAVING_SEC = 15 * MINUTE_SEC;
/** The most time that avoiding a transfer may cost. Extra walking time counts twice. */
const MAX_TRANSFER_AVOIDANCE_SEC = 20 * MINUTE_SEC;

const SAFETY_RANK_BY_STATUS: Record<TransferStatus, number> = { at_risk: 0, tight: 1, feasible: 2 };

function getSafetyRank(journey: Journey): number {
  return SAFETY_RANK_BY_STATUS[getWorstTransferStatus(journey)];
}

function getEpochMinute(epochSec: number): number {
  return Math.floor(epochSec / MINUTE_SEC);
}

/** Compares whole minutes, as a rider does. */
function isWithinTimesOf(inner: Journey, outer: Journey): boolean {
  return (
    getEpochMinute(inner.departureSec) >= getEpochMinute(outer.departureSec) &&
    getEpochMinute(inner.arrivalSec) <= getEpochMinute(outer.arrivalSec)
  );
}

function isDominated(journey: Journey, other: Journey): boolean {
  if (!isWithinTimesOf(other, journey) || other.transfers.length > journey.transfers.length) return false;
  const safetyGain = getSafetyRank(other) - getSafetyRank(journey);
  return safetyGain === 0 ? getWalkMeters(other) <= getWalkMeters(journey) : safetyGain > 0;
}

function countUnsafeTransfers({ transfers }: Journey): number {
  return transfers.filter(({ slackSec }) => slackSec < MIN_FEASIBLE_SLACK_SEC).length;
}

function hasRedundantTransfer(journey: Journey, other: Journey, direction: Direction): boolean {
  const extraTransferCount = journey.transfers.length - other.transfers.length;
  const departureGainSec = Math.max(0, journey.departureSec - other.departureSec);
  const arrivalGainSec = Math.max(0, other.arrivalSec - journey.arrivalSec);
  const requestedGainSec = direction === FORWARD ? arrivalGainSec : departureGainSec;
  const addsRiskWithoutGain =
    requestedGainSec < MIN_TRANSFER_SAVING_SEC && countUnsafeTransfers(journey) > countUnsafeTransfers(other);
  const minSavingSec = addsRiskWithoutGain ? MIN_UNSAFE_TRANSFER_SAVING_SEC : MIN_TRANSFER_SAVING_SEC;
  return departureGainSec + arrivalGainSec < extraTransferCount * minSavingSec;
}

function isDetourToAvoidTransfer(journey: Journey, other: Journey): boolean {
  const avoidedTransferCount = other.transfers.length - journey.transfers.length;
  const extraWalkSec = Math.max(0, getWalkDurationSec(journey) - getWalkDurationSec(other));
  const costSec = getDurationSec(journey) - getDurationSec(other) + extraWalkSec;
  return (
    avoidedTransferCount > 0 &&
    (isAtRisk(journey) || !isAtRisk(other)) &&
    isWithinTimesOf(other, journey) &&
    costSec > avoidedTransferCount * MAX_TRANSFER_AVOIDANCE_SEC
  );
}

export function isOutperformed(journey: Journey, other: Journey, direction: Direction): boolean {
  if (isAtRisk(other) && !isAtRisk(journey)) return false;
  return (
    isDominated(journey, other) ||
    hasRedundantTransfer(journey, other, direction) ||
    isDetourToAvoidTransfer(journey, other)
  );
}

/** Removes the journeys that no rider would choose over another. Of two equivalent ones, the first stays. */
export function removeOutperformed(journeys: readonly Journey[], direction: Direction): Journey[] {
  // Detours go first, or one could remove a journey with a transfer and be removed itself, leaving a gap.
  const candidates = journeys.filter(
    (journey) => !journeys.some((other) => isDetourToAvoidTransfer(journey, other)),
  );
  return candidates.filter((journey, index) =>
    candidates.every(
      (other, otherIndex) =>
        !isOutperformed(journey, other, direction) ||
        (index <= otherIndex && isOutperformed(other, journey, direction)),
    ),
  );
}
