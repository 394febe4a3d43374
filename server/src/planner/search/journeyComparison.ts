import { MINUTE_SEC, type TransferStatus } from '@transit/core';
import {
  getDurationSec,
  getWalkMeters,
  getWorstTransferStatus,
  isAtRisk,
  type Journey,
} from '../journeys/journey';

/** The least time that a transfer must save. */
export const MIN_TRANSFER_SAVING_SEC = 3 * MINUTE_SEC;
/** The most time that avoiding a transfer may cost. */
const MAX_TRANSFER_AVOIDANCE_SEC = 20 * MINUTE_SEC;

const SAFETY_BY_STATUS: Record<TransferStatus, number> = { at_risk: 0, tight: 1, feasible: 2 };

function getSafety(journey: Journey): number {
  return SAFETY_BY_STATUS[getWorstTransferStatus(journey)];
}

function getMinute(epochSec: number): number {
  return Math.floor(epochSec / MINUTE_SEC);
}

/** Compares whole minutes, as a rider does. */
function isWithinTimesOf(inner: Journey, outer: Journey): boolean {
  return (
    getMinute(inner.departureSec) >= getMinute(outer.departureSec) &&
    getMinute(inner.arrivalSec) <= getMinute(outer.arrivalSec)
  );
}

function isDominated(journey: Journey, other: Journey): boolean {
  if (!isWithinTimesOf(other, journey) || other.transfers.length > journey.transfers.length) return false;
  const safetyGain = getSafety(other) - getSafety(journey);
  return safetyGain === 0 ? getWalkMeters(other) <= getWalkMeters(journey) : safetyGain > 0;
}

function hasNeedlessTransfer(journey: Journey, other: Journey): boolean {
  const savedSec =
    Math.max(0, journey.departureSec - other.departureSec) +
    Math.max(0, other.arrivalSec - journey.arrivalSec);
  return savedSec < (journey.transfers.length - other.transfers.length) * MIN_TRANSFER_SAVING_SEC;
}

function isDetourToAvoidTransfer(journey: Journey, other: Journey): boolean {
  const avoidedTransferCount = other.transfers.length - journey.transfers.length;
  return (
    avoidedTransferCount > 0 &&
    isWithinTimesOf(other, journey) &&
    getDurationSec(journey) - getDurationSec(other) > avoidedTransferCount * MAX_TRANSFER_AVOIDANCE_SEC
  );
}

export function isOutperformed(journey: Journey, other: Journey): boolean {
  if (isAtRisk(other) && !isAtRisk(journey)) return false;
  return (
    isDominated(journey, other) ||
    hasNeedlessTransfer(journey, other) ||
    isDetourToAvoidTransfer(journey, other)
  );
}

/** Removes the journeys that no rider would choose over another. Of two equivalent ones, the first stays. */
export function removeOutperformed(journeys: readonly Journey[]): Journey[] {
  return journeys.filter((journey, index) =>
    journeys.every(
      (other, otherIndex) =>
        !isOutperformed(journey, other) || (index <= otherIndex && isOutperformed(other, journey)),
    ),
  );
}
