import type { RootRoute, Scenario } from './scenario';

const route: RootRoute = { name: 'Settings' };

export const scenarios: Scenario[] = [
  { name: 'main', route },
  { name: 'language', route, runSteps: ({ user, t }) => user.pressElement(t('settings.language')) },
  { name: 'appearance', route, runSteps: ({ user, t }) => user.pressElement(t('settings.appearance.title')) },
  {
    name: 'walking-pace',
    route,
    runSteps: ({ user, t }) => user.pressElement(t('planner.options.walkingPace')),
  },
  { name: 'data-sources', route: { name: 'DataSources' }, data: { unavailableOperatorIds: ['stib'] } },
  { name: 'data-sources-offline', route: { name: 'DataSources' }, isOnline: false },
  {
    name: 'map-sources',
    route: { name: 'DataSources' },
    runSteps: ({ user, t }) => user.scrollToElement(t('settings.dataSources.disclaimer')),
  },
  { name: 'privacy', route: { name: 'Privacy' } },
  {
    name: 'delete-confirmation',
    route,
    runSteps: ({ user, t }) => user.pressElement(t('settings.deleteAll.action')),
  },
  {
    name: 'storage-error',
    route,
    async runSteps({ user, services, t }) {
      services.databases.isDiskFull = true;
      await user.pressElement(t('settings.dimEstimated.title'));
    },
  },
];
