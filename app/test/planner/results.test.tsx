import { fireEvent, screen } from '@testing-library/react-native';
import { buildAlert } from '../../dev/fixtures/alerts';
import { getFixtureTime } from '../../dev/fixtures/fixtureTime';
import { ITINERARIES } from '../../dev/fixtures/itineraries';
import { cancelLeg } from '../../dev/fixtures/itineraryChanges';
import { buildItineraryToLeuven, PLANNER_ITINERARIES } from '../../dev/fixtures/plannerItineraries';
import { GENT_TO_LOUISE, LOCATION_TO_LEUVEN } from '../../dev/fixtures/journeys';
import * as summaryModule from '../../src/features/planner/summary/ItinerarySummary';
import { pressControl } from '../userActions';
import {
  getLastPlanQuery,
  getResultLabels,
  REFRESH_INTERVAL_MS,
  refreshItinerary,
  renderPlanner,
} from './renderPlanner';

const RETRY_DURATION_MS = 14_000;
const { atRisk, feasible, tight } = ITINERARIES;

it('reads each card as one sentence with its delay and worst transfer', async () => {
  const cancelled = { ...cancelLeg(tight, 0), id: 'cancelled' };

  await renderPlanner(GENT_TO_LOUISE, { data: { itineraries: [atRisk, feasible, tight, cancelled] } });

  expect(getResultLabels()).toEqual([
    '17:44 – 18:23, +4 min, 39 min, Leaves in 8 min, Platform 8, 1 transfer, At risk · 1 min short, IC, 4, 6: Train IC, 4 min on foot, Metro 6',
    '17:44 – 18:28, +4 min, 44 min, Leaves in 8 min, Platform 8, 1 transfer, Feasible, IC, 4, 2: Train IC, 4 min on foot, Metro 2',
    '17:54 – 18:42, 48 min, Leaves in 18 min, Platform 10, 1 transfer, Tight · 2 min spare, IC, 8, 92: Train IC, 8 min on foot, Tram 92',
    '17:54 – 18:42, 48 min, Cancelled, IC, 8, 92: Train IC, 8 min on foot, Tram 92',
  ]);
});

it('adds earlier and later itineraries to the list', async () => {
  const data = { earlierItineraries: [atRisk], itineraries: [feasible], laterItineraries: [tight] };
  const app = await renderPlanner(GENT_TO_LOUISE, { data });

  await pressControl(app, 'Later');
  await pressControl(app, 'Earlier');

  expect(getResultLabels()).toHaveLength(3);
});

it('says when walking is quicker', async () => {
  await renderPlanner(GENT_TO_LOUISE, { data: { itineraries: [PLANNER_ITINERARIES.walkOnly] } });

  expect(screen.getByText('480 m on foot, about 7 min')).toBeOnTheScreen();
});

it('notes that times are Belgian on a phone in London', async () => {
  await renderPlanner(GENT_TO_LOUISE, { data: { itineraries: [tight] }, deviceUtcOffsetSec: 0 });

  expect(screen.getByText('17:54 – 18:42')).toBeOnTheScreen();
  expect(screen.getByText(/^Belgian time/)).toBeOnTheScreen();
});

describe('a result card', () => {
  it('says that one of its legs has an alert', async () => {
    await renderPlanner(GENT_TO_LOUISE, { data: { itineraries: [PLANNER_ITINERARIES.threeVehicles] } });

    expect(getResultLabels()).toEqual([expect.stringContaining('Disruption on this journey')]);
  });

  it('marks the last connection', async () => {
    const itineraries = [buildItineraryToLeuven(23), buildItineraryToLeuven(24, true)];

    await renderPlanner(GENT_TO_LOUISE, { data: { itineraries } });

    expect(screen.getAllByText('Last one tonight')).toHaveLength(1);
  });
});

describe('refresh', () => {
  it('changes the badge without planning again', async () => {
    const app = await renderPlanner(GENT_TO_LOUISE, { data: { itineraries: [feasible] } });

    await refreshItinerary(app, { ...atRisk, id: feasible.id });

    expect(screen.getByText('At risk · 1 min short')).toBeOnTheScreen();
    expect(app.backend.getRequests('plan')).toHaveLength(1);
  });

  it('does not render an unchanged card again', async () => {
    const renderSummary = jest.spyOn(summaryModule, 'ItinerarySummary');
    const app = await renderPlanner(GENT_TO_LOUISE, {
      startTime: getFixtureTime('16:00:50'),
      data: { itineraries: [tight] },
    });

    await app.advanceTime(REFRESH_INTERVAL_MS);

    expect(renderSummary).toHaveBeenCalledTimes(1);
  });

  it('skips the cards below the visible part of the list', async () => {
    const app = await renderPlanner(GENT_TO_LOUISE, { data: { itineraries: [atRisk, feasible, tight] } });
    // Under Jest the form and each card are 60 points high.
    const layout = { x: 0, y: 0, width: 390, height: 100 };
    await fireEvent(screen.getByTestId('itinerary-list'), 'layout', { nativeEvent: { layout } });
    await app.advanceTime(100);
    app.backend.requests.length = 0;

    await app.advanceTime(REFRESH_INTERVAL_MS);

    const requestedIds = app.backend
      .getRequests('itinerary')
      .map(({ searchParams }) => searchParams.get('id'));
    expect(requestedIds).toEqual([atRisk.id]);
  });

  it('offers a new plan for a cancelled leg', async () => {
    const app = await renderPlanner(GENT_TO_LOUISE, { data: { itineraries: [feasible] } });
    await refreshItinerary(app, cancelLeg(feasible, 0));
    app.backend.data.itineraries = [tight];

    await pressControl(app, 'Plan again');

    expect(getResultLabels()).toEqual([expect.stringMatching(/^17:54/)]);
  });
});

describe('last connections', () => {
  const firstMorningItinerary = buildItineraryToLeuven(29);

  async function renderLastConnections() {
    const app = await renderPlanner(LOCATION_TO_LEUVEN, { startTime: getFixtureTime('22:48') });
    Object.assign(app.backend.data, {
      itineraries: [buildItineraryToLeuven(24, true)],
      firstMorningItinerary,
    });
    await pressControl(app, 'Last connections', 'checkbox');
    return app;
  }

  it('are requested by their chip', async () => {
    const app = await renderLastConnections();

    expect(getLastPlanQuery(app).lastConnections).toBe('true');
  });

  it.each([
    ['the time to leave by', 'Leave by 00:12'],
    ['the first departure of the morning', 'After that, nothing until 05:12'],
  ])('give %s', async (_description, expectedText) => {
    await renderLastConnections();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('say when the last one becomes cancelled', async () => {
    const lastConnection = buildItineraryToLeuven(24, true);
    const app = await renderPlanner(GENT_TO_LOUISE, { data: { itineraries: [lastConnection] } });

    await refreshItinerary(app, cancelLeg(lastConnection, 1));

    expect(screen.getByText('The last one is cancelled')).toBeOnTheScreen();
  });

  it('list the morning journey separately when nothing more runs tonight', async () => {
    const data = { itineraries: [], emptyReason: 'no_connection_tonight' as const, firstMorningItinerary };

    await renderPlanner(LOCATION_TO_LEUVEN, { startTime: getFixtureTime('23:00'), data });

    expect(screen.getByText('Nothing more tonight')).toBeOnTheScreen();
    expect(getResultLabels()).toEqual([expect.stringMatching(/^05:12 .*Tomorrow/)]);
  });
});

describe('failures', () => {
  it('plans automatically when the connection returns', async () => {
    const app = await renderPlanner(GENT_TO_LOUISE, { isOnline: false });

    await app.setIsOnline(true);

    expect(getResultLabels()).toHaveLength(3);
  });

  it('keeps results under a banner when the connection is lost', async () => {
    const app = await renderPlanner();

    await app.setIsOnline(false);

    expect(screen.getByText('Needs connection · as of 17:36')).toBeOnTheScreen();
    expect(getResultLabels()).toHaveLength(3);
  });

  it('shows an error state after the retries of a plan', async () => {
    const app = await renderPlanner(GENT_TO_LOUISE, {
      setUpServices: ({ backend }) => backend.setFailure('captivePortal', 'plan'),
    });

    await app.advanceTime(RETRY_DURATION_MS);

    expect(screen.getByRole('heading', { name: 'Live data unavailable' })).toBeOnTheScreen();
  });

  it('shows a banner after the retries of a refresh', async () => {
    const app = await renderPlanner();
    app.backend.setFailure('serverError', 'itinerary');

    await app.advanceTime(REFRESH_INTERVAL_MS + RETRY_DURATION_MS);

    expect(screen.getByText('Live data unavailable · as of 17:36')).toBeOnTheScreen();
  });

  it('names an operator whose live data is down', async () => {
    await renderPlanner(GENT_TO_LOUISE, { data: { unavailableOperatorIds: ['stib'] } });

    expect(screen.getByText(/^No live data from STIB\/MIVB/)).toBeOnTheScreen();
  });

  it('shows a strike above an empty plan', async () => {
    const strike = buildAlert({ isOperatorWide: true, header: { en: 'No trains today' } });

    await renderPlanner(GENT_TO_LOUISE, {
      data: { itineraries: [], emptyReason: 'no_route', alerts: [strike] },
    });

    expect(screen.getByText(/No trains today/)).toBeOnTheScreen();
  });

  it('explains a date beyond the timetable', async () => {
    await renderPlanner(GENT_TO_LOUISE, { data: { itineraries: [], emptyReason: 'outside_timetable' } });

    expect(screen.getByText('No timetable for that date')).toBeOnTheScreen();
  });
});
