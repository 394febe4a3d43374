import { FAKE_API_BASE_URL } from '../dev/fakes/backend/fakeBackend';
import { renderApp } from './renderApp';
import { pressByLabel, pressControl, typeSearchText } from './userActions';

const POSITION = { lat: 50.847361, lon: 4.353649, accuracyMeters: 5 };
/** Matches either coordinate of POSITION with 4 decimals or more, cut or rounded. */
const EXACT_POSITION_PATTERN = /50\.847[34]|4\.3536/;

describe('after a session of locating, listing disruptions, planning and saving a route', () => {
  let requests: URL[];
  let writesJson: string;

  // The session takes seconds, and the tests only read its result.
  beforeAll(async () => {
    const app = await renderApp({ setUpServices: ({ location }) => location.position.set(POSITION) });
    await pressByLabel(app, 'Locate me');
    await pressControl(app, 'Disruptions', 'tab');
    await pressControl(app, 'Plan', 'tab');
    await pressControl(app, 'Where to?');
    await typeSearchText(app, 'leuven');
    await pressControl(app, /^Leuven/);
    await pressControl(app, 'Save this route');
    await pressControl(app, 'Favourites', 'tab');
    requests = [...app.backend.requests];
    writesJson = JSON.stringify(app.services.databases.writes);
  });

  it.each([
    ['/alerts', 'bbox', '4.32,50.82,4.38,50.86'],
    ['/plan', 'from', '50.847,4.354'],
  ])('%s has received a rounded %s', (path, parameterName, expectedValue) => {
    const request = requests.find(({ pathname }) => pathname === path);

    expect(request?.searchParams.get(parameterName)).toBe(expectedValue);
  });

  it('no request has held the exact position', () => {
    expect(requests.join()).not.toMatch(EXACT_POSITION_PATTERN);
  });

  it('no database write has held the exact position', () => {
    expect(writesJson).not.toMatch(EXACT_POSITION_PATTERN);
  });

  it('every request has gone to our backend', () => {
    expect(new Set(requests.map(({ origin }) => origin))).toEqual(new Set([FAKE_API_BASE_URL]));
  });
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
