import type { PermissionService } from './permission';

export interface NotificationContent {
  title: string;
  body: string;
  /** The category's name in Android's settings, in the rider's language. */
  channelName: string;
}

export interface LocalNotification extends NotificationContent {
  id: string;
}

/** Calls take effect in the order in which they are made. Without the permission they show nothing. */
export interface NotificationService extends PermissionService {
  /** True where `showOngoing` keeps JavaScript running on a locked phone (Android). */
  canRunInBackground: boolean;
  /** Notifies now, with sound and vibration, and cancels a scheduled notification of the same id. */
  showNotification(notification: LocalNotification): Promise<void>;
  /**
   * Has the operating system notify after `delayMs`, also if the app is suspended or killed by then.
   * Replaces a scheduled notification of the same id.
   */
  scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void>;
  /** False while Android lacks the "Alarms and reminders" permission, so that `scheduleNotification` can be minutes late. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Leaves a notification that was already delivered. */
  cancelScheduled(id: string): Promise<void>;
  /**
   * Starts or updates the silent notification of Android's foreground service, and does nothing on iOS.
   * Android allows the first call only while the app is in the foreground.
   */
  showOngoing(content: NotificationContent): Promise<void>;
  hideOngoing(): Promise<void>;
  /** Removes scheduled, delivered and ongoing notifications. */
  removeAll(): Promise<void>;
  /** Also reports the press that launched the app. Returns the function that removes `listener`. */
  addPressListener(listener: () => void): () => void;
}
