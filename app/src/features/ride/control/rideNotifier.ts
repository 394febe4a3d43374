import { getEpochSec, type Clock } from '@transit/core';
import { atom } from 'nanostores';
import { z } from 'zod';
import type { AppServices } from '../../../services/appServices';
import type { Translator } from '../display/rideText';
import type { Ride, RideSnapshot } from '../model/ride';
import type { RideNotification, TimedNotification } from '../model/rideNotifications';
import { createNotification, createOngoingContent } from './notificationContent';

/** This close to its time a notification may already be on its way, and replacing it could send it twice. */
const DELIVERY_MARGIN_MS = 2000;
/** Exceeds DELIVERY_MARGIN_MS, so that an overdue notification can still be replaced after a brief lock. */
const MIN_DELAY_MS = 5000;

export const scheduledNotificationSchema = z.object({
  id: z.string(),
  dueSec: z.number(),
  /** The operating system delivers by the phone's clock, which can differ from the server's. */
  deviceDueMs: z.number(),
});
export type ScheduledNotification = z.infer<typeof scheduledNotificationSchema>;

/** Hands a ride's notifications to the operating system, and tracks those that it has yet to deliver. */
export class RideNotifier {
  /** True from a request that the system rejects until a `replaceScheduled` that it accepts. */
  readonly hasFailed = atom(false);
  scheduled: ScheduledNotification[] = [];
  private isOngoingShown = false;

  constructor(
    private readonly services: AppServices,
    private readonly serverClock: Clock,
    private readonly getTranslator: () => Translator,
  ) {}

  showNotification(ride: Ride, notification: RideNotification): void {
    const content = createNotification(ride, notification, 'direct', this.getTranslator());
    // `showNotification` cancels the scheduled one. Cancelling that id again could remove this one before iOS delivers it.
    this.scheduled = this.scheduled.filter(({ id }) => id !== content.id);
    this.reportFailure(this.services.notifications.showNotification(content));
  }

  /** Returns the scheduled notifications whose time has passed, and stops tracking them. */
  takeElapsed(): ScheduledNotification[] {
    const elapsedUntilMs = this.services.deviceClock.getEpochMs() + DELIVERY_MARGIN_MS;
    const elapsed = this.scheduled.filter(({ deviceDueMs }) => deviceDueMs <= elapsedUntilMs);
    this.scheduled = this.scheduled.filter((notification) => !elapsed.includes(notification));
    return elapsed;
  }

  replaceScheduled(ride: Ride, notifications: TimedNotification[]): void {
    const previousIds = this.scheduled.map(({ id }) => id);
    const requests: Promise<void>[] = [];
    this.scheduled = notifications.map((notification) => {
      const { dueSec } = notification;
      const content = createNotification(ride, notification, 'scheduled', this.getTranslator());
      const delayMs = Math.max(MIN_DELAY_MS, dueSec * 1000 - this.serverClock.getEpochMs());
      requests.push(this.services.notifications.scheduleNotification(content, delayMs));
      const deviceDueMs = this.services.deviceClock.getEpochMs() + delayMs;
      return { id: content.id, dueSec, deviceDueMs };
    });

    const obsoleteIds = previousIds.filter((id) => !this.scheduled.some((current) => current.id === id));
    requests.push(...obsoleteIds.map((id) => this.services.notifications.cancelScheduled(id)));
    this.reportFailure(Promise.all(requests).then(() => this.hasFailed.set(false)));
  }

  showOngoing(snapshot: RideSnapshot): void {
    // Android refuses to start a foreground service from the background.
    if (!this.isOngoingShown && !this.services.isInForeground.get()) return;
    this.isOngoingShown = true;
    const content = createOngoingContent(snapshot, getEpochSec(this.serverClock), this.getTranslator());
    this.reportFailure(this.services.notifications.showOngoing(content));
  }

  hideOngoing(): void {
    this.isOngoingShown = false;
    this.reportFailure(this.services.notifications.hideOngoing());
  }

  removeAll(): void {
    this.scheduled = [];
    this.isOngoingShown = false;
    this.reportFailure(this.services.notifications.removeAll());
  }

  private reportFailure(request: Promise<void>): void {
    request.catch(() => this.hasFailed.set(true));
  }
}
