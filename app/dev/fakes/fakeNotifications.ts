import type { Clock } from '@transit/core';
import { atom } from 'nanostores';
import type {
  LocalNotification,
  NotificationContent,
  NotificationService,
} from '../../src/services/notifications';
import type { PermissionStatus } from '../../src/services/permission';
import { FakePermission } from './fakePermission';

interface ScheduledNotification extends LocalNotification {
  dueEpochMs: number;
}

export class FakeNotifications extends FakePermission implements NotificationService {
  canRunInBackground = false;
  hasExactAlarmPermission = true;
  /** Every notification that made a sound, oldest first. */
  readonly delivered = atom<LocalNotification[]>([]);
  readonly scheduled = atom<ScheduledNotification[]>([]);
  readonly ongoing = atom<NotificationContent | null>(null);
  private readonly pressCount = atom(0);

  constructor(
    private readonly clock: Clock,
    permission?: PermissionStatus,
  ) {
    super(permission);
  }

  showNotification(notification: LocalNotification): Promise<void> {
    if (this.permission === 'granted') this.delivered.set([...this.delivered.get(), notification]);
    return this.cancelScheduled(notification.id);
  }

  scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void> {
    const dueEpochMs = this.clock.getEpochMs() + delayMs;
    this.scheduled.set([...this.getScheduledExcept(notification.id), { ...notification, dueEpochMs }]);
    setTimeout(() => this.deliverDue(), delayMs);
    return Promise.resolve();
  }

  canScheduleExactly(): Promise<boolean> {
    return Promise.resolve(this.hasExactAlarmPermission);
  }

  openExactAlarmSettings(): Promise<void> {
    this.hasExactAlarmPermission = true;
    return Promise.resolve();
  }

  cancelScheduled(id: string): Promise<void> {
    this.scheduled.set(this.getScheduledExcept(id));
    return Promise.resolve();
  }

  showOngoing(content: NotificationContent): Promise<void> {
    if (this.canRunInBackground) this.ongoing.set(content);
    return Promise.resolve();
  }

  hideOngoing(): Promise<void> {
    this.ongoing.set(null);
    return Promise.resolve();
  }

  removeAll(): Promise<void> {
    this.scheduled.set([]);
    return this.hideOngoing();
  }

  addPressListener(listener: () => void): () => void {
    return this.pressCount.listen(() => listener());
  }

  pressNotification(): void {
    this.pressCount.set(this.pressCount.get() + 1);
  }

  /** Call this after `FakeClock.advanceTime`, which runs no timers. */
  deliverDue(): void {
    for (const { dueEpochMs, ...notification } of this.scheduled.get()) {
      if (dueEpochMs <= this.clock.getEpochMs()) void this.showNotification(notification);
    }
  }

  private getScheduledExcept(id: string): ScheduledNotification[] {
    return this.scheduled.get().filter((notification) => notification.id !== id);
  }
}
