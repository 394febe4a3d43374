import type { TransferLeg, TransferStatus, TransitLeg } from '@transit/core';
import { getAlightingLegIndex, type Ride } from './ride';

export interface RideTransfer {
  status: TransferStatus | 'cancelled';
  /** The index in `Ride.legs` of `departingLeg`. */
  legIndex: number;
  departingLeg: TransitLeg;
  /** null where the vehicle was to continue as `departingLeg`, which is cancelled. */
  walk: TransferLeg | null;
}

export type FailingTransfer = RideTransfer & { status: 'at_risk' | 'cancelled' };

export type TransferLocation = Pick<RideTransfer, 'legIndex' | 'walk'>;

/** Returns the change of vehicle that leads to the leg at `legIndex`. */
export function findTransfer({ itineraryResponse }: Ride, legIndex: number): RideTransfer | undefined {
  const itineraryLegs = itineraryResponse?.itinerary.legs ?? [];
  const departingLeg = itineraryLegs.filter((leg) => leg.mode !== 'walk')[legIndex];
  if (!departingLeg || legIndex === 0) return undefined;

  const walkIndex = itineraryLegs.indexOf(departingLeg) - 1;
  const walk = itineraryLegs.find(
    (leg, index): leg is TransferLeg => index === walkIndex && leg.transferStatus !== null,
  );
  const transfer = { legIndex, departingLeg, walk: walk ?? null };
  if (departingLeg.status === 'cancelled') return { ...transfer, status: 'cancelled' };
  if (!walk) return undefined;
  return { ...transfer, status: departingLeg.status === 'skipped' ? 'cancelled' : walk.transferStatus };
}

/** Returns the in-seat transfer that the current vehicle no longer makes. */
export function findCancelledContinuation(ride: Ride): TransferLocation | undefined {
  const legIndex = getAlightingLegIndex(ride) + 1;
  return ride.legs[legIndex]?.isInSeatTransfer ? { legIndex, walk: null } : undefined;
}

/** Returns the first transfer from `firstLegIndex` on that the rider is not expected to make. */
export function findFailingTransfer(ride: Ride, firstLegIndex: number): FailingTransfer | undefined {
  return ride.legs
    .map((_leg, legIndex) => findTransfer(ride, legIndex))
    .slice(firstLegIndex)
    .find(
      (transfer): transfer is FailingTransfer =>
        transfer?.status === 'at_risk' || transfer?.status === 'cancelled',
    );
}
