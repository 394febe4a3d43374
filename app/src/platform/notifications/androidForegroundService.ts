import notifyKit from 'react-native-notify-kit';
import type { TaskQueue } from '../../services/createTaskQueue';
import type { NotificationContent, NotificationService } from '../../services/notifications';
import { createOngoingPayload } from './androidPayloads';

type ForegroundService = Pick<NotificationService, 'showOngoing' | 'hideOngoing'>;

/**
 * The service runs one headless task. While that task is pending, React Native runs timers in the background
 * and HeadlessTaskWakeLock.kt keeps the processor awake, so it must end with the service.
 */
export function registerForegroundService(enqueueTask: TaskQueue): ForegroundService {
  let isRequested = false;
  let isStarted = false;
  let finishTask: (() => void) | undefined;

  notifyKit.registerForegroundService(
    () =>
      new Promise((resolve) => {
        finishTask = resolve;
        // notify-kit can start the task 500 ms after the service.
        if (!isRequested) resolve();
      }),
  );

  async function startOrUpdateService(content: NotificationContent): Promise<void> {
    await notifyKit.displayNotification(await createOngoingPayload(content));
    isStarted = true;
  }

  async function stopService(): Promise<void> {
    // A stop command would first start a stopped service. A start command directly behind it can reach the
    // stopping instance; notify-kit then omits startForeground for the next one, and Android ends the app.
    if (!isStarted || isRequested) return;
    await notifyKit.stopForegroundService();
    isStarted = false;
    finishTask?.();
  }

  return {
    showOngoing(content) {
      isRequested = true;
      return enqueueTask(() => startOrUpdateService(content));
    },
    hideOngoing() {
      isRequested = false;
      return enqueueTask(stopService);
    },
  };
}
