import { useStore } from '@nanostores/react';
import type { Language } from '@transit/core';
import type { StorageError } from './database/userDatabase';
import type { FavouriteStop, PlaceEndpoint, SavedRoute, Settings } from './records';
import { useStorage } from './storageContext';

export function useSettings(): Settings {
  return useStore(useStorage().settings.values);
}

export function useLanguage(): Language {
  return useStore(useStorage().language);
}

export function useFavourites(): FavouriteStop[] {
  return useStore(useStorage().favourites.items);
}

export function useFavourite(stopId: string): FavouriteStop | undefined {
  return useFavourites().find(({ stop }) => stop.id === stopId);
}

export function useSavedRoutes(): SavedRoute[] {
  return useStore(useStorage().savedRoutes.items);
}

export function useRecentSearches(): PlaceEndpoint[] {
  return useStore(useStorage().recentSearches.items);
}

export function useStorageError(): StorageError | null {
  return useStore(useStorage().error);
}
