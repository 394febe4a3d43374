import { QueryObserver } from '@tanstack/react-query';
import { DAY_SEC } from '@transit/core';
import type { AppStorage } from '../storage/appStorage';
import { isNotFoundError } from './client/apiError';
import type { Api } from './createApi';
import { MINUTE_MS } from './queryClient';

const SYNC_INTERVAL_MS = 15 * MINUTE_MS;
const STOP_CHECK_INTERVAL_MS = DAY_SEC * 1000;

async function refreshStopsIfDue(api: Api, storage: AppStorage, signal: AbortSignal): Promise<void> {
  const ageMs = api.clock.getEpochMs() - (storage.settings.values.get().lastStaticRefresh ?? -Infinity);
  // The age is negative after the phone's clock was set back.
  if (Math.abs(ageMs) < STOP_CHECK_INTERVAL_MS && (await api.stopDownloader.hasAllPortions())) return;

  const { snapshotVersion } = await api.resources.getOperators().fetchResponse(signal);
  await api.stopDownloader.downloadSnapshot(snapshotVersion, signal);
  storage.settings.updateValues({ lastStaticRefresh: api.clock.getEpochMs() });
}

/** Requests one stop at a time, so that the requests of the visible screen do not wait. */
async function prefetchFavouriteDepartures(
  api: Api,
  storage: AppStorage,
  signal: AbortSignal,
): Promise<void> {
  for (const { stop } of storage.favourites.items.get()) {
    const departures = api.resources.getDepartures(stop.id, storage.language.get());
    const saved = await departures.findSavedResponse();
    if (saved && api.clock.getEpochMs() - Date.parse(saved.serverTime) < SYNC_INTERVAL_MS) continue;
    try {
      await departures.fetchResponse(signal);
    } catch (error) {
      if (!isNotFoundError(error)) throw error;
    }
  }
}

/** Runs `task` as a query, which gives it the retries and pauses it offline and in the background. */
function startPeriodicTask(api: Api, name: string, task: (signal: AbortSignal) => Promise<void>): () => void {
  const observer = new QueryObserver(api.queryClient, {
    queryKey: [name],
    queryFn: ({ signal }) => task(signal).then(() => null),
    refetchInterval: (query) => (query.state.status === 'error' ? MINUTE_MS : SYNC_INTERVAL_MS),
  });
  return observer.subscribe(() => undefined);
}

/** Keeps the data for offline use current. Returns the function that stops it. */
export function startOfflineSync(api: Api, storage: AppStorage): () => void {
  const stopFunctions = [
    startPeriodicTask(api, 'stopSync', (signal) => refreshStopsIfDue(api, storage, signal)),
    startPeriodicTask(api, 'favouriteSync', (signal) => prefetchFavouriteDepartures(api, storage, signal)),
    storage.favourites.items.listen(() => void api.queryClient.resetQueries({ queryKey: ['favouriteSync'] })),
    // This aborts every pending request, drops the responses in memory and restarts both tasks.
    storage.cacheGeneration.listen(() => void api.queryClient.resetQueries()),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
