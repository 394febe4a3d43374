import { ITINERARIES } from '../fixtures/itineraries';
import { cancelLeg } from '../fixtures/itineraryChanges';
import { PLANNER_ITINERARIES } from '../fixtures/plannerItineraries';
import { saveFavourites } from '../fixtures/savedData';
import { CONTINUATION_TO_GENK, THROUGH_TRAIN_TRIPS } from '../fixtures/throughTrain';
import { cancelTrip, skipStops } from '../fixtures/tripChanges';
import { TRIPS } from '../fixtures/trips';
import type { Scenario, ScenarioContext } from './scenario';
import { failNextRefresh } from './support/connectionSteps';
import { advanceClock, followItinerary, followTrip, type Step } from './support/rideSteps';
import { getVehicleRoute } from './support/routes';

const RIDE_BAR_LABEL = /, <?\d+\u00A0min$/;
const FAIDER_STOP_SEQUENCE = 6;
const JANSON_STOP_SEQUENCE = 7;

function defineScenario(name: string, steps: Step[], options: Partial<Scenario> = {}): Scenario {
  async function runSteps(context: ScenarioContext): Promise<void> {
    for (const step of steps) await step(context);
  }
  return { name, notificationPermission: 'granted', ...options, runSteps };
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
const tramRideSteps = [followTram, openSheet];
const departFaider = advanceClock(
  '17:46:30',
  { ...TRIPS.tram92, lastDepartedStopSequence: FAIDER_STOP_SEQUENCE },
  { lat: 50.82862, lon: 4.35579, bearing: 200 },
);
const departGent = advanceClock(
  '17:58',
  { ...TRIPS.trainToMidi, lastDepartedStopSequence: 2 },
  { lat: 50.94832, lon: 3.98533, bearing: 117 },
);
const reachMidi = advanceClock('18:17', { ...TRIPS.trainToMidi, lastDepartedStopSequence: 3 });
const cancelTram = advanceClock('17:38', cancelTrip(TRIPS.tram92));

const route = getVehicleRoute(TRIPS.tram92);
const throughTrain = {
  route: getVehicleRoute(TRIPS.trainToEupen),
  data: { trips: THROUGH_TRAIN_TRIPS },
};
const { inSeatTransfer } = PLANNER_ITINERARIES;
const cancelledConnection = cancelLeg(ITINERARIES.feasible, 2);

export const scenarios: Scenario[] = [
  defineScenario('following', tramRideSteps),
  defineScenario('alerted', [...tramRideSteps, departFaider]),
  defineScenario('choosing-the-stop', [pressFollow], { route }),
  defineScenario('permission-prompt', [pressFollow, chooseJanson], {
    route,
    notificationPermission: 'undetermined',
  }),
  defineScenario('replacing-a-ride', [followTrip(TRIPS.gentTramT1, 3), pressFollow, chooseJanson], { route }),
  defineScenario('editing-the-stop', [...tramRideSteps, ({ user }) => user.pressElement('Janson')]),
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
      advanceClock('18:24', { ...TRIPS.trainToEupen, lastDepartedStopSequence: 2 }),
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
      advanceClock('17:40', cancelTrip(CONTINUATION_TO_GENK)),
    ],
    throughTrain,
  ),
  defineScenario('lost', [...tramRideSteps, goOffline, advanceClock('17:42:30', TRIPS.tram92)]),
  defineScenario('cancelled', [...tramRideSteps, cancelTram]),
  defineScenario('stop-skipped', [
    ...tramRideSteps,
    advanceClock('17:38', skipStops(TRIPS.tram92, [JANSON_STOP_SEQUENCE]), {}),
  ]),
  defineScenario('boarding-stop-skipped', [
    followTrip(TRIPS.tram92, JANSON_STOP_SEQUENCE, 4),
    openSheet,
    advanceClock('17:38', skipStops(TRIPS.tram92, [4]), {}),
  ]),
  defineScenario('arrived', [
    ...tramRideSteps,
    advanceClock(
      '17:49:20',
      { ...TRIPS.tram92, lastDepartedStopSequence: JANSON_STOP_SEQUENCE },
      { lat: 50.82571, lon: 4.35428, bearing: 190 },
    ),
  ]),
  defineScenario('notifications-refused', tramRideSteps, { notificationPermission: 'blocked' }),
  defineScenario('android-without-exact-alarms', [followTrip(TRIPS.gentTramT1, 3), openSheet], {
    setUpServices: ({ notifications }) =>
      Object.assign(notifications, { canRunInBackground: true, hasExactAlarmPermission: false }),
  }),
  defineScenario('timetable-only', [followTrip(TRIPS.bus38, 3), openSheet]),
  defineScenario('operator-down', [followTrip(TRIPS.bus38, 3), openSheet], {
    data: { unavailableOperatorIds: ['stib'] },
  }),
  defineScenario('reconnecting', [...tramRideSteps, failRequests]),
  defineScenario('unavailable', [
    ...tramRideSteps,
    failRequests,
    ({ user, t }) => user.waitForElement(t('general.retry')),
  ]),
  defineScenario('offline', [...tramRideSteps, goOffline]),
  defineScenario('bar', [followTram, openFavourites], { seedStorage: saveFavourites }),
  defineScenario('bar-on-the-map', [followItinerary(ITINERARIES.atRisk), departGent]),
  defineScenario('bar-alerted', [followTram, departFaider, openFavourites], { seedStorage: saveFavourites }),
  defineScenario('bar-cancelled', [followTram, cancelTram, openFavourites], { seedStorage: saveFavourites }),
];
