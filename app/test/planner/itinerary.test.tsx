import { fireEvent, screen } from '@testing-library/react-native';
import { ALERTS } from '../../dev/fixtures/alerts';
import { ITINERARIES } from '../../dev/fixtures/itineraries';
import { addDetourAlert, cancelLeg } from '../../dev/fixtures/itineraryChanges';
import { buildItineraryToLeuven, PLANNER_ITINERARIES } from '../../dev/fixtures/plannerItineraries';
import { pressControl } from '../userActions';
import { getResultLabels, refreshItinerary, renderItinerary } from './renderPlanner';

it.each([
  ['its arithmetic', '10 min to change, 8 to walk (430 m)'],
  ['the next departure if it is missed', 'If you miss it: Tram 93 at 18:42, arriving 18:47'],
])('gives for a transfer %s', async (_description, expectedText) => {
  await renderItinerary(ITINERARIES.tight);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says when a missed transfer has no later connection', async () => {
  await renderItinerary(buildItineraryToLeuven(24, true));

  expect(screen.getByText('If you miss it: no later connection tonight')).toBeOnTheScreen();
});

it('marks a changed platform', async () => {
  await renderItinerary(PLANNER_ITINERARIES.threeVehicles);

  expect(screen.getByLabelText('17:54, Gent-Sint-Pieters, Platform 10 instead of 8')).toBeOnTheScreen();
});

it('expands a leg to its intermediate stops', async () => {
  const app = await renderItinerary(ITINERARIES.tight);

  await pressControl(app, /^Tram 92, Fort-Jaco/);

  expect(screen.getByLabelText('18:41, Poelaert')).toBeOnTheScreen();
});

it('shows the alert of a leg', async () => {
  await renderItinerary(PLANNER_ITINERARIES.threeVehicles);

  expect(screen.getByText(ALERTS.detour.header.en)).toBeOnTheScreen();
});

describe('an alert that a refresh adds', () => {
  async function renderNewAlert() {
    const app = await renderItinerary(PLANNER_ITINERARIES.inSeatTransfer);
    await refreshItinerary(app, addDetourAlert(PLANNER_ITINERARIES.inSeatTransfer));
  }

  it('inserts no banner', async () => {
    await renderNewAlert();

    expect(screen.queryByText(ALERTS.detour.header.en)).not.toBeOnTheScreen();
  });

  it('opens from a button beside the leg', async () => {
    await renderNewAlert();

    await fireEvent.press(screen.getAllByLabelText('New disruption')[0]);

    expect(screen.getByText(ALERTS.detour.header.en)).toBeOnTheScreen();
  });
});

it('shows a train that continues under another number as no transfer', async () => {
  await renderItinerary(PLANNER_ITINERARIES.inSeatTransfer);

  expect(screen.getByText('1 h · Direct')).toBeOnTheScreen();
  expect(screen.getByText(/^Stay on board/)).toBeOnTheScreen();
});

it('names the leg that skips its stop', async () => {
  await renderItinerary(cancelLeg(ITINERARIES.feasible, 2, 'skipped'));

  expect(screen.getByText('Metro 2 at 18:24 skips one of your stops.')).toBeOnTheScreen();
});

it('returns to new results from a cancelled leg', async () => {
  const app = await renderItinerary(cancelLeg(ITINERARIES.feasible, 0));
  app.backend.data.itineraries = [ITINERARIES.tight];

  await pressControl(app, 'Plan again');

  expect(getResultLabels()).toEqual([expect.stringMatching(/^17:54/)]);
});

it('shares the journey as text', async () => {
  const app = await renderItinerary(ITINERARIES.tight);

  await pressControl(app, 'Share this journey');

  expect(app.services.sharedTexts[0].split('\n')).toEqual([
    'Tue 24 March, 17:54 – 18:42 (48 min)',
    '',
    '17:54 Gent-Sint-Pieters, Platform 10',
    '↓ Train IC towards Eupen',
    '18:27 Bruxelles-Central / Brussel-Centraal, Platform 3',
    '↓ Walk 8 min (430\u00A0m)',
    '18:37 Royale / Koning',
    '↓ Tram 92 towards Fort-Jaco',
    '18:42 Louise / Louiza',
  ]);
});
