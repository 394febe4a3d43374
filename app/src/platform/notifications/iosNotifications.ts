import PushNotificationIOS from '@react-native-community/push-notification-ios';
import type { Clock } from '@transit/core';
import notifyKit, { AuthorizationStatus, type NotificationSettings } from 'react-native-notify-kit';
import { createTaskQueue } from '../../services/createTaskQueue';
import type { LocalNotification, NotificationService } from '../../services/notifications';
import type { PermissionStatus } from '../../services/permission';
import { observeNotificationPresses } from './notificationPresses';
import { getTriggerEpochMs } from './triggerTime';

function getPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  // iOS prompts only once.
  return authorizationStatus === AuthorizationStatus.DENIED ? 'blocked' : 'granted';
}

/** iOS replaces a pending request of the same id. Without `fireDate` it notifies now. */
function addRequest({ id, title, body }: LocalNotification, fireDate?: Date): void {
  // timeSensitive passes through a Focus mode.
  PushNotificationIOS.addNotificationRequest({
    id,
    title,
    body,
    fireDate,
    interruptionLevel: 'timeSensitive',
  });
}

export function createIosNotifications(deviceClock: Clock): NotificationService {
  const enqueueTask = createTaskQueue();

  return {
    canRunInBackground: false,
    // push-notification-ios's own request would also register the phone for remote push.
    getPermission: async () => getPermissionStatus(await notifyKit.getNotificationSettings()),
    requestPermission: async () =>
      getPermissionStatus(
        await notifyKit.requestPermission({ alert: true, sound: true, badge: false, carPlay: false }),
      ),
    showNotification: (notification) =>
      enqueueTask(() => {
        PushNotificationIOS.removePendingNotificationRequests([notification.id]);
        addRequest(notification);
      }),
    scheduleNotification: (notification, delayMs) =>
      enqueueTask(() => addRequest(notification, new Date(getTriggerEpochMs(deviceClock, delayMs)))),
    cancelScheduled: (id) => enqueueTask(() => PushNotificationIOS.removePendingNotificationRequests([id])),
    removeAll: () =>
      enqueueTask(() => {
        PushNotificationIOS.removeAllPendingNotificationRequests();
        PushNotificationIOS.removeAllDeliveredNotifications();
      }),
    addPressListener: observeNotificationPresses(),
    // iOS has no exact alarm permission and no foreground service.
    canScheduleExactly: () => Promise.resolve(true),
    openExactAlarmSettings: () => Promise.resolve(),
    showOngoing: () => Promise.resolve(),
    hideOngoing: () => Promise.resolve(),
  };
}
