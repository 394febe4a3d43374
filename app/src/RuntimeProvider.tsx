import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ApiContext } from './api/apiContext';
import { RideContext } from './features/ride/control/rideContext';
import type { AppRuntime } from './runtime';
import { LocationTrackerContext, ServicesContext } from './services/servicesContext';
import { StorageContext } from './storage/storageContext';

interface RuntimeProviderProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactNode {
  return (
    <ServicesContext value={runtime.services}>
      <LocationTrackerContext value={runtime.locationTracker}>
        <StorageContext value={runtime.storage}>
          <ApiContext value={runtime.api}>
            <QueryClientProvider client={runtime.api.queryClient}>
              <RideContext value={runtime.rideController}>
                <I18nextProvider i18n={runtime.i18n}>{children}</I18nextProvider>
              </RideContext>
            </QueryClientProvider>
          </ApiContext>
        </StorageContext>
      </LocationTrackerContext>
    </ServicesContext>
  );
}
