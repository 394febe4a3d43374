import type { Language } from '@transit/core';
import { computed, type ReadableAtom } from 'nanostores';
import { resolveLanguage } from '../i18n/resolveLanguage';
import type { AppServices } from '../services/appServices';
import { ResponseCache } from './cache/responseCache';
import { StopCache } from './cache/stopCache';
import { StopPortionRepository } from './cache/stopPortionRepository';
import { CacheDatabase } from './database/cacheDatabase';
import { UserDatabase, type StorageError, type WriteResult } from './database/userDatabase';
import { createFavouriteRepository, type FavouriteRepository } from './favouriteRepository';
import { createRecentSearchRepository, type RecentSearchRepository } from './recentSearchRepository';
import { createRideRepository, type RideRepository } from './rideRepository';
import { createSavedRouteRepository, type SavedRouteRepository } from './savedRouteRepository';
import { createSettingsRepository, type SettingsRepository } from './settingsRepository';

export interface AppStorage {
  favourites: FavouriteRepository;
  savedRoutes: SavedRouteRepository;
  recentSearches: RecentSearchRepository;
  settings: SettingsRepository;
  ride: RideRepository;
  stops: StopCache;
  stopPortions: StopPortionRepository;
  responses: ResponseCache;
  /** The language setting, with `system` resolved. */
  language: ReadableAtom<Language>;
  /** Increases each time the cache is emptied, after damage or by `deleteAll`. */
  cacheGeneration: ReadableAtom<number>;
  /** Increases each time `deleteAll` deletes the rider's data. */
  deletionCount: ReadableAtom<number>;
  error: ReadableAtom<StorageError | null>;
  dismissError: () => void;
  /** Deletes both databases, the map's cache and every notification. */
  deleteAll: () => Promise<WriteResult>;
}

export function createAppStorage(services: AppServices): AppStorage {
  const userDatabase = new UserDatabase(services.openDatabase);
  const cacheDatabase = new CacheDatabase(services.openDatabase);
  const settings = createSettingsRepository(userDatabase);

  async function deleteAll(): Promise<WriteResult> {
    const result = userDatabase.resetFile();
    try {
      await Promise.all([
        cacheDatabase.resetFile(),
        services.map.clearCache(),
        services.notifications.removeAll(),
      ]);
      return result;
    } catch {
      userDatabase.error.set('writeFailed');
      return 'writeFailed';
    }
  }

  return {
    favourites: createFavouriteRepository(userDatabase, services),
    savedRoutes: createSavedRouteRepository(userDatabase, services),
    recentSearches: createRecentSearchRepository(userDatabase),
    settings,
    ride: createRideRepository(userDatabase),
    stops: new StopCache(cacheDatabase),
    stopPortions: new StopPortionRepository(cacheDatabase),
    responses: new ResponseCache(cacheDatabase),
    language: computed([settings.values, services.systemLanguageTag], ({ language }, systemLanguageTag) =>
      resolveLanguage(language, systemLanguageTag),
    ),
    cacheGeneration: cacheDatabase.generation,
    deletionCount: userDatabase.generation,
    error: userDatabase.error,
    dismissError: () => userDatabase.error.set(null),
    deleteAll,
  };
}
