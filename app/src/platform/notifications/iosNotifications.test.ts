import { notifyKitModule, pushNotificationModule } from '../../../test/support/stubNativeModules';
import { AuthorizationStatus } from 'react-native-notify-kit';
import { createIosNotifications } from './iosNotifications';

const NOTIFICATION = { id: 'alighting', title: 'Get off at Janson', body: 'At 17:49', channelName: 'Rides' };
const notifications = createIosNotifications({ getEpochMs: () => Date.parse('2026-03-24T16:36:00Z') });

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.DENIED, 'blocked'],
])('reads authorization status %d as %s', async (authorizationStatus, expectedPermission) => {
  notifyKitModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

it('reports a refused prompt as blocked', async () => {
  notifyKitModule.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await notifications.requestPermission()).toBe('blocked');
});

it('prompts without registering for remote push', async () => {
  notifyKitModule.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });

  await notifications.requestPermission();

  expect(pushNotificationModule.requestPermissions).not.toHaveBeenCalled();
});

it('shows a time-sensitive notification at once', async () => {
  await notifications.showNotification(NOTIFICATION);

  expect(pushNotificationModule.addNotificationRequest).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Get off at Janson',
      fireDate: undefined,
      interruptionLevel: 'timeSensitive',
    }),
  );
});

it('cancels the scheduled notification that it shows directly', async () => {
  await notifications.showNotification(NOTIFICATION);

  expect(pushNotificationModule.removePendingNotificationRequests).toHaveBeenCalledWith(['alighting']);
});

it.each([
  [90_000, '2026-03-24T16:37:30.000Z'],
  [-5000, '2026-03-24T16:36:02.000Z'],
])("schedules delayMs %d for %s on the phone's clock", async (delayMs, fireDate) => {
  await notifications.scheduleNotification(NOTIFICATION, delayMs);

  expect(pushNotificationModule.addNotificationRequest).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'alighting', fireDate }),
  );
});

it('cancels a scheduled notification by its id', async () => {
  await notifications.cancelScheduled('alighting');

  expect(pushNotificationModule.removePendingNotificationRequests).toHaveBeenCalledWith(['alighting']);
});

it('removes scheduled and delivered notifications', async () => {
  await notifications.removeAll();

  expect(pushNotificationModule.removeAllPendingNotificationRequests).toHaveBeenCalled();
  expect(pushNotificationModule.removeAllDeliveredNotifications).toHaveBeenCalled();
});
