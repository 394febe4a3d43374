import { screen } from '@testing-library/react-native';
import { THROUGH_TRAIN_TRIPS } from '../../dev/fixtures/throughTrain';
import { TRIPS } from '../../dev/fixtures/trips';
import { skipStops } from '../../dev/fixtures/tripChanges';
import { renderVehicleSheet } from '../map/renderMap';
import { renderPlanner } from '../planner/renderPlanner';
import { pressByLabel, pressControl } from '../userActions';
import { followFromVehicleSheet } from './renderRide';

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
])('follows one ride at a time after "%s"', async (answer, expectedTripId) => {
  const app = await renderPlanner(undefined, { notificationPermission: 'granted' });
  await pressByLabel(app, /^\d\d:\d\d – .*Feasible/);
  await pressByLabel(app, 'Follow this journey');
  await pressControl(app, 'Plan', 'tab');
  await pressByLabel(app, 'Close');
  await pressByLabel(app, /^\d\d:\d\d – .*Tight/);
  await pressByLabel(app, 'Follow this journey');

  await pressByLabel(app, answer);

  expect(app.runtime.storage.ride.value.get()?.tripId).toBe(expectedTripId);
});
