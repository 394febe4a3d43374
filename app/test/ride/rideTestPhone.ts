import { getEpochSec } from '@transit/core';
import type { FakeServiceOptions } from '../../dev/fakes/createFakeServices';
import { FIXTURE_DATE, getFixtureSec, getFixtureTime } from '../../dev/fixtures/fixtureTime';
import { buildItinerary, buildTransitLeg, connectLegs } from '../../dev/fixtures/itineraryBuilders';
import {
  createItineraryPlan,
  createVehicleLeg,
  createVehiclePlan,
  listVehicleLegs,
} from '../../src/features/ride/model/ridePlans';
import type { AppRuntime } from '../../src/runtime';
import type { AppServices } from '../../src/services/appServices';
import { createTestRuntime } from '../support/createTestRuntime';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { buildTestTrip, getStopSequence, type TestTrip } from './buildTestTrip';

const POLL_INTERVAL_MS = 20_000;

interface PhoneOptions extends FakeServiceOptions {
  now: string;
  /** Default: iOS. */
  platform?: 'ios' | 'android';
  /** How far the phone's clock is ahead of the server's. */
  clockErrorMs?: number;
}

/** Runs the app's runtime with no screen mounted, against trips that move with the fake clock. */
export class RideTestPhone {
  runtime: AppRuntime;
  isInSeatTransfer = false;
  private readonly appServices: AppServices;

  constructor(
    readonly services: TestServices,
    private readonly trips: TestTrip[],
    clockErrorMs: number,
  ) {
    services.fetch = (url, options) => {
      this.updateBackend();
      return services.backend.fetch(url, options);
    };
    this.appServices = {
      ...services,
      fetch: (url, options) => services.fetch(url, options),
      deviceClock: { getEpochMs: () => services.deviceClock.getEpochMs() + clockErrorMs },
    };
    this.runtime = createTestRuntime(this.appServices);
  }

  get controller() {
    return this.runtime.rideController;
  }

  getState() {
    return this.controller.snapshot.get()?.state ?? null;
  }

  getStoredRide() {
    return this.runtime.storage.ride.value.get();
  }

  getNotifications() {
    return this.services.notifications.delivered.get().map(({ title, body }) => `${title}: ${body}`);
  }

  getScheduledTimes() {
    return this.services.notifications.scheduled.get().map(({ dueEpochMs }) => dueEpochMs / 1000);
  }

  async runUntil(clockTime: string) {
    await jest.advanceTimersByTimeAsync(
      getFixtureSec(clockTime) * 1000 - this.services.deviceClock.getEpochMs(),
    );
  }

  /** Changes a trip on the server, and waits for the next poll. */
  async updateTrip(changes: Partial<TestTrip>, tripIndex = 0) {
    this.trips[tripIndex] = { ...this.trips[tripIndex], ...changes };
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  }

  changeStop(name: string) {
    const legIndex = this.trips.findIndex(({ stops }) => name in stops);
    this.controller.changeStop({ legIndex, stopSequence: getStopSequence(this.trips[legIndex], name) });
  }

  async setIsLocked(isLocked: boolean) {
    this.services.isInForeground.set(!isLocked);
    await jest.advanceTimersByTimeAsync(0);
  }

  async setIsOnline(isOnline: boolean) {
    this.services.connectivity.isOnline.set(isOnline);
    await jest.advanceTimersByTimeAsync(0);
  }

  killApp() {
    this.runtime.stopRuntime();
  }

  powerOff() {
    this.killApp();
    this.services.notifications.scheduled.set([]);
  }

  async restartApp() {
    this.runtime = createTestRuntime(this.appServices);
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Two trips form one itinerary, with a transfer that takes 2 minutes. */
  private updateBackend() {
    const { data } = this.services.backend;
    data.trips = this.trips.map((trip) => buildTestTrip(trip, getEpochSec(this.services.deviceClock)));
    const [firstLeg, secondLeg] = data.trips.map((fixture) => buildTransitLeg(fixture));
    if (!secondLeg) return;
    const legs = this.isInSeatTransfer
      ? [firstLeg, { ...secondLeg, isInSeatTransfer: true }]
      : connectLegs(firstLeg, 0, secondLeg);
    data.itineraries = [buildItinerary(legs, { id: 'itinerary' })];
  }
}

async function createPhone(
  trips: TestTrip[],
  { now, platform = 'ios', clockErrorMs = 0, ...options }: PhoneOptions,
) {
  const services = await createTestServices({
    startTime: getFixtureTime(now),
    notificationPermission: 'granted',
    data: { stops: [], trips: [], vehicles: [], alerts: [] },
    ...options,
  });
  services.notifications.canRunInBackground = platform === 'android';
  // A ride does not read the stop cache, whose download takes about 70 requests.
  services.backend.setFailure('noResponse', 'stops');
  return new RideTestPhone(services, trips, clockErrorMs);
}

/** `continuation` is the trip that the vehicle runs next. `alightAt` is a stop of either trip. */
export async function followTrip({
  trip,
  continuation,
  alightAt,
  ...options
}: PhoneOptions & { trip: TestTrip; continuation?: TestTrip; alightAt: string }) {
  const trips = continuation ? [{ ...trip, continuationId: continuation.id }, continuation] : [trip];
  const phone = await createPhone(trips, options);
  const response = await phone.runtime.api.client.getTrip(
    { tripId: 'nmbs:T1', serviceDate: FIXTURE_DATE },
    'en',
  );
  const legs = listVehicleLegs(createVehicleLeg(response));
  const legIndex = trips.findIndex(({ stops }) => alightAt in stops);
  const stopSequence = getStopSequence(trips[legIndex], alightAt);
  phone.controller.followRide(createVehiclePlan(legs[legIndex], stopSequence, legs.slice(0, legIndex)));
  await jest.advanceTimersByTimeAsync(0);
  return phone;
}

export async function followItinerary({
  trips,
  isInSeatTransfer = false,
  ...options
}: PhoneOptions & { trips: [TestTrip, TestTrip]; isInSeatTransfer?: boolean }) {
  const phone = await createPhone([...trips], options);
  phone.isInSeatTransfer = isInSeatTransfer;
  const response = await phone.runtime.api.client.getItinerary('itinerary', 'en');
  phone.controller.followRide(createItineraryPlan(response, { type: 'currentLocation' }));
  await jest.advanceTimersByTimeAsync(0);
  return phone;
}
