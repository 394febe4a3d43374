import { screen } from '@testing-library/react-native';
import type { TripResponse } from '@transit/core';
import { FIXTURE_NOW_SEC } from '../../dev/fixtures/fixtureTime';
import { THROUGH_TRAIN_TRIPS } from '../../dev/fixtures/throughTrain';
import { TRIPS } from '../../dev/fixtures/trips';
import { skipStops } from '../../dev/fixtures/tripChanges';
import { renderVehicleSheet } from '../map/renderMap';
import { renderPlanner } from '../planner/renderPlanner';
import { runServerScript } from '../support/runServerScript';
import { pressByLabel, pressControl } from '../userActions';
import { buildTestTrip } from './buildTestTrip';
import { followFromVehicleSheet, renderRide } from './renderRide';

it('offers only the served stops ahead of the vehicle', async () => {
  const app = await renderVehicleSheet(TRIPS.tram92, {
    data: { trips: [skipStops(TRIPS.tram92, [4, 5, 6])] },
  });

  await pressByLabel(app, 'Follow this ride');

  const labels = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['Poelaert, 17:41', 'Janson, 17:49', 'Ma Campagne, 17:51']);
});

it('follows a train to a stop of the trip that it continues as', async () => {
  const app = await renderVehicleSheet(TRIPS.trainToEupen, {
    notificationPermission: 'granted',
    data: { trips: THROUGH_TRAIN_TRIPS },
  });

  await followFromVehicleSheet(app, 'Leuven');

  expect(screen.getByText(/^Stay on board at Bruxelles-Central/)).toBeOnTheScreen();
});

describe('on first use', () => {
  it('explains the notification before the system prompt', async () => {
    const app = await renderVehicleSheet();

    await followFromVehicleSheet(app, 'Janson');

    expect(screen.getByText('Get an alert before your stop')).toBeOnTheScreen();
    expect(app.services.notifications.promptCount).toBe(0);
  });

  it('follows the ride with a notice when notifications are refused', async () => {
    const app = await renderVehicleSheet();
    app.services.notifications.promptResult = 'blocked';

    await followFromVehicleSheet(app, 'Janson');
    await pressByLabel(app, 'Continue');

    expect(screen.getByText('Your stop comes after Faider')).toBeOnTheScreen();
    expect(screen.getByText('Notifications are off, so no alert will be sent.')).toBeOnTheScreen();
  });

  it('lets a rider who skipped the prompt turn notifications on', async () => {
    const app = await renderVehicleSheet();
    await followFromVehicleSheet(app, 'Janson');
    await pressByLabel(app, 'Not now');

    await pressByLabel(app, 'Turn on');

    expect(screen.getByText('You get an alert after Faider')).toBeOnTheScreen();
  });
});

it.each([
  ['Switch to this ride', TRIPS.trainToEupen.trip.id],
  ['Keep my current ride', TRIPS.trainToMidi.trip.id],
])('follows one ride at a time after "%s"', async (buttonLabel, expectedTripId) => {
  const app = await renderPlanner(undefined, { notificationPermission: 'granted' });
  await pressByLabel(app, /^\d\d:\d\d – .*Feasible/);
  await pressByLabel(app, 'Follow this journey');
  await pressControl(app, 'Plan', 'tab');
  await pressByLabel(app, 'Close');
  await pressByLabel(app, /^\d\d:\d\d – .*Tight/);
  await pressByLabel(app, 'Follow this journey');

  await pressByLabel(app, buttonLabel);

  expect(app.runtime.storage.ride.value.get()?.tripId).toBe(expectedTripId);
});

it.each([
  { progress: { departedStop: 'A' }, expectedText: 'Progress is reported by the vehicle.' },
  { progress: { delaySec: null }, expectedText: 'No live data: following the timetable.' },
])('starts with the note "$expectedText" for $progress', async ({ progress, expectedText }) => {
  const trip = buildTestTrip({ stops: { A: '17:34', B: '17:40', C: '17:45' }, ...progress }, FIXTURE_NOW_SEC);

  await renderRide(trip, 'C', { data: { trips: [trip] } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('a trip that passes stop X without serving it', () => {
  const timetable = `
    trip  A      X        C
    T1    10:00  (10:05)  10:10`;
  const trip: TripResponse = runServerScript('printTrip.ts', [
    JSON.stringify({ now: '10:01', timetable }),
    'delijn:T1',
  ]);
  const options = { startTime: trip.serverTime, data: { trips: [trip], routes: trip.routes } };

  it('does not offer X as the alighting stop', async () => {
    const app = await renderRide(trip, 'C', options);

    await pressByLabel(app, /Change stop$/);

    expect(screen.getByRole('radio')).toHaveAccessibleName('C, 10:10');
  });

  it('notifies on departure from the stop before X', async () => {
    const app = await renderRide(trip, 'C', options);

    expect(app.services.notifications.delivered.get()).toHaveLength(1);
  });
});
