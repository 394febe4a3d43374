import { z } from 'zod';
import type { RideFollow } from '../../../storage/records';
import type { RideRepository } from '../../../storage/rideRepository';
import { getAlightingStop } from '../model/legStops';
import { getLeg, rideSchema } from '../model/ride';
import { findSentAtSec, getAlightingNotification } from '../model/rideNotifications';
import { scheduledNotificationSchema } from './rideNotifier';

const storedContextSchema = z.object({
  ride: rideSchema,
  scheduledNotifications: z.array(scheduledNotificationSchema),
  /** Server time minus the phone's time, which a restarted app needs before its first response. */
  clockOffsetMs: z.number(),
});
type StoredContext = z.infer<typeof storedContextSchema>;

function createRecord(state: RideFollow['state'], context: StoredContext): RideFollow {
  const { ride } = context;
  const leg = getLeg(ride);
  const notifiedAtSec = findSentAtSec(ride, getAlightingNotification(ride));
  return {
    id: ride.id,
    tripId: leg.response.trip.id,
    alightStopId: getAlightingStop(leg).stopId,
    state,
    notifiedAt: notifiedAtSec === undefined ? null : notifiedAtSec * 1000,
    startedAt: ride.startedAtSec * 1000,
    context,
  };
}

export class RideStore {
  /** The app reports each failed write, so after one the next attempt waits for a change of state. */
  private failedState: RideFollow['state'] | null = null;

  constructor(private readonly repository: RideRepository) {}

  hasRecord(): boolean {
    return this.repository.value.get() !== null;
  }

  /** Returns nothing for a record that another version of the app wrote in a different shape. */
  findContext(): StoredContext | undefined {
    return storedContextSchema.safeParse(this.repository.value.get()?.context).data;
  }

  saveRecord(state: RideFollow['state'], context: StoredContext): void {
    if (state === this.failedState) return;
    this.failedState = this.repository.saveValue(createRecord(state, context)) === 'ok' ? null : state;
  }

  removeRecord(): void {
    this.failedState = null;
    if (this.hasRecord()) this.repository.saveValue(null);
  }
}
