import { act, screen } from '@testing-library/react-native';
import type { Itinerary } from '@transit/core';
import { getFixtureTime } from '../../dev/fixtures/fixtureTime';
import { ITINERARIES } from '../../dev/fixtures/itineraries';
import { buildItinerary, buildTransitLeg } from '../../dev/fixtures/itineraryBuilders';
import { buildJourney, GENT_TO_LOUISE, LOCATION_TO_LEUVEN } from '../../dev/fixtures/journeys';
import { buildStop, STOPS } from '../../dev/fixtures/stops';
import { TRIPS } from '../../dev/fixtures/trips';
import type { Journey } from '../../src/features/planner';
import type { AppStorage } from '../../src/storage/appStorage';
import { getLastPlanQuery, getResultLabels, renderPlanner } from '../planner/renderPlanner';
import type { RenderOptions } from '../renderWithRuntime';
import { pressControl } from '../userActions';
import { chooseMenuAction, getCardTitles, renameCard, renderFavourites } from './renderFavourites';

function renderSavedRoute(journey: Journey, options: RenderOptions = {}) {
  return renderFavourites({
    ...options,
    seedStorage: ({ savedRoutes }) => savedRoutes.addItem({ ...journey, label: 'Home' }),
  });
}

function saveThirtyRoutes({ savedRoutes }: AppStorage) {
  for (let index = 0; index < 30; index++) {
    const origin = buildStop({ id: `tec:${index}`, localName: `Stop ${index}` });
    savedRoutes.addItem({ ...buildJourney(origin, STOPS.louise), label: origin.localName });
  }
}

describe('the next journey', () => {
  it.each([
    { endpoint: 'plan', expectedCount: 1 },
    { endpoint: 'itinerary', expectedCount: 3 },
  ] as const)('sends $expectedCount $endpoint requests in 41 s', async ({ endpoint, expectedCount }) => {
    const app = await renderSavedRoute(GENT_TO_LOUISE);

    await app.advanceTime(41_000);

    expect(app.backend.getRequests(endpoint)).toHaveLength(expectedCount);
  });

  it('is not the one at risk when another is feasible', async () => {
    await renderSavedRoute(GENT_TO_LOUISE, {
      data: { itineraries: [ITINERARIES.atRisk, ITINERARIES.feasible] },
    });

    expect(getResultLabels()).toEqual([expect.stringContaining('Feasible')]);
  });

  it('stays with its time when the phone goes offline', async () => {
    const app = await renderSavedRoute(GENT_TO_LOUISE);

    await app.setIsOnline(false);

    expect(getResultLabels()).toHaveLength(1);
    expect(screen.getByText('Offline · as of 17:36')).toBeOnTheScreen();
  });

  it('is not shown as live when the server no longer finds it', async () => {
    const app = await renderSavedRoute(GENT_TO_LOUISE);

    app.backend.setFailure('notFound', 'itinerary');
    await app.advanceTime(20_000);

    expect(screen.getByText('Live data unavailable · as of 17:36')).toBeOnTheScreen();
  });
});

describe('when the 17:44 of the plan is due', () => {
  const trainAt1744 = buildTransitLeg(TRIPS.trainToMidi, 2);
  const trainAt1754 = buildTransitLeg(TRIPS.trainToEupen);

  function renderBeforeDeparture(itineraries: Itinerary[]) {
    return renderSavedRoute(GENT_TO_LOUISE, { startTime: getFixtureTime('17:44:30'), data: { itineraries } });
  }

  it('shows the following itinerary without planning again', async () => {
    const app = await renderBeforeDeparture([buildItinerary([trainAt1744]), buildItinerary([trainAt1754])]);

    await app.advanceTime(31_000);

    expect(getResultLabels()).toEqual([expect.stringMatching(/^17:54/)]);
    expect(app.backend.getRequests('plan')).toHaveLength(1);
  });

  it('keeps the train if its delay has grown', async () => {
    const app = await renderBeforeDeparture([buildItinerary([trainAt1744]), buildItinerary([trainAt1754])]);
    app.backend.data.itineraries[0] = buildItinerary([{ ...trainAt1744, departureDelaySec: 480 }]);
    await app.advanceTime(20_000);

    await app.advanceTime(11_000);

    expect(getResultLabels()).toEqual([expect.stringMatching(/^17:48/)]);
  });

  it('plans again if it was the last itinerary', async () => {
    const app = await renderBeforeDeparture([buildItinerary([trainAt1744])]);
    app.backend.data.itineraries.push(buildItinerary([trainAt1754]));

    await app.advanceTime(31_000);

    expect(getResultLabels()).toEqual([expect.stringMatching(/^17:54/)]);
  });

  it('does not plan again behind another tab', async () => {
    const app = await renderBeforeDeparture([buildItinerary([trainAt1744])]);
    await pressControl(app, 'Disruptions', 'tab');

    await app.advanceTime(31_000);

    expect(app.backend.getRequests('plan')).toHaveLength(1);
  });
});

describe('a route from the current location', () => {
  it('does not ask for the permission by itself', async () => {
    const app = await renderSavedRoute(LOCATION_TO_LEUVEN, { locationPermission: 'undetermined' });

    expect(screen.getByText('Allow location to see the next journey')).toBeOnTheScreen();
    expect(app.services.location.permission).toBe('undetermined');
  });

  it('starts from the new position on return to the app', async () => {
    const app = await renderSavedRoute(LOCATION_TO_LEUVEN, { locationPermission: 'granted' });
    await app.setIsInForeground(false);
    app.services.location.position.set({ lat: 51.03712, lon: 3.71193, accuracyMeters: 12 });

    await app.setIsInForeground(true);

    expect(getLastPlanQuery(app).from).toBe('51.037,3.712');
  });
});

describe('a saved route', () => {
  it('opens the itinerary that the card shows', async () => {
    const app = await renderSavedRoute(GENT_TO_LOUISE, { data: { itineraries: [ITINERARIES.tight] } });

    await pressControl(app, /^17:54/);

    expect(screen.getByRole('heading', { name: '17:54 – 18:42' })).toBeOnTheScreen();
  });

  it('does not reopen a closed itinerary on return to the Plan tab', async () => {
    const app = await renderSavedRoute(GENT_TO_LOUISE, { data: { itineraries: [ITINERARIES.tight] } });
    await pressControl(app, /^17:54/);
    await pressControl(app, 'Close');

    await pressControl(app, 'Map', 'tab');
    await pressControl(app, 'Plan', 'tab');

    expect(screen.queryByRole('heading', { name: '17:54 – 18:42' })).not.toBeOnTheScreen();
  });

  it('runs the planner when it is pressed', async () => {
    const app = await renderSavedRoute(GENT_TO_LOUISE);

    await pressControl(app, /^Home, /);

    expect(screen.getByLabelText('From: Gent-Sint-Pieters')).toBeOnTheScreen();
    expect(getResultLabels()).toHaveLength(3);
  });

  it('plans the return journey after it is reversed', async () => {
    const app = await renderSavedRoute(GENT_TO_LOUISE);

    await pressControl(app, 'Reverse Home');

    expect(getLastPlanQuery(app)).toMatchObject({ from: STOPS.louise.id, to: STOPS.gentSintPieters.id });
  });

  it('is not reversed when the return route is already saved', async () => {
    const app = await renderSavedRoute(GENT_TO_LOUISE);
    const returnRoute = { ...buildJourney(STOPS.louise, STOPS.gentSintPieters), label: 'Work' };
    await act(() => app.runtime.storage.savedRoutes.addItem(returnRoute));

    await pressControl(app, 'Reverse Home');

    expect(screen.getByText('The return route is already saved.')).toBeOnTheScreen();
  });

  it('is renamed from its menu', async () => {
    const app = await renderSavedRoute(GENT_TO_LOUISE);

    await renameCard(app, 'Home', 'Office');

    expect(getCardTitles()).toEqual(['Office']);
  });

  it('is deleted from its menu', async () => {
    const app = await renderSavedRoute(GENT_TO_LOUISE);

    await chooseMenuAction(app, 'Home', 'Delete');

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  it('is refused with the limit when 30 are saved', async () => {
    const app = await renderPlanner(GENT_TO_LOUISE, { seedStorage: saveThirtyRoutes });

    await pressControl(app, 'Save this route');

    expect(screen.getByText(/^You have 30 saved routes/)).toBeOnTheScreen();
  });
});
