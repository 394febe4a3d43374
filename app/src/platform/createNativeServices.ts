import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { MINUTE_SEC, systemClock } from '@transit/core';
import { Appearance, Linking, Platform, Share } from 'react-native';
import 'react-native-get-random-values';
import { v4 as createUuid } from 'uuid';
import { createBackendPlaceSearch } from '../api/client/backendPlaceSearch';
import type { AppServices, BackendConnection } from '../services/appServices';
import type { MapService } from '../services/map';
import { observeForegroundState } from './foregroundState';
import { createNativeConnectivity } from './nativeConnectivity';
import { createNativeLocation } from './nativeLocation';
import { openNitroDatabase } from './nitroDatabase';
import { createAndroidNotifications } from './notifications/androidNotifications';
import { createIosNotifications } from './notifications/iosNotifications';
import { observeSystemLanguage } from './systemLanguage';

export function createNativeServices(apiBaseUrl: string, map: MapService): AppServices {
  const connection: BackendConnection = {
    apiBaseUrl,
    // A cookie from a proxy would identify the phone.
    fetch: (url, options) => fetch(url, { ...options, credentials: 'omit' }),
  };
  const isInForeground = observeForegroundState();
  const createNotifications = Platform.OS === 'ios' ? createIosNotifications : createAndroidNotifications;

  return {
    ...connection,
    placeSearch: createBackendPlaceSearch(connection),
    openDatabase: openNitroDatabase,
    map,
    location: createNativeLocation(systemClock),
    notifications: createNotifications(systemClock),
    connectivity: createNativeConnectivity(isInForeground),
    isInForeground,
    systemLanguageTag: observeSystemLanguage(isInForeground),
    deviceClock: systemClock,
    getDeviceUtcOffsetSec: (epochSec) => -new Date(epochSec * 1000).getTimezoneOffset() * MINUTE_SEC,
    createId: () => createUuid(),
    setKeepAwake: (isKeptAwake) => (isKeptAwake ? activateKeepAwake() : deactivateKeepAwake()),
    setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
    async shareText(message) {
      await Share.share({ message });
    },
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
