import { act, screen } from '@testing-library/react-native';
import { getFixtureTime } from '../../dev/fixtures/fixtureTime';
import { ITINERARIES } from '../../dev/fixtures/itineraries';
import { cancelLeg } from '../../dev/fixtures/itineraryChanges';
import { PLANNER_ITINERARIES } from '../../dev/fixtures/plannerItineraries';
import { STOPS } from '../../dev/fixtures/stops';
import { CONTINUATION_TO_GENK, THROUGH_TRAIN_TRIPS } from '../../dev/fixtures/throughTrain';
import { cancelTrip, skipStops } from '../../dev/fixtures/tripChanges';
import { TRIPS } from '../../dev/fixtures/trips';
import { getLastPlanQuery } from '../planner/renderPlanner';
import { pressByLabel, pressControl } from '../userActions';
import { renderJourney, renderRide, updateTrip } from './renderRide';

describe('the ride sheet', () => {
  it.each([
    ['the headsign', 'Fort-Jaco'],
    ['the next stop', 'Next stop Poelaert'],
    ['the source of progress', 'Progress is calculated from live times.'],
  ])('shows %s', async (_description, expectedText) => {
    await renderRide();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('counts down to the alighting stop', async () => {
    await renderRide();

    expect(screen.getByLabelText(/^Get off at Janson, 13 min, 17:47 → 17:49, \+2 min/)).toBeOnTheScreen();
  });

  it.each([
    [1, false],
    [0, true],
  ])(
    'has %i notes about a locked phone with canRunInBackground %s',
    async (expectedCount, canRunInBackground) => {
      await renderRide(TRIPS.tram92, 'Janson', {
        setUpServices: ({ notifications }) => (notifications.canRunInBackground = canRunInBackground),
      });

      expect(screen.queryAllByText(/^A locked iPhone/)).toHaveLength(expectedCount);
    },
  );

  it('keeps the screen awake', async () => {
    const app = await renderRide();

    expect(app.services.isKeptAwake.get()).toBe(true);
  });

  it('lets the screen sleep once it is minimised', async () => {
    const app = await renderRide();

    await pressByLabel(app, 'Minimise');

    expect(app.services.isKeptAwake.get()).toBe(false);
  });

  it('closes when the rider ends the ride', async () => {
    const app = await renderRide();

    await pressByLabel(app, 'End');

    expect(screen.queryByLabelText(/^Get off at/)).toBeNull();
  });

  it.each([
    { behaviour: 'shows a warning', clockTime: '17:44', expectedText: /^No updates since 17:36/ },
    { behaviour: 'continues on its last times', clockTime: '17:44', expectedText: 'Next stop Faider' },
    {
      behaviour: 'says that its arrival is past',
      clockTime: '17:52',
      expectedText: 'Janson was expected at 17:49',
    },
  ])('$behaviour when the ride is lost', async ({ clockTime, expectedText }) => {
    const app = await renderRide();
    await app.setIsOnline(false);

    await updateTrip(app, TRIPS.tram92, clockTime);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('asks for another stop when the chosen one is skipped', async () => {
    const app = await renderRide();
    await updateTrip(app, skipStops(TRIPS.tram92, [7]));

    await pressByLabel(app, 'Choose another stop');
    await pressByLabel(app, 'Faider, 17:46');

    expect(screen.getByText('You get an alert after Stéphanie / Stefania')).toBeOnTheScreen();
  });

  it('offers a plan to the alighting stop of a cancelled trip', async () => {
    const app = await renderRide(TRIPS.tram92, 'Janson', { locationPermission: 'granted' });
    await updateTrip(app, cancelTrip(TRIPS.tram92));

    await pressByLabel(app, 'Plan another route');

    expect(getLastPlanQuery(app).to).toBe(STOPS.janson.id);
  });

  it('offers a plan from the terminus when the continuation is cancelled', async () => {
    const app = await renderRide(TRIPS.trainToEupen, 'Leuven', { data: { trips: THROUGH_TRAIN_TRIPS } });
    await updateTrip(app, cancelTrip(CONTINUATION_TO_GENK));

    await pressByLabel(app, 'New plan');

    expect(getLastPlanQuery(app)).toMatchObject({ from: STOPS.central.id, to: STOPS.leuven.id });
  });

  it('remembers the reminder that it offers for a long last segment', async () => {
    const app = await renderRide(TRIPS.trainToOostende, 'Gent-Sint-Pieters');

    await pressByLabel(app, /^Extra reminder/);

    expect(app.runtime.storage.settings.values.get().isArrivalReminderEnabled).toBe(true);
  });

  it('shows an error when the system rejects the scheduled notification', async () => {
    const app = await renderRide();
    jest
      .spyOn(app.services.notifications, 'scheduleNotification')
      .mockRejectedValue(new Error('Too many alarms'));

    await updateTrip(app, TRIPS.tram92);

    expect(screen.getByText(/^Your alert could not be set/)).toBeOnTheScreen();
  });

  it('opens the exact alarm setting while that is off', async () => {
    const app = await renderRide(TRIPS.tram92, 'Janson', {
      setUpServices: ({ notifications }) => (notifications.hasExactAlarmPermission = false),
    });

    await pressByLabel(app, 'Allow');

    expect(app.services.notifications.hasExactAlarmPermission).toBe(true);
  });
});

describe('the camera', () => {
  it('has no button while it follows the ride', async () => {
    await renderRide();

    expect(screen.queryByLabelText('Centre on my ride')).toBeNull();
  });

  it('returns to the ride from where the rider has panned', async () => {
    const app = await renderRide();
    const rideCamera = app.services.map.getCamera();
    await app.services.map.moveCamera({ center: { lat: 50.82, lon: 4.37 }, zoom: 14 });

    await pressByLabel(app, 'Centre on my ride');

    expect(app.services.map.getCamera()).toEqual(rideCamera);
  });
});

describe('the sheet reopens', () => {
  it('from the ride bar on another tab, also after a restart', async () => {
    const app = await renderRide();
    await app.restartApp();
    await pressControl(app, 'Plan', 'tab');

    await pressByLabel(app, 'Tram 92, Get off at Janson, 5 stops to go, 13 min');

    expect(screen.getByText('Next stop Poelaert')).toBeOnTheScreen();
  });

  it('from a press on the notification', async () => {
    const app = await renderRide();
    await pressByLabel(app, 'Minimise');

    await act(() => app.services.notifications.pressNotification());
    await app.advanceTime();

    expect(screen.getByText('Next stop Poelaert')).toBeOnTheScreen();
  });

  it.each([
    ['Minimise', 'Next stop Poelaert'],
    ['End', 'See what leaves near you'],
  ])(
    'at a launch from the notification unless the ride has ended: after "%s" the app shows "%s"',
    async (buttonLabel, expectedText) => {
      const app = await renderRide();
      await pressByLabel(app, buttonLabel);
      jest.spyOn(app.services.notifications, 'addPressListener').mockImplementationOnce((listener) => {
        listener();
        return () => undefined;
      });

      await app.restartApp();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('a followed itinerary', () => {
  it('offers a plan from the transfer stop when the transfer turns at risk', async () => {
    const app = await renderJourney(ITINERARIES.feasible);
    app.backend.data.itineraries = [{ ...ITINERARIES.atRisk, id: ITINERARIES.feasible.id }];
    await updateTrip(app, TRIPS.trainToMidi);

    await pressByLabel(app, 'New plan');

    expect(getLastPlanQuery(app)).toMatchObject({
      from: STOPS.midi.id,
      to: STOPS.louise.id,
      time: getFixtureTime('18:20'),
    });
  });

  describe('with a cancelled later leg', () => {
    async function renderCancelledLeg() {
      const app = await renderJourney(ITINERARIES.feasible);
      app.backend.data.itineraries = [cancelLeg(ITINERARIES.feasible, 2)];
      await updateTrip(app, TRIPS.trainToMidi);
    }

    it('marks that leg', async () => {
      await renderCancelledLeg();

      expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    });

    it('offers a new plan', async () => {
      await renderCancelledLeg();

      expect(screen.getByLabelText('New plan')).toBeOnTheScreen();
    });
  });

  describe('during a transfer', () => {
    async function renderTransfer() {
      const app = await renderJourney(ITINERARIES.feasible);
      await updateTrip(app, { ...TRIPS.trainToMidi, lastDepartedStopSequence: 3 }, '18:16');
    }

    it('shows the next departure', async () => {
      await renderTransfer();

      expect(screen.getByLabelText(/^Get on at Bruxelles-Midi \/ Brussel-Zuid, .*18:24/)).toBeOnTheScreen();
    });

    it('shows the transfer status', async () => {
      await renderTransfer();

      expect(screen.getByText('Feasible · 4 min spare')).toBeOnTheScreen();
    });
  });

  it('does not say where the next vehicle is while offline', async () => {
    const app = await renderJourney(ITINERARIES.feasible);
    await app.setIsOnline(false);

    await updateTrip(app, TRIPS.trainToMidi, '18:19');

    expect(screen.getByLabelText(/^Get on at Bruxelles-Midi/)).toBeOnTheScreen();
    expect(screen.queryByText('Not on its way yet')).toBeNull();
  });

  it('shows no transfer for a train that continues under another number', async () => {
    await renderJourney(PLANNER_ITINERARIES.inSeatTransfer);

    expect(screen.getByText('Get off at Leuven')).toBeOnTheScreen();
    expect(screen.queryByText('Then change to')).toBeNull();
  });
});
