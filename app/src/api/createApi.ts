import type { QueryClient } from '@tanstack/react-query';
import type { AppServices } from '../services/appServices';
import type { AppStorage } from '../storage/appStorage';
import { ApiClient } from './client/apiClient';
import { ServerClock } from './client/serverClock';
import { ClockTicker } from './clockTicker';
import { OfflineResources } from './offline/offlineResources';
import { refreshStopCacheQueries } from './offline/stopCacheQueries';
import { StopDownloader } from './offline/stopDownloader';
import { StopIdResolver } from './offline/stopIdResolver';
import { createQueryClient } from './queryClient';

export interface Api {
  client: ApiClient;
  clock: ServerClock;
  ticker: ClockTicker;
  queryClient: QueryClient;
  resources: OfflineResources;
  stopIds: StopIdResolver;
  stopDownloader: StopDownloader;
}

export function createApi(services: AppServices, storage: AppStorage): Api {
  const clock = new ServerClock(services.deviceClock);
  const client = new ApiClient(services, clock);
  const queryClient = createQueryClient();
  const stopIds = new StopIdResolver(client, storage);

  return {
    client,
    clock,
    ticker: new ClockTicker(clock),
    queryClient,
    resources: new OfflineResources(client, storage, stopIds),
    stopIds,
    stopDownloader: new StopDownloader(
      services,
      storage.stopPortions,
      (portion) => void refreshStopCacheQueries(queryClient, portion),
    ),
  };
}
