import type { RootRoute, Scenario } from './scenario';

const route: RootRoute = { name: 'Settings' };

export const scenarios: Scenario[] = [
  { name: 'main', route },
  { name: 'language', route, play: ({ user, t }) => user.press(t('settings.language')) },
  { name: 'appearance', route, play: ({ user, t }) => user.press(t('settings.appearance.title')) },
  { name: 'walking-pace', route, play: ({ user, t }) => user.press(t('planner.options.walkingPace')) },
  { name: 'data-sources', route: { name: 'DataSources' }, data: { unavailableOperatorIds: ['stib'] } },
  { name: 'data-sources-offline', route: { name: 'DataSources' }, isOnline: false },
  {
    name: 'map-sources',
    route: { name: 'DataSources' },
    play: ({ user, t }) => user.scrollTo(t('settings.dataSources.disclaimer')),
  },
  { name: 'privacy', route: { name: 'Privacy' } },
  { name: 'delete-confirmation', route, play: ({ user, t }) => user.press(t('settings.deleteAll.action')) },
  {
    name: 'storage-error',
    route,
    async play({ user, services, t }) {
      services.databases.isDiskFull = true;
      await user.press(t('settings.dimEstimated.title'));
    },
  },
];
