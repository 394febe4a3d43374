import type { Itinerary, VehiclePosition } from '@transit/core';
import {
  createItineraryPlan,
  createVehicleLeg,
  createVehiclePlan,
} from '../../../src/features/ride/model/ridePlans';
import { getFixtureSec } from '../../fixtures/fixtureTime';
import { GENT_TO_LOUISE } from '../../fixtures/journeys';
import { buildVehicle, type TripFixture } from '../../fixtures/tripBuilders';
import type { ScenarioContext } from '../scenario';

export type Step = (context: ScenarioContext) => unknown;

export function followTrip(
  { trip }: TripFixture,
  alightStopSequence: number,
  boardStopSequence?: number,
): Step {
  return async ({ runtime: { api, rideController, storage } }) => {
    const request = { tripId: trip.id, serviceDate: trip.serviceDate };
    const leg = createVehicleLeg(
      await api.client.getTrip(request, storage.language.get()),
      boardStopSequence,
    );
    rideController.followRide(createVehiclePlan(leg, alightStopSequence));
  };
}

export function followItinerary({ id }: Itinerary): Step {
  return async ({ runtime: { api, rideController, storage } }) => {
    const response = await api.client.getItinerary(id, storage.language.get());
    rideController.followRide(createItineraryPlan(response, GENT_TO_LOUISE.destination));
  };
}

/** Moves the clock, and serves `fixture` and `vehicle` from then on. */
export function advanceClock(
  clockTime: string,
  fixture: TripFixture,
  vehicle?: Partial<VehiclePosition>,
): Step {
  return ({ services: { backend, deviceClock }, runtime }) => {
    const timestamp = getFixtureSec(clockTime);
    const { id: tripId, routeId } = fixture.trip;
    deviceClock.advanceTime(timestamp * 1000 - deviceClock.getEpochMs());
    backend.data.trips = [fixture, ...backend.data.trips];
    backend.data.vehicles = vehicle ? [buildVehicle({ tripId, routeId, timestamp, ...vehicle })] : [];
    runtime.rideController.poller.restartPolling();
  };
}
