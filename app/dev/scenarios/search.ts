import type { SearchPurpose } from '../../src/features/search';
import type { AppStorage } from '../../src/storage/appStorage';
import { STOPS } from '../fixtures/stops';
import type { RootRoute, Scenario, ScenarioContext } from './scenario';

function openSearch(purpose: SearchPurpose): RootRoute {
  return { name: 'Search', params: { purpose } };
}

export function seedPlaces({ favourites, recentSearches }: AppStorage): void {
  favourites.add(STOPS.gentKorenmarkt, 'Home');
  favourites.add(STOPS.central, 'Work');
  recentSearches.add({ type: 'stop', stop: STOPS.flagey });
  recentSearches.add({
    type: 'address',
    name: 'Meir 50',
    municipality: 'Antwerpen',
    lat: 51.218,
    lon: 4.409,
  });
  recentSearches.add({ type: 'stop', stop: STOPS.liegeGuillemins });
}

function typeText({ user, t }: ScenarioContext, text: string): Promise<void> {
  return user.type(t('search.placeholders.map'), text);
}

const route = openSearch('map');

export const scenarios: Scenario[] = [
  { name: 'first-use', route },
  { name: 'before-typing', route, seedStorage: seedPlaces },
  { name: 'results', route, seedStorage: seedPlaces, play: (context) => typeText(context, 'gand') },
  { name: 'no-match', route, play: (context) => typeText(context, 'gxnd') },
  {
    name: 'loading',
    route,
    setUpServices: ({ backend }) => backend.setFailure('noResponse', 'places'),
    play: (context) => typeText(context, 'gand'),
  },
  {
    name: 'offline',
    route,
    async play(context) {
      await typeText(context, 'ga');
      await context.user.waitFor(/^Gent-Dampoort/);
      context.services.connectivity.isOnline.set(false);
      await typeText(context, 'nd');
    },
  },
  { name: 'offline-without-cache', route, isOnline: false, play: (context) => typeText(context, 'gand') },
  {
    name: 'unavailable',
    route,
    setUpServices: ({ backend }) => backend.setFailure('serverError', 'places'),
    async play(context) {
      await typeText(context, 'gand');
      await context.user.waitFor(context.t('search.stopsOnly.unavailable'));
    },
  },
  { name: 'for-the-planner', route: openSearch('origin'), seedStorage: seedPlaces },
];
