import { headlessTaskModule, notifyKitModule } from '../../../test/support/stubNativeModules';
import { AppRegistry } from 'react-native';
import { createTaskQueue } from '../../services/createTaskQueue';
import { registerForegroundService } from './androidForegroundService';

const CONTENT = { title: 'Get off at Janson', body: 'Next stop Louise', channelName: 'Ride' };
const TASK_ID = 1;

async function startService() {
  const service = registerForegroundService(createTaskQueue());
  await service.showOngoing(CONTENT);
  return service;
}

/** Makes the call that notify-kit's native service makes once it has started. */
function startHeadlessTask() {
  AppRegistry.startHeadlessTask(TASK_ID, 'app.notifee.foreground-service-headless-task', {
    notification: {},
  });
}

async function getFinishedTaskIds() {
  await jest.advanceTimersByTimeAsync(0);
  return headlessTaskModule.notifyTaskFinished.mock.calls.flat();
}

it('keeps the headless task pending while the notification is updated', async () => {
  const service = await startService();
  startHeadlessTask();

  await service.showOngoing({ ...CONTENT, body: 'Next stop Janson' });

  expect(await getFinishedTaskIds()).toEqual([]);
});

it('finishes the headless task when the service stops', async () => {
  const service = await startService();
  startHeadlessTask();

  await service.hideOngoing();

  expect(await getFinishedTaskIds()).toEqual([TASK_ID]);
});

it('finishes a headless task that starts after the service has stopped', async () => {
  const service = await startService();
  await service.hideOngoing();

  startHeadlessTask();

  expect(await getFinishedTaskIds()).toEqual([TASK_ID]);
});

it('keeps the service running when one ride replaces another', async () => {
  const service = await startService();

  await Promise.all([service.hideOngoing(), service.showOngoing(CONTENT)]);

  expect(notifyKitModule.stopForegroundService).not.toHaveBeenCalled();
});
