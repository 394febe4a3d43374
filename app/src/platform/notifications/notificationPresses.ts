import { atom } from 'nanostores';
import notifyKit, { EventType, type Event } from 'react-native-notify-kit';
import type { NotificationService } from '../../services/notifications';

/**
 * Keeps a press until a listener has taken it, because a press can launch the app before any screen exists.
 * On iOS notify-kit is the notification center's delegate, so it also reports push-notification-ios's presses.
 */
export function observeNotificationPresses(): NotificationService['addPressListener'] {
  const hasPendingPress = atom(false);

  function handleEvent({ type }: Event): void {
    if (type === EventType.PRESS) hasPendingPress.set(true);
  }

  notifyKit.onForegroundEvent(handleEvent);
  notifyKit.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  void notifyKit.getInitialNotification().then((notification) => {
    if (notification) hasPendingPress.set(true);
  });

  return (listener) =>
    hasPendingPress.subscribe((isPending) => {
      if (!isPending) return;
      hasPendingPress.set(false);
      listener();
    });
}
