import { screen } from '@testing-library/react-native';
import { ALERTS } from '../../dev/fixtures/alerts';
import { getFixtureTime } from '../../dev/fixtures/fixtureTime';
import { ROUTES } from '../../dev/fixtures/routes';
import { saveMaxFavourites } from '../../dev/fixtures/savedData';
import { buildStop, getMemberStop, STOPS } from '../../dev/fixtures/stops';
import { buildDeparture } from '../../dev/fixtures/tripBuilders';
import * as departureText from '../../src/features/departures/row/departureText';
import { pressByLabel } from '../userActions';
import { renderSelection, renderStopSheet, renderStreetMap } from './renderMap';

function getListedLines() {
  return screen
    .queryAllByLabelText(/^(Train|Metro|Tram|Bus) \w+, .*\d\d:\d\d/)
    .map(({ props }) => props.accessibilityLabel.split(', ')[0]);
}

it('opens from a stop on the map', async () => {
  const app = await renderStreetMap();

  await app.services.map.pressFeature('stops', STOPS.poelaert.id);

  expect(await screen.findByRole('heading', { name: 'Poelaert' })).toBeOnTheScreen();
});

it('has a badge for each operator', async () => {
  await renderStopSheet({ data: { departures: [] } });

  expect(screen.getAllByText(/^(NMBS\/SNCB|STIB\/MIVB)$/)).toHaveLength(2);
});

it("shows the stop's alert", async () => {
  await renderStopSheet({ data: { departures: [], alerts: [ALERTS.detour] } });

  expect(screen.getByText('Works: bus 71 is diverted')).toBeOnTheScreen();
});

it.each([
  { wheelchairBoarding: true, expectedSymbolCount: 1 },
  { wheelchairBoarding: false, expectedSymbolCount: 0 },
  { wheelchairBoarding: null, expectedSymbolCount: 0 },
])(
  'has $expectedSymbolCount wheelchair symbols for wheelchairBoarding $wheelchairBoarding',
  async ({ wheelchairBoarding, expectedSymbolCount }) => {
    await renderStopSheet({ data: { stops: [{ ...STOPS.central, wheelchairBoarding }], departures: [] } });

    expect(screen.queryAllByLabelText('Wheelchair accessible')).toHaveLength(expectedSymbolCount);
  },
);

it('names an operator whose live data is down', async () => {
  await renderStopSheet({ data: { departures: [], unavailableOperatorIds: ['nmbs'] } });

  expect(screen.getByText('No live data from NMBS/SNCB. Showing the timetable.')).toBeOnTheScreen();
});

describe('a row', () => {
  it('shows the scheduled time, the live time and the delay together', async () => {
    const departures = [buildDeparture({ scheduledTime: getFixtureTime('16:54'), delaySec: 19 * 60 })];

    await renderStopSheet({ startTime: getFixtureTime('16:50'), data: { departures } });

    expect(screen.getByText('16:54')).toBeOnTheScreen();
    expect(screen.getByText('17:13')).toBeOnTheScreen();
    expect(screen.getByText('+19 min')).toBeOnTheScreen();
  });

  it('shows Belgian time, noted as such, on a phone in London', async () => {
    const departures = [buildDeparture({ scheduledTime: '2026-03-24T14:25:00+01:00' })];

    await renderStopSheet({ startTime: '2026-03-24T13:20:00Z', deviceUtcOffsetSec: 0, data: { departures } });

    expect(screen.getByText('14:25')).toBeOnTheScreen();
    expect(screen.getByText('Belgian time · now 14:20')).toBeOnTheScreen();
  });

  it('is one sentence for a screen reader', async () => {
    const departures = [buildDeparture({ delaySec: 185, platformCode: '5', scheduledPlatformCode: '3' })];

    await renderStopSheet({ data: { departures } });

    expect(
      screen.getByLabelText('Train IC, 7 min, Oostende, 17:40 → 17:43, +3 min, Platform 3 → 5'),
    ).toBeOnTheScreen();
  });

  it("gives a Brussels headsign in the rider's language", async () => {
    await renderStopSheet({
      data: { departures: [buildDeparture({ headsign: 'Bruxelles-Midi / Brussel-Zuid' })] },
      seedStorage: ({ settings }) => settings.updateValues({ language: 'nl' }),
    });

    expect(screen.getByText('Brussel-Zuid')).toBeOnTheScreen();
  });

  it('gives the side of the road for a tram', async () => {
    await renderSelection({ type: 'stop', stopId: STOPS.faider.id });

    expect(screen.getByText('towards Janson')).toBeOnTheScreen();
  });

  it('renders again only when its text changes', async () => {
    const departures = [
      buildDeparture({ tripId: 'leaves', scheduledTime: getFixtureTime('17:36:30') }),
      buildDeparture({ tripId: 'countsDown', scheduledTime: getFixtureTime('17:50') }),
      buildDeparture({ tripId: 'showsClockTime', scheduledTime: getFixtureTime('18:50'), delaySec: 60 }),
    ];
    const app = await renderStopSheet({ data: { departures } });
    const formatRowLabel = jest.spyOn(departureText, 'formatSpokenDeparture');

    departures[2].delaySec = 70;
    await app.advanceTime(61_000);

    expect(formatRowLabel.mock.calls.map(([item]) => item.tripId)).toEqual(['countsDown']);
  });
});

describe('filters', () => {
  it('select by mode', async () => {
    const app = await renderStopSheet();

    await pressByLabel(app, 'Metro');

    expect(getListedLines().sort()).toEqual(['Metro 1', 'Metro 5']);
  });

  it('select by line', async () => {
    const app = await renderStopSheet();

    await pressByLabel(app, 'Line');
    await pressByLabel(app, 'Bus 71, STIB/MIVB');

    expect(getListedLines()).toEqual(['Bus 71']);
  });

  it('select by a member stop that is pressed on the map', async () => {
    const app = await renderStopSheet();

    await app.services.map.pressFeature('member-stops', getMemberStop(STOPS.central, '6').id);

    expect(getListedLines()).toEqual(['Train S1']);
  });

  it('move the selection marker to their member stop', async () => {
    const platform = getMemberStop(STOPS.central, '6');
    const app = await renderStopSheet();

    await app.services.map.pressFeature('member-stops', platform.id);

    expect(app.services.map.getSource('selection').data.features).toMatchObject([
      { geometry: { coordinates: [platform.lon, platform.lat] } },
    ]);
  });

  it('label a member stop without a platform code with its next stop', async () => {
    const departure = buildDeparture({ stopId: 'stib:south', routeId: ROUTES.tram92.id });
    const memberStop = buildStop({
      id: 'stib:south',
      localName: 'Faider',
      parentStationId: STOPS.faider.id,
      nextStopName: 'Janson',
    });

    await renderSelection(
      { type: 'stop', stopId: STOPS.faider.id, filter: { type: 'memberStop', stopId: memberStop.id } },
      { data: { stops: [STOPS.faider, memberStop], departures: [departure] } },
    );

    expect(screen.getByRole('button', { name: 'Towards Janson' })).toBeOnTheScreen();
  });

  it('are remembered by a favourite', async () => {
    const app = await renderStopSheet();
    await pressByLabel(app, 'Bus');
    await pressByLabel(app, 'Add to favourites');

    await app.restartApp();

    expect(getListedLines()).toEqual(['Bus 38', 'Bus 71']);
  });
});

it('restores a removed favourite with Undo', async () => {
  const app = await renderStopSheet({
    seedStorage: ({ favourites }) => favourites.addItem(STOPS.central, 'Work'),
  });

  await pressByLabel(app, 'Remove from favourites');
  await pressByLabel(app, 'Undo');

  expect(app.runtime.storage.favourites.items.get()).toMatchObject([{ label: 'Work' }]);
});

it('names the limit when the rider stars a 51st stop', async () => {
  const stop = buildStop({ id: 'stib:extra', localName: 'Extra', lat: 50.5, lon: 5.5 });
  const app = await renderSelection(
    { type: 'stop', stopId: stop.id },
    { data: { stops: [stop] }, seedStorage: saveMaxFavourites },
  );

  await pressByLabel(app, 'Add to favourites');

  expect(screen.getByText('You can keep 50 favourites. Delete one first.')).toBeOnTheScreen();
});

it('gives the next departure when nothing leaves for 90 minutes', async () => {
  await renderStopSheet({
    data: { departures: [buildDeparture({ scheduledTime: getFixtureTime('29:12') })] },
  });

  expect(screen.getByText('Next departure: tomorrow 05:12, Train IC to Oostende.')).toBeOnTheScreen();
});

describe('later departures', () => {
  async function loadLaterTrain(clockTime: string) {
    const laterTrain = buildDeparture({
      tripId: 'later',
      headsign: 'Namur',
      scheduledTime: getFixtureTime(clockTime),
    });
    const app = await renderStopSheet({
      data: { departures: [buildDeparture({ headsign: 'Oostende' }), laterTrain] },
    });
    await pressByLabel(app, 'Later departures');
    return app;
  }

  it('extend the list', async () => {
    await loadLaterTrain('19:30');

    expect(screen.getAllByText(/^(Oostende|Namur)$/)).toHaveLength(2);
  });

  it('continue after a night without service, under the name of the day', async () => {
    await loadLaterTrain('29:12');

    expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
  });

  it('list a departure once when it enters the first 90 minutes', async () => {
    const app = await loadLaterTrain('19:06:10');

    await app.advanceTime(20_000);

    expect(screen.getAllByText('Namur')).toHaveLength(1);
  });
});

it('keeps the departures under "Live data unavailable" after the retries', async () => {
  const app = await renderStopSheet({ data: { departures: [buildDeparture({ delaySec: 185 })] } });

  app.backend.setFailure('serverError', 'departures');
  await app.advanceTime(35_000);

  expect(screen.getByText('Live data unavailable · as of 17:36')).toBeOnTheScreen();
  expect(screen.getByText('was +3 min · Platform 4')).toBeOnTheScreen();
});

it('says that an unknown stop no longer exists', async () => {
  await renderSelection({ type: 'stop', stopId: 'stib:removed' });

  expect(screen.getByText('This stop no longer exists')).toBeOnTheScreen();
});

it.each([
  { action: 'Plan from here', expectedField: /^From: Bruxelles-Central/ },
  { action: 'Plan to here', expectedField: /^To: Bruxelles-Central/ },
])('fills the planner with "$action"', async ({ action, expectedField }) => {
  const app = await renderStopSheet();

  await pressByLabel(app, 'Plan trip');
  await pressByLabel(app, action);

  expect(screen.getByLabelText(expectedField)).toBeOnTheScreen();
});
