import type { ReactElement } from 'react';
import { TransferNote } from '../../planner';
import type { Ride } from '../model/ride';
import type { RideTransfer } from '../model/rideTransfers';

export function TransferStatus({
  ride,
  transfer,
}: {
  ride: Ride;
  transfer: RideTransfer;
}): ReactElement | null {
  if (!ride.itineraryResponse || !transfer.walk || transfer.status === 'cancelled') return null;
  return <TransferNote data={ride.itineraryResponse} transfer={transfer.walk} />;
}
