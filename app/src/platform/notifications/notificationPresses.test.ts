import { notifyKitModule } from '../../../test/support/stubNativeModules';
import { DeviceEventEmitter } from 'react-native';
import { EventType } from 'react-native-notify-kit';
import { observeNotificationPresses } from './notificationPresses';

function emitEvents(types: EventType[]) {
  for (const type of types) DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: {} });
}

it.each([
  [[EventType.PRESS], 1],
  [[EventType.PRESS, EventType.PRESS], 2],
  [[EventType.DELIVERED, EventType.DISMISSED], 0],
])('reports the event types %j as %d presses', (types, expectedPressCount) => {
  const listener = jest.fn();
  observeNotificationPresses()(listener);

  emitEvents(types);

  expect(listener).toHaveBeenCalledTimes(expectedPressCount);
});

it('gives the press that launched the app to the first listener only', async () => {
  notifyKitModule.getInitialNotification.mockResolvedValueOnce({ notification: { id: 'alighting' } });
  const addPressListener = observeNotificationPresses();
  await jest.advanceTimersByTimeAsync(0);
  const listener = jest.fn();

  addPressListener(listener);
  addPressListener(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
