import { healthResponseSchema, MINUTE_SEC } from '@transit/core';
import { atom, type WritableAtom } from 'nanostores';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import { createBackendPlaceSearch } from '../../src/api/client/backendPlaceSearch';
import { createAppRuntime, type AppRuntime } from '../../src/runtime';
import type { PermissionStatus } from '../../src/services/permission';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { FakePermission } from '../fakes/fakePermission';
import type { Scenario } from '../scenarios/scenario';
import { browserMapService } from './map/browserMapService';

const SERVER_POLL_INTERVAL_MS = 500;
const apiBaseUrl = import.meta.env.API_BASE_URL;

/** The phone on which the preview runs the app: its services outlive a restart of the app. */
export class SimulatedPhone {
  readonly runtime: WritableAtom<AppRuntime>;

  constructor(
    readonly services: FakeServices,
    readonly scenario: Scenario | null,
  ) {
    this.runtime = atom(createAppRuntime(services));
  }

  restartApp(): void {
    this.runtime.get().stopRuntime();
    this.runtime.set(createAppRuntime(this.services));
  }

  setPermission(service: FakePermission, permission: PermissionStatus): void {
    service.permission = permission;
    service.promptResult = permission === 'denied' ? 'denied' : 'granted';
    this.reenterForeground();
  }

  /** Only Android has a foreground service, which keeps polling on a locked phone. */
  setPlatform(platform: 'ios' | 'android'): void {
    this.services.notifications.canRunInBackground = platform === 'android';
    this.services.notifications.ongoing.set(null);
    this.restartApp();
  }

  pressNotification(): void {
    this.services.isInForeground.set(true);
    this.services.notifications.pressNotification();
  }

  async advanceOneMinute(): Promise<void> {
    if (this.scenario === null) {
      await fetch(`${apiBaseUrl}/dev/clock/advance?seconds=${MINUTE_SEC}`, { method: 'POST' });
    }
    this.services.deviceClock.advanceTime(MINUTE_SEC * 1000);
    this.services.notifications.deliverDue();
    if (this.services.isInForeground.get()) this.reenterForeground();
    else this.runtime.get().rideController.poller.restartPolling();
  }

  /** On its return to the foreground the app reads the permissions again and refreshes at once. */
  private reenterForeground(): void {
    if (!this.services.isInForeground.get()) return;
    this.services.isInForeground.set(false);
    this.services.isInForeground.set(true);
  }
}

/** The preview is ready before the dev server, which first imports the timetables. */
async function waitForServerTime(): Promise<string> {
  const response = await fetch(`${apiBaseUrl}/health`).catch(() => null);
  if (response?.ok) return healthResponseSchema.parse(await response.json()).serverTime;
  await new Promise((resolve) => setTimeout(resolve, SERVER_POLL_INTERVAL_MS));
  return waitForServerTime();
}

function getBrowserUtcOffsetSec(epochSec: number): number {
  return -new Date(epochSec * 1000).getTimezoneOffset() * MINUTE_SEC;
}

function connectToDevServer(services: FakeServices): void {
  services.fetch = (url, options) =>
    services.connectivity.isOnline.get()
      ? fetch(url, options)
      : Promise.reject(new TypeError('Network request failed'));
  services.placeSearch = createBackendPlaceSearch(services);
}

/** A scenario takes only the base map from the dev server, and all other data from the fake backend. */
export async function startPhone(scenario: Scenario | null, systemLanguage: string): Promise<SimulatedPhone> {
  const options = scenario ?? { startTime: await waitForServerTime() };
  const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const services = {
    ...createFakeServices({ sqlJs, map: browserMapService, systemLanguage, ...options }),
    apiBaseUrl,
  };
  if (scenario?.deviceUtcOffsetSec === undefined) services.getDeviceUtcOffsetSec = getBrowserUtcOffsetSec;
  if (scenario === null) connectToDevServer(services);
  scenario?.setUpServices?.(services);

  const phone = new SimulatedPhone(services, scenario);
  await scenario?.seedStorage?.(phone.runtime.get().storage);
  return phone;
}
