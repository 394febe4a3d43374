import { formatIsoTime, getUtcOffsetSec } from '@transit/core';
import { atom, type WritableAtom } from 'nanostores';
import type { SqlJsStatic } from 'sql.js';
import { createBackendPlaceSearch } from '../../src/api/client/backendPlaceSearch';
import type { Appearance, AppServices, ConnectivityService } from '../../src/services/appServices';
import type { MapService } from '../../src/services/map';
import type { PermissionStatus } from '../../src/services/permission';
import { buildBackendData, type BackendData } from '../fixtures/backendData';
import { FIXTURE_NOW_SEC } from '../fixtures/fixtureTime';
import { FAKE_API_BASE_URL, FakeBackend } from './backend/fakeBackend';
import { FakeClock } from './fakeClock';
import { FakeDatabases } from './fakeDatabases';
import { FakeLocation } from './fakeLocation';
import { FakeNotifications } from './fakeNotifications';

export interface FakeServiceOptions {
  data?: Partial<BackendData>;
  /** An ISO time. Default: 17:36 on the fixtures' date. */
  startTime?: string;
  isOnline?: boolean;
  systemLanguage?: string;
  /** Default: that of Belgium. */
  deviceUtcOffsetSec?: number;
  locationPermission?: PermissionStatus;
  notificationPermission?: PermissionStatus;
}

export interface FakeServices<MapImplementation extends MapService = MapService> extends AppServices {
  map: MapImplementation;
  backend: FakeBackend;
  databases: FakeDatabases;
  location: FakeLocation;
  notifications: FakeNotifications;
  connectivity: ConnectivityService & { isOnline: WritableAtom<boolean> };
  isInForeground: WritableAtom<boolean>;
  systemLanguageTag: WritableAtom<string>;
  /** The fake backend shares this clock. */
  deviceClock: FakeClock;
  isKeptAwake: WritableAtom<boolean>;
  appearance: WritableAtom<Appearance>;
  sharedTexts: string[];
  /** The system settings appear as `app-settings:`. */
  openedUrls: string[];
}

function recordCall(calls: string[], argument: string): Promise<void> {
  calls.push(argument);
  return Promise.resolve();
}

export function createFakeServices<MapImplementation extends MapService>(
  options: FakeServiceOptions & { sqlJs: SqlJsStatic; map: MapImplementation },
): FakeServices<MapImplementation> {
  const deviceClock = new FakeClock(options.startTime ?? formatIsoTime(FIXTURE_NOW_SEC));
  const isOnline = atom(options.isOnline ?? true);
  const backend = new FakeBackend(buildBackendData(options.data), deviceClock, isOnline);
  const connection = { apiBaseUrl: FAKE_API_BASE_URL, fetch: backend.fetch };
  const databases = new FakeDatabases(options.sqlJs);
  const isKeptAwake = atom(false);
  const appearance = atom<Appearance>('system');
  const sharedTexts: string[] = [];
  const openedUrls: string[] = [];

  return {
    ...connection,
    backend,
    placeSearch: createBackendPlaceSearch(connection),
    databases,
    openDatabase: databases.openDatabase,
    map: options.map,
    location: new FakeLocation(options.locationPermission),
    notifications: new FakeNotifications(deviceClock, options.notificationPermission),
    connectivity: { isOnline, refreshStatus: () => Promise.resolve() },
    isInForeground: atom(true),
    systemLanguageTag: atom(options.systemLanguage ?? 'en'),
    deviceClock,
    getDeviceUtcOffsetSec: (epochSec) => options.deviceUtcOffsetSec ?? getUtcOffsetSec(epochSec),
    createId: () => crypto.randomUUID(),
    isKeptAwake,
    setKeepAwake: (value) => isKeptAwake.set(value),
    appearance,
    setAppearance: (value) => appearance.set(value),
    sharedTexts,
    shareText: (text) => recordCall(sharedTexts, text),
    openedUrls,
    openUrl: (url) => recordCall(openedUrls, url),
    openSystemSettings: () => recordCall(openedUrls, 'app-settings:'),
  };
}
