import type { i18n as I18n } from 'i18next';
import { computed } from 'nanostores';
import { createApi, type Api } from './api/createApi';
import { startOfflineSync } from './api/offlineSync';
import { connectQueryClient } from './api/queryClient';
import { RideController } from './features/ride/control/rideController';
import { createI18n } from './i18n/createI18n';
import type { AppServices } from './services/appServices';
import { LocationTracker } from './services/locationTracker';
import { createAppStorage, type AppStorage } from './storage/appStorage';

/** The app's state outside React, which keeps running while no screen is mounted. */
export interface AppRuntime {
  services: AppServices;
  storage: AppStorage;
  api: Api;
  i18n: I18n;
  locationTracker: LocationTracker;
  rideController: RideController;
  /** Stops every timer, request and subscription. */
  stopRuntime: () => void;
}

export function createAppRuntime(services: AppServices): AppRuntime {
  const storage = createAppStorage(services);
  const api = createApi(services, storage);
  const i18n = createI18n(storage.language.get());
  const locationTracker = new LocationTracker(services.location);
  const rideController = new RideController(services, storage, api, i18n);
  const appearance = computed(storage.settings.values, (settings) => settings.appearance);

  const stopFunctions = [
    connectQueryClient(api.queryClient, services),
    storage.language.listen((language) => void i18n.changeLanguage(language)),
    appearance.subscribe((value) => services.setAppearance(value)),
    api.ticker.start(services.isInForeground),
    locationTracker.start(services.isInForeground),
    startOfflineSync(api, storage),
    rideController.start(),
  ];
  const stopRuntime = (): void => stopFunctions.reverse().forEach((stop) => stop());

  return { services, storage, api, i18n, locationTracker, rideController, stopRuntime };
}
