import type { SearchPurpose } from '../../src/features/search';
import { saveSearchSuggestions } from '../fixtures/savedData';
import type { RootRoute, Scenario, ScenarioContext } from './scenario';

function getSearchRoute(purpose: SearchPurpose): RootRoute {
  return { name: 'Search', params: { purpose } };
}

function typeSearchText({ user, t }: ScenarioContext, text: string): Promise<void> {
  return user.typeText(t('search.placeholders.map'), text);
}

const route = getSearchRoute('map');

export const scenarios: Scenario[] = [
  { name: 'first-use', route },
  { name: 'before-typing', route, seedStorage: saveSearchSuggestions },
  {
    name: 'results',
    route,
    seedStorage: saveSearchSuggestions,
    runSteps: (context) => typeSearchText(context, 'gand'),
  },
  { name: 'no-match', route, runSteps: (context) => typeSearchText(context, 'gxnd') },
  {
    name: 'loading',
    route,
    setUpServices: ({ backend }) => backend.setFailure('noResponse', 'places'),
    runSteps: (context) => typeSearchText(context, 'gand'),
  },
  {
    name: 'offline',
    route,
    async runSteps(context) {
      await typeSearchText(context, 'ga');
      await context.user.waitForElement(/^Gent-Dampoort/);
      context.services.connectivity.isOnline.set(false);
      await typeSearchText(context, 'nd');
    },
  },
  {
    name: 'offline-without-cache',
    route,
    isOnline: false,
    runSteps: (context) => typeSearchText(context, 'gand'),
  },
  {
    name: 'unavailable',
    route,
    setUpServices: ({ backend }) => backend.setFailure('serverError', 'places'),
    async runSteps(context) {
      await typeSearchText(context, 'gand');
      await context.user.waitForElement(context.t('search.stopsOnly.unavailable'));
    },
  },
  { name: 'for-the-planner', route: getSearchRoute('origin'), seedStorage: saveSearchSuggestions },
];
