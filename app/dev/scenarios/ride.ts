import type { Itinerary, VehiclePosition } from '@transit/core';
import {
  createItineraryPlan,
  createVehicleLeg,
  createVehiclePlan,
} from '../../src/features/ride/model/ridePlans';
import { getFixtureSec } from '../fixtures/fixtureTime';
import { ITINERARIES } from '../fixtures/itineraries';
import { GENT_TO_LOUISE } from '../fixtures/journeys';
import { cancelLeg, PLANNER_ITINERARIES } from '../fixtures/plannerItineraries';
import { saveFavourites } from '../fixtures/savedData';
import { CONTINUATION_TO_GENK, THROUGH_TRAIN_TRIPS } from '../fixtures/throughTrain';
import { buildVehicle, type TripFixture } from '../fixtures/tripBuilders';
import { cancelTrip, skipStops } from '../fixtures/tripChanges';
import { TRIPS } from '../fixtures/trips';
import { failNextRefresh, getMapRoute } from './mapSetup';
import type { Scenario, ScenarioContext } from './scenario';

type Step = (context: ScenarioContext) => unknown;

const RIDE_BAR_LABEL = /, <?\d+\u00A0min$/;
const FAIDER_STOP_SEQUENCE = 6;
const JANSON_STOP_SEQUENCE = 7;

function defineScenario(name: string, steps: Step[], options: Partial<Scenario> = {}): Scenario {
  async function runSteps(context: ScenarioContext): Promise<void> {
    for (const step of steps) await step(context);
  }
  return { name, notificationPermission: 'granted', ...options, runSteps };
}

function followTrip({ trip }: TripFixture, alightStopSequence: number, boardStopSequence?: number): Step {
  return async ({ runtime: { api, rideController, storage } }) => {
    const request = { tripId: trip.id, serviceDate: trip.serviceDate };
    const leg = createVehicleLeg(
      await api.client.getTrip(request, storage.language.get()),
      boardStopSequence,
    );
    rideController.followRide(createVehiclePlan(leg, alightStopSequence));
  };
}

function followItinerary({ id }: Itinerary): Step {
  return async ({ runtime: { api, rideController, storage } }) => {
    const response = await api.client.getItinerary(id, storage.language.get());
    rideController.followRide(createItineraryPlan(response, GENT_TO_LOUISE.destination));
  };
}

/** Moves the clock, and serves `fixture` and `vehicle` from then on. */
function advanceTo(clockTime: string, fixture: TripFixture, vehicle?: Partial<VehiclePosition>): Step {
  return ({ services: { backend, deviceClock }, runtime }) => {
    const timestamp = getFixtureSec(clockTime);
    const { id: tripId, routeId } = fixture.trip;
    deviceClock.advanceTime(timestamp * 1000 - deviceClock.getEpochMs());
    backend.data.trips = [fixture, ...backend.data.trips];
    backend.data.vehicles = vehicle ? [buildVehicle({ tripId, routeId, timestamp, ...vehicle })] : [];
    runtime.rideController.poller.restartPolling();
  };
}

const openSheet: Step = async ({ user, t }) => {
  await user.pressElement(RIDE_BAR_LABEL);
  await user.waitForElement(t('ride.end'));
};
const openFavourites: Step = ({ user, t }) => user.pressElement(t('general.tabs.favourites'));
const goOffline: Step = ({ services }) => services.connectivity.isOnline.set(false);
const failRequests: Step = ({ services }) => failNextRefresh(services);
const pressFollow: Step = ({ user, t }) => user.pressElement(t('ride.followRide'));
const chooseJanson: Step = ({ user }) => user.pressElement('Janson, 17:49');

const followTram = followTrip(TRIPS.tram92, JANSON_STOP_SEQUENCE);
const showTramRide = [followTram, openSheet];
const departFaider = advanceTo(
  '17:46:30',
  { ...TRIPS.tram92, lastDepartedStopSequence: FAIDER_STOP_SEQUENCE },
  { lat: 50.82862, lon: 4.35579, bearing: 200 },
);
const departGent = advanceTo(
  '17:58',
  { ...TRIPS.trainToMidi, lastDepartedStopSequence: 2 },
  { lat: 50.94832, lon: 3.98533, bearing: 117 },
);
const reachMidi = advanceTo('18:17', { ...TRIPS.trainToMidi, lastDepartedStopSequence: 3 });
const cancelTram = advanceTo('17:38', cancelTrip(TRIPS.tram92));

const { id: tripId, serviceDate } = TRIPS.tram92.trip;
const route = getMapRoute({ type: 'vehicle', tripId, serviceDate });
const throughTrain = {
  route: getMapRoute({ type: 'vehicle', tripId: TRIPS.trainToEupen.trip.id, serviceDate }),
  data: { trips: THROUGH_TRAIN_TRIPS },
};
const { inSeatTransfer } = PLANNER_ITINERARIES;
const cancelledConnection = cancelLeg(ITINERARIES.feasible, 2);

export const scenarios: Scenario[] = [
  defineScenario('following', showTramRide),
  defineScenario('alerted', [...showTramRide, departFaider]),
  defineScenario('choosing-the-stop', [pressFollow], { route }),
  defineScenario('permission-prompt', [pressFollow, chooseJanson], {
    route,
    notificationPermission: 'undetermined',
  }),
  defineScenario('replacing-a-ride', [followTrip(TRIPS.gentTramT1, 3), pressFollow, chooseJanson], { route }),
  defineScenario('editing-the-stop', [...showTramRide, ({ user }) => user.pressElement('Janson')]),
  defineScenario('waiting-to-board', [followTrip(TRIPS.trainToOostende, 4, 2), openSheet]),
  defineScenario('transfer-feasible', [followItinerary(ITINERARIES.feasible), openSheet, departGent]),
  defineScenario('transfer-at-risk', [followItinerary(ITINERARIES.atRisk), openSheet, departGent]),
  defineScenario('transfer-cancelled', [followItinerary(cancelledConnection), openSheet, departGent], {
    data: { itineraries: [cancelledConnection] },
  }),
  defineScenario('changing', [followItinerary(ITINERARIES.feasible), openSheet, reachMidi]),
  defineScenario(
    'staying-aboard',
    [
      followItinerary(inSeatTransfer),
      openSheet,
      advanceTo('18:24', { ...TRIPS.trainToEupen, lastDepartedStopSequence: 2 }),
    ],
    { data: { itineraries: [inSeatTransfer] } },
  ),
  defineScenario('choosing-a-stop-of-the-continuation', [pressFollow], throughTrain),
  defineScenario(
    'continuation-cancelled',
    [
      pressFollow,
      ({ user }) => user.pressElement('Leuven, 18:54'),
      ({ user, t }) => user.waitForElement(t('ride.end')),
      advanceTo('17:40', cancelTrip(CONTINUATION_TO_GENK)),
    ],
    throughTrain,
  ),
  defineScenario('lost', [...showTramRide, goOffline, advanceTo('17:42:30', TRIPS.tram92)]),
  defineScenario('cancelled', [...showTramRide, cancelTram]),
  defineScenario('stop-skipped', [
    ...showTramRide,
    advanceTo('17:38', skipStops(TRIPS.tram92, [JANSON_STOP_SEQUENCE]), {}),
  ]),
  defineScenario('boarding-stop-skipped', [
    followTrip(TRIPS.tram92, JANSON_STOP_SEQUENCE, 4),
    openSheet,
    advanceTo('17:38', skipStops(TRIPS.tram92, [4]), {}),
  ]),
  defineScenario('arrived', [
    ...showTramRide,
    advanceTo(
      '17:49:20',
      { ...TRIPS.tram92, lastDepartedStopSequence: JANSON_STOP_SEQUENCE },
      { lat: 50.82571, lon: 4.35428, bearing: 190 },
    ),
  ]),
  defineScenario('notifications-refused', showTramRide, { notificationPermission: 'blocked' }),
  defineScenario('android-without-exact-alarms', [followTrip(TRIPS.gentTramT1, 3), openSheet], {
    setUpServices: ({ notifications }) =>
      Object.assign(notifications, { canRunInBackground: true, hasExactAlarmPermission: false }),
  }),
  defineScenario('timetable-only', [followTrip(TRIPS.bus38, 3), openSheet]),
  defineScenario('operator-down', [followTrip(TRIPS.bus38, 3), openSheet], {
    data: { unavailableOperatorIds: ['stib'] },
  }),
  defineScenario('reconnecting', [...showTramRide, failRequests]),
  defineScenario('unavailable', [
    ...showTramRide,
    failRequests,
    ({ user, t }) => user.waitForElement(t('general.retry')),
  ]),
  defineScenario('offline', [...showTramRide, goOffline]),
  defineScenario('bar', [followTram, openFavourites], { seedStorage: saveFavourites }),
  defineScenario('bar-on-the-map', [followItinerary(ITINERARIES.atRisk), departGent]),
  defineScenario('bar-alerted', [followTram, departFaider, openFavourites], { seedStorage: saveFavourites }),
  defineScenario('bar-cancelled', [followTram, cancelTram, openFavourites], { seedStorage: saveFavourites }),
];
