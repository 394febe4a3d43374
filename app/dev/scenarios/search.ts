import type { SearchPurpose } from '../../src/features/search';
import type { AppStorage } from '../../src/storage/appStorage';
import { STOPS } from '../fixtures/stops';
import type { RootRoute, Scenario, ScenarioContext } from './scenario';

function openSearch(purpose: SearchPurpose): RootRoute {
  return { name: 'Search', params: { purpose } };
}

export function seedSearchSuggestions({ favourites, recentSearches }: AppStorage): void {
  favourites.addItem(STOPS.gentKorenmarkt, 'Home');
  favourites.addItem(STOPS.central, 'Work');
  recentSearches.addItem({ type: 'stop', stop: STOPS.flagey });
  recentSearches.addItem({
    type: 'address',
    name: 'Meir 50',
    municipality: 'Antwerpen',
    lat: 51.218,
    lon: 4.409,
  });
  recentSearches.addItem({ type: 'stop', stop: STOPS.liegeGuillemins });
}

function typeText({ user, t }: ScenarioContext, text: string): Promise<void> {
  return user.typeText(t('search.placeholders.map'), text);
}

const route = openSearch('map');

export const scenarios: Scenario[] = [
  { name: 'first-use', route },
  { name: 'before-typing', route, seedStorage: seedSearchSuggestions },
  {
    name: 'results',
    route,
    seedStorage: seedSearchSuggestions,
    runSteps: (context) => typeText(context, 'gand'),
  },
  { name: 'no-match', route, runSteps: (context) => typeText(context, 'gxnd') },
  {
    name: 'loading',
    route,
    setUpServices: ({ backend }) => backend.setFailure('noResponse', 'places'),
    runSteps: (context) => typeText(context, 'gand'),
  },
  {
    name: 'offline',
    route,
    async runSteps(context) {
      await typeText(context, 'ga');
      await context.user.waitForElement(/^Gent-Dampoort/);
      context.services.connectivity.isOnline.set(false);
      await typeText(context, 'nd');
    },
  },
  { name: 'offline-without-cache', route, isOnline: false, runSteps: (context) => typeText(context, 'gand') },
  {
    name: 'unavailable',
    route,
    setUpServices: ({ backend }) => backend.setFailure('serverError', 'places'),
    async runSteps(context) {
      await typeText(context, 'gand');
      await context.user.waitForElement(context.t('search.stopsOnly.unavailable'));
    },
  },
  { name: 'for-the-planner', route: openSearch('origin'), seedStorage: seedSearchSuggestions },
];
