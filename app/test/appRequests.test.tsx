import { FAKE_API_BASE_URL } from '../dev/fakes/backend/fakeBackend';
import { pressByLabel } from './map/renderMap';
import { pressControl, typeSearchText } from './planner/renderPlanner';
import { renderApp } from './renderApp';

const POSITION = { lat: 50.847361, lon: 4.353649, accuracyMeters: 5 };
/** Matches either coordinate of POSITION with 4 decimals or more, cut or rounded. */
const EXACT_POSITION_PATTERN = /50\.847[34]|4\.3536/;

it('neither sends nor stores the exact position during locate, nearby, disruptions and planning', async () => {
  const app = await renderApp({ setUpServices: ({ location }) => location.position.set(POSITION) });

  await pressByLabel(app, 'Locate me');
  await pressControl(app, 'Disruptions', 'tab');
  await pressControl(app, 'Plan', 'tab');
  await pressControl(app, 'Where to?');
  await typeSearchText(app, 'leuven');
  await pressControl(app, /^Leuven/);
  await pressControl(app, 'Save this route');
  await pressControl(app, 'Favourites', 'tab');

  expect(app.backend.getRequests('alerts')[0].searchParams.get('bbox')).toBe('4.32,50.82,4.38,50.86');
  expect(app.backend.getRequests('plan')[0].searchParams.get('from')).toBe('50.847,4.354');
  expect(app.backend.requests.join()).not.toMatch(EXACT_POSITION_PATTERN);
  expect(JSON.stringify(app.services.databases.writes)).not.toMatch(EXACT_POSITION_PATTERN);
  expect(new Set(app.backend.requests.map(({ origin }) => origin))).toEqual(new Set([FAKE_API_BASE_URL]));
});

describe('the map behind another tab', () => {
  async function renderHiddenMap() {
    const app = await renderApp();
    await pressControl(app, 'Plan', 'tab');
    app.backend.requests.length = 0;
    return app;
  }

  it('is not polled', async () => {
    const app = await renderHiddenMap();

    await app.advanceTime(60_000);

    expect(app.backend.getRequests('vehicles')).toEqual([]);
  });

  it('refreshes at once on return', async () => {
    const app = await renderHiddenMap();

    await pressControl(app, 'Map', 'tab');

    expect(app.backend.getRequests('vehicles')).toHaveLength(1);
  });
});
