import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getFixtureTime } from '../../dev/fixtures/fixtureTime';
import { buildJourney, GENT_TO_LOUISE, LOCATION_TO_LEUVEN } from '../../dev/fixtures/journeys';
import { STOPS } from '../../dev/fixtures/stops';
import { pressControl, typeSearchText } from '../userActions';
import { getLastPlanQuery, renderPlanner } from './renderPlanner';

describe('endpoints', () => {
  it('keeps the origin when Search chooses an address as the destination', async () => {
    const app = await renderPlanner(GENT_TO_LOUISE);

    await pressControl(app, /^To: /);
    await typeSearchText(app, 'chaussee');
    await pressControl(app, 'Chaussée de Gand, 1080 Molenbeek-Saint-Jean');

    expect(getLastPlanQuery(app)).toMatchObject({ from: STOPS.gentSintPieters.id, to: '50.857,4.327' });
  });

  it('names the municipality of an address', async () => {
    await renderPlanner({
      origin: { type: 'address', name: 'Markt', municipality: 'Brugge', lat: 51.209, lon: 3.224 },
    });

    expect(screen.getByText('Markt, Brugge')).toBeOnTheScreen();
  });

  it('keeps a swap after a visit to another tab', async () => {
    const app = await renderPlanner(GENT_TO_LOUISE);

    await pressControl(app, 'Swap origin and destination');
    await pressControl(app, 'Favourites', 'tab');
    await pressControl(app, 'Plan', 'tab');

    expect(getLastPlanQuery(app)).toMatchObject({ from: STOPS.louise.id, to: STOPS.gentSintPieters.id });
  });

  it('sends no request when both are the same', async () => {
    const app = await renderPlanner(buildJourney(STOPS.namur, STOPS.namur));

    expect(screen.getByText('You are already there')).toBeOnTheScreen();
    expect(app.backend.getRequests('plan')).toEqual([]);
  });
});

describe('my location', () => {
  it('asks for no permission before there is a destination', async () => {
    const app = await renderPlanner({});

    expect(app.services.location.promptCount).toBe(0);
  });

  it('does not plan again when the rider moves', async () => {
    const app = await renderPlanner(LOCATION_TO_LEUVEN);

    await act(() => app.services.location.position.set({ lat: 50.9, lon: 4.4, accuracyMeters: 5 }));
    await app.advanceTime();

    expect(app.backend.getRequests('plan')).toHaveLength(1);
  });

  it('is read again when the rider returns to outdated results', async () => {
    const app = await renderPlanner(LOCATION_TO_LEUVEN);
    await app.setIsInForeground(false);
    app.services.location.position.set({ lat: 50.9, lon: 4.4, accuracyMeters: 5 });
    await app.advanceTime(6 * 60_000);

    await app.setIsInForeground(true);

    expect(getLastPlanQuery(app).from).toBe('50.9,4.4');
  });

  it('is replaced through Search after a refusal', async () => {
    const app = await renderPlanner(LOCATION_TO_LEUVEN, {
      setUpServices: ({ location }) => (location.promptResult = 'denied'),
    });

    await pressControl(app, 'Choose a stop or address');

    expect(screen.getByPlaceholderText('Where from?')).toBeOnTheScreen();
  });

  it('plans once location is allowed in the system settings', async () => {
    const app = await renderPlanner(LOCATION_TO_LEUVEN, { locationPermission: 'blocked' });

    await app.setIsInForeground(false);
    app.services.location.permission = 'granted';
    await app.setIsInForeground(true);

    expect(app.backend.getRequests('plan')).toHaveLength(1);
  });

  it('reports a phone that gives no position', async () => {
    const app = await renderPlanner(LOCATION_TO_LEUVEN, {
      setUpServices: ({ location }) => location.position.set(null),
    });

    await app.advanceTime(10_000);

    expect(screen.getByText('Can’t find your location')).toBeOnTheScreen();
  });
});

describe('time and options', () => {
  it('reads 00:30 chosen at 23:50 as the coming night', async () => {
    const app = await renderPlanner(GENT_TO_LOUISE, { startTime: getFixtureTime('23:50') });

    await pressControl(app, 'Leave now');
    await fireEvent.press(within(screen.getByLabelText('Hour')).getByText('00'));
    await fireEvent.press(within(screen.getByLabelText('Minute')).getByText('30'));
    await pressControl(app, 'Show journeys');

    expect(getLastPlanQuery(app).time).toBe('2026-03-25T00:30:00+01:00');
  });

  it('plans to arrive by the chosen day', async () => {
    const app = await renderPlanner();

    await pressControl(app, 'Leave now');
    await fireEvent.press(screen.getByText('Arrive by'));
    await fireEvent.press(screen.getByText('Tomorrow'));
    await pressControl(app, 'Show journeys');

    expect(getLastPlanQuery(app)).toMatchObject({ arriveBy: 'true', time: '2026-03-25T17:40:00+01:00' });
  });

  it.each([
    { name: 'Bus', role: 'switch', expectedQuery: { modes: 'rail,metro,tram' } },
    { name: 'Slow', role: 'radio', expectedQuery: { walkSpeedMps: '0.8' } },
  ])('plans with $expectedQuery after a press on the option $name', async ({ name, role, expectedQuery }) => {
    const app = await renderPlanner();

    await pressControl(app, 'Options');
    await pressControl(app, name, role);

    expect(getLastPlanQuery(app)).toMatchObject(expectedQuery);
  });
});

describe('saving a route', () => {
  it.each([
    ['my location without coordinates', 'origin', { type: 'currentLocation' }],
    ['the name of the destination as its label', 'label', 'Leuven'],
  ])('stores %s', async (_description, fieldName, expectedValue) => {
    const app = await renderPlanner(LOCATION_TO_LEUVEN);

    await pressControl(app, 'Save this route');

    expect(app.runtime.storage.savedRoutes.items.get()[0]).toHaveProperty(fieldName, expectedValue);
  });

  it('shows an error when the write fails', async () => {
    const app = await renderPlanner();
    app.services.databases.isDiskFull = true;

    await pressControl(app, 'Save this route');

    expect(screen.getByText(/^Could not save on this phone/)).toBeOnTheScreen();
  });

  it('undoes a removal', async () => {
    const app = await renderPlanner(GENT_TO_LOUISE, {
      seedStorage: ({ savedRoutes }) => savedRoutes.addItem({ label: 'Office', ...GENT_TO_LOUISE }),
    });

    await pressControl(app, 'Remove from saved routes');
    await pressControl(app, 'Undo');

    expect(app.runtime.storage.savedRoutes.items.get()).toMatchObject([{ label: 'Office' }]);
  });
});
