import type { Clock } from '@transit/core';
import notifyKit, {
  AlarmType,
  AndroidNotificationSetting,
  RepeatFrequency,
  TriggerType,
} from 'react-native-notify-kit';
import { checkNotifications, requestNotifications, type PermissionStatus } from 'react-native-permissions';
import { createTaskQueue } from '../../services/createTaskQueue';
import type { LocalNotification, NotificationService } from '../../services/notifications';
import { createPermissionService } from '../nativePermission';
import { AUDIBLE_CHANNEL_ID, createAudiblePayload } from './androidPayloads';
import { registerForegroundService } from './androidForegroundService';
import { observeNotificationPresses } from './notificationPresses';
import { getTriggerEpochMs } from './triggerTime';

/**
 * After a reboot notify-kit shows a missed one-time trigger up to 24 hours late, when the stop is long past.
 * It skips a missed occurrence of a repeating trigger, so ours repeats every 100 years until the ride ends.
 */
const SKIP_WHEN_MISSED = { repeatFrequency: RepeatFrequency.MONTHLY, repeatInterval: 100 * 12 };

async function showNotification(notification: LocalNotification): Promise<void> {
  await notifyKit.cancelTriggerNotification(notification.id);
  await notifyKit.displayNotification(await createAudiblePayload(notification));
}

/** A rider can allow the app's notifications and still switch off the channel of the audible ones. */
async function checkPermission(): Promise<PermissionStatus> {
  const { status } = await checkNotifications();
  return status === 'granted' && (await notifyKit.isChannelBlocked(AUDIBLE_CHANNEL_ID)) ? 'blocked' : status;
}

async function canScheduleExactly(): Promise<boolean> {
  const { android } = await notifyKit.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export function createAndroidNotifications(deviceClock: Clock): NotificationService {
  // Each operation is several native calls, and a cancellation must not overtake the scheduling before it.
  const enqueueTask = createTaskQueue();
  const foregroundService = registerForegroundService(enqueueTask);

  async function scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void> {
    await notifyKit.createTriggerNotification(await createAudiblePayload(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: getTriggerEpochMs(deviceClock, delayMs),
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      ...SKIP_WHEN_MISSED,
    });
  }

  return {
    // notify-kit cannot tell a blocked permission from a denied one.
    ...createPermissionService({
      checkStatus: checkPermission,
      showPrompt: async () => (await requestNotifications()).status,
    }),
    canRunInBackground: true,
    showNotification: (notification) => enqueueTask(() => showNotification(notification)),
    scheduleNotification: (notification, delayMs) =>
      enqueueTask(() => scheduleNotification(notification, delayMs)),
    canScheduleExactly,
    openExactAlarmSettings: () => notifyKit.openAlarmPermissionSettings(),
    cancelScheduled: (id) => enqueueTask(() => notifyKit.cancelTriggerNotification(id)),
    ...foregroundService,
    async removeAll() {
      await Promise.all([
        foregroundService.hideOngoing(),
        enqueueTask(() => notifyKit.cancelAllNotifications()),
      ]);
    },
    addPressListener: observeNotificationPresses(),
  };
}
