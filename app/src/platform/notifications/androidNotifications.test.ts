import { notifyKitModule, permissionsModule } from '../../../test/support/stubNativeModules';
import { systemClock } from '@transit/core';
import {
  AlarmType,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  RepeatFrequency,
} from 'react-native-notify-kit';
import { createAndroidNotifications } from './androidNotifications';

const NOTIFICATION = { id: 'alighting', title: 'Get off at Janson', body: 'At 17:49', channelName: 'Ritten' };
const createNotifications = () => createAndroidNotifications(systemClock);
const getDisplayedPayload = () => notifyKitModule.displayNotification.mock.lastCall[0];

it.each(['granted', 'denied', 'blocked'])('reports the prompt result %s', async (status) => {
  permissionsModule.check.mockResolvedValue('denied');
  permissionsModule.request.mockResolvedValue(status);

  expect(await createNotifications().requestPermission()).toBe(status);
});

it('reports notifications as blocked when the rider has switched off the audible channel', async () => {
  permissionsModule.check.mockResolvedValueOnce('granted');
  notifyKitModule.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await createNotifications().getPermission()).toBe('blocked');
});

it("notifies on an audible, vibrating channel that is named in the rider's language", async () => {
  await createNotifications().showNotification(NOTIFICATION);

  expect(notifyKitModule.createChannel.mock.lastCall[0]).toMatchObject({
    id: getDisplayedPayload().android.channelId,
    name: 'Ritten',
    importance: AndroidImportance.HIGH,
    sound: 'default',
    vibration: true,
  });
});

it('keeps markup in a stop name as text', async () => {
  await createNotifications().showNotification({ ...NOTIFICATION, title: 'Tour & Taxis <b>' });

  expect(getDisplayedPayload().title).toBe('Tour &amp; Taxis &lt;b>');
});

it('shows the whole body in the expanded notification', async () => {
  await createNotifications().showNotification({ ...NOTIFICATION, body: 'Tour & Taxis' });

  expect(getDisplayedPayload().android.style).toEqual({
    type: AndroidStyle.BIGTEXT,
    text: 'Tour &amp; Taxis',
  });
});

it('cancels the scheduled notification that it shows directly', async () => {
  await createNotifications().showNotification(NOTIFICATION);

  expect(notifyKitModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['alighting']);
});

it('schedules an exact alarm that also fires in Doze', async () => {
  await createNotifications().scheduleNotification(NOTIFICATION, 90_000);

  expect(notifyKitModule.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: Date.now() + 90_000,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

it('schedules a trigger that notify-kit skips for a century if the phone is off at its time', async () => {
  await createNotifications().scheduleNotification(NOTIFICATION, 90_000);

  expect(notifyKitModule.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    repeatFrequency: RepeatFrequency.MONTHLY,
    repeatInterval: 1200,
  });
});

it('accepts a delay that has already passed', async () => {
  await expect(createNotifications().scheduleNotification(NOTIFICATION, -1)).resolves.toBeUndefined();
});

it('runs a cancellation after the pending scheduling call', async () => {
  const notifications = createNotifications();

  await Promise.all([
    notifications.scheduleNotification(NOTIFICATION, 90_000),
    notifications.cancelScheduled('alighting'),
  ]);

  const [scheduleOrder] = notifyKitModule.createTriggerNotification.mock.invocationCallOrder;
  const [cancelOrder] = notifyKitModule.cancelAllNotificationsWithIds.mock.invocationCallOrder;
  expect(scheduleOrder).toBeLessThan(cancelOrder);
});

it('reports that exact alarms are not allowed', async () => {
  notifyKitModule.getNotificationSettings.mockResolvedValue({
    android: { alarm: AndroidNotificationSetting.DISABLED },
  });

  expect(await createNotifications().canScheduleExactly()).toBe(false);
});

it('shows the ongoing notification through a dataSync foreground service', async () => {
  await createNotifications().showOngoing(NOTIFICATION);

  expect(getDisplayedPayload().android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
    onlyAlertOnce: true,
  });
});

it('still notifies after Android has refused the foreground service', async () => {
  const notifications = createNotifications();
  notifyKitModule.displayNotification.mockRejectedValueOnce(
    new Error('ForegroundServiceStartNotAllowedException'),
  );

  await expect(notifications.showOngoing(NOTIFICATION)).rejects.toThrow('NotAllowed');
  await expect(notifications.showNotification(NOTIFICATION)).resolves.toBeUndefined();
});

it('does not stop a foreground service that never started', async () => {
  await createNotifications().hideOngoing();

  expect(notifyKitModule.stopForegroundService).not.toHaveBeenCalled();
});

it('stops the foreground service when it removes all notifications', async () => {
  const notifications = createNotifications();
  await notifications.showOngoing(NOTIFICATION);

  await notifications.removeAll();

  expect(notifyKitModule.stopForegroundService).toHaveBeenCalled();
});

it('removes scheduled and displayed notifications', async () => {
  await createNotifications().removeAll();

  expect(notifyKitModule.cancelAllNotifications).toHaveBeenCalled();
});
