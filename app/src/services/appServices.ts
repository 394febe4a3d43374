import type { Clock, PlacesResponse, Language } from '@transit/core';
import type { ReadableAtom } from 'nanostores';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NotificationService } from './notifications';
import type { OpenDatabase } from './sqlDatabase';

export type Appearance = 'system' | 'light' | 'dark';

export interface BackendConnection {
  /** Has no trailing slash. */
  apiBaseUrl: string;
  fetch: (
    url: string,
    options: { headers: Record<string, string>; signal: AbortSignal },
  ) => Promise<Response>;
}

export interface PlaceSearch {
  searchPlaces(text: string, language: Language, signal: AbortSignal): Promise<PlacesResponse>;
}

export interface ConnectivityService {
  /** True while the phone has a network, whether or not the backend answers. */
  isOnline: ReadableAtom<boolean>;
  refreshStatus(): Promise<void>;
}

/** Everything outside the JavaScript bundle. Each entry point chooses the implementations. */
export interface AppServices extends BackendConnection {
  placeSearch: PlaceSearch;
  openDatabase: OpenDatabase;
  map: MapService;
  location: LocationService;
  notifications: NotificationService;
  connectivity: ConnectivityService;
  isInForeground: ReadableAtom<boolean>;
  /** A BCP 47 tag such as `nl-BE`. */
  systemLanguageTag: ReadableAtom<string>;
  /** Can be wrong. Times on screen come from the server-corrected `Api.clock`. */
  deviceClock: Clock;
  getDeviceUtcOffsetSec: (epochSec: number) => number;
  /** Returns a random UUID. */
  createId: () => string;
  setKeepAwake: (isKeptAwake: boolean) => void;
  /** Themes what the system draws: scroll indicators, spinners, text menus and the share sheet. */
  setAppearance: (appearance: Appearance) => void;
  shareText: (text: string) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
