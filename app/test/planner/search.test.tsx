import { screen } from '@testing-library/react-native';
import { buildBackendData } from '../../dev/fixtures/backendData';
import { STOPS } from '../../dev/fixtures/stops';
import type { SearchPurpose } from '../../src/features/search';
import { renderApp } from '../renderApp';
import type { RenderOptions } from '../renderWithRuntime';
import { pressControl, typeSearchText } from '../userActions';

function renderSearch(purpose: SearchPurpose, options: RenderOptions = {}) {
  return renderApp({ ...options, initialState: { routes: [{ name: 'Search', params: { purpose } }] } });
}

it('shows the local name as the title and the matched alias under it', async () => {
  const app = await renderSearch('map');

  await typeSearchText(app, 'gand saint');

  expect(
    screen.getByLabelText('Gent-Sint-Pieters, Gand-Saint-Pierre · NMBS/SNCB, De Lijn'),
  ).toBeOnTheScreen();
});

it('shows the lines of a stop that is not a station', async () => {
  const app = await renderSearch('map');

  await typeSearchText(app, 'korenmarkt');

  expect(screen.getByLabelText('Gent Korenmarkt, Gent · De Lijn, T1')).toBeOnTheScreen();
});

it.each([
  ['the municipality of a village', { name: 'Pellenberg', isMunicipality: true }, 'Pellenberg, 3212 Lubbeek'],
  [
    'an unknown house number',
    { name: 'Pelgrimweg', unknownHouseNumber: '7' },
    'Pelgrimweg, 3212 Lubbeek · no. 7 not found',
  ],
])('names %s', async (_description, fields, expectedLabel) => {
  const address = {
    ...buildBackendData().addresses[0],
    postcode: '3212',
    municipality: 'Lubbeek',
    ...fields,
  };
  const app = await renderSearch('map', { data: { addresses: [address] } });

  await typeSearchText(app, 'pel');

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('keeps the previous results while the next ones load', async () => {
  const app = await renderSearch('map');
  await typeSearchText(app, 'gent');
  app.backend.setFailure('noResponse', 'places');

  await typeSearchText(app, 'gent z');

  expect(screen.getByLabelText(/^Gent-Dampoort/)).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  const app = await renderSearch('map');

  await typeSearchText(app, 'qqq');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

describe('while offline', () => {
  async function searchOffline(text: string) {
    const app = await renderSearch('map');
    await app.advanceTime(1000);
    await app.setIsOnline(false);
    await typeSearchText(app, text);
  }

  it('finds cached stops', async () => {
    await searchOffline('gand');

    expect(screen.getByLabelText(/^Gent-Dampoort/)).toBeOnTheScreen();
  });

  it('says that it finds no addresses', async () => {
    await searchOffline('gand');

    expect(screen.getByText('Offline · stops and stations only')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Chaussée de Gand/)).not.toBeOnTheScreen();
  });
});

it('offers no address as a favourite', async () => {
  const app = await renderSearch('favourite');

  await typeSearchText(app, 'gand');

  expect(screen.getByText('Stops and stations')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Chaussée de Gand/)).not.toBeOnTheScreen();
});

it('opens the chosen stop on the map', async () => {
  const app = await renderSearch('map');
  await typeSearchText(app, 'flagey');

  await pressControl(app, /^Flagey/);

  expect(screen.getByRole('heading', { name: 'Flagey' })).toBeOnTheScreen();
});

it('remembers the chosen stop as a recent search', async () => {
  const app = await renderSearch('origin');
  await typeSearchText(app, 'flagey');

  await pressControl(app, /^Flagey/);

  expect(app.runtime.storage.recentSearches.items.get()).toMatchObject([{ stop: { id: STOPS.flagey.id } }]);
});
