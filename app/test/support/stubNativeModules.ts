/** Replaces only the native side of the libraries, so that their own JavaScript runs. Import this first. */
import { NativeModules } from 'react-native';

function stubModule<MethodName extends string>(
  moduleName: string,
  methodNames: MethodName[],
): Record<MethodName, jest.Mock> {
  const methods = [...methodNames, 'addListener', 'removeListeners'].map((name) => [
    name,
    jest.fn(async () => null),
  ]);
  NativeModules[moduleName] = Object.fromEntries(methods);
  return NativeModules[moduleName];
}

export const notifyKitModule = stubModule('NotifeeApiModule', [
  'cancelAllNotifications',
  'cancelAllNotificationsWithIds',
  'createChannel',
  'createTriggerNotification',
  'displayNotification',
  'getConstants',
  'getInitialNotification',
  'getNotificationSettings',
  'isChannelBlocked',
  'openAlarmPermissionSettings',
  'requestPermission',
  'stopForegroundService',
]);
notifyKitModule.getConstants.mockReturnValue({ ANDROID_API_LEVEL: 35 });

export const pushNotificationModule = stubModule('RNCPushNotificationIOS', [
  'addNotificationRequest',
  'removeAllDeliveredNotifications',
  'removeAllPendingNotificationRequests',
  'removePendingNotificationRequests',
  'requestPermissions',
]);

export const permissionsModule = stubModule('RNPermissions', ['check', 'request', 'requestMultiple']);

export const locationModule = stubModule('MLRNLocationModule', [
  'onUpdate',
  'setMinDisplacement',
  'start',
  'stop',
]);
locationModule.onUpdate.mockReturnValue({ remove: jest.fn() });

export const headlessTaskModule = stubModule('HeadlessJsTaskSupport', ['notifyTaskFinished']);
export const netInfoModule = stubModule('RNCNetInfo', ['configure', 'getCurrentState']);
export const localizeModule = stubModule('RNLocalize', ['getLocales']);
export const keepAwakeModule = stubModule('ReactNativeKCKeepAwake', ['activate', 'deactivate']);

stubModule('MLRNLogModule', ['onLog']).onLog.mockReturnValue({ remove: jest.fn() });

// Importing MapLibre requires each of its modules to exist.
for (const name of [
  'Camera',
  'GeoJSONSource',
  'Images',
  'MapView',
  'Network',
  'Offline',
  'StaticMap',
  'TransformRequest',
  'VectorSource',
]) {
  stubModule(`MLRN${name}Module`, []);
}

afterEach(() => jest.clearAllMocks());
