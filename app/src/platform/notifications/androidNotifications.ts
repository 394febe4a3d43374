import type { Clock } from '@transit/core';
import notifyKit, { AlarmType, AndroidNotificationSetting, TriggerType } from 'react-native-notify-kit';
import { checkNotifications, requestNotifications } from 'react-native-permissions';
import { createTaskQueue } from '../../services/createTaskQueue';
import type {
  LocalNotification,
  NotificationContent,
  NotificationService,
} from '../../services/notifications';
import { createPermissionService } from '../nativePermission';
import { createAudiblePayload, createOngoingPayload } from './androidPayloads';
import { observeNotificationPresses } from './notificationPresses';
import { getTriggerEpochMs } from './triggerTime';

/** The task stays pending because React Native runs timers in the background only while a task does. */
export function registerForegroundService(): void {
  notifyKit.registerForegroundService(() => new Promise(() => undefined));
}

async function show(notification: LocalNotification): Promise<void> {
  await notifyKit.cancelTriggerNotification(notification.id);
  await notifyKit.displayNotification(await createAudiblePayload(notification));
}

async function canScheduleExactly(): Promise<boolean> {
  const { android } = await notifyKit.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export function createAndroidNotifications(deviceClock: Clock): NotificationService {
  // Each operation is several native calls, and a cancellation must not overtake the scheduling before it.
  const enqueue = createTaskQueue();
  let isServiceStarted = false;

  async function schedule(notification: LocalNotification, delayMs: number): Promise<void> {
    await notifyKit.createTriggerNotification(await createAudiblePayload(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: getTriggerEpochMs(deviceClock, delayMs),
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  }

  async function showOngoing(content: NotificationContent): Promise<void> {
    await notifyKit.displayNotification(await createOngoingPayload(content));
    isServiceStarted = true;
  }

  async function hideOngoing(): Promise<void> {
    // notify-kit stops the service by sending it a command, which would first start it.
    if (isServiceStarted) await notifyKit.stopForegroundService();
    isServiceStarted = false;
  }

  return {
    // notify-kit cannot tell a blocked permission from a denied one.
    ...createPermissionService({
      check: async () => (await checkNotifications()).status,
      request: async () => (await requestNotifications()).status,
    }),
    canRunInBackground: true,
    show: (notification) => enqueue(() => show(notification)),
    schedule: (notification, delayMs) => enqueue(() => schedule(notification, delayMs)),
    canScheduleExactly,
    openExactAlarmSettings: () => notifyKit.openAlarmPermissionSettings(),
    cancelScheduled: (id) => enqueue(() => notifyKit.cancelTriggerNotification(id)),
    showOngoing: (content) => enqueue(() => showOngoing(content)),
    hideOngoing: () => enqueue(hideOngoing),
    removeAll: () => enqueue(() => hideOngoing().then(() => notifyKit.cancelAllNotifications())),
    addPressListener: observeNotificationPresses(),
  };
}
