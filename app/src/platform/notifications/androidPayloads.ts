import notifyKit, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import type { LocalNotification, NotificationContent } from '../../services/notifications';

export const AUDIBLE_CHANNEL_ID = 'audible';
const ONGOING_NOTIFICATION_ID = 'ongoing';
const VIBRATION_PATTERN_MS = [100, 500, 200, 500];

/** notify-kit parses the title and the body as HTML. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

async function createPayload(
  { id, title, body, channelName }: LocalNotification,
  channel: Omit<AndroidChannel, 'name'>,
  options: NotificationAndroid,
): Promise<Notification> {
  // Creating a channel that exists only renames it, which follows a change of language.
  const channelId = await notifyKit.createChannel({ ...channel, name: channelName });
  const android = {
    ...options,
    channelId,
    smallIcon: 'ic_notification',
    visibility: AndroidVisibility.PUBLIC,
  };
  return { id, title: escapeHtml(title), body: escapeHtml(body), android };
}

export function createAudiblePayload(notification: LocalNotification): Promise<Notification> {
  // Android 7 has no channels and reads these from the notification.
  const behavior = {
    importance: AndroidImportance.HIGH,
    sound: 'default',
    vibrationPattern: VIBRATION_PATTERN_MS,
  };
  return createPayload(
    notification,
    { id: AUDIBLE_CHANNEL_ID, ...behavior },
    {
      ...behavior,
      category: AndroidCategory.REMINDER,
      // Without a style Android truncates a long body, also when the notification is expanded.
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(notification.body) },
    },
  );
}

export function createOngoingPayload(content: NotificationContent): Promise<Notification> {
  return createPayload(
    { ...content, id: ONGOING_NOTIFICATION_ID },
    // A channel of LOW importance is hidden on the lock screen. Without `sound` this one is silent too.
    { id: 'ongoing', importance: AndroidImportance.DEFAULT, vibration: false, badge: false },
    {
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
      category: AndroidCategory.NAVIGATION,
      ongoing: true,
      onlyAlertOnce: true,
      autoCancel: false,
    },
  );
}
